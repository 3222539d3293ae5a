import * as fc from "fast-check";
import pg from "pg";
import { describe, expect, it, onTestFinished } from "vitest";

import { Refused } from "@/lib/api/errors";
import { emptyDatabase } from "@/scripts/rig/empty-database";
import { callerAt } from "@/scripts/rig/http";
import { startServerProcess } from "@/scripts/rig/server-process";

import { troubledWrites, writeAfter } from "../support/card-writes";
import { newLedger, newUid, type Upload } from "../support/ledger";
import { type CardHistory, expectAsFromScratch } from "../support/recomputation";

async function startTwoServers() {
  const { storage, remove } = await emptyDatabase();
  if (storage.kind !== "postgres") throw new Error("Two processes need PostgreSQL");
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ DATABASE_URL: storage.database_url })),
  );
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await remove();
  });
  return { servers, database_url: storage.database_url };
}

describe.runIf(process.env.TEST_DATABASE_URL)("two server processes on one PostgreSQL", () => {
  it("lose and double nothing when 16 phones push overlapping cards and one process is killed", async () => {
    const { servers, database_url } = await startTwoServers();
    const [live, doomed] = servers;
    const fest = await newLedger(live);
    const { admin, vendor, event_id } = fest;
    const cards = fc.sample(troubledWrites, { seed: 4, numRuns: 150 }).map((writes): CardHistory => {
      const uid = newUid();
      return { uid, records: writes.map((write) => fest.upload(uid, write)), deeds: [] };
    });
    for (const { uid } of cards) await admin.call("linkCard", { event_id, uid, holder_label: "Guest A" });

    // Every record is on two phones, and each phone sends its share in an order of its own.
    const records = cards.flatMap((card) => card.records);
    const outcomes: { id: string | null; outcome: string }[] = [];
    let cut_off_count = 0;

    async function send(phone: number, batch: Upload[]) {
      const person = batch[0].actor_user_id === admin.user.id ? admin : vendor;
      const lists = {
        device_id: `phone ${phone}`,
        transactions: batch.filter(({ unconfirmed }) => !unconfirmed),
        unconfirmed: batch.filter(({ unconfirmed }) => unconfirmed),
      };
      const pushTo = ({ url }: { url: string }) => fest.pushAs(callerAt(url, person.upload_token), lists);
      const { results } = await pushTo(phone % 3 === 0 ? live : doomed).catch((error) => {
        if (error instanceof Refused || phone % 3 === 0) throw error;
        cut_off_count += 1;
        return pushTo(live);
      });
      outcomes.push(...results);
      if (outcomes.length > records.length) void doomed.stop("SIGKILL");
    }

    async function runPhone(phone: number) {
      const share = records.filter((_, index) => index % 8 === phone % 8);
      const [queue] = fc.sample(fc.shuffledSubarray(share, { minLength: share.length }), {
        seed: phone,
        numRuns: 1,
      });
      while (queue.length > 0) {
        const batch = queue.splice(0, 25);
        for (const { user } of [admin, vendor]) {
          const own = batch.filter(({ actor_user_id }) => actor_user_id === user.id);
          if (own.length > 0) await send(phone, own);
        }
      }
    }

    async function blockSome() {
      for (const { uid, deeds } of cards.slice(0, 20)) {
        const { action } = await admin.call("blockCard", { event_id, uid });
        deeds.push({ id: action.id, at: action.at, kind: "block" });
      }
    }
    await Promise.all([blockSome(), ...Array.from({ length: 16 }, (_, phone) => runPhone(phone))]);

    const stored_ids = outcomes.filter(({ outcome }) => outcome === "stored").map(({ id }) => id);
    expect(cut_off_count).toBeGreaterThan(0);
    expect(outcomes.filter(({ outcome }) => outcome === "refused")).toEqual([]);
    expect(new Set(stored_ids).size).toBe(stored_ids.length);
    await expectAsFromScratch(fest, cards);

    // A deadlock would have been retried unseen, so the database is asked, once the processes' counts are in.
    await live.stop();
    const client = new pg.Client(database_url);
    await client.connect();
    const { rows } = await client
      .query(
        `select deadlocks::int, (select count(*)::int from transactions) as row_count
        from pg_stat_database where datname = current_database()`,
      )
      .finally(() => client.end());
    expect(rows).toEqual([{ deadlocks: 0, row_count: records.length }]);
  });

  it("store one record when both are given its id for different cards at once", async () => {
    const { servers } = await startTwoServers();
    const fest = await newLedger(servers[0]);
    for (let round = 0; round < 20; round += 1) {
      const topup = writeAfter(null, "topup", 100);
      const replies = await Promise.all(
        servers.map(({ url }) =>
          fest.pushAs(callerAt(url, fest.admin.token), { transactions: [fest.upload(newUid(), topup)] }),
        ),
      );
      expect(replies.map(({ results }) => results[0].outcome).sort()).toEqual(["refused", "stored"]);
    }
    expect(await fest.books()).toMatchObject({ paid_in_minor: 2000 });
  });
});
