import { getTableColumns } from "drizzle-orm";

import { transactions } from "@/drizzle/schema/transactions";

import { prepared } from "../db/database";
import type { LedgerRow } from "./rows";
import { noEventTotals, noSales, noStallTotals } from "./totals";

const lanes = 8;

function addTo(table: string, keys: string[], figures: object, rows: string): string {
  const columns = [...keys, ...Object.keys(figures)].join(", ");
  const sums = Object.keys(figures).map((figure) => `${figure} = ${table}.${figure} + excluded.${figure}`);
  return `
    insert into ${table} (event_id, lane, ${columns})
    select $1, pg_backend_pid() % ${lanes}, ${columns} from json_populate_recordset(null::${table}, ${rows})
    ${keys.length > 0 ? `order by ${keys.join(", ")}` : ""}
    on conflict (${["event_id", ...keys, "lane"].join(", ")}) do update set ${sums.join(", ")}`;
}

const { synced_at: _synced_at, ...uploadedColumns } = getTableColumns(transactions);
export const insertedFields = Object.keys(uploadedColumns) as (keyof LedgerRow)[];

const cells = Object.values(uploadedColumns).map((column, index) =>
  column.dataType === "json" ? `cells -> ${index}` : `(cells ->> ${index})::${column.getSQLType()}`,
);

/** Each row is an array of `insertedFields`, which is half the text of an object. */
export const insertSql = prepared(`
  insert into transactions (${insertedFields.join(", ")}, synced_at)
  select ${cells.join(", ")}, $2 from jsonb_array_elements($1) as cells`);

// In both updates, the `any` condition keeps the look-up on its index, whatever join is chosen.
export const rejudgeSql = prepared(`
  with verdict as (
    select * from json_to_recordset($1)
      as verdict (id uuid, unconfirmed boolean, status transaction_status, conflict_reason conflict_reason))
  update transactions as stored set status = verdict.status, conflict_reason = verdict.conflict_reason
  from verdict
  where stored.id = any(array(select id from verdict))
    and stored.id = verdict.id and stored.unconfirmed = verdict.unconfirmed`);

/** $1 event, $2 now, $3 accounts, $4 the change number if the block list moves, $5 to $7 totals. */
export const sumsSql = prepared(`
  with card as (
    select * from json_to_recordset($3) as card (
      uid text, tally json, standing json, status card_status, block_reason block_reason, blocked_at timestamptz,
      server_balance_minor int, card_seq int, holding_money boolean, has_findings boolean, review_stands boolean,
      id uuid, holder_label text, search_text text, created_at timestamptz)
  ), restated as (
    update card_accounts as stored set
      tally = card.tally,
      standing = coalesce(card.standing, stored.standing),
      status = card.status,
      server_balance_minor = card.server_balance_minor,
      card_seq = card.card_seq,
      holding_money = card.holding_money,
      has_findings = card.has_findings,
      reviewed_at = case when card.review_stands then stored.reviewed_at end,
      id = coalesce(card.id, stored.id),
      holder_label = coalesce(card.holder_label, stored.holder_label),
      search_text = coalesce(card.search_text, stored.search_text),
      created_at = coalesce(card.created_at, stored.created_at),
      block_reason = card.block_reason,
      blocked_at = case when card.block_reason is not null then coalesce(card.blocked_at, stored.blocked_at, $2) end,
      change_number = case when card.block_reason is distinct from stored.block_reason
        then $4 else stored.change_number end
    from card
    where stored.uid = any(array(select uid from card)) and stored.uid = card.uid and stored.event_id = $1
  ), by_stall as (${addTo("stall_totals", ["stall_id"], noStallTotals, "$6")}
  ), by_quarter as (${addTo("quarter_totals", ["starts_at"], noSales, "$7")}
  ), overall as (${addTo("event_totals", [], noEventTotals, "$5")})
  select`);
