import { z } from "zod";

import { cardAccount } from "./cards";
import { cardUid, count, eventScope, id, note, paging, timestamp, total } from "./fields";

export const dashboardQuery = eventScope.extend({
  /** The viewer's offset east of UTC, which decides where an hour starts. */
  utc_offset_minutes: z.coerce.number().int().min(-840).max(840).multipleOf(15).default(0),
});

export const dashboard = z.object({
  sales_minor: total,
  /** The part of the sales that is in conflict. */
  conflict_minor: total,
  sales_count: total,
  topups_minor: total,
  outstanding_minor: total,
  active_vendors: count,
  /** From 0 to 1; null until a payment has been tried. */
  success_rate: z.number().nullable(),
  /** Hours with sales, oldest first. */
  sales_by_hour: z.array(z.object({ starts_at: timestamp, sales_minor: total, sales_count: total })),
  sales_by_stall: z.array(
    z.object({
      stall_id: id,
      name: z.string(),
      sales_minor: total,
      sales_count: total,
      conflict_minor: total,
    }),
  ),
});
export type Dashboard = z.infer<typeof dashboard>;

export const unexplainedCause = z.enum([
  "waiting_for_till",
  "copied_card",
  "paid_after_block",
  "mismatch",
  "closed_without_card",
]);
export type UnexplainedCause = z.infer<typeof unexplainedCause>;

/** paid in = sales + paid out + on cards + owed + unexplained. Carry-overs count as paid in and paid out. */
export const books = z.object({
  paid_in_minor: total,
  sales_minor: total,
  paid_out_minor: total,
  on_cards_minor: total,
  owed_minor: total,
  unexplained_minor: total,
  unexplained_by_cause: z.record(unexplainedCause, total),
  /** Cards with a finding that no admin has reviewed. */
  open_findings: count,
});
export type Books = z.infer<typeof books>;

const findingKind = z.enum([...unexplainedCause.options, "owed"]);
export type FindingKind = z.infer<typeof findingKind>;

/** A card that needs an admin's eye. Its chain is GET /transactions with its `card_uid`. */
export const finding = z.object({
  card_uid: cardUid,
  /** Null for a card that has records but was never linked here. */
  card: cardAccount.nullable(),
  kinds: z.array(z.object({ kind: findingKind, amount_minor: total })),
  /** Lapses when the card's findings change. */
  review: z.object({ note: z.string(), reviewer_email: z.string().nullable(), at: timestamp }).nullable(),
});
export type Finding = z.infer<typeof finding>;

export const findingQuery = eventScope.extend({ reviewed: z.stringbool().default(false), ...paging.shape });

export const findingPage = z.object({ findings: z.array(finding), next_cursor: z.string().nullable() });
export type FindingPage = z.infer<typeof findingPage>;

export const reviewRequest = eventScope.extend({ note: note.min(1, "must not be empty") });

const till = z.object({
  device_id: z.string(),
  stall_id: id.nullable(),
  stall_name: z.string().nullable(),
  user_email: z.string().nullable(),
  last_sync_at: timestamp,
  pending_count: count,
  /** It reported pending records, or has been silent long enough to have made some. */
  may_hold_sales: z.boolean(),
});
export type Till = z.infer<typeof till>;

export const tillList = z.object({ tills: z.array(till) });
