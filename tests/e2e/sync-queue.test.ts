import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { openOutbox } from "@/lib/outbox/outbox";
import { MemoryStorage } from "@/scripts/rig/memory-storage";
import { cardUid, sale } from "@/scripts/rig/sales";
import { setUpFestival } from "@/scripts/rig/server";

import { setUpStage } from "./support/stage";

const stage = setUpStage();

/** What a till's storage holds after these sales were made with no signal. */
async function queueOf({ event, stall, vendor }, sales) {
  const storage = new MemoryStorage();
  const outbox = await openOutbox(storage, { acknowledged_budget_bytes: 0 });
  const till = { event_id: event.id, stall_id: stall.id, actor_user_id: vendor.user.id };
  for (const more of sales) {
    const body = { ...sale({ ...till, ...more }), status: "approved", decline_reason: null };
    await outbox.add({ event_id: event.id, user_id: vendor.user.id, list: "transactions", body });
  }
  return Object.fromEntries(storage.values);
}

async function restartHolding(festival, values) {
  const phone = await stage.openPhone();
  await phone.signIn(festival.vendor.user.email);
  await phone.see(festival.event.name);
  // A phone's storage is far larger than a browser's, so this page gets one without the cap.
  await phone.page.addInitScript((queue) => {
    const held = new Map(Object.entries({ ...localStorage, ...queue }));
    const storage = {
      getItem: (key) => held.get(key) ?? null,
      setItem: (key, value) => held.set(key, value),
      removeItem: (key) => held.delete(key),
      key: (index) => [...held.keys()][index],
      get length() {
        return held.size;
      },
    };
    Object.defineProperty(window, "localStorage", { value: storage });
  }, values);
  await phone.restartOffline();
  await phone.press(/^Sync queue/);
  return phone;
}

it("shows pending, failed and damaged records, and sends what it can at Retry now", async () => {
  const festival = await setUpFestival(stage.server);
  const [good, foreign, torn] = [1, 2, 3].map(cardUid);
  const queue = await queueOf(festival, [
    { card_uid: good },
    { card_uid: foreign, stall_id: randomUUID() },
    { card_uid: torn },
  ]);
  for (const key of Object.keys(queue)) queue[key] = queue[key].replace(torn, "?");
  const phone = await restartHolding(festival, queue);

  await phone.see("2 pending, 1 damaged");
  await phone.see("Offline");
  await phone.see(`2 Jul 18:00 · ${good}`);
  await phone.see("€12.00");
  expect(await phone.audit("sync-queue-offline")).toEqual([]);
  await phone.press(/^Damaged entry/);
  await phone.see(/"amount_minor":-1200/);
  expect(await phone.audit("damaged-entry")).toEqual([]);
  await phone.press("Close");

  await phone.setOffline(false);
  await phone.press("Retry now");
  await phone.see("1 failed, 1 damaged");
  await phone.see("Failed");
  await phone.see(/stall/i);
  await phone.seeNo(`2 Jul 18:00 · ${good}`);
  expect(await phone.audit("sync-queue-failed")).toEqual([]);
  const { transactions } = await festival.admin.call("listTransactions", { event_id: festival.event.id });
  expect(transactions.map(({ card_uid }) => card_uid)).toEqual([good]);

  await phone.press(/^Damaged entry/);
  await phone.press("Dismiss");
  await phone.press("Dismiss them");
  await phone.seeNo("Damaged entry");
  await phone.see("1 failed");
});

it("draws only the rows near the viewport of a queue of 20,000", async () => {
  const festival = await setUpFestival(stage.server);
  const sales = Array.from({ length: 20_000 }, (_, index) => ({ card_uid: cardUid(index) }));
  const phone = await restartHolding(festival, await queueOf(festival, sales));
  await phone.see("20,000 pending");

  await phone.text("Payment").first().hover();
  const scrolledPast = async (index) => {
    await phone.page.mouse.wheel(0, 1500);
    const last = await phone
      .text(/^2 Jul/)
      .last()
      .textContent();
    return last.split(" · ")[1] > cardUid(index);
  };
  await expect.poll(() => scrolledPast(300)).toBe(true);
  expect(await phone.text("Payment").count()).toBeLessThan(150);
});
