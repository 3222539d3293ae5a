import { limits } from "../limits";
import type { Entry } from "./chain";
import { refundsCard } from "./reconcile";

/** A range of `card_seq`, both ends included. */
export interface Stretch {
  from_seq: number;
  to_seq: number;
}

/** The parts of a card's chain that these arrivals can change. A refund bears on all that follows it. */
export function stretchesAround(arriving: readonly Entry[], reach: number): Stretch[] {
  const wanted = arriving.flatMap((entry): Stretch[] => {
    if (entry.card_seq === null) return [];
    const to_seq = refundsCard(entry) ? Infinity : entry.card_seq + reach;
    return [
      { from_seq: Math.max(entry.card_seq - reach, 0), to_seq: Math.min(to_seq, limits.card_seq_max + 1) },
    ];
  });

  const merged: Stretch[] = [];
  for (const stretch of wanted.sort((a, b) => a.from_seq - b.from_seq)) {
    const open = merged.at(-1);
    if (open && stretch.from_seq <= open.to_seq + 1) open.to_seq = Math.max(open.to_seq, stretch.to_seq);
    else merged.push(stretch);
  }
  return merged;
}

/** Proof passes along unconfirmed writes, so a stretch that ends on one has to reach further. */
export function reachFarEnough(stretches: readonly Stretch[], nearby: readonly Entry[]): boolean {
  return !nearby.some(
    ({ unconfirmed, card_seq }) =>
      unconfirmed && stretches.some(({ from_seq, to_seq }) => card_seq === from_seq || card_seq === to_seq),
  );
}
