import { markOf } from "../mark";
import { debtOf, type Chain, type Entry, type Sighting } from "./chain";
import { inOrder, type Deed } from "./standing";

/** What the desk may conclude from a card's whole chain and the state that it has just read from the card. */

export function isCopy(chain: Chain, seen: Sighting): boolean {
  if ([...chain.keys()].some((card_seq) => card_seq > seen.card_seq)) return true;
  return chain.get(seen.card_seq)?.every((write) => markOf(write.id) !== seen.mark) ?? false;
}

/** An admin unblocked the card after the desk had refused it in this very state. */
export function isForgiven(deeds: readonly Deed[], seen: Sighting): boolean {
  const ordered = inOrder(deeds);
  const refusal = ordered.findIndex(
    (deed) => deed.kind === "copy_seen" && deed.card_seq === seen.card_seq && deed.mark === seen.mark,
  );
  return refusal >= 0 && ordered.slice(refusal).some((deed) => deed.kind === "unblock");
}

export function isWholeAfter(chain: Chain, card_seq: number, seen: Sighting): boolean {
  const present = [...chain.keys()].filter((other) => other > card_seq && other <= seen.card_seq);
  return present.length >= seen.card_seq - card_seq;
}

/** The `card_seq` since which something has been owed without a break. Transfers count from the link. */
export function owedSince(chain: Chain, entries: readonly Entry[]): number {
  let owed_minor = 0;
  let since_seq = 0;
  for (const entry of entries) if (entry.card_seq === null) owed_minor += debtOf(entry);
  for (const [card_seq, writes] of chain) {
    if (owed_minor === 0) since_seq = card_seq;
    for (const write of writes) owed_minor += debtOf(write);
  }
  return since_seq;
}
