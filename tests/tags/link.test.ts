import { bytesToHex } from "@noble/hashes/utils.js";
import { describe, expect, it } from "vitest";

import { Declined } from "@/lib/card/declined";
import { openCard } from "@/lib/card/open-card";
import { models } from "@/lib/emulator/models";
import { present } from "@/lib/emulator/present";
import { finishLink } from "@/lib/link/finish-link";
import { inspectTag } from "@/lib/link/inspect";
import { linkTag, releaseTag } from "@/lib/link/link-tag";
import { createMemoryJournal } from "@/lib/tag-check/memory-journal";
import { TagFailure, writePage } from "@/lib/tags/commands";

import {
  autumnFair,
  blankTag,
  cardAfter,
  changeBalance,
  everyChip,
  interruptions,
  link,
  stateOf,
  summerFest,
  tagWith,
  urlPages,
} from "./bench";

const inspect = (chip, key = summerFest) => inspectTag(present(chip), key);

/** Apart from the modulation bit, which a tear can clear and which the factory ships either way. */
function imageOf(chip) {
  const { model } = JSON.parse(chip.save());
  const copy = JSON.parse(chip.save());
  const at = models[model].config_page * 8;
  return { ...copy, memory: copy.memory.slice(0, at) + copy.memory.slice(at + 2) };
}

async function expectFreshCard(chip, model, where, key = summerFest) {
  const { config_page } = models[model];
  expect(
    JSON.parse(chip.save()).weak_bits.filter(([, bits]) => bits.some(Boolean)),
    where,
  ).toEqual([]);
  expect(bytesToHex(chip.peek(config_page, config_page + 1)), where).toMatch(/^0[04]00000000/);
  expect(stateOf(chip, key), where).toEqual({ mark: "000000", balance_minor: 0, seq: 0 });
  await changeBalance(present(chip), 5000, key);
  expect(stateOf(chip, key), where).toMatchObject({ balance_minor: 5000, seq: 1 });
}

async function release(tag) {
  await releaseTag(tag, (await inspectTag(tag, summerFest)).chip, summerFest);
}

/** What the desk does with a card whose balance has been carried over. */
async function carryOver(tag) {
  const found = await inspectTag(tag, autumnFair);
  if (found.kind === "other_event") await releaseTag(tag, found.chip, summerFest);
  if (found.kind !== "linked") await linkTag(tag, found.chip, autumnFair);
}

describe.each(everyChip)("a $model with AUTH0 applying $auth0", (options) => {
  const { model } = options;
  const starts = [
    ["blank", {}],
    ["holding a URL", urlPages],
    ["with settings left by another system", { cfg0: "040000ff830500001122334455660000" }],
    ...(models[model].mirrors ? [["mirroring its UID into a URL", { ...urlPages, cfg0: "540009ff" }]] : []),
  ];

  it("takes its opening top-up in the tap that links it", async () => {
    const chip = blankTag(options);
    const tag = present(chip);
    await link(tag);
    await changeBalance(tag, 5000);
    expect(stateOf(chip)).toMatchObject({ balance_minor: 5000, seq: 1 });
  });

  it("can't be written or locked without the password", async () => {
    const chip = await cardAfter([5000], options);
    const before = chip.save();
    for (let page = 0; page < models[model].page_count; page++)
      await expect(writePage(present(chip), page, Uint8Array.of(255, 255, 255, 255))).rejects.toThrow(
        TagFailure,
      );
    expect(chip.save()).toBe(before);
  });

  it.each(starts)("%s resumes a link that was interrupted anywhere", async (_, pages) => {
    for await (const { torn, where } of interruptions(tagWith(pages, options), link)) {
      expect((await inspect(torn, autumnFair)).claimed_minor ?? 0, where).toBe(0);
      expect((await link(present(torn))).kind, where).toMatch(/^(un)?linked$/);
      await expectFreshCard(torn, model, where);
    }
  });

  it("is protected before its first top-up, wherever its link stopped", async () => {
    for await (const { torn, where } of interruptions(blankTag(options), link)) {
      const card = await openCard(present(torn), summerFest, createMemoryJournal()).catch((error) => error);
      if (card instanceof Declined) continue;
      await finishLink(card);
      await expectFreshCard(torn, model, where);
    }
  });

  it("stays a working card or becomes unlinked when its release is interrupted, and ends blank", async () => {
    const card = await cardAfter([5000, -1200], options);
    for await (const { torn, where } of interruptions(card, release)) {
      if (/torn_unstable.*\(a20800/.test(where) && stateOf(torn) === null) {
        // The last slot flickers between whole and void, so each look at it may find either.
        expect((await inspect(torn)).kind, where).toMatch(/^(un)?linked$/);
        expect((await inspect(torn, autumnFair)).claimed_minor ?? 3800, where).toBe(3800);
      } else if ((await inspect(torn)).kind === "linked") {
        const record = await changeBalance(present(torn.clone()), -100);
        expect(record, where).toMatchObject({ balance_before: 3800, card_seq: 3 });
      } else {
        expect(stateOf(torn), where).toBeNull();
        expect((await inspect(torn, autumnFair)).kind, where).toBe("unlinked");
      }
      await release(present(torn));
      expect(imageOf(torn), where).toEqual(imageOf(blankTag(options)));
    }
  });

  it.each([
    ["slot A", [5000, -5000]],
    ["slot B", [5000, -1200, -3800]],
  ])(
    "emptied in %s moves to the next event without its old balance coming back",
    async (_, amounts_minor) => {
      for await (const { torn, where } of interruptions(await cardAfter(amounts_minor, options), carryOver)) {
        expect(stateOf(torn)?.balance_minor ?? 0, where).toBe(0);
        const found = await inspect(torn, autumnFair);
        if (found.kind === "other_event") {
          expect(found, where).toMatchObject({ event_id: summerFest.event_id, claimed_minor: 0 });
          await changeBalance(present(torn.clone()), 0);
        }
        await carryOver(present(torn));
        await expectFreshCard(torn, model, where, autumnFair);
      }
    },
  );
});

it.each(["at_once", "next_power_up"])(
  "survives two interrupted links in a row, with AUTH0 %s",
  async (auth0) => {
    for await (const first of interruptions(blankTag({ auth0 }), link)) {
      // The tears that matter to a second attempt are those in the configuration pages.
      if (!/\(a22[9bc]/.test(first.where)) continue;
      for await (const { torn, where } of interruptions(first.torn, link)) {
        await link(present(torn));
        await expectFreshCard(torn, "ntag213", `${first.where}, then ${where}`);
      }
    }
  },
);

it("writes no one-way page, leaves a right CFG1 alone and switches protection on last", async () => {
  const tag = present(blankTag());
  await link(tag);
  const pages = tag.commands.filter(([code]) => code === 0xa2).map(([, page]) => page);
  expect(pages.slice(0, 12).toSorted((a, b) => a - b)).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
  expect(pages.slice(12)).toEqual([0x2b, 0x2c, 0x29]);
});

it("keeps money that reached a tag before its protection did", async () => {
  const chip = blankTag();
  const protecting = ([code, page]) => code === 0xa2 && page === 0x29;
  await expect(link(present(chip, { at: protecting, fault: "before" }))).rejects.toThrow(TagFailure);
  await expect(changeBalance(present(chip), -100)).rejects.toThrow("Insufficient balance");

  await changeBalance(present(chip), 5000);
  const found = await inspect(chip);
  expect(found.kind).toBe("linked");
  await linkTag(present(chip), found.chip, summerFest);
  expect(stateOf(chip)).toMatchObject({ balance_minor: 5000, seq: 1 });
  expect(chip.peek(0x29)[3]).toBe(0);
});

it("neither links nor releases a card with the wrong event's key", async () => {
  const chip = await cardAfter([5000]);
  const before = chip.save();
  for (const job of [linkTag, releaseTag])
    await expect(job(present(chip), (await inspect(chip)).chip, autumnFair)).rejects.toThrow(TagFailure);
  expect(chip.save()).toBe(before);
});
