import { describe, expect, it } from "vitest";

import { addMember, setUpFestival } from "@/scripts/rig/server";

import { server } from "../support/file-server";
import { blockCard, booked, phoneOf, refusal, sell, startApp, takeOver, watchPushes } from "./vendor-phone";

async function till() {
  const festival = await setUpFestival(server);
  return { festival, phone: await phoneOf(server, festival.vendor) };
}

describe("an upload", () => {
  it("goes in the order made, whatever the clock said", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 250);
    phone.ports.clock.shift(-3_600_000);
    ids.push(...(await sell(phone, 250)));
    const pushes = watchPushes(phone);
    await phone.sync.now();
    expect(pushes.flatMap(({ transactions = [] }) => transactions.map(({ id }) => id))).toEqual(ids);
    expect(pushes.map(({ transactions }) => transactions?.length)).toEqual([200, 200, 100]);
    expect(await booked(festival)).toEqual(ids.sort());
    expect((await startApp(server, phone.ports)).outbox.state.getState().pending).toBe(0);
  });

  it("is not held up by one refused record among 200", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 77);
    const [bad_id] = await sell(phone, 1, { balance_after: 1 });
    ids.push(...(await sell(phone, 122)));
    await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());

    const restarted = await startApp(server, phone.ports);
    const bad = [...restarted.outbox.entries()].find(({ body }) => body.id === bad_id)!;
    const failed = { stage: "failed", reason: expect.stringContaining("balance_after") };
    expect(restarted.outbox.deliveryOf(bad)).toEqual(failed);
    const pushes = watchPushes(restarted);
    await restarted.sync.now();
    await restarted.sync.retry();
    expect(pushes.map(({ transactions }) => transactions?.length)).toEqual([undefined, 1]);
    expect(restarted.outbox.state.getState()).toMatchObject({ pending: 0, failed: 1 });
  });

  it("is not held up for good by a record that always makes the server fail", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 30);
    const [bad_id] = ids.splice(11, 1);
    phone.ports.network.chooseFault = ({ data }) => (data?.includes(bad_id) ? refusal(500) : null);
    for (let sync = 0; sync < 20; sync++) await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
    expect(phone.outbox.state.getState()).toMatchObject({ pending: 0, failed: 1 });

    phone.ports.network.chooseFault = () => null;
    await phone.sync.retry();
    expect(await booked(festival)).toContain(bad_id);
  });

  it("blames no record while the server fails on everything", async () => {
    const { phone } = await till();
    await sell(phone, 3);
    phone.ports.network.chooseFault = () => refusal(500);
    for (let sync = 0; sync < 20; sync++) await phone.sync.now();
    expect(phone.outbox.state.getState()).toMatchObject({ pending: 3, failed: 0 });
  });

  it("books once when the reply is lost after the commit", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 3);
    const began_ms = phone.ports.clock.now_ms();
    phone.ports.network.failNext("/sync/push", "reply_lost");
    await phone.sync.now();
    expect(phone.ports.clock.now_ms() - began_ms).toBe(10_000);
    expect(phone.outbox.state.getState().pending_transactions).toBe(3);
    expect(await booked(festival)).toHaveLength(3);
    await phone.sync.now();
    expect(phone.outbox.state.getState()).toMatchObject({ pending: 0, failed: 0 });
    expect(await booked(festival)).toEqual(ids.sort());
  });

  it("shrinks its batches until a slow link carries them, and pulls meanwhile", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 200);
    await blockCard(festival, "04AABBCCDDEE01");
    phone.ports.network.chooseFault = ({ data }) => {
      const link_ms = (JSON.parse(data ?? "{}").transactions?.length ?? 0) * 300;
      if (link_ms >= 10_000) return "request_lost";
      phone.ports.clock.advance(link_ms);
      return null;
    };
    await phone.sync.now();
    expect(phone.replica.blockReason("04AABBCCDDEE01")).toBe("blocked");
    for (let sync = 0; sync < 3; sync++) await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
  });

  it.each([403, 409])("marks the batch failed on a %i, until Retry now", async (status) => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 2);
    phone.ports.network.failNext("/sync/push", refusal(status));
    await phone.sync.now();
    const later = await sell(phone, 1);
    await phone.sync.now();
    expect(await booked(festival)).toEqual(later);
    const restarted = await startApp(server, phone.ports);
    expect(restarted.outbox.state.getState()).toMatchObject({ pending: 0, failed: 2 });
    await restarted.sync.retry();
    expect(await booked(festival)).toEqual([...ids, ...later].sort());
    expect((await startApp(server, phone.ports)).outbox.state.getState()).toMatchObject({
      pending: 0,
      failed: 0,
    });
  });

  it("splits a batch that is too large", async () => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 100);
    phone.ports.network.chooseFault = ({ data }) => (data?.length > 20_000 ? refusal(413) : null);
    await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
  });

  const server_time = "2027-07-02T18:00:00Z";
  const stored = (id: string) => ({ id, outcome: "stored" });
  it.each([
    ["a captive portal's page", () => "captive_portal" as const],
    ["a portal's 401", () => ({ status: 401, data: "<p>Log in" })],
    ["a proxy's 403", () => ({ status: 403, data: "<p>Forbidden" })],
    ["an empty 204", () => ({ status: 204, data: "" })],
    ["a 429", () => refusal(429)],
    ["a 503", () => refusal(503)],
    ["too few results", ([id]: string[]) => reply([id])],
    ["another batch's results", (ids: string[]) => reply([...ids].reverse())],
  ])("takes %s for neither an acknowledgement nor a refusal", async (_, answer) => {
    const { festival, phone } = await till();
    const ids = await sell(phone, 2);
    phone.ports.network.chooseFault = () => answer(ids);
    await phone.sync.now();
    expect(phone.outbox.state.getState()).toMatchObject({ pending: 2, failed: 0 });
    expect(phone.sync.state.getState().problem).not.toBeNull();
    expect(phone.session.state.getState().workplace).not.toBeNull();
    phone.ports.network.chooseFault = () => null;
    await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
    expect(phone.sync.state.getState()).toEqual({ online: true, running: false, problem: null });
  });

  function reply(ids: string[]) {
    return { status: 200, data: { results: ids.map(stored), held_through: 2, server_time } };
  }
});

describe("a shared phone", () => {
  it("uploads a removed vendor's sales after their push timed out", async () => {
    const { festival, phone } = await till();
    const { admin, event, vendor } = festival;
    const ids = await sell(phone, 30);
    await admin.call("removeMembership", { event_id: event.id, membership_id: vendor.membership.id });
    phone.ports.network.failNext("/sync/push", "request_lost");
    await phone.sync.now();
    expect(phone.session.state.getState()).toMatchObject({
      workplace: null,
      events: [],
      notice: expect.stringContaining("removed from Beer Tent"),
    });
    expect([...phone.ports.secrets.values.keys()].join()).not.toContain(event.id);

    await (await startApp(server, phone.ports)).sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
  });

  it("uploads the first volunteer's sales as theirs after a second signs in", async () => {
    const { festival, phone } = await till();
    const { admin, event, vendor } = festival;
    const second = await addMember(
      server,
      admin,
      event,
      await admin.call("createStall", { event_id: event.id, name: "Crêpes" }),
    );
    await sell(phone, 3);
    await phone.session.signOut();
    await takeOver(phone, server, second);
    await sell(phone, 2);
    await phone.sync.now();
    const { transactions } = await admin.call("listTransactions", { event_id: event.id });
    const by = ({ user }: typeof second) =>
      transactions.filter(({ actor_user_id }) => actor_user_id === user.id);
    expect([by(vendor).length, by(second).length]).toEqual([3, 2]);
    expect((await admin.call("listTills", { event_id: event.id })).tills).toMatchObject([
      { stall_name: "Crêpes", user_email: second.user.email, pending_count: 0 },
    ]);
  });

  it("says whose sign-in a revoked token needs, and holds up nobody else", async () => {
    const { festival, phone } = await till();
    const { admin, event, stall, vendor } = festival;
    const first_ids = await sell(phone, 3);
    await vendor.call("signOut", { everywhere: true });
    await phone.sync.now();
    expect(phone.session.state.getState()).toMatchObject({
      user: null,
      notice: expect.stringContaining("Sign in"),
    });

    await takeOver(phone, server, await addMember(server, admin, event, stall));
    const ids = await sell(phone, 2);
    await phone.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
    expect(phone.sync.state.getState().problem).toContain(vendor.user.email);
    expect(phone.outbox.state.getState()).toMatchObject({ pending: 3, failed: 0 });
    expect((await admin.call("listTills", { event_id: event.id })).tills).toMatchObject([
      { pending_count: 3 },
    ]);

    await takeOver(phone, server, vendor);
    await phone.sync.now();
    expect(await booked(festival)).toEqual([...first_ids, ...ids].sort());
  });
});
