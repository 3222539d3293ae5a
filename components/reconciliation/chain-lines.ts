import type { Transaction } from "@/shared/schemas/transactions";

/** Writes that the card has seen and the server has not. */
export interface Missing {
  from_seq: number;
  to_seq: number;
  balance_before: number;
  balance_after: number;
}

export type ChainLine = { key: string } & ({ record: Transaction } | { missing: Missing });

/**
 * A card's records in the card's own order, which no phone's clock can upset, latest first. Entries made without the
 * card come on top. A hole among part of the records may only be unloaded, so `complete` says whether these are all.
 */
export function chainLines(records: readonly Transaction[], complete: boolean): ChainLine[] {
  const place = ({ card_seq }: Transaction): number => card_seq ?? Number.MAX_SAFE_INTEGER;
  const order = ({ created_at_device, id }: Transaction): string => created_at_device + id;
  const chain = records
    .filter(({ status }) => status !== "declined")
    .sort((a, b) => place(a) - place(b) || (order(a) < order(b) ? -1 : 1));

  const lines: ChainLine[] = [];
  let reached = { card_seq: 0, balance_minor: 0 };
  for (const record of chain) {
    const { card_seq } = record;
    if (card_seq !== null && card_seq > reached.card_seq) {
      if (complete && card_seq > reached.card_seq + 1) {
        const missing = {
          from_seq: reached.card_seq + 1,
          to_seq: card_seq - 1,
          balance_before: reached.balance_minor,
          balance_after: record.balance_before,
        };
        lines.push({ key: `before ${record.id}`, missing });
      }
      reached = { card_seq, balance_minor: record.balance_after };
    }
    lines.push({ key: record.id, record });
  }
  return lines.reverse();
}
