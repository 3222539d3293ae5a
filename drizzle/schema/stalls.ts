import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { events } from "./events";

export const stalls = pgTable(
  "stalls",
  {
    id: uuid().primaryKey().defaultRandom(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    /** The order in which stalls were added. */
    position: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [index("stalls_by_event").on(table.event_id)],
);
