import fs from "node:fs";
import { join, resolve } from "node:path";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { callerAt } from "@/scripts/rig/http";
import { createEvent, setUpFestival, signIn, startTestServer } from "@/scripts/rig/server";
import { fromSource, runCommand, startServerProcess } from "@/scripts/rig/server-process";

import { scratchDir } from "../support/scratch-dir";

const scratch = scratchDir();
// Deeper than a socket's path may be, and its parents don't exist yet.
const DATA_DIR = join(scratch, "a festival with a long name".repeat(4), "data");

async function start(settings = {}) {
  const server = await startServerProcess({ DATA_DIR, ...settings });
  onTestFinished(() => void server.stop("SIGKILL"));
  return server;
}

describe("the embedded database on disk", () => {
  test("flushes every commit before it answers", async () => {
    const server = await startTestServer({ storage: { kind: "disk", data_dir: DATA_DIR } });
    onTestFinished(() => server.close());
    const { admin, event } = await setUpFestival(server);
    const flushes = vi.spyOn(fs, "fsyncSync");
    for (let stall = 0; stall < 20; stall++) {
      flushes.mockClear();
      await admin.call("createStall", { event_id: event.id, name: `Stall ${stall}` });
      expect(flushes).toHaveBeenCalled();
    }
    flushes.mockRestore();
  });

  test("a second server on the folder refuses to start, and the first carries on", async () => {
    const first = await start();
    const second = await runCommand(fromSource, { DATA_DIR });
    expect(second).toMatchObject({ code: 1, stderr: expect.stringMatching(/DATA_DIR.*in use/) });
    await setUpFestival(first);
    expect(await first.stop()).toMatchObject({ code: 0 });
  });

  test("after kill -9 in a rush, one of three servers starts, with every acknowledged record", async () => {
    const server = await start();
    const admin = await signIn(server);
    const { id: event_id } = await createEvent(admin);
    const acknowledged = [];
    const addStalls = async () => {
      for (;;) {
        acknowledged.push((await admin.call("createStall", { event_id, name: "Stall" })).id);
        if (acknowledged.length === 150) void server.stop("SIGKILL");
      }
    };
    await Promise.allSettled(Array.from({ length: 8 }, addStalls));
    await server.ended;

    const starts = await Promise.allSettled([start(), start(), start()]);
    const running = starts.filter((attempt) => attempt.status === "fulfilled");
    expect(running).toHaveLength(1);
    const { stalls } = await callerAt(running[0].value.url, admin.token).call("listStalls", { event_id });
    expect(acknowledged.length).toBeGreaterThanOrEqual(150);
    expect(stalls.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    await running[0].value.stop();
  });

  test.each(["fsyncSync", "writeSync"])(
    "stops instead of acknowledging when the disk fails %s",
    async (call) => {
      const FAIL_FLAG = join(scratch, `fail-${call}`);
      const server = await start({
        FAIL_FLAG,
        NODE_OPTIONS: `--require "${resolve("tests/embedded/failing-disk.cjs")}"`,
      });
      const { admin, event } = await setUpFestival(server);
      fs.writeFileSync(`${FAIL_FLAG}.${call}`, "");
      await expect(admin.call("createStall", { event_id: event.id, name: "Lost" })).rejects.toThrow();
      expect(await server.ended).toMatchObject({
        code: 1,
        stderr: expect.stringContaining("Check the disk"),
      });
    },
  );
});
