import { afterAll, beforeAll, expect, test } from "vitest";

import { migratedSnapshot } from "@/scripts/rig/empty-database";
import { startTestServer, type TestServer } from "@/scripts/rig/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ storage: { kind: "memory", snapshot: await migratedSnapshot() } });
});
afterAll(() => server.close());

const valueOf = async (query) => Object.values((await server.db.query(query))[0])[0];
const eventually = (query) => expect.poll(() => valueOf(query), { timeout: 60_000, interval: 100 });

test("the planner learns that a table has grown, and rewritten rows don't pile up", async () => {
  await server.db.query(
    "create table balances as select n as card, 0 as balance from generate_series(1, 20000) n",
  );
  await eventually("select reltuples from pg_class where relname = 'balances'").toBe(20_000);
  const first_bytes = await valueOf("select pg_relation_size('balances')");

  for (let round = 1; round <= 3; round++) {
    const vacuums = "select vacuum_count from pg_stat_user_tables where relname = 'balances'";
    const before = await valueOf(vacuums);
    await server.db.query("update balances set balance = balance + 1");
    await eventually(vacuums).toBeGreaterThan(before);
  }
  expect(await valueOf("select pg_relation_size('balances')")).toBeLessThan(2.2 * first_bytes);
});

test("the write-ahead log is cut back as it grows", async () => {
  await server.db.query(
    "select pg_logical_emit_message(true, '', repeat('x', 1000000)) from generate_series(1, 70)",
  );
  await eventually("select pg_current_wal_lsn() - redo_lsn from pg_control_checkpoint()").toBeLessThan(
    1_000_000,
  );
});
