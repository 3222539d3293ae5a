import type { Entry, Sighting } from "./chain";
import { judge, noSums, type BlockSpan, type Sums, type Verdict } from "./judge";
import { addInto } from "./sums";

/** All that is kept of a card's entries between one arrival and the next. */
export interface Tally {
  sums: Sums;
  /** The earliest write at the highest `card_seq`. */
  last: { card_seq: number; balance_minor: number; verdict: Verdict };
  last_approved: { card_seq: number; balance_minor: number };
  refunded_seq: number | null;
  /** The highest `card_seq` of an unconfirmed write, or 0. */
  unconfirmed_seq: number;
}

export const emptyTally: Tally = {
  sums: noSums,
  last: { card_seq: 0, balance_minor: 0, verdict: "approved" },
  last_approved: { card_seq: 0, balance_minor: 0 },
  refunded_seq: null,
  unconfirmed_seq: 0,
};

export interface Reconciled {
  tally: Tally;
  /** Of each arriving entry, and of each nearby one whose verdict has changed. */
  verdicts: Map<Entry, Verdict>;
  /** The last approved write has lost its approval, so `last_approved` must be found in the whole chain. */
  needs_whole_chain: boolean;
}

export function refundsCard(entry: Entry): entry is Entry & { card_seq: number } {
  return entry.type === "refund" && !entry.unconfirmed && entry.card_seq !== null;
}

/**
 * Adds `arriving` to a card's tally. `nearby` is the part of the card's earlier entries that `stretchesAround`
 * asks for. It is judged without the arrivals and with them; whatever is misjudged at its cut ends is misjudged
 * alike both times, so the difference is exact.
 */
export function reconcile(
  earlier: Tally,
  nearby: readonly Entry[],
  arriving: readonly Entry[],
  spans: readonly BlockSpan[],
  at_desk?: Sighting,
): Reconciled {
  const tally = { ...earlier, sums: { ...earlier.sums } };
  for (const entry of arriving) {
    if (entry.unconfirmed) tally.unconfirmed_seq = Math.max(tally.unconfirmed_seq, entry.card_seq ?? 0);
    if (refundsCard(entry)) tally.refunded_seq = Math.min(entry.card_seq, tally.refunded_seq ?? Infinity);
  }

  const before = judge(nearby, { spans, refunded_seq: earlier.refunded_seq });
  const after = judge([...nearby, ...arriving], { spans, refunded_seq: tally.refunded_seq }, at_desk);
  addInto(tally.sums, after.sums);
  addInto(tally.sums, before.sums, -1);

  const verdicts = new Map<Entry, Verdict>();
  let approval_lost = false;
  for (const [entry, verdict] of after.verdicts) {
    const was = before.verdicts.get(entry);
    if (was === verdict) continue;
    verdicts.set(entry, verdict);
    if (was === "approved" && entry.card_seq === earlier.last_approved.card_seq) approval_lost = true;
  }

  for (const [card_seq, [first]] of after.chain) {
    const verdict = verdicts.get(first);
    if (!verdict) continue;
    const balance_minor = first.balance_after;
    if (card_seq >= tally.last.card_seq) tally.last = { card_seq, balance_minor, verdict };
    if (verdict === "approved" && card_seq >= tally.last_approved.card_seq) {
      tally.last_approved = { card_seq, balance_minor };
    }
  }
  const needs_whole_chain = approval_lost && tally.last_approved === earlier.last_approved;
  return { tally, verdicts, needs_whole_chain };
}

export function reconcileFromScratch(
  entries: readonly Entry[],
  spans: readonly BlockSpan[],
  at_desk?: Sighting,
): Reconciled {
  return reconcile(emptyTally, [], entries, spans, at_desk);
}
