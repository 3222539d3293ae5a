import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { figure } from "./ledger-columns";
import { stalls } from "./stalls";

const atStall = {
  id: uuid().primaryKey(),
  stall_id: uuid()
    .notNull()
    .references(() => stalls.id),
};

export const menuItems = pgTable(
  "menu_items",
  {
    ...atStall,
    name: text().notNull(),
    price_minor: integer().notNull(),
    category: text().notNull(),
    position: integer().notNull(),
    hidden: boolean().notNull(),
    deleted: boolean().notNull(),
    updated_at: instant().notNull(),
    change_number: figure(),
  },
  (table) => [index("menu_items_by_change").on(table.stall_id, table.change_number)],
);

export const shifts = pgTable(
  "shifts",
  {
    ...atStall,
    vendor_user_id: text().notNull(),
    device_id: text().notNull(),
    opened_at: instant().notNull(),
    closed_at: instant(),
    note: text().notNull(),
  },
  (table) => [index("shifts_by_stall").on(table.stall_id, table.opened_at, table.id)],
);
