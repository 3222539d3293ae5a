import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { Unreachable } from "@/lib/api/errors";
import { Unconfirmed } from "@/lib/card/write-card";
import { createTray } from "@/lib/practice/tray";
import { createMemoryJournal } from "@/lib/tag-check/memory-journal";
import { TagFailure } from "@/lib/tags/commands";
import { fakePorts } from "@/scripts/rig/fake-ports";
import { createEvent, setUpFestival, startTestServer } from "@/scripts/rig/server";
import { limits } from "@/shared/limits";

import { changeBalance, link, summerFest } from "./bench";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

let phones = 0;

/** With the `ports` of an earlier phone, it is that phone after a reload. */
async function phoneOf(person, event, ports = fakePorts({ seed: ++phones })) {
  const phone = { network: "up", ports, stored: ports.storage.values };
  async function api(name, request) {
    if (phone.network === "hanging") await new Promise(() => {});
    if (phone.network === "down") throw new Unreachable("network");
    return person.call(name, request);
  }
  const tray = createTray({ ports, api });
  await tray.open(event.id);

  async function onTap(uid, work) {
    const scan = tray.reader.scan();
    const [tag] = await Promise.all([scan.next("Tap card"), tray.tap(uid)]);
    return work(tag).finally(() => scan.close());
  }
  const journal = createMemoryJournal();
  return Object.assign(phone, {
    tray,
    onTap,
    aSecondPasses: () => ports.clock.advance(1000),
    labels: () => tray.state.getState().wristbands.map(({ label }) => label),
    charge: (uid, amount_minor) =>
      onTap(uid, (tag) => changeBalance(tag, -amount_minor, summerFest, journal)),
  });
}

/** A practice event with one wristband that holds 5,000. */
async function practice() {
  const { event, admin, vendor } = await setUpFestival(server, { practice: true });
  const desk = await phoneOf(admin, event);
  const uid = await desk.tray.add("Guest A");
  await desk.onTap(uid, (tag) => link(tag).then(() => changeBalance(tag, 5000)));
  await desk.tray.refresh();
  const onServer = async () => (await admin.call("listWristbands", { event_id: event.id })).wristbands[0];
  return { event, admin, vendor, desk, uid, onServer, till: await phoneOf(vendor, event) };
}

it("passes a wristband from the till to the desk as soon as its tap is over", async () => {
  const { desk, till, uid, onServer } = await practice();
  expect(till.labels()).toEqual(["Guest A"]);
  const { version } = await onServer();
  await till.charge(uid, 1200);
  await vi.waitUntil(async () => (await onServer()).version > version, { timeout: 30_000 });
  expect(await desk.charge(uid, 800)).toMatchObject({ balance_before: 3800, balance_after: 3000 });
});

it("keeps a payment made offline through a reload, and shares it on reconnecting", async () => {
  const { desk, till, uid, vendor, event } = await practice();
  till.network = "down";
  await till.charge(uid, 1200);
  await (await phoneOf(vendor, event, till.ports)).tray.refresh();
  expect((await desk.charge(uid, 100)).balance_before).toBe(3800);
});

it("waits no longer than a second for a server that hangs", async () => {
  const { till, uid } = await practice();
  till.network = "hanging";
  const charged = till.charge(uid, 1200);
  till.aSecondPasses();
  expect((await charged).balance_after).toBe(3800);
});

it("acknowledges no write that it could not store", async () => {
  const { till, uid } = await practice();
  till.ports.storage.failWrite(3, "fails");
  await expect(till.charge(uid, 1200)).rejects.toThrow(TagFailure);
  expect((await till.charge(uid, 100)).balance_before).toBe(5000);
});

it("pulls away once, after the payment has landed, and the retry charges once", async () => {
  const { till, desk, uid } = await practice();
  till.tray.setSwitch("pull_early", true);
  await expect(till.charge(uid, 1200)).rejects.toThrow(Unconfirmed);
  expect(till.tray.state.getState().pull_early).toBe(false);

  await till.tray.refresh();
  await desk.tray.refresh();
  desk.network = "down";
  expect((await desk.charge(uid, 100)).balance_before).toBe(3800);
  expect(await till.charge(uid, 1200)).toMatchObject({ balance_after: 3800, card_seq: 2 });
});

it("agrees on one wristband after two phones changed it apart", async () => {
  const { till, desk, uid } = await practice();
  till.network = desk.network = "down";
  await till.charge(uid, 1200);
  await desk.charge(uid, 700);
  till.network = desk.network = "up";
  for (const phone of [till, desk, till]) await phone.tray.refresh();
  expect([...till.stored.values()]).toEqual([...desk.stored.values()]);
});

it("doesn't hand a wristband that was tapped idly to a later sale", async () => {
  const { till, uid } = await practice();
  await till.tray.tap(uid);
  till.aSecondPasses();
  void till.tray.reader.scan().next("Tap card");
  expect(till.tray.state.getState().listening).toBe(true);
});

it("switches NFC off, and on again from the settings shortcut", async () => {
  const { tray } = (await practice()).till;
  const waiting = tray.reader.scan().next("Tap card");
  tray.setSwitch("nfc_off", true);
  expect([await waiting, tray.reader.state.getState()]).toEqual(["unavailable", "off"]);
  await tray.reader.openSettings();
  expect(tray.state.getState().nfc_off).toBe(false);
});

it("offers an admin the wristbands of their last practice event, after this one's", async () => {
  const { admin, desk } = await practice();
  desk.tray.setSwitch("no_signal", true);
  await desk.tray.open((await createEvent(admin, { practice: true })).id);
  for (const label of ["Guest 10", " Guest 9 ", "Guest Z"]) await desk.tray.add(label);
  expect(desk.labels()).toEqual(["Guest 9", "Guest 10", "Guest Z", "Guest A"]);
  expect(desk.tray.state.getState().no_signal).toBe(false);
});

it("replaces a damaged copy with the server's", async () => {
  const { till, uid, vendor, event } = await practice();
  for (const key of till.stored.keys()) till.stored.set(key, "{broken");
  const reloaded = await phoneOf(vendor, event, till.ports);
  expect((await reloaded.charge(uid, 100)).balance_before).toBe(5000);
});

it("refuses an empty label, an unknown wristband and one wristband too many", async () => {
  const { desk } = await practice();
  await expect(desk.tray.add("  ")).rejects.toThrow("must not be empty");
  await expect(desk.tray.tap("04000000000000")).rejects.toThrow("not in the tray");
  desk.network = "down";
  for (let count = 1; count < limits.wristbands_per_event; count++) await desk.tray.add("Spare");
  await expect(desk.tray.add("Spare")).rejects.toThrow("The tray is full");
});
