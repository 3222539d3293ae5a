import { describe, expect, test } from "@jest/globals";
import { Linking } from "react-native";

import { ios_errors } from "./support/ios-nfc";
import { nfc, setAppState } from "./support/phone";
import { openTill, outcome, pass, scanned, tap, wristband } from "./support/reader-rig";

describe("the system's sheet", () => {
  test("shows only for a scan, and stays up through a retry", async () => {
    const { reader } = await openTill();
    expect(nfc.sheets).toEqual([]);
    const { scan } = await scanned(reader);
    expect(nfc.sheets).toEqual([{ message: "Tap card" }]);
    await outcome(scan.next("Hold card still and retry"));
    expect(nfc.sheets).toEqual([{ message: "Hold card still and retry" }]);
  });

  test("closes with the verdict", async () => {
    const { reader } = await openTill();
    await (await scanned(reader)).scan.close({ ok: true, message: "Paid" });
    await (await scanned(reader)).scan.close({ ok: false, message: "Insufficient balance" });
    await pass();
    expect(nfc.sheets).toMatchObject([{ message: "Paid" }, { error: "Insufficient balance" }]);
    expect(nfc.idle).toBe(true);
  });

  test("holds up neither the green tick nor the next sale by sliding away slowly", async () => {
    nfc.dismissal_ms = 3_000;
    const { reader } = await openTill();
    const { scan } = await scanned(reader);
    expect(await outcome(scan.close({ ok: true, message: "Paid" }), 0)).toBeUndefined();
    nfc.lift();
    const next = reader.scan().next("Tap card");
    expect(await outcome(next, 5_000)).toBe("waiting");
    tap(wristband(2));
    expect(await outcome(next)).toMatchObject({ uid: wristband(2).uid });
  });

  describe.each(["cancelled", "timeout"])("ends the scan as %s", (why) => {
    test("while it waits for a card", async () => {
      const next = (await openTill()).reader.scan().next("Tap card");
      await pass();
      nfc.dismiss(ios_errors[why]);
      expect(await outcome(next)).toBe(why);
    });

    test("in the middle of a tap, and doesn't come back for the retry", async () => {
      const { scan } = await scanned((await openTill()).reader);
      nfc.dismiss(ios_errors[why]);
      expect(await outcome(scan.next("Hold card still and retry"))).toBe(why);
      expect(nfc.sheets).toHaveLength(1);
    });
  });
});

describe("a busy system", () => {
  test("is asked again until it shows the sheet", async () => {
    nfc.refusals = Array(5).fill(ios_errors.busy);
    const next = (await openTill()).reader.scan().next("Tap card");
    tap(wristband());
    expect(await outcome(next, 3_000)).toMatchObject({ uid: wristband().uid });
  });

  test("shows no sheet after the vendor has cancelled", async () => {
    nfc.refusals = Array(5).fill(ios_errors.busy);
    const scan = (await openTill()).reader.scan();
    const next = scan.next("Tap card");
    await pass(400);
    await scan.close();
    expect(await outcome(next, 10_000)).toBe("cancelled");
    expect(nfc.sheets).toEqual([]);
  });
});

test("a disabled radio reads as NFC off, until the vendor is back from Settings", async () => {
  nfc.refusals = [ios_errors.radio_disabled];
  const { reader } = await openTill();
  expect(await outcome(reader.scan().next("Tap card"))).toBe("unavailable");
  expect(reader.state.getState()).toBe("off");

  await reader.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  setAppState("background");
  setAppState("active");
  expect((await scanned(reader)).tag.uid).toBe(wristband().uid);
});

test("a build signed without the NFC entitlement reads as NFC missing", async () => {
  nfc.refusals = [ios_errors.no_entitlement];
  const { reader } = await openTill();
  expect(await outcome(reader.scan().next("Tap card"))).toBe("unavailable");
  expect(reader.state.getState()).toBe("missing");
});
