import type { ConflictReason } from "../schemas/transactions";
import { isUndo } from "../shift-totals";
import { chainOf, debtOf, type Chain, type Entry, type Sighting } from "./chain";

export type Verdict = "approved" | "unproven" | ConflictReason;

/** A time in which an admin had the card blocked, or after it was closed without the card. */
export interface BlockSpan {
  from: string;
  until: string | null;
}

export interface Bans {
  spans: readonly BlockSpan[];
  /** A refund on the card is placed by its `card_seq`, which a wrong clock can't upset. */
  refunded_seq: number | null;
}

/** Each is a sum of terms that depend on one `card_seq` and its two neighbours only. */
export const noSums = {
  amounts_minor: 0,
  owed_minor: 0,
  /** How many values of `card_seq` have a write. */
  seq_count: 0,
  /** The last balance of each unbroken run of writes, less the first balance of each run after a gap. */
  run_ends_minor: 0,
  duplicate_count: 0,
  duplicate_minor: 0,
  mismatch_count: 0,
  mismatch_minor: 0,
  blocked_count: 0,
  blocked_minor: 0,
  /** The amounts of entries made without the card. */
  cardless_minor: 0,
};
export type Sums = typeof noSums;

export interface Judgement {
  chain: Chain;
  verdicts: Map<Entry, Verdict>;
  sums: Sums;
}

function isBanned(write: Entry, card_seq: number, { spans, refunded_seq }: Bans): boolean {
  if (write.type !== "payment" || write.unconfirmed) return false;
  if (refunded_seq !== null && card_seq > refunded_seq) return true;
  const at = write.created_at_device;
  return spans.some(({ from, until }) => from < at && (until === null || at < until));
}

function follows(write: Entry, card_seq: number, previous: readonly Entry[]): boolean {
  if (card_seq === 1) return write.balance_before === 0;
  const undone = !write.unconfirmed && isUndo(write);
  return previous.some(
    (before) =>
      before.balance_after === write.balance_before &&
      (!undone || (before.id === write.reverses_id && before.balance_before === write.balance_after)),
  );
}

function verdictOf(first: Entry, card_seq: number, previous: Entry[] | undefined, bans: Bans): Verdict {
  if (isBanned(first, card_seq, bans)) return "blocked";
  if (!previous && card_seq > 1) return "gap";
  return follows(first, card_seq, previous ?? []) ? "approved" : "mismatch";
}

/** Books any jump between the balance before `first` and the one that the chain had reached. */
function addStep(sums: Sums, first: Entry, card_seq: number, previous: Entry[] | undefined): void {
  if (!previous && card_seq > 1) {
    sums.run_ends_minor -= first.balance_before;
    return;
  }
  const jump_minor = (previous?.[0].balance_after ?? 0) - first.balance_before;
  if (follows(first, card_seq, previous ?? [])) {
    sums.duplicate_minor += jump_minor;
  } else {
    sums.mismatch_count += 1;
    sums.mismatch_minor += jump_minor;
  }
}

/** Gives every entry its verdict, as if these were all the entries that the card has. */
export function judge(entries: readonly Entry[], bans: Bans, at_desk?: Sighting): Judgement {
  const chain = chainOf(entries, at_desk);
  const verdicts = new Map<Entry, Verdict>();
  const sums = { ...noSums };

  for (const entry of entries) {
    verdicts.set(entry, entry.card_seq === null ? "approved" : "unproven");
    if (entry.card_seq !== null) continue;
    sums.cardless_minor += entry.amount_minor;
    sums.owed_minor += debtOf(entry);
  }

  for (const [card_seq, writes] of chain) {
    const [first] = writes;
    const previous = chain.get(card_seq - 1);
    sums.seq_count += 1;
    addStep(sums, first, card_seq, previous);
    if (!chain.has(card_seq + 1)) sums.run_ends_minor += first.balance_after;

    for (const write of writes) {
      const verdict = write === first ? verdictOf(first, card_seq, previous, bans) : "duplicate";
      verdicts.set(write, verdict);
      sums.amounts_minor += write.amount_minor;
      sums.owed_minor += debtOf(write);
      if (verdict === "duplicate" || verdict === "blocked") {
        sums[`${verdict}_count`] += 1;
        sums[`${verdict}_minor`] += write.amount_minor;
      }
    }
  }
  return { chain, verdicts, sums };
}
