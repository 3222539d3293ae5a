import { integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { events } from "./events";
import { figure } from "./ledger-columns";

const ofEvent = {
  event_id: uuid()
    .notNull()
    .references(() => events.id),
};

/**
 * Changes to an event's block list and menus, numbered in the order of their commits. A restored database hands
 * out the same numbers again, but with other tokens.
 */
export const eventChanges = pgTable(
  "event_changes",
  { ...ofEvent, number: figure(), token: uuid().notNull().defaultRandom() },
  (table) => [primaryKey({ columns: [table.event_id, table.number] })],
);

/** What one user's uploads from one phone have told the server. */
export const tills = pgTable(
  "tills",
  {
    ...ofEvent,
    device_id: text().notNull(),
    user_id: text().notNull(),
    stall_id: uuid(),
    held_through: figure(),
    pending_count: integer().notNull(),
    last_sync_at: instant().notNull(),
    last_sale_at: instant(),
  },
  (table) => [primaryKey({ columns: [table.event_id, table.device_id, table.user_id] })],
);
