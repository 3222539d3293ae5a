import { expect, onTestFinished, test } from "vitest";

import { emptyDatabase } from "@/scripts/rig/empty-database";
import { callerAt } from "@/scripts/rig/http";
import { newEmail, signIn, startTestServer } from "@/scripts/rig/server";
import { limits } from "@/shared/limits";

test.runIf(process.env.TEST_DATABASE_URL)(
  "servers that start together on one PostgreSQL act as one",
  async () => {
    const { storage, remove } = await emptyDatabase();
    const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ storage })));
    onTestFinished(() => Promise.all(servers.map(({ close }) => close())).then(remove));

    const { token, call } = await signIn(servers[0]);
    const elsewhere = callerAt(servers[1].url, token);
    expect(await elsewhere.call("listEvents", {})).toEqual({ events: [] });
    await call("signOut", {});
    await expect(elsewhere.call("listEvents", {})).rejects.toMatchObject({ status: 401 });

    const email = newEmail();
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, n) => servers[n % 3].send("requestCode", { email })),
    );
    expect(replies.filter(({ ok }) => ok)).toHaveLength(limits.codes_per_email_per_10_minutes);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)("a server outlives the loss of its connections", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await Promise.all([signIn(server), signIn(server), signIn(server)]);
  const cutAll = "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()";
  await expect(server.db.transaction((tx) => tx.query(cutAll))).rejects.toThrow();
  await expect.poll(async () => (await server.send("health")).status, { timeout: 30_000 }).toBe(200);
});
