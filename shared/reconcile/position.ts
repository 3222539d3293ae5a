import type { BlockReason, CardAccount } from "../schemas/cards";
import type { Finding, UnexplainedCause } from "../schemas/reports";
import type { Tally } from "./reconcile";
import type { Standing } from "./standing";

export interface CardState {
  tally: Tally;
  standing: Standing;
}

/** Where the money that reached one card is now. */
export type Position = Record<"on_cards_minor" | "owed_minor" | `${UnexplainedCause}_minor`, number>;

/**
 * The chain's amounts add up to its last balance, plus its duplicates, plus every jump between neighbours. Each of
 * those has a cause, and so has any distance between the last balance and the one that the books accept.
 */
export function positionOf({ tally, standing }: CardState): Position {
  const { sums, last, last_approved } = tally;
  const position: Position = {
    on_cards_minor: 0,
    owed_minor: sums.owed_minor,
    waiting_for_till_minor: sums.run_ends_minor - last.balance_minor,
    copied_card_minor: sums.duplicate_minor,
    paid_after_block_minor: 0,
    mismatch_minor: sums.mismatch_minor,
    closed_without_card_minor: 0,
  };
  if (standing.closed_at) {
    position.closed_without_card_minor = last.balance_minor + sums.cardless_minor;
    return position;
  }
  position.on_cards_minor = last_approved.balance_minor;
  const unaccepted_minor = last.balance_minor - last_approved.balance_minor;
  if (last.verdict === "blocked") position.paid_after_block_minor += unaccepted_minor;
  else if (last.verdict === "gap") position.waiting_for_till_minor += unaccepted_minor;
  else position.mismatch_minor += unaccepted_minor;
  return position;
}

export function blockReasonOf({ tally, standing }: CardState): BlockReason | null {
  if (standing.replaced_by_uid) return "replaced";
  if (standing.closed_at || tally.refunded_seq !== null) return "refunded";
  if (standing.blocked_at) return "blocked";
  const copied = standing.copy_seen || tally.sums.duplicate_count > standing.forgiven_duplicate_count;
  return copied ? "copied" : null;
}

export function statusOf(reason: BlockReason | null): CardAccount["status"] {
  if (reason === null) return "active";
  return reason === "refunded" ? "refunded" : "blocked";
}

export function findingsOf(card: CardState): Finding["kinds"] {
  const { sums, last } = card.tally;
  const position = positionOf(card);
  const candidates: [boolean, Finding["kinds"][number]["kind"], number][] = [
    [last.card_seq > sums.seq_count, "waiting_for_till", position.waiting_for_till_minor],
    [sums.duplicate_count > 0 || card.standing.copy_seen, "copied_card", position.copied_card_minor],
    [sums.blocked_count > 0, "paid_after_block", sums.blocked_minor],
    [sums.mismatch_count > 0, "mismatch", position.mismatch_minor],
    [position.closed_without_card_minor !== 0, "closed_without_card", position.closed_without_card_minor],
    [sums.owed_minor !== 0, "owed", sums.owed_minor],
  ];
  return candidates.filter(([found]) => found).map(([, kind, amount_minor]) => ({ kind, amount_minor }));
}

/** The entry that empties an account without its card. The guest gets `settles_minor − amount_minor`. */
export interface Closing {
  amount_minor: number;
  settles_minor: number;
}

export function closingOf({ sums, last }: Tally): Closing {
  const held_minor = Math.min(last.balance_minor, sums.amounts_minor) + sums.cardless_minor;
  if (held_minor + sums.owed_minor > 0)
    return { amount_minor: 0 - held_minor, settles_minor: sums.owed_minor };
  // Nothing is paid out: whatever the card holds goes against what its guest owes.
  const offset_minor = Math.min(0 - held_minor, 0);
  return { amount_minor: offset_minor, settles_minor: offset_minor };
}

export function payoutOf({ amount_minor, settles_minor }: Closing): number {
  return settles_minor - amount_minor;
}
