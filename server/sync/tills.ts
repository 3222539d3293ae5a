import type { RouteInput } from "@/shared/routes";
import type { Till } from "@/shared/schemas/reports";

import { type Database, prepared } from "../db/database";

const report = prepared(`
  insert into tills as till
    (event_id, device_id, user_id, stall_id, pending_count, last_sync_at, last_sale_at, held_through)
  values ($1, $2, $3, $4, coalesce($5, 0), $6, $7, case when $8::bigint = 0 then $9::bigint else 0 end)
  on conflict (event_id, device_id, user_id) do update set
    stall_id = coalesce(excluded.stall_id, till.stall_id),
    pending_count = coalesce($5, till.pending_count),
    last_sync_at = excluded.last_sync_at,
    last_sale_at = coalesce(excluded.last_sale_at, till.last_sale_at),
    held_through = case when till.held_through >= $8 then greatest(till.held_through, $9) else till.held_through end
  returning held_through`);

/** Notes a push, and gives how far the server holds its stream. `sale` is a payment that the push has just stored. */
export async function reportTill(
  db: Database,
  { event_id, device_id, stream, till }: RouteInput<"push">,
  user_id: string,
  sale: { stall_id: string | null } | undefined,
  now: Date,
): Promise<number> {
  const [{ held_through }] = await db.query<{ held_through: number }>(report, [
    event_id,
    device_id,
    user_id,
    till?.stall_id ?? sale?.stall_id,
    till?.pending_count,
    now.toISOString(),
    sale && now.toISOString(),
    stream?.after,
    stream?.through,
  ]);
  return held_through;
}

/** Four missed syncs. */
const silence_ms = 2 * 60_000;

/** One row a phone: its latest user and stall, and what all its users have pending. */
export async function tillsOf(db: Database, event_id: string, now: Date): Promise<Till[]> {
  const tills = await db.query<Omit<Till, "may_hold_sales">>(
    `select * from (
      select distinct on (device_id) device_id, stalls.id as stall_id, stalls.name as stall_name,
        users.email as user_email, last_sync_at, sum(pending_count) over (partition by device_id) as pending_count
      from tills
        left join stalls on stalls.id = tills.stall_id and stalls.event_id = tills.event_id
        left join users on users.id = tills.user_id
      where tills.event_id = $1 order by device_id, last_sync_at desc) as latest
    order by last_sync_at, device_id`,
    [event_id],
  );
  return tills.map((till) => ({
    ...till,
    may_hold_sales: till.pending_count > 0 || now.getTime() - Date.parse(till.last_sync_at) > silence_ms,
  }));
}
