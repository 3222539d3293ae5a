import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { events } from "./events";

export const practiceWristbands = pgTable(
  "practice_wristbands",
  {
    uid: text().primaryKey(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    label: text().notNull(),
    image: text().notNull(),
    version: integer().notNull(),
    /** The order in which wristbands were made. */
    position: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [index("practice_wristbands_by_event").on(table.event_id)],
);
