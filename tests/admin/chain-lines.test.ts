import { expect, test } from "vitest";

import { chainLines } from "@/components/reconciliation/chain-lines";

import { atMinute, writeAfter } from "../support/card-writes";

const topup = writeAfter(null, "topup", 5000);
const second = writeAfter(topup, "payment", -1000);
const third = writeAfter(second, "payment", -200);
const fourth = writeAfter(third, "payment", -450);

function shown(records, complete = true) {
  return chainLines(records, complete).map((line) => ("missing" in line ? line.missing : line.record));
}

test("a till's wrong clock doesn't move its record, and declines are left out", () => {
  const early = { ...third, created_at_device: atMinute(-600) };
  const refund = { ...writeAfter(third, "refund", -3800), card_seq: null };
  expect(shown([second, refund, { ...fourth, status: "declined" }, topup, early])).toEqual([
    refund,
    early,
    second,
    topup,
  ]);
});

test("a hole says which records are missing, and what they did to the balance", () => {
  expect(shown([fourth, topup])).toEqual([
    fourth,
    { from_seq: 2, to_seq: 3, balance_before: 5000, balance_after: 3800 },
    topup,
  ]);
  expect(shown([second])).toEqual([
    second,
    { from_seq: 1, to_seq: 1, balance_before: 0, balance_after: 5000 },
  ]);
});

test("records that are only not loaded yet are not called missing", () => {
  expect(shown([fourth], false)).toEqual([fourth]);
});
