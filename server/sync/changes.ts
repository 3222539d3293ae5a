import { type Database, prepared } from "../db/database";

const lock = prepared("select from events where id = $1 for no key update");

/** Held until the commit, so an event's changes commit in the order of their numbers. */
export async function lockEvent(tx: Database, event_id: string): Promise<void> {
  await tx.query(lock, [event_id]);
}

const next = prepared(`
  insert into event_changes (event_id, number)
  select $1, coalesce(max(number), 0) + 1 from event_changes where event_id = $1
  returning number`);

/** The number to put on rows that phones must pull. */
export async function nextChange(tx: Database, event_id: string): Promise<number> {
  await lockEvent(tx, event_id);
  const [{ number }] = await tx.query<{ number: number }>(next, [event_id]);
  return number;
}

/** Before an event's first change. It holds across a restore, since a phone that has it has nothing to forget. */
const firstCursor = "0";

const locate = prepared(`
  select
    (select number || '.' || token from event_changes where event_id = $1 order by number desc limit 1) as cursor,
    (select number from event_changes where event_id = $1 and number = $2 and token::text = $3) as since_number`);

export interface Progress {
  cursor: string;
  /** Null if the phone's cursor names no change of this database. */
  since_number: number | null;
}

export async function progressOf(
  db: Database,
  event_id: string,
  since: string | undefined,
): Promise<Progress> {
  const [, number = null, token = null] = since?.match(/^(\d{1,15})\.(.+)$/) ?? [];
  const [found] = await db.query<{ cursor: string | null; since_number: number | null }>(locate, [
    event_id,
    number,
    token,
  ]);
  return {
    cursor: found.cursor ?? firstCursor,
    since_number: since === firstCursor ? 0 : found.since_number,
  };
}

const nthBlockChange = prepared(`
  select number, number || '.' || token as cursor from event_changes
  where event_id = $1 and number = (
    select change_number from card_accounts where event_id = $1 and change_number > $2
    order by change_number offset $3 limit 1)`);

interface Change {
  number: number;
  cursor: string;
}

/** The change by which `limit` cards have moved on the block list since `after`, if so many have. */
export async function pageEnd(
  db: Database,
  event_id: string,
  after: number,
  limit: number,
): Promise<Change | undefined> {
  const [change] = await db.query<Change>(nthBlockChange, [event_id, after, limit - 1]);
  return change;
}
