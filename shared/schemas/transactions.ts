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
  minor,
  orNull,
  paging,
  text,
  timestamp,
  userId,
} from "./fields";

export const transactionType = z.enum(["payment", "topup", "refund", "carry_over", "adjustment"]);
export type TransactionType = z.infer<typeof transactionType>;

export const transactionStatus = z.enum(["approved", "declined", "conflict"]);
export type TransactionStatus = z.infer<typeof transactionStatus>;

const conflictReason = z.enum(["duplicate", "blocked", "gap", "mismatch"]);
export type ConflictReason = z.infer<typeof conflictReason>;

export const method = z.enum(["cash", "external"]);
export type Method = z.infer<typeof method>;

export const soldItem = z.object({
  /** Null for an amount typed on the keypad. */
  item_id: orNull(id),
  name: text(limits.item_name_length),
  qty: z.int().min(1).max(limits.quantity_per_line),
  price_minor: balance,
});
export type SoldItem = z.infer<typeof soldItem>;

/**
 * One change to a card, as the phone that made it saw it. `amount_minor` is the change on the card and
 * includes `settles_minor`, so the money that crossed the desk is `amount_minor − settles_minor`.
 */
export const cardWrite = z.object({
  id,
  event_id: id,
  card_uid: cardUid,
  type: transactionType,
  amount_minor: minor,
  balance_before: balance,
  balance_after: balance,
  card_seq: cardSeq.min(1),
  prev_mark: mark,
  stall_id: orNull(id),
  shift_id: orNull(id),
  device_id: deviceId,
  actor_user_id: userId,
  items: z.array(soldItem).max(limits.lines_per_sale).default([]),
  method: orNull(method),
  reverses_id: orNull(id),
  settles_minor: minor.nullish().transform((settled) => settled ?? 0),
  created_at_device: timestamp,
});
export type CardWrite = z.infer<typeof cardWrite>;

export const approvedRecord = cardWrite.extend({
  status: z.literal("approved"),
  decline_reason: orNull(z.null()),
});
export type ApprovedRecord = z.infer<typeof approvedRecord>;

/** Nothing was written, so `amount_minor` is what was asked for and the balances stay equal. */
export const declinedRecord = cardWrite.extend({
  status: z.literal("declined"),
  decline_reason: orNull(text(limits.name_length)),
  card_seq: orNull(cardSeq),
  prev_mark: orNull(mark),
});
export type DeclinedRecord = z.infer<typeof declinedRecord>;

export const phoneRecord = z.discriminatedUnion("status", [approvedRecord, declinedRecord]);
export type PhoneRecord = z.infer<typeof phoneRecord>;

/** A row of the books. An entry made without the card has no `card_seq`. */
export const transaction = declinedRecord.extend({
  status: transactionStatus,
  conflict_reason: conflictReason.nullable(),
  settles_minor: minor,
  /** An unconfirmed write that a later one showed to have landed. Its type is `adjustment`. */
  proven: z.boolean(),
  /** A payment made after its vendor was removed from the stall. */
  after_removal: z.boolean(),
  holder_label: z.string().nullable(),
  stall_name: z.string().nullable(),
  actor_email: z.string().nullable(),
  synced_at: timestamp,
});
export type Transaction = z.infer<typeof transaction>;

const transactionFilters = eventScope.extend({
  type: transactionType.optional(),
  status: transactionStatus.optional(),
  stall_id: id.optional(),
  shift_id: id.optional(),
  card_uid: cardUid.optional(),
  /** Inclusive. */
  from: timestamp.optional(),
  /** Exclusive. */
  to: timestamp.optional(),
});
export type TransactionFilters = z.infer<typeof transactionFilters>;

export const transactionQuery = transactionFilters.extend({
  ...paging.shape,
  format: z.enum(["json", "csv"]).default("json"),
});

/** Newest first. */
export const transactionPage = z.object({
  transactions: z.array(transaction),
  next_cursor: z.string().nullable(),
});
export type TransactionPage = z.infer<typeof transactionPage>;
