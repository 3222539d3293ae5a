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

// `offset 0` keeps each look-up an index probe of its own.
const around = prepared(`
  select
    (select json_agg(account) from unnest($2::text[]) as card (uid), lateral (
      select event_id, uid, tally, standing from card_accounts
      where uid = card.uid and event_id = $1 offset 0) as account) as accounts,
    (select json_agg(entry)
      from json_to_recordset($3) as stretch (uid text, from_seq int, to_seq int), lateral (
        select ${chainColumns} from transactions
        where card_uid = stretch.uid and event_id = $1 and card_seq between from_seq and to_seq
          and status is distinct from 'declined' offset 0) as entry) as nearby,
    (select json_agg(transactions) from transactions where id = any($4::uuid[])) as named`);

interface AroundRow {
  accounts: AccountRow[] | null;
  nearby: (ChainRow & { card_uid: string })[] | null;
  named: LedgerRow[] | null;
}

/** JSON from the database has its own way of writing a time. */
function withPlainTimes<Row extends ChainRow>(rows: Row[] | null): Row[] {
  for (const row of rows ?? []) row.created_at_device = new Date(row.created_at_device).toISOString();
  return rows ?? [];
}

export interface Surroundings {
  accounts: Account[];
  /** By card, the stored entries that the uploads can bear on. */
  nearby: Map<string, ChainRow[]>;
  /** The stored rows that have an upload's id, or that an upload reverses. */
  named: LedgerRow[];
}

/** Everything needed to book these uploads. One round trip, unless unconfirmed writes lie next to them. */
export async function readSurroundings(
  tx: Database,
  event_id: string,
  uploads: LedgerRow[],
): Promise<Surroundings> {
  const byCard = groupBy(uploads, ({ card_uid }) => card_uid);
  const ids = uploads.flatMap(({ id, reverses_id }) => (reverses_id ? [id, reverses_id] : id));
  const found: Surroundings = { accounts: [], nearby: new Map(), named: [] };

  let uids = [...byCard.keys()];
  for (let reach = 1; uids.length > 0; reach = Math.min(reach * 8, limits.card_seq_max + 1)) {
    const stretches = new Map<string, Stretch[]>(
      uids.map((uid) => [uid, stretchesAround(byCard.get(uid)!, reach)]),
    );
    const wanted = [...stretches].flatMap(([uid, ofCard]) => ofCard.map((stretch) => ({ uid, ...stretch })));
    const first = reach === 1;
    const values = [event_id, first ? uids : [], JSON.stringify(wanted), first ? ids : []];
    const [row] = await tx.query<AroundRow>(around, values);

    found.accounts.push(...(row.accounts ?? []).map(accountOf));
    found.named.push(...withPlainTimes(row.named));
    const nearby = groupBy(withPlainTimes(row.nearby), ({ card_uid }) => card_uid);
    for (const uid of uids) found.nearby.set(uid, nearby.get(uid) ?? []);
    uids = uids.filter((uid) => !reachFarEnough(stretches.get(uid)!, found.nearby.get(uid)!));
  }
  return found;
}
