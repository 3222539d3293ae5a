import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { startTestServer, type TestServer } from "@/scripts/rig/server";
import { prepared } from "@/server/db/database";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.db.query("create table notes (id int primary key)");
});
afterAll(() => server.close());

const countOf = async (id) => (await server.db.query("select from notes where id = $1", [id])).length;

describe("the database, whichever engine runs it", () => {
  test("gives sums as numbers and times as ISO text", async () => {
    const rows = await server.db.query(
      `select sum(n) as total, count(*) as count, $2::timestamptz as at, $3::jsonb as items
       from unnest($1::bigint[]) n`,
      [[2 ** 40, 1], "2027-07-02T12:00:00.5+02:00", JSON.stringify([{ qty: 2 }])],
    );
    expect(rows).toEqual([
      { total: 2 ** 40 + 1, count: 2, at: "2027-07-02T10:00:00.500Z", items: [{ qty: 2 }] },
    ]);
  });

  test("keeps answering the right query after errors, with many callers at once", async () => {
    const divide = prepared("select 12 / $1::int as share");
    const divisors = Array.from({ length: 60 }, (_, n) => n % 4);
    const answers = await Promise.all(
      divisors.map((divisor, n) =>
        server.db.query(n % 7 ? divide : "not sql", [divisor]).catch((error) => error.code),
      ),
    );
    expect(answers).toEqual(
      divisors.map((divisor, n) => (n % 7 === 0 ? "42601" : divisor ? [{ share: 12 / divisor }] : "22012")),
    );
  });

  test("undoes a failed transaction, and no write made beside it", async () => {
    const failing = server.db.transaction(async (tx) => {
      await tx.transaction((inner) => inner.query("insert into notes values (1)"));
      await new Promise((resolve) => setTimeout(resolve, 20));
      throw new Error("changed my mind");
    });
    const beside = server.db.query("insert into notes values (2)");
    await expect(failing).rejects.toThrow("changed my mind");
    await beside;
    expect([await countOf(1), await countOf(2)]).toEqual([0, 1]);
  });

  test("runs queries that are sent together in order, and reports the first failure among them", async () => {
    const add = prepared("insert into notes values ($1)");
    const count = prepared("select count(*) from notes where id = any($1::int[])");
    const together = (ids) =>
      server.db.transaction((tx) =>
        Promise.all([...ids.map((id) => tx.query(add, [id])), tx.query(count, [[10, 11, 12]])]),
      );
    await expect(together([10, 10, 11])).rejects.toMatchObject({ code: "23505" });
    await expect(together(["ten", 11])).rejects.toMatchObject({ code: "22P02" });
    expect(await together([11, 12])).toEqual([[], [], [{ count: 2 }]]);
  });

  test("lets nothing through from a transaction that has failed", async () => {
    let late;
    const failing = server.db.transaction((tx) => {
      late = new Promise((resolve) => setTimeout(resolve, 50)).then(() =>
        tx.query("insert into notes values (5)"),
      );
      return Promise.all([tx.query("not sql"), late]);
    });
    await expect(failing).rejects.toMatchObject({ code: "42601" });
    await expect(late).rejects.toThrow("has ended");
    expect(await countOf(5)).toBe(0);
  });

  test("never reports a commit that PostgreSQL turned into a rollback", async () => {
    const careless = server.db.transaction(async (tx) => {
      await tx.query("insert into notes values (3)");
      await tx.query("insert into notes values (3)").catch(() => {});
    }, "read committed");
    await expect(careless).rejects.toThrow("rolled back");
    expect(await countOf(3)).toBe(0);
  });

  test.each([false, true])(
    "fails with the cause of an unawaited statement (another follows: %s)",
    async (follows) => {
      const hasty = server.db.transaction(async (tx) => {
        tx.settleAtCommit(tx.query("insert into notes values (5)"));
        tx.settleAtCommit(tx.query("insert into notes values (5)"));
        tx.settleAtCommit(tx.query("insert into notes values (6)"));
        if (follows) await tx.query("select");
      });
      await expect(hasty).rejects.toMatchObject({ code: "23505" });
      expect([await countOf(5), await countOf(6)]).toEqual([0, 0]);
    },
  );

  test("refuses a write in a read-only transaction", async () => {
    const write = server.db.transaction(
      (tx) => tx.query("insert into notes values (4)"),
      "repeatable read, read only",
    );
    await expect(write).rejects.toThrow("read-only");
  });
});
