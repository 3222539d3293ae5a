import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { MemoryStorage } from "@/scripts/rig/memory-storage";
import { cardUid, pay, sale, shiftEntry, someTill } from "@/scripts/rig/sales";

import { acknowledgeAll, idsIn, sell, start } from "./till-outbox";

const { event_id } = someTill;

describe.each(["android", "ios"] as const)("20,000 pending sales on %s", (platform) => {
  it("survive a restart, and make the next ones no dearer", async () => {
    async function bytesFor1000(storage: MemoryStorage) {
      const before = storage.written_bytes;
      await sell(await start(storage), 1000);
      return storage.written_bytes - before;
    }
    const storage = new MemoryStorage(platform);
    const ids = await sell(await start(storage), 20_000);

    const outbox = await start(storage);
    expect(idsIn(outbox, "transactions", "pending")).toEqual(ids);
    expect(outbox.state.getState().pending_transactions).toBe(20_000);
    expect(storage.values.size).toBeLessThan(600);
    expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(40_000);
    expect((await bytesFor1000(storage)) / (await bytesFor1000(new MemoryStorage(platform)))).toBeLessThan(
      1.2,
    );
  });
});

describe("trimming", () => {
  it("keeps acknowledged entries within the budget, and still knows their cards", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage, 100_000);
    const torn = sale({ card_uid: cardUid(9001) });
    for (const write of [torn, sale({ card_uid: cardUid(300) })]) {
      await outbox.begin(write);
      await outbox.leaveUnconfirmed();
    }
    const ids = await sell(outbox, 1000);
    await acknowledgeAll(outbox, [ids[0]]);

    const restarted = await start(storage);
    expect(storage.used_bytes).toBeLessThan(160_000);
    expect(idsIn(restarted, "transactions", "acknowledged").length).toBeGreaterThan(80);
    expect(idsIn(restarted, "transactions", "failed")).toEqual([ids[0]]);
    expect(restarted.confirmedSeq(event_id, cardUid(2))).toBe(2);
    expect(restarted.unconfirmedOn(event_id, torn.card_uid)).toEqual([torn]);
    expect(restarted.unconfirmedOn(event_id, cardUid(300))).toEqual([]);
  });

  it("forgets the oldest cards in the end, so that keys don't pile up", async () => {
    const storage = new MemoryStorage();
    const outbox = await start(storage, 0);
    await sell(outbox, 25_000);
    await acknowledgeAll(outbox);
    const restarted = await start(storage);
    expect(storage.values.size).toBeLessThan(510);
    expect([1, 6001].map((card) => restarted.confirmedSeq(event_id, cardUid(card)))).toEqual([0, 2]);
  });

  it("spares a shift until the server has both its ends", async () => {
    const outbox = await start(new MemoryStorage(), 0);
    const [shift_id, refused_id] = [randomUUID(), randomUUID()];
    await outbox.add(shiftEntry(refused_id, null));
    await acknowledgeAll(outbox, [refused_id]);
    await outbox.add(shiftEntry(refused_id, "2027-07-02T17:30:00.000Z"));
    await outbox.add(shiftEntry(shift_id, null));
    const ids = await sell(outbox, 200, { shift_id });
    await acknowledgeAll(outbox);
    expect(idsIn(outbox)).toEqual(ids);

    await outbox.add(shiftEntry(shift_id, "2027-07-02T23:00:00.000Z"));
    await acknowledgeAll(outbox);
    expect(idsIn(outbox).length).toBeLessThan(50);
    expect(idsIn(outbox, "shifts").filter((id) => id === refused_id)).toHaveLength(2);
  });

  it("lets a full browser sell again once it has synced, and never before", async () => {
    const storage = new MemoryStorage("web");
    const outbox = await start(storage, Infinity);
    await expect(sell(outbox, 20_000)).rejects.toThrow("storage is full");
    const ids = idsIn(outbox);
    expect(ids.length).toBeGreaterThan(5000);
    expect(idsIn(await start(storage))).toEqual(ids);

    storage.fill();
    await acknowledgeAll(outbox, [ids[0]]);
    await sell(outbox, 500);
    const last = await pay(outbox);
    await outbox.uploads.catchUp();
    const restarted = await start(storage);
    expect(idsIn(restarted).at(-1)).toBe(last.id);
    expect(idsIn(restarted, "transactions", "acknowledged")).not.toContain(ids[0]);
    expect(idsIn(restarted)).toContain(ids[0]);
  });
});
