import { describe, expect, it } from "vitest";

import { present } from "@/lib/emulator/present";
import { inspectTag } from "@/lib/link/inspect";
import { identifyChip } from "@/lib/tags/chips";
import { TagFailure } from "@/lib/tags/commands";

import { autumnFair, blankTag, cardAfter, interruptions, link, summerFest, tagWith, urlPages } from "./bench";

const theirPassword = (auth0, access) => ({ cfg0: `040000${auth0}${access}0500001122334455660000` });

describe.each([
  ["an Ultralight C", blankTag({ model: "ultralight_c" }), "unsupported", /Ultralight C/],
  ["an Ultralight AES", blankTag({ model: "ultralight_aes" }), "unsupported", /Ultralight AES/],
  ["a tag made read-only", tagWith({ ...urlPages, 2: "0448ffff" }), "locked", /NTAG213.*memory locked/],
  ["a tag with one page locked", tagWith({ 2: "04480080" }), "locked", /memory locked/],
  ["a tag with frozen settings", tagWith({ cfg0: "040000ff40050000" }), "locked", /settings locked/],
  ["a write-protected tag", tagWith(theirPassword("04", "00")), "protected", /NTAG213.*password/],
  ["a tag closed to readers", tagWith(theirPassword("04", "c0")), "protected", /password/],
  ["a tag that guards only its settings", tagWith(theirPassword("2b", "00")), "protected", /password/],
  ["a tag that counts wrong passwords", tagWith(theirPassword("04", "01")), "protected", /password/],
])("%s", (_, chip, reason, message) => {
  it.each(["error", "reply"])("is refused unchanged, when a refusal comes as an %s", async (refusals) => {
    const before = chip.save();
    const found = await link(present(chip, undefined, refusals));
    expect(found).toEqual({ kind: "refused", reason, message: expect.stringMatching(message) });
    expect(chip.save()).toBe(before);
  });

  it("is never mistaken for another kind of tag when it is pulled away", async () => {
    for await (const { torn } of interruptions(chip, link)) expect(torn.save()).toBe(chip.save());
  });
});

it("names chips by their whole version reply", () => {
  expect(identifyChip(Uint8Array.of(0, 4, 3, 2, 1, 0, 0x0b, 3)).name).toBe("Ultralight EV1 (MF0UL11)");
  expect(identifyChip(Uint8Array.of(0, 4, 4, 4, 1, 0, 0x0f, 3))).toEqual({ unsupported: "NTAG213F" });
  expect(identifyChip(Uint8Array.of(0, 0x53, 4, 2, 1, 0, 0x0f, 3))).toEqual({
    unsupported: "version 0053040201000F03",
  });
});

it("tells a tag that left from an Ultralight C", async () => {
  const gone = present(blankTag(), { at: 1, fault: "before" });
  await expect(inspectTag(gone, summerFest)).rejects.toThrow(TagFailure);
});

it.each([1, 2, 3, 4])("doesn't refuse a good tag that wobbled at command %i", async (missed) => {
  const tag = present(blankTag());
  let sent = 0;
  const transceive = (command) =>
    ++sent === missed ? Promise.reject(new Error("lost")) : tag.transceive(command);
  expect((await inspectTag({ ...tag, transceive }, summerFest)).kind).toBe("unlinked");
});

it("reports another event's card with its balance, and leaves it unchanged", async () => {
  const chip = await cardAfter([5000, -1200]);
  const before = chip.save();
  expect(await link(present(chip), autumnFair)).toMatchObject({
    kind: "other_event",
    event_id: summerFest.event_id,
    claimed_minor: 3800,
  });
  expect(chip.save()).toBe(before);
});

describe("a card that lost its protection", () => {
  const unprotect = (chip) => (chip.poke(0x29, Uint8Array.of(4, 0, 0, 0xff)), chip);
  const kindAt = async (chip, key) => (await inspectTag(present(chip), key)).kind;

  it("is never offered for linking while it holds money", async () => {
    const chip = unprotect(await cardAfter([5000]));
    expect([await kindAt(chip, summerFest), await kindAt(chip, autumnFair)]).toEqual([
      "linked",
      "other_event",
    ]);
  });

  it("is free for another event once spent, but never reset within its own", async () => {
    const chip = unprotect(await cardAfter([5000, -5000]));
    expect([await kindAt(chip, summerFest), await kindAt(chip, autumnFair)]).toEqual(["linked", "unlinked"]);
  });
});

it("doesn't offer an unreadable card of this event for linking", async () => {
  const chip = await cardAfter([5000]);
  chip.poke(8, new Uint8Array(32));
  expect((await inspectTag(present(chip), summerFest)).kind).toBe("linked");
});
