import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { markOf } from "@/shared/mark";
import { chainOf, type Entry } from "@/shared/reconcile/chain";
import { isWholeAfter, owedSince } from "@/shared/reconcile/desk";
import { flowsOf } from "@/shared/reconcile/flows";
import type { BlockSpan, Verdict } from "@/shared/reconcile/judge";
import { blockReasonOf, closingOf, findingsOf, payoutOf, positionOf } from "@/shared/reconcile/position";
import { emptyTally, reconcile, reconcileFromScratch } from "@/shared/reconcile/reconcile";
import { standingOf, type Deed } from "@/shared/reconcile/standing";
import { reachFarEnough, stretchesAround } from "@/shared/reconcile/stretches";
import { tipFor } from "@/shared/reconcile/tip";

import { atMinute, inAnyBatches, inBatches, troubledWrites, writeAfter } from "../support/card-writes";

function cardWith(entries: Entry[], deeds: Deed[] = []) {
  const standing = standingOf(deeds);
  const { tally, verdicts } = reconcileFromScratch(entries, standing.spans);
  return { tally, standing, verdicts: entries.map((entry) => verdicts.get(entry)) };
}

const topup = writeAfter(null, "topup", 5000);
const beer = writeAfter(topup, "payment", -1200);
const pizza = writeAfter(beer, "payment", -800);
const coffee = writeAfter(pizza, "payment", -300);

describe("a card's chain", () => {
  it("flags only the record next to a gap, and puts the missing money down to a till", () => {
    const card = cardWith([topup, pizza, coffee]);
    expect(card.verdicts).toEqual(["approved", "gap", "approved"]);
    expect(positionOf(card)).toMatchObject({ on_cards_minor: 2700, waiting_for_till_minor: 1200 });
  });

  it("blocks a copied card until an admin forgives the copies known then", () => {
    const onCopy = writeAfter(topup, "payment", -700, { created_at_device: atMinute(30) });
    const unblock: Deed = { id: "u", at: atMinute(40), kind: "unblock", duplicate_count: 1 };
    const card = cardWith([topup, beer, onCopy]);
    expect(card.verdicts).toEqual(["approved", "approved", "duplicate"]);
    expect(findingsOf(card)).toEqual([{ kind: "copied_card", amount_minor: -700 }]);
    expect(blockReasonOf(card)).toBe("copied");
    expect(blockReasonOf(cardWith([topup, beer, onCopy], [unblock]))).toBeNull();
    const again = writeAfter(topup, "payment", -100, { created_at_device: atMinute(50) });
    expect(blockReasonOf(cardWith([topup, beer, onCopy, again], [unblock]))).toBe("copied");
  });

  it("flags the payments made while the card was blocked, and no others", () => {
    const deeds: Deed[] = [
      { id: "u", at: atMinute(3.5), kind: "unblock", duplicate_count: 0 },
      { id: "b", at: atMinute(2.5), kind: "block" },
    ];
    expect(cardWith([topup, beer, pizza, coffee], deeds).verdicts).toEqual([
      "approved",
      "approved",
      "blocked",
      "approved",
    ]);
  });

  it("doesn't hold a fast clock against a payment made before the refund", () => {
    const refund = writeAfter(beer, "refund", -3800);
    const card = cardWith([topup, { ...beer, created_at_device: atMinute(500) }, refund]);
    expect(card.verdicts).toEqual(["approved", "approved", "approved"]);
    expect(blockReasonOf(card)).toBe("refunded");
  });

  it("owes the guest a torn payment once a later write shows that it landed", () => {
    const torn = [beer, pizza].map((write) => ({ ...write, unconfirmed: true }));
    expect(cardWith([topup, ...torn]).verdicts).toEqual(["approved", "unproven", "unproven"]);
    const card = cardWith([topup, ...torn, coffee]);
    expect(card.verdicts).toEqual(["approved", "approved", "approved", "approved"]);
    expect(positionOf(card)).toMatchObject({ on_cards_minor: 2700, owed_minor: 2000 });
  });

  it("owes nothing for a torn payment that another till's same price replaced", () => {
    const torn = writeAfter(topup, "payment", -1200, { unconfirmed: true });
    expect(cardWith([topup, torn, beer, pizza]).tally.sums.owed_minor).toBe(0);
  });

  it("flags an undo that gives back more than the sale took", () => {
    const undo = writeAfter(beer, "adjustment", 1300, { reverses_id: beer.id });
    expect(cardWith([topup, beer, undo]).verdicts.at(-1)).toBe("mismatch");
  });

  it("pays out the lower of the last balance and the sum when the card is not there", () => {
    const onCopy = writeAfter(topup, "payment", -700, { created_at_device: atMinute(30) });
    expect(payoutOf(closingOf(cardWith([topup, pizza]).tally))).toBe(3000);
    expect(payoutOf(closingOf(cardWith([topup, beer, onCopy]).tally))).toBe(3100);
    expect(payoutOf(closingOf(cardWith([pizza]).tally))).toBe(0);
  });

  it("holds back a debt only while a record that came after it is missing", () => {
    const torn = { ...coffee, unconfirmed: true };
    const next = writeAfter(torn, "payment", -100);
    const entries = [topup, pizza, torn, next];
    const chain = chainOf(entries);
    const seen = { card_seq: 5, mark: markOf(next.id), balance_minor: next.balance_after };
    expect(isWholeAfter(chain, owedSince(chain, entries), seen)).toBe(true);
    expect(isWholeAfter(chain, owedSince(chain, entries), { ...seen, card_seq: 6 })).toBe(false);
  });
});

describe("any night", () => {
  const spans: BlockSpan[] = [{ from: atMinute(60), until: atMinute(90) }];

  function nearbyOf(stored: Entry[], arriving: Entry[]) {
    for (let reach = 1; ; reach += 1) {
      const stretches = stretchesAround(arriving, reach);
      const nearby = stored.filter(({ card_seq }) =>
        stretches.some(({ from_seq, to_seq }) => from_seq <= card_seq! && card_seq! <= to_seq),
      );
      if (reachFarEnough(stretches, nearby)) return nearby;
    }
  }

  it.each([
    ["in any order", troubledWrites.chain(inAnyBatches)],
    ["in the order made", troubledWrites.chain(inBatches)],
  ])("comes out the same batch by batch as from scratch, %s", (_order, nights) => {
    let tips_used = 0;
    const check = fc.property(nights, (batches) => {
      const stored: Entry[] = [];
      const verdicts = new Map<Entry, Verdict>();
      let tally = emptyTally;
      for (const arriving of batches) {
        const tip = tipFor(tally, arriving);
        tips_used += tip?.length ?? 0;
        const step = reconcile(tally, tip ?? nearbyOf(stored, arriving), arriving, spans);
        stored.push(...arriving);
        const whole = reconcileFromScratch(stored, spans);
        tally = step.needs_whole_chain ? whole.tally : step.tally;
        for (const [entry, verdict] of step.verdicts) verdicts.set(entry, verdict);
        expect(tally).toEqual(whole.tally);
        expect(stored.map((entry) => verdicts.get(entry))).toEqual(
          stored.map((one) => whole.verdicts.get(one)),
        );
      }
    });
    fc.assert(check, { seed: 4, numRuns: 1500 });
    expect(tips_used).toBeGreaterThan(100);
  });

  it("leaves every cent that reached the card with a place or a cause", () => {
    const check = fc.property(troubledWrites, (writes) => {
      const reached_minor = writes
        .map(flowsOf)
        .reduce((sum, flows) => sum + flows.paid_in_minor - flows.sales_minor - flows.paid_out_minor, 0);
      const placed = Object.values(
        positionOf(cardWith(writes, [{ id: "b", at: atMinute(120), kind: "block" }])),
      );
      expect(placed.reduce((sum, part) => sum + part)).toBe(reached_minor);
    });
    fc.assert(check, { seed: 5, numRuns: 1500 });
  });
});
