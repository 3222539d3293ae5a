import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { type Caller, callerAt } from "@/scripts/rig/http";
import { addMember, setUpFestival, signIn, startTestServer, type TestServer } from "@/scripts/rig/server";
import { type RouteName, routes } from "@/shared/routes";

import { type Ledger, newLedger } from "../support/ledger";
import { fingerprint, sampleRequests } from "../support/sample-requests";

/** What each outsider is told by a route that is for admins only. */
const refusals = {
  "no token": 401,
  "upload-only token": 401,
  stranger: 403,
  "another event's admin": 403,
  "removed vendor": 403,
  "removed admin": 403,
  "another stall's vendor": 403,
  vendor: 403,
};
type Who = keyof typeof refusals;

const everyone = Object.keys(refusals) as Who[];
const signedIn = everyone.filter((who) => refusals[who] !== 401);
const vendors: Who[] = ["vendor", "another stall's vendor"];

/** Who besides the admin gets in. Kept apart from the routes table, so that opening a route takes two edits. */
const admitted: Partial<Record<RouteName, Who[]>> = {
  health: everyone,
  requestCode: everyone,
  verifyCode: everyone,
  signOut: signedIn,
  listEvents: signedIn,
  createEvent: signedIn,
  push: [...vendors, "removed vendor", "removed admin", "upload-only token"],
  pull: vendors,
  listShifts: ["vendor"],
  listWristbands: vendors,
  saveWristband: vendors,
};

let server: TestServer;
let ledger: Ledger;
let callers: Record<Who, Caller & { user?: { email: string } }>;

beforeAll(async () => {
  server = await startTestServer();
  ledger = await newLedger(server, { practice: true });
  const { admin, event, event_id, stall } = ledger;
  const removed = async (at?) => {
    const member = await addMember(server, admin, event, at);
    await admin.call("removeMembership", { event_id, membership_id: member.membership.id });
    return member;
  };
  const otherStall = await admin.call("createStall", { event_id, name: "Crêpes" });
  callers = {
    "no token": server,
    "upload-only token": callerAt(server.url, admin.upload_token),
    stranger: await signIn(server),
    "another event's admin": (await setUpFestival(server, { practice: true })).admin,
    "removed vendor": await removed(stall),
    "removed admin": await removed(),
    "another stall's vendor": await addMember(server, admin, event, otherStall),
    vendor: ledger.vendor,
  };
});
afterAll(() => server.close());

test.each(Object.keys(routes) as RouteName[])("%s lets in only those that it should", async (name) => {
  const sample = sampleRequests(server, ledger)[name];
  expect(sample, "add the route to sample-requests.ts").toBeDefined();
  const letIn = admitted[name] ?? [];

  const request = await sample();
  const before = await fingerprint(server.db);
  for (const who of everyone.filter((who) => !letIn.includes(who))) {
    expect((await callers[who].send(name, request)).status, who).toBe(refusals[who]);
  }
  expect(await fingerprint(server.db)).toEqual(before);

  for (const caller of [ledger.admin, ...letIn.map((who) => callers[who])]) {
    const phone = name === "signOut" ? await signIn(server, caller.user.email) : caller;
    await phone.call(name, await sample());
  }
});

describe("the card key", () => {
  test("is in the pull and in no other reply", async () => {
    const { card_key } = await ledger.vendor.call("pull", { event_id: ledger.event_id });
    const telling = [];
    for (const [name, sample] of Object.entries(sampleRequests(server, ledger))) {
      const reply = name !== "signOut" && (await ledger.admin.send(name as RouteName, await sample()));
      if (reply && (await reply.text()).includes(card_key)) telling.push(name);
    }
    expect(telling).toEqual(["pull"]);
  });

  test("is kept from a removed vendor, who is told why", async () => {
    const pullAs = (who: Who) => callers[who].call("pull", { event_id: ledger.event_id });
    await expect(pullAs("removed vendor")).rejects.toMatchObject({ status: 403, code: "removed" });
    await expect(pullAs("stranger")).rejects.toMatchObject({ status: 403, code: "forbidden" });
  });
});

test("an event named in the body can't stand in for the one in the path", async () => {
  const { token, call } = callers["another event's admin"] as Ledger["admin"];
  const [own] = (await call("listEvents", {})).events;
  const reply = await fetch(`${server.url}/events/${ledger.event_id}/stalls?event_id=${own.id}`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}` },
    body: JSON.stringify({ event_id: own.id, name: "Ours" }),
  });
  expect(reply.status).toBe(403);
});
