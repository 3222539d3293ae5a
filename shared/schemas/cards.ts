import { z } from "zod";

import { limits } from "../limits";
import {
  balance,
  cardSeq,
  cardUid,
  deviceId,
  eventScope,
  id,
  mark,
  name,
  optionalText,
  orNull,
  paging,
  timestamp,
  total,
  userId,
} from "./fields";
import { approvedRecord, method } from "./transactions";

export const blockReason = z.enum(["blocked", "copied", "refunded", "replaced"]);
export type BlockReason = z.infer<typeof blockReason>;

export const cardAccount = z.object({
  id,
  event_id: id,
  uid: cardUid,
  holder_label: z.string(),
  status: z.enum(["active", "blocked", "refunded"]),
  /** Why tills decline it, if they do. Only `blocked` and `copied` can be lifted. */
  block_reason: blockReason.nullable(),
  server_balance_minor: total,
  card_seq: cardSeq,
  /** Negative when the guest owes the event. */
  owed_minor: total,
  /** What a refund or replacement without the card would move now. */
  cardless_minor: total,
  replaced_by_uid: cardUid.nullable(),
  /** The event that its balance was carried into. */
  carried_to_event_id: id.nullable(),
  created_at: timestamp,
});
export type CardAccount = z.infer<typeof cardAccount>;

export const cardQuery = eventScope.extend({
  /** Part of a holder label or of a UID. */
  q: optionalText(limits.name_length).optional(),
  /** Only cards with a balance or with something owed, refunded ones too. */
  holding_money: z.stringbool().default(false),
  ...paging.shape,
});

export const cardPage = z.object({ cards: z.array(cardAccount), next_cursor: z.string().nullable() });
export type CardPage = z.infer<typeof cardPage>;

/**
 * The server's sealed receipt for something that an admin did to an account. The phone keeps it in its
 * outbox, so a server restored from a backup gets it again exactly as it first happened.
 */
export const deskAction = z.object({
  id,
  kind: z.enum(["link", "block", "unblock", "refund", "replace", "carry_in"]),
  event_id: id,
  card_uid: cardUid,
  actor_user_id: userId,
  at: timestamp,
  /** The money moved by `refund`, `replace` and `carry_in`; else 0. */
  amount_minor: total,
  /** What else the server needs in order to apply it again, and its signature over the whole. */
  sealed: z.string().max(8192),
});
export type DeskAction = z.infer<typeof deskAction>;

export const actionReply = cardAccount.extend({ action: deskAction });
export type ActionReply = z.infer<typeof actionReply>;

/** Repeating a request with the same `id` gives the first answer and does nothing more. */
export const actionRequest = eventScope.extend({ id: id.optional(), device_id: deviceId.optional() });

/** An account whose card has never been written can be linked again under the same label; any other gets 409. */
export const linkRequest = actionRequest.extend({
  uid: cardUid,
  holder_label: name,
  /** The tag is not linked yet, so an account left by an abandoned link takes this label, unless it is owed money. */
  unfinished: z.boolean().default(false),
});

export const cardlessRefundRequest = actionRequest.extend({ method: orNull(method) });

/** `new_uid` is linked under the old card's label and is owed the old card's money. The reply is its account. */
export const replaceRequest = actionRequest.extend({ new_uid: cardUid });

/**
 * `event_id` is the new event. The server stores `record`, the write that emptied the card, if it is given;
 * then links the card and owes it what the old event's `carry_over` records took and no event has yet been
 * given. The reply is the new account.
 */
export const carryInRequest = actionRequest.extend({ from_event_id: id, record: orNull(approvedRecord) });

/** Asked before the desk writes to a card, with the base that it means to write on. */
export const deskCheckRequest = eventScope.extend({
  card_seq: cardSeq,
  mark,
  balance_minor: balance,
  /** Pay what is owed even though a missing record might already have paid it. */
  override: z.boolean().default(false),
  /** A top-up to be reversed; refused with 409 if it has been, or if a missing record might have. */
  reverses_id: orNull(id),
  /** Whether a card that is refused as a copy is blocked too. A request that arrives late makes any card look like one. */
  block_copy: z.boolean().default(true),
});
export type DeskCheckRequest = z.input<typeof deskCheckRequest>;

export const deskCheckReply = z.object({
  /** As if the base were proven. */
  card: cardAccount,
  /** The part of `owed_minor` that is safe to settle now: all of it, or 0. */
  payable_minor: total,
});
export type DeskCheckReply = z.infer<typeof deskCheckReply>;
