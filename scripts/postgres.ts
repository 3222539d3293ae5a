import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import pg from "pg";

const run = promisify(execFile);

export interface Throwaway {
  url: string;
  /** Deletes it, with all its data. */
  remove(): Promise<void>;
}

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  const root = "/usr/lib/postgresql";
  const [newest] = existsSync(root) ? readdirSync(root).sort((a, b) => Number(b) - Number(a)) : [];
  return newest ? join(root, newest, "bin", name) : name;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> => Number((await run("id", [flag, "nobody"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** A cluster on loopback. With no `flags` it has PostgreSQL's default settings, so every commit is flushed. */
export async function startPostgres(flags: string = ""): Promise<Throwaway> {
  const dir = await mkdtemp(join(tmpdir(), "tapline-postgres-"));
  const owner = await clusterOwner();
  if (owner) await chown(dir, owner.uid, owner.gid);
  const password = randomBytes(16).toString("hex");
  await writeFile(join(dir, "password"), password);
  const port = await freePort();
  const inCluster = (name: string, args: string[]): Promise<unknown> =>
    run(program(name), ["-D", "data", ...args], { cwd: dir, ...owner });

  await inCluster(
    "initdb",
    "-U tapline -A scram-sha-256 --pwfile=password -E UTF8 --locale=C.UTF-8 -N".split(" "),
  );
  await inCluster("pg_ctl", ["start", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k '' ${flags}`]);
  return {
    url: `postgres://tapline:${password}@127.0.0.1:${port}/postgres`,
    async remove() {
      await inCluster("pg_ctl", ["stop", "-m", "immediate"]);
      await rm(dir, { recursive: true });
    },
  };
}

/** A database in the cluster at `cluster_url`: empty, or a copy of one that nothing is connected to. */
export async function createDatabase(
  cluster_url: string,
  template: string = "template1",
): Promise<Throwaway> {
  const name = `tapline_${randomBytes(8).toString("hex")}`;
  const command = async (text: string): Promise<void> => {
    const client = new pg.Client(cluster_url);
    await client.connect();
    await client.query(text).finally(() => client.end());
  };
  await command(`create database ${name} template ${template}`);
  const url = new URL(cluster_url);
  url.pathname = name;
  return { url: url.href, remove: () => command(`drop database ${name} with (force)`) };
}
