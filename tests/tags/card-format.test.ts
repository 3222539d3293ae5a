import { createHmac } from "node:crypto";

import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";
import * as fc from "fast-check";
import { expect, it } from "vitest";

import {
  claimedSlots,
  currentSlot,
  decodeHeader,
  decodeSlots,
  encodeHeader,
  encodeSlot,
  tagSecret,
} from "@/shared/card-format";
import { limits } from "@/shared/limits";

import { autumnFair, summerFest, uid } from "./bench";

const older = { mark: "0a0b0c", balance_minor: 5000, seq: 1 };
const newer = { mark: "d1e2f3", balance_minor: 3800, seq: 2 };
const otherUid = "04A1B2C3D4E5F7";
const runs = { seed: 1, numRuns: 500 };

function cardOf(a, b) {
  const slots = [a, b].map((slot) => encodeSlot(summerFest, uid, slot));
  return concatBytes(encodeHeader(summerFest.event_id), ...slots);
}

it("lays a slot out big-endian, under an HMAC of the UID, the event and its fields", () => {
  const fields = "01d1e2f300000ed800000002";
  const signed = Buffer.from(uid + summerFest.event_id.replaceAll("-", "") + fields, "hex");
  const mac = createHmac("sha256", Buffer.from(summerFest.card_key, "hex")).update(signed).digest("hex");
  expect(bytesToHex(encodeSlot(summerFest, uid, newer))).toBe(fields + mac.slice(0, 8));
});

it("reads back any slots that it wrote, and takes the later one as the card's state", () => {
  const slot = fc.record({
    mark: fc.uint8Array({ minLength: 3, maxLength: 3 }).map(bytesToHex),
    balance_minor: fc.nat(limits.balance_max_minor),
    seq: fc.nat(limits.card_seq_max),
  });
  const property = fc.property(slot, slot, (a, b) => {
    const card = cardOf(a, b);
    expect(decodeHeader(card)).toBe(summerFest.event_id);
    expect(decodeSlots(summerFest, uid, card)).toEqual([a, b]);
    expect(currentSlot([a, b]).slot.seq).toBe(Math.max(a.seq, b.seq));
  });
  fc.assert(property, runs);
});

it("invalidates a slot, and only that slot, when any one of its bits flips", () => {
  for (let bit = 0; bit < 256; bit++) {
    const card = cardOf(newer, older);
    card[16 + (bit >> 3)] ^= 1 << (bit & 7);
    expect(decodeSlots(summerFest, uid, card)).toEqual(bit < 128 ? [null, older] : [newer, null]);
  }
});

it.each([
  ["another tag", summerFest, otherUid],
  ["another event", { ...summerFest, event_id: autumnFair.event_id }, uid],
  ["another key", { ...summerFest, card_key: autumnFair.card_key }, uid],
])("finds no valid slot in a record copied to %s", (_, key, tag_uid) => {
  expect(decodeSlots(key, tag_uid, cardOf(newer, older))).toEqual([null, null]);
});

it("finds no money in arbitrary bytes of any length, and never throws", () => {
  const bytes = fc.oneof(fc.uint8Array({ maxLength: 64 }), fc.uint8Array({ minLength: 48, maxLength: 48 }));
  const property = fc.property(bytes, fc.boolean(), (card, versioned) => {
    if (versioned) card[16] = card[32] = 1;
    expect(decodeSlots(summerFest, uid, card)).toEqual([null, null]);
    expect(decodeHeader(card)).not.toBe(summerFest.event_id);
    expect(currentSlot(claimedSlots(card))?.slot.balance_minor ?? 0).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, runs);
});

it.each([
  { balance_minor: -1 },
  { balance_minor: 2 ** 31 },
  { balance_minor: 0.5 },
  { seq: 2 ** 32 },
  { mark: "0" },
])("refuses to encode %o", (field) =>
  expect(() => encodeSlot(summerFest, uid, { ...newer, ...field })).toThrow(),
);

it("gives each tag of each event its own password", () => {
  const secrets = [tagSecret(summerFest, uid), tagSecret(summerFest, otherUid), tagSecret(autumnFair, uid)];
  expect(new Set(secrets.map(({ password }) => bytesToHex(password))).size).toBe(3);
});
