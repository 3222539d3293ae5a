import { describe, expect, test } from "@jest/globals";
import { Linking } from "react-native";

import { readPages, TagFailure } from "@/lib/tags/commands";

import { nfc, setAppState } from "./support/phone";
import { openTill, outcome, pass, scanned, tap, wristband } from "./support/reader-rig";

describe("reader mode", () => {
  test("is on, with no beep, from sale to sale, and off soon after the till closes", async () => {
    const { reader, release } = await openTill();
    for (const serial of [1, 2]) {
      await (await scanned(reader, wristband(serial))).scan.close();
      await pass(10_000);
      expect(nfc.reader_flags).toBe(0x1 | 0x80 | 0x100);
    }
    nfc.lift();
    release();
    await pass(5_000);
    expect(nfc.reader_flags).toBeNull();
    expect(nfc.system_screens).toBe(0);
  });

  test("is not lost by a scan that follows a cancel at once, with no till open", async () => {
    const { reader, release } = await openTill();
    release();
    await (await scanned(reader)).scan.close();
    nfc.lift();
    const next = reader.scan().next("Tap card");
    await pass(10_000);
    tap(wristband(2));
    expect(await outcome(next)).toMatchObject({ uid: wristband(2).uid });
  });

  test("comes back after the system has destroyed the activity", async () => {
    const { reader } = await openTill();
    setAppState("background");
    nfc.destroyActivity();
    setAppState("active");
    expect((await scanned(reader)).tag.uid).toBe(wristband().uid);
    nfc.switchNfc(false);
    await pass();
    expect(reader.state.getState()).toBe("off");
  });
});

describe("a card that is on the phone before Charge is pressed", () => {
  test("is taken, if it is a new guest's", async () => {
    const { reader } = await openTill();
    tap(wristband());
    await pass();
    expect(await outcome(reader.scan().next("Tap card"))).toMatchObject({ uid: wristband().uid });
  });

  test("is not taken if it was the last one served, even after a wobble, until it is tapped again", async () => {
    const { reader } = await openTill();
    await (await scanned(reader)).scan.close();
    tap(wristband());
    await pass();
    const next = reader.scan().next("Tap card");
    expect(await outcome(next, 10_000)).toBe("waiting");
    tap(wristband());
    expect(await outcome(next)).toMatchObject({ uid: wristband().uid });
  });

  test("is not taken if it has left again", async () => {
    const { reader } = await openTill();
    tap(wristband());
    await pass();
    nfc.lift();
    expect(await outcome(reader.scan().next("Tap card"))).toBe("waiting");
  });
});

describe("NFC switched off", () => {
  test("mid-shift ends the wait, and selling resumes when it is back", async () => {
    const { reader } = await openTill();
    const scan = reader.scan();
    const next = scan.next("Tap card");
    await pass();
    nfc.switchNfc(false);
    expect(await outcome(next)).toBe("unavailable");
    expect(reader.state.getState()).toBe("off");
    expect(await outcome(scan.next("Tap card"))).toBe("unavailable");

    nfc.switchNfc(true);
    await pass();
    expect(reader.state.getState()).toBe("ready");
    const again = scan.next("Tap card");
    tap(wristband());
    expect(await outcome(again)).toMatchObject({ uid: wristband().uid });
  });

  test("in the middle of a tap fails its commands", async () => {
    const { tag } = await scanned((await openTill()).reader);
    nfc.switchNfc(false);
    await expect(readPages(tag, 4, 4)).rejects.toThrow(TagFailure);
  });

  test("at start is noticed, even if the activity arrives late", async () => {
    Object.assign(nfc, { enabled: false, has_activity: false });
    setAppState("background");
    const { reader } = await openTill();
    nfc.has_activity = true;
    setAppState("active");
    expect(await outcome(reader.scan().next("Tap card"))).toBe("unavailable");
    expect(reader.state.getState()).toBe("off");
  });

  test("has a shortcut to the NFC page, or to Settings on a phone without one", async () => {
    const { reader } = await openTill();
    await reader.openSettings();
    expect(nfc.settings_opened).toBe(1);
    nfc.has_settings_page = false;
    await reader.openSettings();
    expect(Linking.sendIntent.mock.calls).toEqual([["android.settings.SETTINGS"]]);
  });
});
