import { expect, it } from "vitest";

import { createEmulatedReader } from "@/lib/emulator/emulated-reader";
import { present } from "@/lib/emulator/present";
import { getVersion, TagFailure } from "@/lib/tags/commands";

import { blankTag, uid } from "./bench";

it("hands a tag presented early to one scan, and not to the next", async () => {
  const reader = createEmulatedReader();
  reader.present(present(blankTag()));
  const tag = await reader.scan().next("Tap card");
  expect(tag.uid).toBe(uid);

  const second = reader.scan();
  const waiting = second.next("Tap card");
  expect(reader.listening.getState()).toBe(true);
  await expect(getVersion(tag)).rejects.toThrow(TagFailure);
  await second.close();
  expect(await waiting).toBe("cancelled");
  expect(reader.listening.getState()).toBe(false);
});

it("has one owner, whom an older scan can't disturb", async () => {
  const reader = createEmulatedReader();
  const first = reader.scan();
  const first_wait = first.next("Tap card");
  const second_wait = reader.scan().next("Tap card");
  await first.close();
  reader.present(present(blankTag()));
  expect(await first_wait).toBe("cancelled");
  expect(await getVersion(await second_wait)).toHaveLength(8);
});

it("ends a scan when NFC goes off or time runs out, and forgets a tag that was taken back", async () => {
  const reader = createEmulatedReader();
  reader.present(present(blankTag()))();
  const waiting = reader.scan().next("Tap card");
  reader.state.setState("off");
  expect(await waiting).toBe("unavailable");
  expect(await reader.scan().next("Tap card")).toBe("unavailable");

  await reader.openSettings();
  const later = reader.scan().next("Tap card");
  reader.endScan("timeout");
  expect(await later).toBe("timeout");
});
