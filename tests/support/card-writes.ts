import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { linkMark, markOf } from "@/shared/mark";
import type { Entry } from "@/shared/reconcile/chain";

const festivalStart = Date.parse("2026-07-10T18:00:00Z");

export function atMinute(minute: number) {
  return new Date(festivalStart + minute * 60_000).toISOString();
}

export type Write = Entry & { card_seq: number; prev_mark: string };

/** The write that changes a card by `amount_minor` after `base`, or after the link if there is none. */
export function writeAfter<More extends Partial<Write>>(
  base: Pick<Write, "id" | "card_seq" | "balance_after"> | null,
  type: Write["type"],
  amount_minor: number,
  more?: More,
) {
  const card_seq = (base?.card_seq ?? 0) + 1;
  const write: Write = {
    id: randomUUID(),
    type,
    amount_minor,
    settles_minor: 0,
    balance_before: base?.balance_after ?? 0,
    balance_after: (base?.balance_after ?? 0) + amount_minor,
    card_seq,
    prev_mark: base ? markOf(base.id) : linkMark,
    reverses_id: null,
    unconfirmed: false,
    created_at_device: atMinute(card_seq),
  };
  return Object.assign(write, more);
}

function sometimes(one_in: number) {
  return fc.nat(one_in - 1).map((draw) => draw === one_in - 1);
}

const tap = fc.record({
  id: fc.noBias(fc.uuid({ version: 4 })),
  intent: fc.constantFrom(...Array<string>(8).fill("pay"), "topup", "topup", "undo", "settle", "refund"),
  amount_minor: fc.integer({ min: 1, max: 900 }),
  minute: fc.nat(180),
  torn: sometimes(4),
  rolled_back: sometimes(9),
  tampered: sometimes(15),
  lost: sometimes(8),
});

/** One card's bad night: torn writes, copies, lost phones, wrong clocks and balances that don't follow. */
export const troubledWrites = fc.array(tap, { maxLength: 24, size: "max" }).map((taps) => {
  const made: Write[] = [];
  const uploaded: Write[] = [];
  for (const { id, intent, amount_minor, minute, torn, rolled_back, tampered, lost } of taps) {
    const seen = made.at(rolled_back ? -2 : -1) ?? null;
    const base = seen && tampered ? { ...seen, balance_after: seen.balance_after + 50 } : seen;
    const held_minor = base?.balance_after ?? 0;
    const more = { id, unconfirmed: torn, created_at_device: atMinute(minute) };

    let write = writeAfter(base, "topup", amount_minor + 1000, more);
    if (intent === "pay" && held_minor >= amount_minor)
      write = writeAfter(base, "payment", -amount_minor, more);
    if (intent === "settle") write.settles_minor = amount_minor;
    if (intent === "refund") write = writeAfter(base, "refund", 0 - held_minor, more);
    if (intent === "undo" && base?.type === "payment" && !base.unconfirmed) {
      write = writeAfter(base, "adjustment", -base.amount_minor, { ...more, reverses_id: base.id });
    }
    made.push(write);
    if (!lost) uploaded.push(write);
  }
  return uploaded;
});

/** The items, cut into batches of any size. */
export function inBatches<Item>(items: Item[]) {
  return fc.array(fc.boolean(), { minLength: items.length, maxLength: items.length }).map((cuts) => {
    const batches: Item[][] = [];
    items.forEach((item, index) => {
      if (index === 0 || cuts[index]) batches.push([]);
      batches.at(-1)!.push(item);
    });
    return batches;
  });
}

/** The same, in any order. */
export function inAnyBatches<Item>(items: Item[]) {
  return fc.shuffledSubarray(items, { minLength: items.length }).chain(inBatches);
}
