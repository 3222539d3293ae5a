import { boolean, char, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const eventStatus = pgEnum("event_status", ["draft", "live", "closed"]);

export const closePolicy = pgEnum("close_policy", ["refund", "carry_over"]);

export const events = pgTable("events", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  currency: char({ length: 3 }).notNull(),
  starts_at: instant().notNull(),
  ends_at: instant().notNull(),
  status: eventStatus().notNull().default("draft"),
  close_policy: closePolicy(),
  practice: boolean().notNull().default(false),
  /** 32 bytes as hex. Whoever holds it can write a valid balance. */
  card_key: text().notNull(),
});
