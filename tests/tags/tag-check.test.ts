import { expect, it, vi } from "vitest";

import { createEmulatedReader } from "@/lib/emulator/emulated-reader";
import { supportedModels } from "@/lib/emulator/models";
import { present } from "@/lib/emulator/present";
import { paymentTimes } from "@/lib/tag-check/state";
import { createTagCheck } from "@/lib/tag-check/tag-check";
import { seededRandom } from "@/scripts/rig/seeded-random";

import { blankTag, cardAfter } from "./bench";

const command_ms = 10;

function organiser() {
  const reader = createEmulatedReader();
  let now_ms = 0;
  const check = createTagCheck({ reader, clock: { now_ms: () => now_ms }, random: seededRandom(2) });
  const state = check.state.getState;

  /** Resolves when the check has done all that it can with this tap. */
  async function tap(chip, interruption, alter = (tag) => tag) {
    const tag = alter(present(chip, interruption));
    await vi.waitUntil(reader.listening.getState, { interval: 1 });
    reader.present({ ...tag, transceive: (command) => ((now_ms += command_ms), tag.transceive(command)) });
    await vi.waitUntil(() => reader.listening.getState() || state().stage === "done", { interval: 1 });
  }
  return { reader, check, state, tap };
}

const afterTiming = { at: 200, fault: "before" };

it.each(supportedModels)("passes a %s that survives five pull-aways, and leaves it blank", async (model) => {
  const { check, state, tap } = organiser();
  const chip = blankTag({ model });
  const done = check.start();
  await tap(chip, afterTiming);
  expect(state()).toMatchObject({ stage: "pull_aways", tag_in_use: true, pull_aways: 1, survived: 0 });
  await tap(chip, { at: 6, fault: "ack_lost" });
  await tap(chip, { at: 4, fault: "torn_unstable" });
  await tap(chip, { at: 13, fault: "torn_mix" });
  await tap(chip, { at: 7, fault: "before" });
  await tap(chip);
  await done;

  expect(state()).toMatchObject({
    verdict: { kind: "passed" },
    pull_aways: 5,
    survived: 5,
    tag_in_use: false,
  });
  expect(state().chip_name.toLowerCase()).toContain(model);
  expect(state().payments_ms).toEqual(Array(20).fill(7 * command_ms));
  expect(chip.save()).toBe(blankTag({ model }).save());
});

it("reports the median and the slowest payment", () => {
  expect(paymentTimes([])).toBeNull();
  expect(paymentTimes([90, 400, 100, 80])).toEqual({ median_ms: 95, slowest_ms: 400 });
});

it("fails a tag that loses its memory in a pull-away, and still returns it to blank", async () => {
  const { check, state, tap } = organiser();
  const chip = blankTag();
  void check.start();
  await tap(chip, afterTiming);
  chip.poke(8, new Uint8Array(32));
  await tap(chip);
  expect(state()).toMatchObject({ verdict: { kind: "failed" }, pull_aways: 1, survived: 0 });
  expect(chip.save()).toBe(blankTag().save());
});

it("fails a tag that acknowledges writes without making them", async () => {
  const { check, state, tap } = organiser();
  const deaf = (tag) => ({
    ...tag,
    transceive: async (command) => (command[0] === 0xa2 ? Uint8Array.of(0x0a) : tag.transceive(command)),
  });
  void check.start();
  for (let attempt = 0; attempt < 6; attempt++) await tap(blankTag(), undefined, deaf);
  expect(state()).toMatchObject({ stage: "restoring", verdict: { kind: "failed" } });
  await check.cancel();
  expect(state()).toMatchObject({ stage: "done", paused: null, tag_in_use: true });
});

it.each(["start", "free"])("%s leaves a guest's card and an unsupported chip unchanged", async (action) => {
  for (const chip of [await cardAfter([5000]), await cardAfter([]), blankTag({ model: "ultralight_c" })]) {
    const { check, state, tap } = organiser();
    const before = chip.save();
    await Promise.all([check[action](), tap(chip)]);
    expect(state()).toMatchObject({ stage: "done", verdict: { kind: "refused" }, tag_in_use: false });
    expect(chip.save()).toBe(before);
  }
});

it("returns the tag to blank after a cancel, wherever the first tap ended, and touches no other tag", async () => {
  for (let at = 5; at < 45; at++) {
    const { check, state, tap } = organiser();
    const [chip, other] = [blankTag(), blankTag({ uid: "04000000000001" })];
    void check.start();
    await tap(chip, { at, fault: "torn_mix" });
    const cancelled = check.cancel();
    await tap(other, { at: 1, fault: "before" });
    expect(state().prompt).toBe("That is another tag. Hold the tag still to return it to blank.");
    await tap(chip);
    await cancelled;
    expect(state()).toMatchObject({ verdict: { kind: "stopped" }, tag_in_use: false });
    expect(chip.save()).toBe(blankTag().save());
  }
});

it("cancels in the middle of a hold without asking for another tap", async () => {
  const { check, state, tap } = organiser();
  const chip = blankTag();
  check.state.subscribe(({ payments_ms, stage }) => {
    if (stage === "timing" && payments_ms.length === 3) void check.cancel();
  });
  await Promise.all([check.start(), tap(chip)]);
  expect(state().payments_ms).toHaveLength(3);
  expect(chip.save()).toBe(blankTag().save());
});

it("frees the reader when cancelled before any tag came", async () => {
  const { check, state, reader } = organiser();
  await Promise.all([check.start(), check.cancel()]);
  expect(state()).toMatchObject({ stage: "done", paused: null, tag_in_use: false });
  expect(reader.listening.getState()).toBe(false);
});

it("pauses when the scan times out, and carries on from there", async () => {
  const { check, state, tap, reader } = organiser();
  const chip = blankTag();
  const first = check.start();
  await tap(chip, { at: 80, fault: "ack_lost" });
  reader.endScan("timeout");
  await first;
  expect(state()).toMatchObject({ stage: "timing", paused: "timeout" });
  void check.start();
  await tap(chip);
  expect(state()).toMatchObject({ stage: "pull_aways", paused: null, pull_aways: 1, survived: 1 });
  expect(state().payments_ms).toHaveLength(20);
});

it("lets another phone free, or check again, a tag whose check was abandoned", async () => {
  const [first, second, third] = [organiser(), organiser(), organiser()];
  const chip = blankTag();
  void first.check.start();
  await first.tap(chip, afterTiming);
  await first.check.pause();

  void second.check.start();
  await second.tap(chip.clone());
  expect(second.state().payments_ms).toHaveLength(20);

  await Promise.all([third.check.free(), third.tap(chip)]);
  expect(chip.save()).toBe(blankTag().save());
});
