import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { callerAt } from "@/scripts/rig/http";
import { type Festival, type Person, setUpFestival, signIn, startTestServer } from "@/scripts/rig/server";
import { fromSource, runCommand } from "@/scripts/rig/server-process";
import { backUp, restore } from "@/server/db/embedded/backup";

import { scratchDir } from "../support/scratch-dir";

const scratch = scratchDir();
const DATA_DIR = join(scratch, "data");
const backup = join(scratch, "backup.tar.gz");
const onDisk = (data_dir) => startTestServer({ storage: { kind: "disk", data_dir } });

let festival: Festival;
let latecomer: Person;
let added_meanwhile = 0;

async function stallsOn(data_dir) {
  const server = await onDisk(data_dir);
  const listed = callerAt(server.url, festival.admin.token).call("listStalls", {
    event_id: festival.event.id,
  });
  return (await listed.finally(() => server.close())).stalls.map(({ name }) => name);
}

beforeAll(async () => {
  const server = await onDisk(DATA_DIR);
  festival = await setUpFestival(server);
  let ended;
  void runCommand([...fromSource, "backup", backup], { DATA_DIR }).then((result) => (ended = result));
  while (!ended) {
    await festival.admin.call("createStall", {
      event_id: festival.event.id,
      name: `Stall ${added_meanwhile++}`,
    });
  }
  latecomer = await signIn(server);
  await server.close();
  expect(ended).toMatchObject({ code: 0, stderr: "" });
});

describe("a backup taken while the server is busy", () => {
  test("is private, and leaves nothing behind", () => {
    expect(statSync(backup).mode & 0o777).toBe(0o600);
    expect(readdirSync(DATA_DIR)).toEqual(["database"]);
  });

  test("restores onto a new disk as it was at one moment, and later sign-ins still hold", async () => {
    const new_disk = join(scratch, "new disk");
    expect(await runCommand([...fromSource, "restore", backup], { DATA_DIR: new_disk })).toMatchObject({
      code: 0,
    });
    const [first, ...added] = await stallsOn(new_disk);
    expect(first).toBe("Beer Tent");
    expect(added).toEqual(added.map((_, n) => `Stall ${n}`));
    expect(added.length).toBeGreaterThan(0);
    expect(added.length).toBeLessThan(added_meanwhile);

    const server = await onDisk(new_disk);
    onTestFinished(() => server.close());
    expect(await callerAt(server.url, latecomer.token).call("listEvents", {})).toEqual({ events: [] });
    expect((await signIn(server, latecomer.user.email)).user).toEqual(latecomer.user);
    await expect(restore(new_disk, backup)).rejects.toThrow("in use");
  });

  test("is never overwritten", async () => {
    await expect(backUp(DATA_DIR, backup)).rejects.toThrow("exists already");
  });
});

describe("with the server stopped", () => {
  test("a cut-off or foreign file restores nothing", async () => {
    const whole = readFileSync(backup);
    for (const content of [whole.subarray(0, whole.length - 1000), "not a backup"]) {
      writeFileSync(join(scratch, "bad"), content);
      await expect(restore(DATA_DIR, join(scratch, "bad"))).rejects.toThrow(
        /as a backup|not a Tapline backup/,
      );
    }
    expect(await stallsOn(DATA_DIR)).toHaveLength(added_meanwhile + 1);
  });

  test("a backup has everything, and restoring it keeps the database that it replaces", async () => {
    await backUp(DATA_DIR, join(scratch, "cold.tar.gz"));
    const kept_dir = await restore(DATA_DIR, join(scratch, "cold.tar.gz"));
    expect(readdirSync(kept_dir)).toContain("PG_VERSION");
    expect(await stallsOn(DATA_DIR)).toHaveLength(added_meanwhile + 1);
  });
});
