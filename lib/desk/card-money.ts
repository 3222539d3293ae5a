import type { DeskCheckReply } from "@/shared/schemas/cards";
import type { ApprovedRecord, Method, Transaction } from "@/shared/schemas/transactions";

import type { Cards } from "../card/cards";
import { declineBlocked } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import type { Change } from "../card/write-card";
import { resultOf, untouched, type TapResult } from "../tap/tap-state";
import type { Accounts } from "./accounts";

/** The desk's writes to a linked card. Each asks the server first, then starts from the card's own balance. */

export interface DeskParts {
  cards: Cards;
  accounts: Accounts;
}

export interface TopUp {
  /** What the guest pays. With 0, the card gets only what it is owed. */
  amount_minor: number;
  method: Method;
  /** Pay what is owed even though a record that hasn't arrived might have paid it. */
  override?: boolean;
}

export type ReversibleTopUp = Pick<
  Transaction,
  "id" | "card_uid" | "amount_minor" | "settles_minor" | "method"
>;

export async function topUp(
  { cards, accounts }: DeskParts,
  card: OpenCard,
  wanted: TopUp,
): Promise<TapResult> {
  const checked = await accounts.check(card, { override: wanted.override });
  requireActive(card, checked);
  // A debt of the guest's waits for their refund, so a top-up always adds what they have just paid.
  const settles_minor = Math.max(checked.payable_minor, 0);
  const amount_minor = wanted.amount_minor + settles_minor;
  if (amount_minor === 0) {
    await cards.settle(card);
    return deskResult(card, checked, null);
  }
  const method = wanted.amount_minor > 0 ? wanted.method : null;
  return deskResult(
    card,
    checked,
    await cards.write(card, { type: "topup", amount_minor, settles_minor, method }),
  );
}

/** Takes back what the guest paid. What the top-up settled was theirs, and stays. */
export async function reverseTopUp(
  { cards, accounts }: DeskParts,
  card: OpenCard,
  { id: reverses_id, amount_minor, settles_minor, method }: ReversibleTopUp,
): Promise<TapResult> {
  const checked = await accounts.check(card, { reverses_id });
  requireActive(card, checked);
  const reversal: Change = {
    type: "adjustment",
    amount_minor: settles_minor - amount_minor,
    reverses_id,
    method,
  };
  return deskResult(card, checked, await cards.write(card, reversal));
}

export async function refund(
  { cards, accounts }: DeskParts,
  card: OpenCard,
  { method, override }: Omit<TopUp, "amount_minor">,
): Promise<TapResult> {
  const checked = await accounts.check(card, { override });
  // A card that was refunded in hand may turn out to be owed more.
  const owed_more =
    checked.card.block_reason === "refunded" && card.base.balance_minor === 0 && checked.payable_minor > 0;
  if (!owed_more) requireActive(card, checked);
  return deskResult(
    card,
    checked,
    await cards.write(card, { ...emptying(card, checked), type: "refund", method }),
  );
}

/** Takes the whole balance off a card, together with what is owed either way, but never less than nothing. */
export function emptying({ base }: OpenCard, { payable_minor }: DeskCheckReply): Omit<Change, "type"> {
  const amount_minor = 0 - base.balance_minor;
  return { amount_minor, settles_minor: Math.max(payable_minor, amount_minor) };
}

export function requireActive({ base }: OpenCard, { card }: DeskCheckReply): void {
  if (card.block_reason) throw declineBlocked(card.block_reason, base);
}

function deskResult(card: OpenCard, checked: DeskCheckReply, record: ApprovedRecord | null): TapResult {
  return {
    ...(record ? resultOf(record) : untouched(card.tag.uid, card.base.balance_minor)),
    holder_label: checked.card.holder_label,
    withheld_minor: Math.max(checked.card.owed_minor - checked.payable_minor, 0),
  };
}
