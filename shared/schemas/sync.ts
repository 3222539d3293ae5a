import { z } from "zod";

import { blockReason, type DeskAction } from "./cards";
import { event, membership, stall } from "./events";
import { cardUid, count, deviceId, eventScope, id, optionalText, orNull, timestamp } from "./fields";
import { menuItem, type MenuItem, type Shift } from "./stall-work";
import type { CardWrite, PhoneRecord } from "./transactions";

/** The lists of a push, and what each holds. */
export interface PushLists {
  actions: DeskAction;
  shifts: Shift;
  menu_items: MenuItem;
  transactions: PhoneRecord;
  unconfirmed: CardWrite;
}
export type PushList = keyof PushLists;

/** Records are checked one by one, so that a bad one is refused alone. */
const records = z.array(z.unknown()).default([]);

export const pushRequest = eventScope.extend({
  device_id: deviceId,
  actions: records,
  shifts: records,
  menu_items: records,
  transactions: records,
  unconfirmed: records,
  /**
   * A phone's entries for one event and user form a stream, numbered by its outbox counter. This batch
   * follows entry `after` and ends at entry `through`. The server's `held_through` moves on only if it has
   * reached `after`, so one that is behind the phone's shows a restored backup.
   */
  stream: z.object({ after: count, through: count }).optional(),
  /** For the admins' list of tills. `pending_count` is what will be left after this batch. */
  till: z.object({ stall_id: orNull(id), pending_count: z.int32().min(0) }).optional(),
});
export type PushRequest = z.input<typeof pushRequest>;

const pushResult = z.discriminatedUnion("outcome", [
  z.object({ id: z.string(), outcome: z.enum(["stored", "duplicate"]) }),
  z.object({
    id: z.string().nullable(),
    outcome: z.literal("refused"),
    code: z.literal([400, 403, 409]),
    message: z.string(),
  }),
]);
export type PushResult = z.infer<typeof pushResult>;

/** The order of `results`: one for each record, list by list. */
export const pushListOrder = ["actions", "shifts", "menu_items", "transactions", "unconfirmed"] as const;

export const pushReply = z.object({
  results: z.array(pushResult),
  held_through: count,
  server_time: timestamp,
});
export type PushReply = z.infer<typeof pushReply>;

export const pullQuery = eventScope.extend({
  since: optionalText(200).optional(),
  /** About this many changes to the block list at most. Without it, all of them. */
  limit: z.coerce.number().pipe(z.int32().min(1)).optional(),
});

const blockListEntry = z.object({ card_uid: cardUid, blocked_at: timestamp, reason: blockReason });

export const pullReply = z.object({
  cursor: z.string(),
  /** The lists below are whole, and replace what the phone has. */
  full: z.boolean(),
  /** `limit` cut the lists short. A pull from `cursor` gives what follows. */
  more: z.boolean(),
  server_time: timestamp,
  event,
  /** The caller's own active ones. */
  memberships: z.array(membership),
  stalls: z.array(stall),
  card_key: z.hex().length(64),
  blocks: z.array(blockListEntry),
  unblocks: z.array(cardUid),
  /** Every stall's, deleted items too, so that one cursor serves whoever uses the phone. */
  menu_items: z.array(menuItem),
});
export type PullReply = z.infer<typeof pullReply>;
