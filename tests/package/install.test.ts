import { execFile } from "node:child_process";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { callerAt } from "@/scripts/rig/http";
import { runCommand, startServerProcess } from "@/scripts/rig/server-process";

import { newLedger } from "../support/ledger";
import { scratchDir } from "../support/scratch-dir";

const scratch = scratchDir();
const install_timeout_ms = 20 * 60_000;

/** Without what `npm run` and vitest add to the environment, as in an organiser's shell. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_(registry|cache)$)|NODE_ENV$)/.test(name)),
);
const npm = (args: string[], cwd?: string) =>
  promisify(execFile)("npm", args, { cwd, env, maxBuffer: 2 ** 26 });

const sources = {
  async "its packed file"() {
    const { stdout } = await npm(["pack", "--silent", "--pack-destination", scratch]);
    return join(scratch, stdout.trim());
  },
  // What is committed, not the working tree.
  "a git URL": async () => `git+${pathToFileURL(process.cwd())}`,
};

describe.each(Object.keys(sources))("Tapline installed from %s", (source) => {
  const home = join(scratch, source.replaceAll(" ", "-"));
  const tapline = join(home, "node_modules/.bin/tapline");

  beforeAll(async () => {
    mkdirSync(home);
    writeFileSync(join(home, "package.json"), "{}");
    await npm(["install", "--prefer-offline", "--no-audit", await sources[source]()], home);
  }, install_timeout_ms);

  test("needs neither Expo nor React Native", () => {
    expect(["expo", "react-native"].filter((name) => existsSync(join(home, "node_modules", name)))).toEqual(
      [],
    );
  });

  test("lists its commands and settings", async () => {
    const { stdout } = await runCommand([tapline, "--help"], {}, home);
    for (const word of ["start", "backup", "restore", "DATABASE_URL"]) expect(stdout).toContain(word);
  });

  test("stops at a bad setting, and names it", async () => {
    expect(await runCommand([tapline], { PORT: "eighty" }, home)).toMatchObject({
      code: 1,
      stderr: "tapline: PORT: must be a whole number from 0 to 65535\n",
    });
  });

  test("serves the app, takes a sale, stops cleanly, and comes back from its backup", async () => {
    const server = await startServerProcess({}, [tapline], home);
    onTestFinished(() => void server.stop("SIGKILL"));
    const page = await (await fetch(`${server.url}/sign-in`, { headers: { accept: "text/html" } })).text();
    expect((await fetch(server.url + page.match(/<script src="([^"]+)"/)[1])).status).toBe(200);

    const ledger = await newLedger(server);
    await ledger.push(ledger.after((await ledger.loadCard()).topup, "payment", -1200));
    expect(await runCommand([tapline, "backup", "saved.tar.gz"], {}, home)).toMatchObject({ code: 0 });
    const taken_port = await runCommand(
      [tapline],
      { PORT: new URL(server.url).port, DATA_DIR: "other" },
      home,
    );
    expect(taken_port.stderr).toMatch(/^tapline: PORT: /);

    const { code, stderr } = await server.stop();
    const logged = stderr
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line).msg);
    expect([code, logged]).toEqual([0, ["Started", "Stopping", "Stopped"]]);

    const new_disk = { DATA_DIR: "new-disk" };
    expect(await runCommand([tapline, "restore", "saved.tar.gz"], new_disk, home)).toMatchObject({ code: 0 });
    const restored = await startServerProcess(new_disk, [tapline, "start"], home);
    onTestFinished(() => void restored.stop("SIGKILL"));
    const figures = await callerAt(restored.url, ledger.admin.token).call("dashboard", {
      event_id: ledger.event_id,
    });
    expect(figures.sales_minor).toBe(1200);
    await restored.stop();
  });
});
