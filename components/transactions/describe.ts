import type { Tone } from "@/constants/theme";
import type {
  ConflictReason,
  Method,
  Transaction,
  TransactionPage,
  TransactionStatus,
  TransactionType,
} from "@/shared/schemas/transactions";
import { isUndo } from "@/shared/shift-totals";

import { findingLooks } from "../reconciliation/finding-words";
import type { IconName } from "../ui/icon";

export const typeNames: Record<TransactionType, string> = {
  payment: "Payment",
  topup: "Top-up",
  refund: "Refund",
  carry_over: "Carry-over",
  adjustment: "Adjustment",
};

export const statusNames: Record<TransactionStatus, string> = {
  approved: "Approved",
  declined: "Declined",
  conflict: "Conflict",
};

export const methodNames: Record<Method, string> = { cash: "Cash", external: "External terminal" };

export const conflictWords: Record<ConflictReason, { name: string; meaning: string }> = {
  gap: {
    name: findingLooks.waiting_for_till.name,
    meaning: "The record before this one is still on a phone. This clears by itself when that phone syncs.",
  },
  duplicate: {
    name: findingLooks.copied_card.name,
    meaning: "Another record spent the same balance first, so the card was copied or rolled back.",
  },
  blocked: {
    name: findingLooks.paid_after_block.name,
    meaning: "The card was already blocked, refunded or replaced, and the till had not heard yet.",
  },
  mismatch: {
    name: findingLooks.mismatch.name,
    meaning: "It starts from another balance than the one that the record before it left.",
  },
};

const icons: Record<TransactionType, IconName> = {
  payment: "contactless-payment",
  topup: "cash-plus",
  refund: "cash-refund",
  carry_over: "calendar-arrow-right",
  adjustment: "swap-vertical",
};

/** An adjustment is named for what it did. */
export function titleOf(record: Transaction): string {
  const { type, card_seq, amount_minor, settles_minor } = record;
  if (record.status === "declined") return `Declined ${typeNames[type].toLowerCase()}`;
  if (type === "refund" && card_seq === null) return "Refund without the card";
  if (type === "topup" && amount_minor === settles_minor) return "Owed money put on the card";
  if (type !== "adjustment") return typeNames[type];
  if (record.proven) return "Interrupted tap";
  if (record.reverses_id) return isUndo(record) ? "Sale undone" : "Top-up reversed";
  if (card_seq === null) return "Card replaced";
  return amount_minor === 0 ? "Balance put back" : typeNames[type];
}

export function tileOf({ type, status, amount_minor }: Transaction): { icon: IconName; tone: Tone } {
  const tones = {
    approved: amount_minor > 0 ? "primary" : "info",
    declined: "muted",
    conflict: "warning",
  } as const;
  return { icon: icons[type], tone: tones[status] };
}

/** An entry made without the card has no balance to change, so its amount is what the account gained or lost. */
export function amountOf({ card_seq, amount_minor, settles_minor }: Transaction): number {
  return card_seq === null ? amount_minor - settles_minor : amount_minor;
}

export const recordsOf = (page: TransactionPage): Transaction[] => page.transactions;
