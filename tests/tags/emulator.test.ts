import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { describe, expect, it } from "vitest";

import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { present } from "@/lib/emulator/present";
import { seededRandom } from "@/scripts/rig/seeded-random";

import { blankTag, tagWith } from "./bench";

const send = (tag, hex) => tag.transceive(hexToBytes(hex.replaceAll(" ", ""))).then(bytesToHex, () => "no");
const once = (chip, hex) => send(present(chip), hex);
const hex = (page) => page.toString(16).padStart(2, "0");
const guarded = (access = "00") => tagWith({ cfg0: `04000004${access}05000011223344abcd0000` });

describe.each([
  ["ntag213", "0004040201000f03", 0x29, "0103a00c340300fe", "04"],
  ["ntag215", "0004040201001103", 0x83, "0300fe0000000000", "04"],
  ["ntag216", "0004040201001303", 0xe3, "0300fe0000000000", "04"],
  ["mf0ul11", "0004030101000b03", 0x10, "0000000000000000", "00"],
  ["mf0ul21", "0004030101000e03", 0x25, "0000000000000000", "00"],
])("a %s from the factory", (model, version, cfg0, content, modulation) => {
  const chip = blankTag({ model });

  it("gives its version, UID, content and settings, with the password as zeros", async () => {
    expect(await once(chip, "60")).toBe(version);
    expect(await once(chip, "3a 00 02")).toBe("04a1b29fc3d4e5f604480000");
    expect(await once(chip, "3a 04 05")).toBe(content);
    expect(await once(chip, `30 ${hex(cfg0)}`)).toBe(`${modulation}0000ff000500000000000000000000`);
    expect(await once(chip, "1b ffffffff")).toBe("0000");
  });

  it("wraps READ at the end of memory, and refuses anything else past it", async () => {
    expect(await once(chip, `30 ${hex(cfg0 + 3)}`)).toBe("0000000004a1b29fc3d4e5f604480000");
    expect(await once(chip, `3a ${hex(cfg0)} ${hex(cfg0 + 4)}`)).toBe("no");
    expect(await once(chip, `30 ${hex(cfg0 + 4)}`)).toBe("no");
    expect(await once(chip, `a2 ${hex(cfg0 + 4)} 00000000`)).toBe("no");
  });
});

it("has an Ultralight C read but give no version, and an Ultralight AES share NTAG213's size byte", async () => {
  expect(await once(blankTag({ model: "ultralight_c" }), "60")).toBe("no");
  expect(await once(blankTag({ model: "ultralight_c" }), "30 04")).toHaveLength(32);
  expect(await once(blankTag({ model: "ultralight_aes" }), "60")).toBe("0004030104000f03");
});

describe("locks", () => {
  it("never lets the UID change, or a one-way bit go back", async () => {
    const chip = blankTag();
    expect(await once(chip, "a2 01 00000000")).toBe("no");
    await once(chip, "a2 02 ffff1001");
    await once(chip, "a2 02 00000000");
    await once(chip, "a2 03 0000000f");
    expect(await once(chip, "3a 02 03")).toBe("04481001e110120f");
  });

  it("locks single pages by static bits, unless a block bit froze them first", async () => {
    const chip = blankTag();
    await once(chip, "a2 02 00001401");
    await once(chip, "a2 02 00000080");
    const writes = [];
    for (const page of ["04", "05", "08", "0f"]) writes.push(await once(chip, `a2 ${page} 01020304`));
    expect(writes).toEqual(["no", "0a", "no", "0a"]);
  });

  it.each([
    ["ntag213", "28", 2],
    ["ntag216", "e2", 16],
  ])("locks groups of pages by dynamic bits on a %s", async (model, lock_page, group) => {
    const chip = blankTag({ model });
    await once(chip, `a2 ${lock_page} 01000000`);
    expect(await once(chip, `a2 ${hex(15 + group)} 01020304`)).toBe("no");
    expect(await once(chip, `a2 ${hex(16 + group)} 01020304`)).toBe("0a");
  });

  it("freezes CFG0 and CFG1, but not PWD, from the power-up after CFGLCK", async () => {
    const chip = blankTag();
    const tag = present(chip);
    await send(tag, "a2 2a 40050000");
    expect(await send(tag, "a2 29 040000ff")).toBe("0a");
    expect(await once(chip, "a2 29 040000ff")).toBe("no");
    expect(await once(chip, "a2 2a 00050000")).toBe("no");
    expect(await once(chip, "a2 2b 01020304")).toBe("0a");
  });
});

describe("passwords", () => {
  it("guards writing, and with PROT reading too", async () => {
    expect(await once(guarded(), "a2 04 01020304")).toBe("no");
    expect(await once(guarded(), "3a 04 04")).toBe("0103a00c");
    expect(await once(guarded("80"), "3a 04 04")).toBe("no");

    const tag = present(guarded("80"));
    expect(await send(tag, "1b 11223344")).toBe("abcd");
    expect(await send(tag, "a2 04 01020304")).toBe("0a");
    expect(await send(tag, "3a 04 04")).toBe("01020304");
  });

  it("is silent after a refusal until selected again, and has forgotten the password", async () => {
    const tag = present(guarded());
    await send(tag, "1b 11223344");
    await send(tag, "30 ff");
    expect(await send(tag, "60")).toBe("no");
    await tag.reselect();
    expect(await send(tag, "60")).toHaveLength(16);
    expect(await send(tag, "a2 04 01020304")).toBe("no");
  });

  it("shuts out even the right password once AUTHLIM is used up", async () => {
    const chip = guarded("02");
    await once(chip, "1b 00000000");
    expect(await once(chip, "1b 11223344")).toBe("abcd");
    await once(chip, "1b 00000000");
    await once(chip, "1b 00000000");
    expect(await once(chip.clone(), "1b 11223344")).toBe("no");
  });

  it.each([
    ["at_once", "no"],
    ["next_power_up", "0a"],
  ])("applies AUTH0 %s", async (auth0, same_tap) => {
    const chip = blankTag({ auth0 });
    const tag = present(chip);
    await send(tag, "a2 29 04000004");
    expect(await send(tag, "a2 04 01020304")).toBe(same_tap);
    expect(await once(chip, "a2 04 01020304")).toBe("no");
  });
});

it("shows the UID as text where a mirror is set", async () => {
  expect(await once(tagWith({ cfg0: "540008ff" }), "3a 08 08")).toBe("00303441");
});

describe("a tag pulled away during a write", () => {
  async function readsAfter(fault) {
    const chip = tagWith({ 8: "ff00f0f0" });
    const tag = present(chip, { at: 1, fault });
    expect(await send(tag, "a2 08 00fff0f0")).toBe("no");
    await expect(tag.reselect()).rejects.toThrow("left");
    const reloaded = EmulatedTag.load(chip.save(), seededRandom(2).fraction);
    const reads = new Set();
    for (let read = 0; read < 8; read++) reads.add(await once(reloaded, "3a 08 08"));
    return { chip: reloaded, reads: [...reads] };
  }

  it.each([
    ["before", "ff00f0f0"],
    ["torn_old", "ff00f0f0"],
    ["torn_new", "00fff0f0"],
    ["torn_zeros", "00000000"],
    ["ack_lost", "00fff0f0"],
  ])("%s leaves %s", async (fault, page) => {
    expect((await readsAfter(fault)).reads).toEqual([page]);
  });

  it("can hold a steady mix of the bits that were changing", async () => {
    expect((await readsAfter("torn_mix")).reads).toEqual([expect.stringMatching(/^(?!ff00|00ff)....f0f0$/)]);
  });

  it("can read differently each time, until the page is written again", async () => {
    const { chip, reads } = await readsAfter("torn_unstable");
    expect(reads.length).toBeGreaterThan(1);
    await once(chip, "a2 08 01020304");
    expect([await once(chip, "3a 08 08"), await once(chip, "3a 08 08")]).toEqual(["01020304", "01020304"]);
  });
});

it("keeps a clone apart from its original", async () => {
  const chip = blankTag();
  const before = chip.save();
  await once(chip.clone(), "a2 08 01020304");
  expect(chip.save()).toBe(before);
});
