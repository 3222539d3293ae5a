import { limits } from "@/shared/limits";
import { reachFarEnough, type Stretch, stretchesAround } from "@/shared/reconcile/stretches";

import { type Database, prepared } from "../db/database";
import { type Account, accountOf, type AccountRow, type CardPlace } from "./accounts";
import { groupBy } from "./group-by";
import type { ChainRow, LedgerRow } from "./rows";

const chainColumns = `card_uid, id, type, amount_minor, settles_minor, balance_before, balance_after, card_seq,
  prev_mark, reverses_id, stall_id, unconfirmed, status, conflict_reason, created_at_device`;

const whole = prepared(`
  select ${chainColumns} from transactions
  where card_uid = $2 and event_id = $1 and status is distinct from 'declined'`);

/** With the entries that were made without the card. */
export function readWholeChain(db: Database, { event_id, uid }: CardPlace): Promise<ChainRow[]> {
  return db.query<ChainRow>(whole, [event_id, uid]);
}

// In both statements, `offset 0` keeps each look-up an index probe of its own.
const known = prepared(`
  select
    (select json_agg(account) from unnest($2::text[]) as card (uid), lateral (
      select uid, tally, standing from card_accounts
      where uid = card.uid and event_id = $1 offset 0) as account) as accounts,
    (select json_agg(transactions) from transactions where id = any($3::uuid[])) as named`);

const around = prepared(`
  select json_agg(entry) as nearby
  from json_to_recordset($2) as stretch (uid text, from_seq int, to_seq int), lateral (
    select ${chainColumns} from transactions
    where card_uid = stretch.uid and event_id = $1 and card_seq between from_seq and to_seq
      and status is distinct from 'declined' offset 0) as entry`);

/** JSON from the database has its own way of writing a time. */
function withPlainTimes<Row extends ChainRow>(rows: Row[] | null): Row[] {
  for (const row of rows ?? []) row.created_at_device = new Date(row.created_at_device).toISOString();
  return rows ?? [];
}

export interface Known {
  accounts: Account[];
  /** The stored rows that have an upload's id, or that an upload reverses. */
  named: LedgerRow[];
}

/** The cards' accounts must be locked. */
export async function readKnown(
  tx: Database,
  event_id: string,
  uids: string[],
  uploads: LedgerRow[],
): Promise<Known> {
  const ids = uploads.map(({ id }) => id);
  for (const { reverses_id } of uploads) if (reverses_id) ids.push(reverses_id);
  const [{ accounts, named }] = await tx.query<{
    accounts: Omit<AccountRow, "event_id">[];
    named: LedgerRow[] | null;
  }>(known, [event_id, uids, ids]);
  return { accounts: accounts.map((row) => accountOf({ event_id, ...row })), named: withPlainTimes(named) };
}

/** By card, the stored entries that its arrivals can bear on. One round trip, unless unconfirmed writes lie there. */
export async function readNearby(
  tx: Database,
  event_id: string,
  arriving: Map<string, LedgerRow[]>,
): Promise<Map<string, ChainRow[]>> {
  const found = new Map<string, ChainRow[]>();
  let uids = [...arriving.keys()];
  for (let reach = 1; uids.length > 0; reach = Math.min(reach * 8, limits.card_seq_max + 1)) {
    const stretches = new Map<string, Stretch[]>(
      uids.map((uid) => [uid, stretchesAround(arriving.get(uid)!, reach)]),
    );
    const wanted = [...stretches].flatMap(([uid, ofCard]) => ofCard.map((stretch) => ({ uid, ...stretch })));
    const [{ nearby }] = await tx.query<{ nearby: (ChainRow & { card_uid: string })[] | null }>(around, [
      event_id,
      JSON.stringify(wanted),
    ]);
    const byCard = groupBy(withPlainTimes(nearby), ({ card_uid }) => card_uid);
    for (const uid of uids) found.set(uid, byCard.get(uid) ?? []);
    uids = uids.filter((uid) => !reachFarEnough(stretches.get(uid)!, found.get(uid)!));
  }
  return found;
}
