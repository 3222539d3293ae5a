import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { figure, hex } from "./ledger-columns";

export const transactionType = pgEnum("transaction_type", [
  "payment",
  "topup",
  "refund",
  "carry_over",
  "adjustment",
]);

export const transactionStatus = pgEnum("transaction_status", ["approved", "declined", "conflict"]);

export const conflictReason = pgEnum("conflict_reason", ["duplicate", "blocked", "gap", "mismatch"]);

export const paymentMethod = pgEnum("payment_method", ["cash", "external"]);

/**
 * Only `status` and `conflict_reason` ever change. There are no foreign keys, since a record may arrive before its
 * shift or its card's link.
 */
export const transactions = pgTable(
  "transactions",
  {
    id: uuid().notNull(),
    event_id: uuid().notNull(),
    card_uid: hex().notNull(),
    type: transactionType().notNull(),
    amount_minor: figure(),
    settles_minor: figure(),
    balance_before: figure(),
    balance_after: figure(),
    card_seq: integer(),
    prev_mark: text(),
    stall_id: uuid(),
    shift_id: uuid(),
    device_id: text().notNull(),
    actor_user_id: text().notNull(),
    items: jsonb().notNull(),
    method: paymentMethod(),
    reverses_id: uuid(),
    /** A write that may not have landed. Its `type` is `adjustment`, and it has a status only while it is proven. */
    unconfirmed: boolean().notNull(),
    attempted_type: transactionType(),
    status: transactionStatus(),
    conflict_reason: conflictReason(),
    decline_reason: text(),
    created_at_device: instant().notNull(),
    synced_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.unconfirmed] }),
    index("transactions_by_chain").on(table.card_uid, table.event_id, table.card_seq),
    index("transactions_by_time").on(table.event_id, table.created_at_device, table.id),
    index("transactions_by_stall").on(table.stall_id, table.created_at_device),
    index("transactions_by_shift").on(table.shift_id),
    // An approved payment, which is nearly every row, is in neither of these.
    index("transactions_by_rare_type")
      .on(table.event_id, table.type, table.created_at_device)
      .where(sql`type <> 'payment'`),
    index("transactions_by_rare_status")
      .on(table.event_id, table.status, table.created_at_device)
      .where(sql`status <> 'approved'`),
  ],
);
