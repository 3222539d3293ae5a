import { afterEach, beforeEach, jest } from "@jest/globals";

import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { present } from "@/lib/emulator/present";
import { openDevice } from "@/lib/platform/device";

import { nfc } from "./phone";

/** For tests of the reader itself. Importing this puts the file's tests on a clock that `pass` moves. */
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

export const pass = (time_ms = 1_000) => jest.advanceTimersByTimeAsync(time_ms);

/** What a promise has come to after some time: its value, its error, or "waiting". */
export async function outcome(promise, time_ms) {
  let result = "waiting";
  const keep = (value) => (result = value);
  promise.then(keep, keep);
  await pass(time_ms);
  return result;
}

export function wristband(serial = 1, model = "ntag213") {
  return EmulatedTag.blank({ uid: `04A1B2C3D4E50${serial}`, model, random: () => 0.4 });
}

/** A guest lays a wristband on the phone, and may pull it away at some command. */
export function tap(chip, interruption) {
  nfc.present(present(chip, interruption));
}

/** A phone whose till is open. */
export async function openTill() {
  const device = openDevice();
  const release = device.reader.hold();
  await pass();
  return { ...device, release };
}

/** A scan that has a wristband connected. */
export async function scanned(reader, chip = wristband()) {
  const scan = reader.scan();
  const next = scan.next("Tap card");
  await pass();
  tap(chip);
  return { scan, tag: await outcome(next) };
}
