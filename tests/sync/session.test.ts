import { describe, expect, it } from "vitest";

import { signInOn } from "@/scripts/rig/handset";
import { callerAt } from "@/scripts/rig/http";
import { setUpFestival, startTestServer } from "@/scripts/rig/server";

import { server } from "../support/file-server";
import { booked, newPorts, phoneOf, sell, startApp, takeOver } from "./vendor-phone";

describe("the server's address", () => {
  it("is taken as people type it", async () => {
    const phone = await startApp({ url: "" });
    for (const typed of [` ${server.url.toUpperCase()}/ `, server.url.replace("http://", "")]) {
      await phone.session.setServer(typed);
      expect((await startApp({ url: "" }, phone.ports)).session.state.getState().server_url).toBe(server.url);
    }
  });

  it.each([
    ["", "Enter the server's address"],
    ["two words", "Enter the server's address"],
    ["http://127.0.0.1:1", "must start with https://"],
    ["ftp://127.0.0.1:1", "must start with https://"],
    ["https://name:word@127.0.0.1:1", "must not hold a user name"],
    ["127.0.0.1:1", "No Tapline server answers at https://127.0.0.1:1"],
  ])("refuses %j in a release build", async (typed, message) => {
    const phone = await startApp({ url: "" }, newPorts(), { require_https: true });
    phone.ports.network.chooseFault = () => "captive_portal";
    await expect(phone.session.setServer(typed)).rejects.toThrow(message);
    expect(phone.session.state.getState().server_url).toBe("");
  });

  it("can change without one server's tokens or records reaching the other", async () => {
    const other = await startTestServer();
    const [here, there] = [await setUpFestival(server), await setUpFestival(other)];
    const phone = await phoneOf(server, here.vendor);
    const ids = await sell(phone, 2);
    const secrets = [...ids, ...phone.ports.secrets.values.values()];
    let heard = "";
    phone.ports.network.onRequest = ({ baseURL, headers, data }) => {
      if (baseURL === other.url) heard += headers.Authorization + data;
    };

    await phone.session.setServer(other.url);
    await phone.sync.now();
    await takeOver(phone, other, there.vendor);
    const other_ids = await sell(phone, 1);
    await phone.sync.now();
    expect(await booked(there)).toEqual(other_ids);
    expect(secrets.filter((secret) => heard.includes(secret))).toEqual([]);
    expect(phone.sync.state.getState().problem).toContain(server.url);

    await phone.session.setServer(server.url);
    await phone.sync.now();
    expect(await booked(here)).toEqual(ids.sort());
    await other.close();
  });
});

describe("signing out", () => {
  it("works offline, forgets the card key, and leaves the sales to go up", async () => {
    const festival = await setUpFestival(server);
    const phone = await phoneOf(server, festival.vendor);
    const ids = await sell(phone, 2);
    phone.ports.network.cut();
    await phone.session.signOut();
    expect([...phone.ports.secrets.values.keys()]).toEqual([expect.stringContaining("upload")]);

    phone.ports.network.reconnect();
    const restarted = await startApp(server, phone.ports);
    expect(restarted.session.state.getState()).toMatchObject({ user: null, workplace: null, events: null });
    await restarted.sync.now();
    expect(await booked(festival)).toEqual(ids.sort());
  });

  it.each([false, true])("revokes the token, and strands no sale (everywhere: %s)", async (everywhere) => {
    const festival = await setUpFestival(server);
    const phone = await phoneOf(server, festival.vendor);
    const token = phone.session.authorization()!.replace("Bearer ", "");
    const ids = await sell(phone, 1);
    await phone.session.signOut({ everywhere });
    await phone.sync.now();
    expect((await callerAt(server.url, token).send("listEvents")).status).toBe(401);
    expect(await booked(festival)).toEqual(ids);
  });

  it("while a pull is under way brings back no key", async () => {
    const phone = await phoneOf(server, (await setUpFestival(server)).vendor);
    let signing_out;
    phone.ports.network.chooseFault = ({ url }) => {
      if (url === "/sync/pull") signing_out = phone.session.signOut();
      return url === "/auth/sign-out" ? "cut" : null;
    };
    await phone.sync.now();
    await signing_out;
    expect(phone.session.state.getState()).toMatchObject({ user: null, workplace: null, events: null });
    expect(phone.ports.secrets.values.size).toBe(1);
  });
});

it("needs a connection to enter an event for the first time only", async () => {
  const { event, stall, vendor } = await setUpFestival(server);
  const phone = await startApp(server);
  const enter = () => phone.session.enter(event.id, "vendor", stall.id);
  await signInOn(phone, server, vendor.user.email);
  phone.ports.network.failNext("/sync/pull", "cut");
  await expect(enter()).rejects.toThrow("Needs connection");
  await enter();
  await phone.session.leave();
  expect(() => phone.replica.key()).toThrow("Choose an event");
  phone.ports.network.cut();
  await enter();
  expect(phone.session.state.getState().workplace).toMatchObject({
    role: "vendor",
    stall: { name: "Beer Tent" },
  });
});

it("lets a phone whose storage is full sign in again and upload", async () => {
  const festival = await setUpFestival(server);
  const phone = await phoneOf(server, festival.vendor);
  const ids = await sell(phone, 60);
  await phone.session.signOut();
  phone.ports.storage.fill();
  const restarted = await startApp(server, phone.ports);
  await takeOver(restarted, server, festival.vendor);
  await expect(sell(restarted, 1)).rejects.toThrow("storage is full");
  await restarted.sync.now();
  expect(await booked(festival)).toEqual(ids.sort());
  expect(await sell(restarted, 1)).toHaveLength(1);
});
