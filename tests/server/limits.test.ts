import { afterAll, beforeAll, expect, test } from "vitest";

import { type Festival, setUpFestival, startTestServer, type TestServer } from "@/scripts/rig/server";
import { limits } from "@/shared/limits";

const allowed = 40;
let server: TestServer;
let festival: Festival;
beforeAll(async () => {
  server = await startTestServer({ requests_per_user_per_minute: allowed });
  festival = await setUpFestival(server);
});
afterAll(() => server.close());

const nested = (depth) => `${'{"a":'.repeat(depth)}1${"}".repeat(depth)}`;

async function post(path, body) {
  const headers = { authorization: `Bearer ${festival.admin.token}` };
  const reply = await fetch(server.url + path, { method: "POST", headers, body });
  return `${reply.status} ${(await reply.json()).error?.message}`;
}

test.each([
  [
    "too large",
    "/events",
    " ".repeat(limits.body_bytes + 1),
    `413 The body is over ${limits.body_bytes} bytes`,
  ],
  [
    "too large for a stranger",
    "/auth/code",
    " ".repeat(limits.public_body_bytes + 1),
    "413 The body is over 4096",
  ],
  ["too deep", "/events", nested(limits.body_depth + 1), "400 The body is nested more than 8"],
  ["all brackets", "/events", "[".repeat(1_000_000), "400 The body is nested more than 8"],
  ["just deep enough", "/events", nested(limits.body_depth), "400 name: is missing"],
  ["cut off", "/events", '{"name":', "400 The body is not valid JSON"],
  [
    "not UTF-8",
    "/events",
    Buffer.from('{"name":"Crêpes"}', "latin1"),
    "400 The body is not valid JSON in UTF-8",
  ],
  ["a list", "/events", "[]", "400 The body must be a JSON object"],
  ["empty", "/auth/code", undefined, "400 email: is missing"],
  ["under a broken path", "/cards/%E0%A4/block", "{}", "400 Failed to decode"],
])("a body that is %s is refused clearly", async (_, path, body, answer) => {
  expect(await post(path, body)).toContain(answer);
});

test("brackets and quotes in a name are only text, up to the stated length", async () => {
  const add = (name) => festival.admin.call("createStall", { event_id: festival.event.id, name });
  const name = '\\"[[[[[[[[[[{'.padEnd(limits.name_length, "x");
  expect(await add(name)).toMatchObject({ name });
  await expect(add(`${name}x`)).rejects.toThrow("name: must be at most 80 characters");
});

test("a batch over the limit is refused whole", async () => {
  const transactions = Array(limits.records_per_push + 1).fill({});
  const pushing = festival.vendor.call("push", {
    event_id: festival.event.id,
    device_id: "till",
    transactions,
  });
  await expect(pushing).rejects.toMatchObject({ status: 400, message: expect.stringContaining("500") });
});

test("a runaway program is stopped, while its user's till syncs and others carry on", async () => {
  const { admin, vendor, event } = await setUpFestival(server);
  const replies = await Promise.all(Array.from({ length: allowed + 1 }, () => vendor.send("listEvents")));
  expect(replies.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual([429]);
  await vendor.call("push", { event_id: event.id, device_id: "till" });
  await vendor.call("pull", { event_id: event.id });
  await admin.call("listEvents", {});
});
