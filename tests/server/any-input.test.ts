import * as fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { signIn, startTestServer, type TestServer } from "@/scripts/rig/server";
import { limits } from "@/shared/limits";
import { type RouteName, routes } from "@/shared/routes";
import { errorReply } from "@/shared/schemas/fields";

import { type Ledger, newLedger } from "../support/ledger";
import { fingerprint, sampleRequests } from "../support/sample-requests";

const cursorOf = (key) => Buffer.from(key).toString("base64url");
const noId = "00000000-0000-0000-0000-000000000000";

const awkwardNumbers = [
  0,
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  limits.balance_max_minor,
  -limits.balance_max_minor,
];
const awkwardTexts = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "\\",
    "'",
    '"',
    "{}",
    "NULL",
    "1e400",
    "x".repeat(5000),
    "🍺".repeat(20),
  ],
  ...[noId, "04FFFFFF", "9".repeat(30), cursorOf("\0"), cursorOf(`\0 ${noId}`), cursorOf(`1e99 ${noId}`)],
  ...["2027-02-30T00:00:00Z", "0000-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9998-12-31T23:59:59.9999Z"],
];

/** Mostly of the field's own type, since any other is refused at the door. */
function valuesFor(original: unknown) {
  const ownType =
    typeof original === "number"
      ? fc.oneof(fc.constantFrom(...awkwardNumbers), fc.integer())
      : fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...awkwardTexts) }, fc.string({ unit: "binary" }));
  return fc.oneof(
    { weight: 4, arbitrary: ownType },
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(null, undefined),
  );
}

/** Every field, at any depth. */
function fieldsIn(value: unknown, path: string[] = []): { path: string[]; original: unknown }[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, original]) => [
    { path: [...path, key], original },
    ...fieldsIn(original, [...path, key]),
  ]);
}

let server: TestServer;
let ledger: Ledger;
beforeAll(async () => {
  server = await startTestServer();
  ledger = await newLedger(server, { practice: true });
});
afterAll(() => server.close());

/** Raise FUZZ_RUNS for a longer search. */
const runs_per_field = Number(process.env.FUZZ_RUNS ?? 2);
const withInput = (Object.keys(routes) as RouteName[]).filter(
  (name) => !["health", "listEvents"].includes(name),
);

test.each(withInput)(
  "%s never fails on a spoilt field, and stores nothing when it refuses one",
  { timeout: runs_per_field * 120_000 },
  async (name) => {
    const sample = sampleRequests(server, ledger)[name];
    let request = await sample();
    let before = await fingerprint(server.db);
    const fields = fieldsIn(request);
    const spoilt = fc
      .constantFrom(...fields)
      .chain(({ path, original }) => fc.tuple(fc.constant(path), valuesFor(original)));

    await fc.assert(
      fc.asyncProperty(spoilt, async ([path, value]) => {
        const sent = structuredClone(request);
        path.slice(0, -1).reduce((parent, key) => parent[key], sent)[path.at(-1)] = value;
        const caller = name === "signOut" ? await signIn(server) : ledger.admin;
        if (name === "signOut") before = await fingerprint(server.db);

        const reply = await caller.send(name, sent);
        const body = await reply.text();
        expect(reply.status, body).toBeLessThan(500);
        if (!reply.ok) errorReply.parse(JSON.parse(body));
        if ([400, 403, 404].includes(reply.status)) {
          expect(await fingerprint(server.db)).toEqual(before);
        } else if (routes[name].method !== "get") {
          request = await sample();
          before = await fingerprint(server.db);
        }
      }),
      { seed: 2027, numRuns: runs_per_field * fields.length, endOnFailure: true },
    );
  },
);

test("the books still balance afterwards, and every report still opens", async () => {
  await ledger.books();
  for (const name of [
    "dashboard",
    "listTransactions",
    "listCards",
    "listFindings",
    "listTills",
    "pull",
  ] as const) {
    await ledger.admin.call(name, { event_id: ledger.event_id });
  }
});
