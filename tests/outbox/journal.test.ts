import { randomUUID } from "node:crypto";

import { describe, expect, it, vi } from "vitest";

import { MemoryStorage } from "@/scripts/rig/memory-storage";
import { cardUid, pay, sale, shiftEntry, someTill } from "@/scripts/rig/sales";

import { acknowledgeAll, idsIn, sell, start } from "./till-outbox";

const { event_id } = someTill;
const card = cardUid(1);

describe("a payment", () => {
  it("is two writes to one key, also when a chunk rolls over", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage);
    const keys: string[] = [];
    storage.chooseFault = (key) => (keys.push(key), null);
    await sell(outbox, 150);
    expect(keys).toHaveLength(300);
    expect(keys.filter((_, at) => at % 2 === 0)).toEqual(keys.filter((_, at) => at % 2 === 1));
    expect(new Set(keys).size).toBeGreaterThan(2);
  });

  it("is refused at the note on a full phone, and never at the record", async () => {
    for (let spare_bytes = 0; spare_bytes < 3000; spare_bytes += 7) {
      const storage = new MemoryStorage();
      const outbox = await start(storage);
      await sell(outbox, 2);
      storage.fill(spare_bytes);
      const noted = await outbox.begin(sale({ actor_user_id: "é".repeat(80) })).then(
        () => true,
        () => false,
      );
      storage.fill();
      if (noted) await outbox.confirm();
      expect(idsIn(await start(storage))).toHaveLength(noted ? 3 : 2);
      if (spare_bytes < 700 || spare_bytes > 2000) expect(noted).toBe(spare_bytes > 2000);
    }
  });

  it("goes on around a shift entry and an acknowledgement that come mid-tap", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage);
    await sell(outbox, 3);
    const write = sale();
    await outbox.begin(write);
    await outbox.add(shiftEntry(randomUUID(), null));
    await acknowledgeAll(outbox);
    await outbox.confirm();
    expect(idsIn(await start(storage), "transactions", "pending")).toEqual([write.id]);
  });

  it("is approved even if a listener throws", async () => {
    const outbox = await start(new MemoryStorage());
    const logged = vi.spyOn(console, "error").mockImplementation(() => {});
    outbox.onEntry(() => {
      throw new Error("A screen's fault");
    });
    expect(await pay(outbox)).toMatchObject({ status: "approved" });
    expect(logged).toHaveBeenCalledOnce();
    logged.mockRestore();
  });
});

describe("an unconfirmed write", () => {
  it("is what a note becomes at start-up, once", async () => {
    const storage = new MemoryStorage();
    const write = sale();
    await (await start(storage)).begin(write);
    await start(storage);
    const outbox = await start(storage);
    expect(idsIn(outbox, "unconfirmed")).toEqual([write.id]);
    expect(outbox.unconfirmedOn(event_id, card)).toEqual([write]);
    expect(outbox.unconfirmedOn(randomUUID(), card)).toEqual([]);
    expect(outbox.state.getState()).toMatchObject({ pending: 1, pending_transactions: 0 });
  });

  it("outlives a dropped retry, and ends with a confirmed one", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage);
    const [torn, retry] = [sale(), sale()];
    await outbox.begin(torn);
    await outbox.leaveUnconfirmed();
    await outbox.begin(retry);
    expect(outbox.unconfirmedOn(event_id, card)).toEqual([torn, retry]);
    await outbox.drop();
    expect(outbox.unconfirmedOn(event_id, card)).toEqual([torn]);
    await pay(outbox);
    for (const each of [outbox, await start(storage)]) {
      expect(each.unconfirmedOn(event_id, card)).toEqual([]);
      expect(each.confirmedSeq(event_id, card)).toBe(2);
    }
  });

  it.each(["confirm", "drop", "leaveUnconfirmed"] as const)(
    "is what a note becomes at the next tap when %s can't be stored",
    async (ending) => {
      const storage = new MemoryStorage();
      const outbox = await start(storage);
      const write = sale();
      await outbox.begin(write);
      storage.chooseFault = () => "fails";
      await expect(outbox[ending]()).rejects.toThrow("storage is full or not working");
      expect(outbox.unconfirmedOn(event_id, card)).toEqual([write]);
      storage.chooseFault = () => null;
      const next = await pay(outbox, sale({ card_uid: cardUid(2) }));
      expect([idsIn(outbox, "unconfirmed"), idsIn(outbox)]).toEqual([[write.id], [next.id]]);
      await expect(outbox.confirm()).rejects.toThrow("No card write is under way");
    },
  );

  it("stays one when its record was rejected but had landed", async () => {
    const storage = new MemoryStorage("ios");
    const outbox = await start(storage);
    const write = sale();
    await outbox.begin(write);
    storage.failWrite(1, "fails_but_lands");
    await expect(outbox.confirm()).rejects.toThrow();
    const restarted = await start(storage);
    expect([idsIn(restarted, "unconfirmed"), idsIn(restarted)]).toEqual([[write.id], []]);
  });

  it("is remembered by a phone that can't write at start-up, and queued when it can", async () => {
    const storage = new MemoryStorage();
    const write = sale();
    await (await start(storage)).begin(write);
    storage.chooseFault = () => "fails";
    const outbox = await start(storage);
    expect(outbox.unconfirmedOn(event_id, card)).toEqual([write]);
    storage.chooseFault = () => null;
    await outbox.uploads.catchUp();
    expect(idsIn(outbox, "unconfirmed")).toEqual([write.id]);
  });

  it("can't make a chunk grow without bound when no record can be stored", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage);
    for (let tap = 0; tap < 800; tap++) await outbox.begin(sale());
    expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(300_000);
    expect(idsIn(await start(storage), "unconfirmed")).toHaveLength(800);
  });
});
