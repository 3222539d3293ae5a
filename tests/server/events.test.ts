import { describe, expect, test } from "vitest";

import { createEvent, setUpFestival, signIn } from "@/scripts/rig/server";

import { server } from "../support/file-server";

describe("an event", () => {
  test("makes its maker its admin, and never shows its card key", async () => {
    const user = await signIn(server);
    expect(await user.call("listEvents", {})).toEqual({ events: [] });
    const event = await createEvent(user, { currency: " eur ", starts_at: "2027-07-02T12:00:00+02:00" });
    expect(event).toMatchObject({ status: "draft", currency: "EUR", starts_at: "2027-07-02T10:00:00.000Z" });
    const listed = await (await user.send("listEvents")).json();
    expect(listed.events).toEqual([{ ...event, memberships: [expect.objectContaining({ role: "admin" })] }]);
  });

  test("goes live, closes with a policy, and reopens without it", async () => {
    const { admin, event } = await setUpFestival(server);
    const set = (change) => admin.call("setEventStatus", { event_id: event.id, ...change });
    await expect(set({ status: "closed" })).rejects.toThrow("close_policy");
    expect(await set({ status: "closed", close_policy: "refund" })).toMatchObject({ close_policy: "refund" });
    expect(await set({ status: "live" })).toEqual({ ...event, status: "live" });
  });

  test("keeps its stalls in the order they were added, whatever they are renamed to", async () => {
    const { admin, event, stall } = await setUpFestival(server);
    await admin.call("createStall", { event_id: event.id, name: " Crêpes " });
    await admin.call("renameStall", { event_id: event.id, stall_id: stall.id, name: "🍺'); --" });
    const { stalls } = await admin.call("listStalls", { event_id: event.id });
    expect(stalls.map(({ name }) => name)).toEqual(["🍺'); --", "Crêpes"]);
  });
});

describe("on-screen wristbands", () => {
  const band = (uid, event) => ({ uid, event_id: event.id, label: "Guest A", image: "00", version: 1 });

  test("are refused at a real event", async () => {
    const { admin, event } = await setUpFestival(server);
    await expect(admin.call("saveWristband", band("04000001", event))).rejects.toMatchObject({
      code: "not_practice",
    });
    await expect(admin.call("listWristbands", { event_id: event.id })).rejects.toMatchObject({
      code: "not_practice",
    });
  });

  test("keep their latest version, whichever phone saves last", async () => {
    const { admin, vendor, event } = await setUpFestival(server, { practice: true });
    const latest = { ...band("04000002", event), image: "02", version: 2 };
    expect(await vendor.call("saveWristband", latest)).toEqual(latest);
    expect(await admin.call("saveWristband", band("04000002", event))).toEqual(latest);
    expect(await admin.call("saveWristband", { ...latest, image: "ff" })).toEqual(latest);
  });

  test("follow their admin to the next practice event, and nobody else", async () => {
    const { admin, event } = await setUpFestival(server, { practice: true });
    const saved = await admin.call("saveWristband", band("04000003", event));
    const next = await createEvent(admin, { practice: true });
    expect(await admin.call("listWristbands", { event_id: next.id })).toEqual({ wristbands: [saved] });

    const other = await setUpFestival(server, { practice: true });
    expect(await other.admin.call("listWristbands", { event_id: other.event.id })).toEqual({
      wristbands: [],
    });
    const taking = other.admin.call("saveWristband", { ...band("04000003", other.event), version: 9 });
    await expect(taking).rejects.toMatchObject({ status: 403 });

    const moved = { ...saved, event_id: next.id, version: 2 };
    expect(await admin.call("saveWristband", moved)).toEqual(moved);
  });
});
