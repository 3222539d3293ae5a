import { describe, expect, it } from "vitest";

import { createEvent, setUpFestival } from "@/scripts/rig/server";

import { server } from "../support/file-server";
import {
  booked,
  hour_ms,
  newPorts,
  phoneOf,
  refusal,
  sell,
  startApp,
  syncEnds,
  watchPushes,
  type Phone,
} from "./vendor-phone";

async function runningTill() {
  const festival = await setUpFestival(server);
  const phone = await phoneOf(server, festival.vendor);
  const stop = phone.sync.start();
  await syncEnds(phone);
  return { festival, phone, stop };
}

async function pass(phone: Phone, duration_ms: number) {
  phone.ports.clock.advance(duration_ms);
  await syncEnds(phone);
}

/** How long the phone waits before its next push, to the next quarter second. */
async function nextWait(phone: Phone) {
  const pushes = watchPushes(phone);
  let waited_ms = 0;
  for (; pushes.length === 0; waited_ms += 250) await pass(phone, 250);
  return waited_ms;
}

describe("a running till", () => {
  it("reports to the admins as soon as it enters an event", async () => {
    const { festival, phone, stop } = await runningTill();
    const { admin, vendor } = festival;
    const { id: event_id } = await createEvent(admin);
    const { id: stall_id } = await admin.call("createStall", { event_id, name: "Food Truck" });
    await admin.call("invite", { event_id, invited_email: vendor.user.email, role: "vendor", stall_id });
    await phone.session.refreshEvents();
    await phone.session.enter(event_id, "vendor", stall_id);
    await syncEnds(phone);
    stop();
    expect((await admin.call("listTills", { event_id })).tills).toMatchObject([{ stall_name: "Food Truck" }]);
  });

  it("syncs after each sale and every 30 s, until it is stopped", async () => {
    const { festival, phone, stop } = await runningTill();
    const ids = await sell(phone, 20);
    await syncEnds(phone);
    expect(await booked(festival)).toEqual(ids.sort());
    expect(await nextWait(phone)).toBe(30_000);
    stop();
    const pushes = watchPushes(phone);
    await sell(phone, 1);
    await pass(phone, hour_ms);
    expect(pushes).toEqual([]);
  });

  it("counts three sales in airplane mode, and empties when the network is back", async () => {
    const { festival, phone } = await runningTill();
    phone.ports.network.cut();
    const ids = await sell(phone, 3);
    await syncEnds(phone);
    expect([phone.sync.state.getState().online, phone.outbox.state.getState().pending_transactions]).toEqual([
      false,
      3,
    ]);
    phone.ports.network.reconnect();
    await syncEnds(phone);
    expect(phone.sync.state.getState().online).toBe(true);
    expect(await booked(festival)).toEqual(ids.sort());
  });

  it("is online when the phone reports no internet but our server answers", async () => {
    const { festival, phone } = await runningTill();
    // The system's verdict never reaches sync: losing the internet is one more change of network.
    phone.ports.network.announceChange();
    const ids = await sell(phone, 1);
    await syncEnds(phone);
    expect(phone.sync.state.getState().online).toBe(true);
    expect(await booked(festival)).toEqual(ids);
  });

  it.each(["request_lost", "captive_portal"] as const)(
    "is offline when the phone reports internet but meets %s, and recovers with no hint",
    async (fault) => {
      const { festival, phone } = await runningTill();
      phone.ports.network.chooseFault = () => fault;
      phone.ports.network.announceChange();
      const ids = await sell(phone, 1);
      await syncEnds(phone);
      expect(phone.sync.state.getState().online).toBe(false);
      phone.ports.network.chooseFault = () => null;
      await pass(phone, 30_000);
      expect(phone.sync.state.getState().online).toBe(true);
      expect(await booked(festival)).toEqual(ids);
    },
  );

  it("backs off from a busy server with jitter, and new sales don't hurry it", async () => {
    const waits: number[][] = [];
    for (const { phone } of [await runningTill(), await runningTill()]) {
      phone.ports.network.chooseFault = () => refusal(503);
      await phone.sync.now();
      const own = [];
      for (const ceiling_s of [2, 4, 8, 16, 32, 60, 60]) {
        await sell(phone, 1);
        own.push(await nextWait(phone));
        expect(own.at(-1)).toBeGreaterThanOrEqual(ceiling_s * 500);
        expect(own.at(-1)).toBeLessThanOrEqual(ceiling_s * 1000);
      }
      waits.push(own);
    }
    expect(waits[0]).not.toEqual(waits[1]);
  });

  it("tries only a few records for each sale while there is no signal", async () => {
    const { phone } = await runningTill();
    phone.ports.network.cut();
    await sell(phone, 300);
    await syncEnds(phone);
    const pushes = watchPushes(phone);
    await sell(phone, 1);
    await syncEnds(phone);
    expect(pushes).toHaveLength(1);
    expect(pushes[0].transactions!.length).toBeLessThanOrEqual(4);
  });

  it("warns by itself once the block list is 12 hours old", async () => {
    const { phone } = await runningTill();
    phone.ports.network.cut();
    await syncEnds(phone);
    await pass(phone, 12 * hour_ms - 1000);
    expect(phone.replica.state.getState().block_list_stale).toBe(false);
    await pass(phone, 30_000);
    expect(phone.replica.state.getState().block_list_stale).toBe(true);
    phone.ports.network.reconnect();
    await syncEnds(phone);
    expect(phone.replica.state.getState().block_list_stale).toBe(false);
  });
});

it("runs one sync at a time, and answers each call with a sync that began after it", async () => {
  const phone = await startApp(server, newPorts());
  const calls: Promise<void>[] = [];
  let requests = 0;
  phone.ports.network.onRequest = () => {
    if (++requests === 1) calls.push(phone.sync.now(), phone.sync.now());
  };
  await phone.sync.now();
  expect(requests).toBe(1);
  await Promise.all(calls);
  expect(requests).toBe(2);
});
