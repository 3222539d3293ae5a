import { isUndo } from "../shift-totals";
import type { Entry } from "./chain";
import type { Tally } from "./reconcile";

/**
 * Most writes only extend a chain, and need nothing of it but its last balance. For those, this gives a stand-in
 * for the nearby entries, so that none has to be read. Null if the arrivals need the real ones.
 */
export function tipFor({ sums, last, unconfirmed_seq }: Tally, arriving: readonly Entry[]): Entry[] | null {
  const has_rivals = sums.duplicate_count > 0 || (unconfirmed_seq > 0 && unconfirmed_seq >= last.card_seq);
  const looks_back = arriving.some((entry) => (entry.card_seq ?? 0) <= last.card_seq || isUndo(entry));
  if (has_rivals || looks_back) return null;
  if (last.card_seq === 0) return [];
  return [
    {
      id: "",
      type: "adjustment",
      amount_minor: 0,
      settles_minor: 0,
      balance_before: last.balance_minor,
      balance_after: last.balance_minor,
      reverses_id: null,
      created_at_device: "",
      card_seq: last.card_seq,
      prev_mark: null,
      unconfirmed: false,
    },
  ];
}
