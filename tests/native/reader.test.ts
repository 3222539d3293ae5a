import { describe, expect, test } from "@jest/globals";

import { authenticate, getVersion, readPages, TagFailure, writeVerified } from "@/lib/tags/commands";

import { nfc, setAppState } from "./support/phone";
import { openTill, outcome, pass, scanned, tap, wristband } from "./support/reader-rig";

const [guest_a, guest_b] = [wristband(1).uid, wristband(2).uid];

describe("a wristband on the phone", () => {
  test("is named, identified, written and read back", async () => {
    const chip = wristband();
    const { tag } = await scanned((await openTill()).reader, chip);
    expect(tag.uid).toBe("04A1B2C3D4E501");
    expect(await getVersion(tag)).toEqual(Uint8Array.of(0, 4, 4, 2, 1, 0, 0x0f, 3));
    await writeVerified(tag, 8, Uint8Array.of(0, 127, 128, 255));
    expect([...chip.peek(8)]).toEqual([0, 127, 128, 255]);
  });

  test("is silent after a refusal, until it is selected again", async () => {
    const { tag } = await scanned((await openTill()).reader);
    const wrong = { password: Uint8Array.of(1, 2, 3, 4), pack: Uint8Array.of(0, 0) };
    await expect(authenticate(tag, wrong)).rejects.toThrow(TagFailure);
    await expect(readPages(tag, 4, 4)).rejects.toThrow(TagFailure);
    await tag.reselect();
    expect(await readPages(tag, 4, 4)).toHaveLength(4);
  });

  test("can't be selected again once it has left, and the scan goes on", async () => {
    const { scan, tag } = await scanned((await openTill()).reader);
    nfc.lift();
    expect(await outcome(tag.reselect(), 3_000)).toBeInstanceOf(Error);
    const retry = scan.next("Hold card still and retry");
    expect(await outcome(retry)).toBe("waiting");
    tap(wristband());
    expect(await outcome(retry)).toMatchObject({ uid: guest_a });
  });

  test("is not mistaken for the one that was swapped in before a reselect", async () => {
    const { tag } = await scanned((await openTill()).reader);
    tap(wristband(2));
    expect(await outcome(tag.reselect())).toBeInstanceOf(Error);
    await expect(readPages(tag, 4, 4)).rejects.toThrow(TagFailure);
    expect(nfc.commands).toEqual([]);
  });
});

describe("a retry", () => {
  test("finds a card that was held still, though not in a tight loop", async () => {
    const { scan } = await scanned((await openTill()).reader);
    const retry = scan.next("Hold card still and retry");
    expect(await outcome(retry, 100)).toBe("waiting");
    expect(await outcome(retry)).toMatchObject({ uid: guest_a });
  });

  test("gives a different card under its own UID, and the first card's commands can't reach it", async () => {
    const { scan, tag: first } = await scanned((await openTill()).reader);
    nfc.lift();
    const retry = scan.next("Hold card still and retry");
    await pass();
    tap(wristband(2));
    expect(await outcome(retry)).toMatchObject({ uid: guest_b });
    await expect(readPages(first, 4, 4)).rejects.toThrow(TagFailure);
    expect(nfc.commands).toEqual([]);
  });
});

describe("a wait for a card", () => {
  const endings = {
    cancelled: (scan) => Promise.all([scan.close(), scan.close()]),
    timeout: () => pass(60_000),
    background: () => setAppState("background"),
  };

  test.each(Object.keys(endings))("ends as %s, frees the reader, and the next sale works", async (why) => {
    const { reader } = await openTill();
    const scan = reader.scan();
    const next = scan.next("Tap card");
    expect(await outcome(next)).toBe("waiting");
    await endings[why](scan);
    expect(await outcome(next)).toBe(why);
    expect(await scan.next("Tap card")).toBe(why);
    expect(nfc.idle).toBe(true);

    setAppState("active");
    expect((await scanned(reader)).tag.uid).toBe(guest_a);
  });

  test("doesn't start in the background", async () => {
    const { reader } = await openTill();
    setAppState("background");
    expect(await outcome(reader.scan().next("Tap card"))).toBe("background");
  });

  test("doesn't time out while a card is being worked on", async () => {
    const { tag } = await scanned((await openTill()).reader);
    await pass(59_500);
    expect(await readPages(tag, 4, 4)).toHaveLength(4);
  });

  test("cancelled at any instant as a card arrives, it leaves no card within reach", async () => {
    const { reader } = await openTill();
    const results = new Set();
    for (let steps = 0; steps < 80; steps++) {
      nfc.lift();
      const scan = reader.scan();
      const next = scan.next("Tap card");
      tap(wristband(1 + (steps % 2)));
      for (let step = 0; step < steps; step++) await Promise.resolve();
      await scan.close();
      const result = await outcome(next);
      results.add(typeof result === "string" ? result : "tag");
      if (result.uid) await expect(readPages(result, 4, 4)).rejects.toThrow(TagFailure);
      expect(nfc.idle).toBe(true);
    }
    expect([...results].sort()).toEqual(["cancelled", "tag"]);
  });

  test("is unavailable on a phone with no NFC", async () => {
    nfc.has_hardware = false;
    const { reader } = await openTill();
    expect(reader.state.getState()).toBe("missing");
    expect(await outcome(reader.scan().next("Tap card"))).toBe("unavailable");
  });
});

describe("the reader's one owner", () => {
  test("is the newest scan, and the one before can't close it", async () => {
    const { reader } = await openTill();
    const old_scan = reader.scan();
    const old_next = old_scan.next("Tap card");
    await pass();
    const { tag } = await scanned(reader);
    expect(await old_next).toBe("cancelled");
    await old_scan.close({ ok: false, message: "Too late" });
    await pass();
    expect(await readPages(tag, 4, 4)).toHaveLength(4);
  });

  test("hands one tap to one caller", async () => {
    const scan = (await openTill()).reader.scan();
    const both = Promise.all([scan.next("Tap card"), scan.next("Tap card")]);
    await pass();
    tap(wristband());
    expect(await outcome(both)).toMatchObject(["cancelled", { uid: guest_a }]);
  });
});
