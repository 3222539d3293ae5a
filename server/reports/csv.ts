import { setImmediate } from "node:timers/promises";

import { type Options, stringify } from "csv-stringify/sync";

import { decimalText } from "@/shared/money";
import { flowsOf, noFlows } from "@/shared/reconcile/flows";
import type { Transaction, TransactionFilters } from "@/shared/schemas/transactions";

import type { Database } from "../db/database";
import { getEvent } from "../events/events";
import { readLog } from "./log";

/** Each page is a query of its own, so the embedded database serves uploads in between. */
const rows_per_page = 500;

// prettier-ignore
const columns = [
  "created_at_device", "type", "status", "currency", "amount", "sales", "topups", "card_uid", "holder_label",
  "stall_name", "items", "method", "actor_email", "conflict_reason", "decline_reason", "proven", "after_removal",
  "amount_minor", "sales_minor", "topups_minor", "paid_in_minor", "paid_out_minor", "settles_minor",
  "balance_before", "balance_after", "card_seq",
  "id", "reverses_id", "stall_id", "shift_id", "device_id", "actor_user_id", "synced_at",
];

/** For people. The `_minor` columns say the same in whole numbers, which a spreadsheet in any language reads alike. */
const decimalColumns = new Set(["amount", "sales", "topups"]);

function formatFor(currency: string): Options {
  return {
    columns,
    record_delimiter: "windows",
    quoted_match: /[\r\n;\t]/,
    // Text alone is escaped: a negative number stays a number.
    escape_formulas: true,
    cast: {
      boolean: String,
      number: (value, { index }) =>
        decimalColumns.has(columns[index]) ? decimalText(value, currency) : String(value),
    },
  };
}

/** A spreadsheet would read 04123456 or 041234E5 as a number, and lose it. */
function uidAsText(uid: string): string {
  return /^\d+(E\d+)?$/.test(uid) ? uid.replace(/..(?=.)/g, "$&:") : uid;
}

/** An array, which is much quicker to build and to write than an object with this many fields. */
function lineOf(row: Transaction, currency: string): unknown[] {
  const { type, amount_minor, settles_minor, reverses_id, card_seq, proven: unconfirmed } = row;
  const movement = { type, amount_minor, settles_minor, reverses_id, card_seq, unconfirmed };
  const flows = row.status === "declined" ? noFlows : flowsOf(movement);
  const derived: Record<string, unknown> = {
    currency,
    amount: amount_minor,
    sales: flows.sales_minor,
    topups: flows.topups_minor,
    card_uid: uidAsText(row.card_uid),
    items: row.items.map(({ qty, name }) => `${qty} × ${name}`).join(", "),
    ...flows,
  };
  return columns.map((column) => derived[column] ?? row[column as keyof Transaction]);
}

/** `sales_minor` and `topups_minor` add up to the dashboard's, `paid_in_minor` and `paid_out_minor` to the books'. */
export async function* logAsCsv(db: Database, filters: TransactionFilters): AsyncGenerator<string> {
  const { currency } = await getEvent(db, filters.event_id);
  const format = formatFor(currency);
  yield stringify([], { ...format, bom: true, header: true });
  let cursor: string | undefined;
  do {
    const { transactions, next_cursor } = await readLog(db, filters, rows_per_page, cursor);
    yield stringify(
      transactions.map((row) => lineOf(row, currency)),
      format,
    );
    cursor = next_cursor ?? undefined;
    // The embedded database answers without a turn of the event loop, which waiting requests need.
    await setImmediate();
  } while (cursor);
}
