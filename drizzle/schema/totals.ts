import { pgTable, primaryKey, smallint, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { figure } from "./ledger-columns";

/**
 * Running totals, written with the records that they count. Each is spread over a few lanes, which readers add up,
 * so that uploads don't queue for one row.
 */

const lane = { event_id: uuid().notNull(), lane: smallint().notNull() };

const sales = { sales_minor: figure(), sales_count: figure() };

export const eventTotals = pgTable(
  "event_totals",
  {
    ...lane,
    ...sales,
    conflict_minor: figure(),
    taken_count: figure(),
    declined_count: figure(),
    topups_minor: figure(),
    paid_in_minor: figure(),
    paid_out_minor: figure(),
    on_cards_minor: figure(),
    owed_minor: figure(),
    waiting_for_till_minor: figure(),
    copied_card_minor: figure(),
    paid_after_block_minor: figure(),
    mismatch_minor: figure(),
    closed_without_card_minor: figure(),
  },
  (table) => [primaryKey({ columns: [table.event_id, table.lane] })],
);

export const stallTotals = pgTable(
  "stall_totals",
  { ...lane, stall_id: uuid().notNull(), ...sales, conflict_minor: figure() },
  (table) => [primaryKey({ columns: [table.event_id, table.stall_id, table.lane] })],
);

/** Quarter hours, since every time zone's hours start on one. */
export const quarterTotals = pgTable(
  "quarter_totals",
  { ...lane, starts_at: instant().notNull(), ...sales },
  (table) => [primaryKey({ columns: [table.event_id, table.starts_at, table.lane] })],
);
