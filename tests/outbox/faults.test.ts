import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import type { Outbox } from "@/lib/outbox/outbox";
import { giveUpUnreadable } from "@/lib/storage/give-up-unreadable";
import { sealLine } from "@/lib/storage/sealed-lines";
import { MemoryStorage } from "@/scripts/rig/memory-storage";
import { cardUid, pay, sale, shiftEntry } from "@/scripts/rig/sales";

import { acknowledgeAll, idsIn, sell, start } from "./till-outbox";

const basket = Array.from({ length: 60 }, () => ({ item_id: null, name: "Lager", qty: 1, price_minor: 20 }));

/** Large sales, so that a short evening rolls chunks over, and has them trimmed. */
async function evening(outbox: Outbox) {
  const seen = {
    green: new Set<string>(),
    touched: [] as ReturnType<typeof sale>[],
    sent: new Set<string>(),
  };
  const refused_ids: string[] = [];
  for (let tap = 1; tap <= 24; tap++) {
    const write = sale({ card_uid: cardUid(tap), items: basket });
    try {
      await outbox.begin(write);
      if (tap % 5 === 0) await outbox.add(shiftEntry(randomUUID(), "2027-07-02T20:00:00.000Z"));
      if (tap % 7 === 0) {
        await outbox.drop();
        continue;
      }
      seen.touched.push(write);
      if (tap % 6 === 0) await outbox.leaveUnconfirmed();
      else seen.green.add((await outbox.confirm()).id);
    } catch {
      await outbox.leaveUnconfirmed().catch(() => {});
    }
    if (tap === 2) refused_ids.push(write.id);
    if (tap === 11 || tap === 20) {
      for (const { body } of outbox.entries()) if (!refused_ids.includes(body.id)) seen.sent.add(body.id);
      await acknowledgeAll(outbox, refused_ids);
    }
    if (tap === 15) await outbox.uploads.retryFailed();
  }
  return seen;
}

describe.each(["android", "ios"] as const)("a fault at any storage write on %s", (platform) => {
  it.each(["dies_before", "dies_after", "fails", "fails_but_lands"] as const)("%s", async (fault) => {
    const clean = new MemoryStorage(platform);
    await evening(await start(clean, 0));
    expect(clean.writes).toBeGreaterThan(55);

    for (let nth = 1; nth <= clean.writes; nth++) {
      const storage = new MemoryStorage(platform);
      const opened = await start(storage, 0);
      storage.failWrite(nth, fault);
      const { green, touched, sent } = await evening(opened);
      const outbox = await start(storage, 0);
      const unsent = [...outbox.entries()].filter(
        (entry) => outbox.deliveryOf(entry).stage !== "acknowledged",
      );
      const unticked = touched.filter(({ id }) => !green.has(id) && idsIn(outbox).includes(id));

      expect(outbox.damaged()).toEqual([]);
      expect(new Set([...outbox.entries()].map(({ body }) => body.id)).size).toBe(
        [...outbox.entries()].length,
      );
      // Only a death between the record and its green screen leaves a record with no tick.
      expect(unticked.length).toBeLessThanOrEqual(fault === "dies_after" ? 1 : 0);
      for (const write of touched) {
        expect(sent.has(write.id) || unsent.some(({ body }) => body.id === write.id)).toBe(true);
        const recorded = green.has(write.id) || unticked.includes(write);
        expect(outbox.confirmedSeq(write.event_id, write.card_uid)).toBe(recorded ? 2 : 0);
        expect(outbox.unconfirmedOn(write.event_id, write.card_uid)).toEqual(recorded ? [] : [write]);
      }
      const next = await pay(outbox);
      expect(idsIn(outbox, "transactions", "pending")).toContain(next.id);
    }
  });
});

describe("damage", () => {
  function spoil(storage: MemoryStorage, found: string, replacement: string) {
    for (const [key, value] of storage.values) storage.values.set(key, value.replace(found, replacement));
  }

  it("to one entry sets it aside for good, and the rest go on", async () => {
    const storage = new MemoryStorage();
    const ids = await sell(await start(storage), 100);
    for (const id of [ids[3], ids[99]]) spoil(storage, id, `x${id.slice(1)}`);

    const outbox = await start(storage, 0);
    expect(outbox.state.getState()).toMatchObject({ pending_transactions: 98, damaged: 2 });
    await sell(outbox, 100);
    await acknowledgeAll(outbox);
    expect((await start(storage)).damaged()).toEqual([
      { place: "tapline.outbox.0", text: expect.stringContaining(ids[3].slice(1)) },
      { place: expect.any(String), text: expect.stringContaining(ids[99].slice(1)) },
    ]);
  });

  it("to any one character is noticed, and changes no amount", async () => {
    const clean = new MemoryStorage();
    const records = [await pay(await start(clean)), await pay(await start(clean))];
    const value = clean.values.get("tapline.outbox.0")!;
    for (let at = 0; at < value.length; at++) {
      const storage = new MemoryStorage();
      const flipped = String.fromCharCode(value.charCodeAt(at) ^ (1 << (at % 7)));
      storage.values.set("tapline.outbox.0", value.slice(0, at) + flipped + value.slice(at + 1));
      const outbox = await start(storage);
      const left = [...outbox.entries()].map(({ body }) => body);
      expect(records).toEqual(expect.arrayContaining(left));
      if (left.length < 2) expect(outbox.damaged()).not.toEqual([]);
    }
  });

  it("that empties the last chunk is shown, and no counter is taken for acknowledged", async () => {
    const storage = new MemoryStorage();
    const before = await start(storage);
    await sell(before, 5);
    await acknowledgeAll(before);
    storage.values.set("tapline.outbox.0", "");
    const outbox = await start(storage);
    await pay(outbox);
    expect(outbox.state.getState()).toMatchObject({ pending: 1, damaged: 1 });
  });

  it("to the record of what was sent only sends it all again", async () => {
    const storage = new MemoryStorage();
    const before = await start(storage);
    await sell(before, 5);
    await acknowledgeAll(before);
    spoil(storage, '"acknowledged":5', '"acknowledged":9');
    expect((await start(storage)).state.getState().pending).toBe(5);
  });
});

describe("opening", () => {
  it("fails when a chunk can't be read, and overwrites nothing", async () => {
    const storage = new MemoryStorage();
    const ids = await sell(await start(storage), 100);
    const { writes } = storage;
    storage.unreadable.add("tapline.outbox.1");
    await expect(start(storage)).rejects.toThrow("storage can't be read");
    expect(storage.writes).toBe(writes);
    storage.unreadable.clear();
    expect(idsIn(await start(storage))).toEqual(ids);
  });

  it("goes on without a chunk that the user gives up, which is shown until it is dismissed", async () => {
    const storage = new MemoryStorage();
    const ids = await sell(await start(storage), 150);
    storage.unreadable.add("tapline.outbox.1");
    await giveUpUnreadable(storage);
    storage.unreadable.clear();

    const outbox = await start(storage);
    const kept = idsIn(outbox);
    expect([kept[0], kept.at(-1)]).toEqual([ids[0], ids.at(-1)]);
    expect(outbox.state.getState()).toMatchObject({ pending: kept.length, damaged: 1 });
    await outbox.dismissDamaged();
    for (const { state } of [outbox, await start(storage)]) {
      expect(state.getState()).toMatchObject({ pending: kept.length, damaged: 0 });
    }
  });

  it("gives up nothing while the whole storage is unreadable", async () => {
    const storage = new MemoryStorage();
    const ids = await sell(await start(storage), 100);
    for (const key of storage.values.keys()) storage.unreadable.add(key);
    await expect(giveUpUnreadable(storage)).rejects.toThrow("storage can't be read");
    storage.unreadable.clear();
    expect(idsIn(await start(storage))).toEqual(ids);
  });

  it("refuses a later release's format", async () => {
    const storage = new MemoryStorage();
    storage.values.set("tapline.outbox.0", sealLine({ format: 2 }));
    await expect(start(storage)).rejects.toThrow("newer Tapline");
  });
});
