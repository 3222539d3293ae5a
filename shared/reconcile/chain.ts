import { markOf } from "../mark";
import type { CardWrite } from "../schemas/transactions";

/** What reconciliation needs of a record. Declines are no part of it. */
export interface Entry extends Pick<
  CardWrite,
  | "id"
  | "type"
  | "amount_minor"
  | "settles_minor"
  | "balance_before"
  | "balance_after"
  | "reverses_id"
  | "created_at_device"
> {
  /** Null for an entry made without the card. */
  card_seq: number | null;
  prev_mark: string | null;
  unconfirmed: boolean;
}

/** A state that the card was seen in: by the write that followed it, or at the desk. */
export interface Sighting {
  card_seq: number;
  mark: string | null;
  balance_minor: number;
}

/** Confirmed and proven writes by `card_seq`, lowest first. Within one `card_seq` the earliest comes first. */
export type Chain = Map<number, Entry[]>;

function byTime(a: Entry, b: Entry): number {
  if (a.created_at_device !== b.created_at_device) return a.created_at_device < b.created_at_device ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

function isProven(write: Entry, rivals: Entry[], sightings: Sighting[]): boolean {
  const mark = markOf(write.id);
  return (
    sightings.some((seen) => seen.mark === mark && seen.balance_minor === write.balance_after) &&
    !rivals.some((rival) => !rival.unconfirmed && markOf(rival.id) === mark)
  );
}

export function chainOf(entries: readonly Entry[], at_desk?: Sighting): Chain {
  const bySeq = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (entry.card_seq === null) continue;
    const rivals = bySeq.get(entry.card_seq);
    if (rivals) rivals.push(entry);
    else bySeq.set(entry.card_seq, [entry]);
  }

  // Highest first, since a proven write can prove the one before it.
  const chain: Chain = new Map();
  for (const [card_seq, rivals] of [...bySeq].sort(([a], [b]) => b - a)) {
    const sightings = (chain.get(card_seq + 1) ?? []).map((next): Sighting => ({
      card_seq,
      mark: next.prev_mark,
      balance_minor: next.balance_before,
    }));
    if (at_desk?.card_seq === card_seq) sightings.push(at_desk);
    const landed = rivals.filter((write) => !write.unconfirmed || isProven(write, rivals, sightings));
    if (landed.length > 0) chain.set(card_seq, landed.sort(byTime));
  }
  return new Map([...chain].reverse());
}

/** How a write in the chain, or an entry made without the card, changes what the guest is owed. */
export function debtOf(entry: Entry): number {
  return 0 - (entry.unconfirmed ? entry.amount_minor : entry.settles_minor);
}
