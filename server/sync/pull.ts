import { eq } from "drizzle-orm";

import { events } from "@/drizzle/schema/events";
import type { BlockReason } from "@/shared/schemas/cards";
import type { PullReply } from "@/shared/schemas/sync";

import { prepared } from "../db/database";
import { stallsOf } from "../events/stalls";
import type { Context } from "../http/handler";
import { activeMembershipsOf } from "../people/memberships";
import { menuChanges } from "../stall-work/menu";
import { pageEnd, progressOf } from "./changes";

const blockChanges = prepared(`
  select uid as card_uid, blocked_at, block_reason as reason from card_accounts
  where event_id = $1 and change_number > $2 and ($3::bigint is null or change_number <= $3)`);

interface BlockChange {
  card_uid: string;
  blocked_at: string;
  reason: BlockReason | null;
}

export async function pull({
  db,
  clock,
  caller,
  input: { event_id, since, limit },
}: Context<"pull">): Promise<PullReply> {
  // The cursor is read first: a change that commits after it may be sent twice, but none is skipped.
  const { cursor, since_number } = await progressOf(db, event_id, since);
  const full = since_number === null;
  const unchanged = cursor === since;
  const after = since_number ?? 0;
  const end = unchanged || !limit ? undefined : await pageEnd(db, event_id, after, limit);
  const changes = unchanged ? [] : await db.query<BlockChange>(blockChanges, [event_id, after, end?.number]);
  const [{ card_key, ...event }] = await db.orm.select().from(events).where(eq(events.id, event_id));
  return {
    cursor: end?.cursor ?? cursor,
    full,
    more: end !== undefined && end.cursor !== cursor,
    event,
    card_key,
    memberships: await activeMembershipsOf(db, caller.user_id, event_id),
    stalls: await stallsOf(db, event_id),
    blocks: changes.flatMap(({ reason, ...entry }) => (reason ? { ...entry, reason } : [])),
    unblocks: full ? [] : changes.filter(({ reason }) => !reason).map(({ card_uid }) => card_uid),
    menu_items: unchanged ? [] : await menuChanges(db, event_id, after),
    server_time: clock().toISOString(),
  };
}
