import { reconcile, type Reconciled, reconcileFromScratch } from "@/shared/reconcile/reconcile";
import { tipFor } from "@/shared/reconcile/tip";
import { isUndo } from "@/shared/shift-totals";

import type { Database } from "../db/database";
import { type Account, lockAccounts } from "./accounts";
import { readKnown, readNearby, readWholeChain } from "./chains";
import { groupBy } from "./group-by";
import { duplicate, idTaken, type Outcome, type Refusal, refused, stored } from "./outcomes";
import { post, type Restatement } from "./posting";
import { type ChainRow, type LedgerRow, sameContent } from "./rows";

function keyOf(id: string, unconfirmed: boolean): string {
  return unconfirmed ? `${id} unconfirmed` : id;
}

/** An undo whose sale has yet to arrive is let in, and is judged against its chain instead. */
function undoFault(undo: LedgerRow, known: Map<string, LedgerRow>): Refusal | null {
  const sale = isUndo(undo) ? known.get(undo.reverses_id!) : undefined;
  if (!sale) return null;
  const matches =
    sale.type === "payment" &&
    sale.status !== "declined" &&
    sale.card_uid === undo.card_uid &&
    sale.stall_id === undo.stall_id &&
    sale.amount_minor === -undo.amount_minor &&
    sale.card_seq === undo.card_seq! - 1;
  return matches ? null : refused(403, "reverses_id: an undo must give back exactly the sale just before it");
}

function restated(before: Account, stored: ChainRow[], { tally, verdicts }: Reconciled): Restatement {
  return { before, after: { ...before, tally }, stored, verdicts };
}

/** Reads as little of each card's chain as will do: none of it, the part around the arrivals, or all. */
async function restate(
  tx: Database,
  event_id: string,
  accounts: Account[],
  added: LedgerRow[],
): Promise<Restatement[]> {
  const writes = added.filter(({ status }) => status !== "declined");
  const unsettled = groupBy(writes, ({ card_uid }) => card_uid);
  const restatements: Restatement[] = [];

  for (const account of accounts) {
    const arriving = unsettled.get(account.uid);
    const tip = arriving && tipFor(account.tally, arriving);
    if (!tip) continue;
    restatements.push(restated(account, [], reconcile(account.tally, tip, arriving, account.standing.spans)));
    unsettled.delete(account.uid);
  }

  const nearby = await readNearby(tx, event_id, unsettled);
  for (const account of accounts) {
    const arriving = unsettled.get(account.uid);
    if (!arriving) continue;
    let stored = nearby.get(account.uid)!;
    let reconciled = reconcile(account.tally, stored, arriving, account.standing.spans);
    if (reconciled.needs_whole_chain) {
      stored = await readWholeChain(tx, account);
      reconciled = reconcileFromScratch([...stored, ...arriving], account.standing.spans);
    }
    restatements.push(restated(account, stored, reconciled));
  }
  return restatements;
}

/** Stores the uploads that are new and reconciles their cards. `tx` must come from `inPosting`. */
export async function bookRecords(
  tx: Database,
  event_id: string,
  uploads: LedgerRow[],
  now: Date,
): Promise<Outcome[]> {
  if (uploads.length === 0) return [];
  const uids = [...new Set(uploads.map(({ card_uid }) => card_uid))];
  const places = uids.map((uid) => ({ event_id, uid }));
  const [, { accounts, named }] = await Promise.all([
    lockAccounts(tx, places),
    readKnown(tx, event_id, uids, uploads),
  ]);

  const known = new Map(named.map((row) => [keyOf(row.id, row.unconfirmed), row]));
  const added: LedgerRow[] = [];
  const outcomes = uploads.map((upload): Outcome => {
    const key = keyOf(upload.id, upload.unconfirmed);
    const earlier = known.get(key);
    if (earlier) return sameContent(upload, earlier) ? duplicate : idTaken;
    const fault = undoFault(upload, known);
    if (fault) return fault;
    known.set(key, upload);
    added.push(upload);
    return stored;
  });
  if (added.length === 0) return outcomes;

  await post(tx, event_id, added, await restate(tx, event_id, accounts, added), now);
  return outcomes;
}
