import type { Verdict } from "@/shared/reconcile/judge";
import { blockReasonOf } from "@/shared/reconcile/position";
import type { Reconciled } from "@/shared/reconcile/reconcile";

import type { Database } from "../db/database";
import { nextChange } from "../sync/changes";
import { type Account, accountUpdate } from "./accounts";
import { insertedFields, insertSql, rejudgeSql, sumsSql } from "./posting-sql";
import { type ChainRow, judgedAs, type LedgerRow } from "./rows";
import { TotalsChange } from "./totals";

/** A locked account, and what reconciliation has made of it. */
export interface Restatement {
  before: Account;
  after: Account;
  /** The stored rows that were judged. */
  stored: ChainRow[];
  verdicts: Reconciled["verdicts"];
}

function withVerdict<Row extends ChainRow>(row: Row, verdict: Verdict | undefined): Row {
  if (!verdict) return row;
  const { status, conflict_reason } = judgedAs(verdict);
  return { ...row, status, conflict_reason };
}

/** Changes the stored rows' verdicts, the accounts and the totals. */
async function carryThrough(
  tx: Database,
  event_id: string,
  added: LedgerRow[],
  restatements: Restatement[],
  now: Date,
): Promise<void> {
  const totals = new TotalsChange();
  const rejudged: Partial<ChainRow>[] = [];
  for (const row of added) {
    totals.countRecord(row);
    totals.countStatus(row, 1);
  }
  for (const { before, after, stored, verdicts } of restatements) {
    totals.countCard(before, after);
    for (const was of stored) {
      const row = withVerdict(was, verdicts.get(was));
      const { id, unconfirmed, status, conflict_reason } = row;
      if (status === was.status && conflict_reason === was.conflict_reason) continue;
      rejudged.push({ id, unconfirmed, status, conflict_reason });
      totals.countStatus(was, -1);
      totals.countStatus(row, 1);
    }
  }

  const blockListMoves = restatements.some(
    ({ before, after }) => blockReasonOf(before) !== blockReasonOf(after),
  );
  const sums = [
    event_id,
    now.toISOString(),
    JSON.stringify(restatements.map(({ before, after }) => accountUpdate(before, after))),
    blockListMoves ? await nextChange(tx, event_id) : null,
    ...totals.rows().map((list) => JSON.stringify(list)),
  ];
  if (rejudged.length > 0) tx.settleAtCommit(tx.query(rejudgeSql, [JSON.stringify(rejudged)]));
  tx.settleAtCommit(tx.query(sumsSql, sums));
}

/** The only writer of records, accounts and totals, so that the three can't drift apart. */
export async function post(
  tx: Database,
  event_id: string,
  added: LedgerRow[],
  restatements: Restatement[],
  now: Date,
): Promise<void> {
  const verdicts = new Map(restatements.map((card) => [card.after.uid, card.verdicts]));
  const rows = added.map((row) => withVerdict(row, verdicts.get(row.card_uid)?.get(row)));
  const cells = rows.map((row) => insertedFields.map((field) => row[field]));
  // The database inserts the rows while this process works out the rest.
  if (rows.length > 0) tx.settleAtCommit(tx.query(insertSql, [JSON.stringify(cells), now.toISOString()]));
  await carryThrough(tx, event_id, rows, restatements, now);
}

const uniqueViolation = "23505";
const deadlock = "40P01";

/**
 * Locks are by card, so two requests that give one id to different cards can collide at the insert. The loser
 * starts again, and then finds the id taken.
 */
export async function inPosting<Result>(
  db: Database,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await db.transaction(work);
    } catch (error) {
      const { code } = error as { code?: string };
      if (attempt === 3 || (code !== uniqueViolation && code !== deadlock)) throw error;
    }
  }
}
