import { createWriteStream, existsSync } from "node:fs";
import { cp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

import { lock } from "proper-lockfile";
import { create, extract } from "tar";

import { openFlushing } from "./flushing-fs";
import { databaseDirIn, flushPath, installDatabase } from "./install";
import { copyDirIn, requestCopy } from "./live-copy";
import { lockDataDir, reachHolder } from "./lock";

async function holding<Result>(data_dir: string, work: () => Promise<Result>): Promise<Result> {
  const held = await lockDataDir(data_dir);
  held.on("connection", (socket) => socket.end());
  return work().finally(() => held.close());
}

async function makeCopy(data_dir: string): Promise<void> {
  const server = await reachHolder(data_dir);
  if (server) return requestCopy(server);
  await rm(copyDirIn(data_dir), { recursive: true, force: true });
  await holding(data_dir, () => cp(databaseDirIn(data_dir), copyDirIn(data_dir), { recursive: true }));
}

/** Works whether or not the server is running. The file appears only when it is whole. */
export async function backUp(data_dir: string, file: string): Promise<void> {
  if (!existsSync(databaseDirIn(data_dir))) throw new Error(`DATA_DIR: there is no database in ${data_dir}`);
  if (existsSync(file)) throw new Error(`${file} exists already`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}`);
  const endTurn = await lock(copyDirIn(data_dir), { realpath: false, stale: 60_000 }).catch((error) => {
    throw error.code === "ELOCKED" ? new Error("Another backup is under way") : error;
  });
  const draft = `${file}.partial`;
  try {
    await makeCopy(data_dir);
    // Opening the copy replays its log, which shows that it can be restored.
    await (await openFlushing(copyDirIn(data_dir))).close();
    const archive = create({ cwd: copyDirIn(data_dir), gzip: { level: 1 }, strict: true }, ["."]);
    await pipeline(archive, createWriteStream(draft, { mode: 0o600 }));
    await flushPath(draft);
    await rename(draft, file);
    await flushPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
    await rm(copyDirIn(data_dir), { recursive: true, force: true });
    await endTurn();
  }
}

/** Needs the server stopped. Gives the folder in which the replaced database is kept, if there was one. */
export function restore(data_dir: string, file: string): Promise<string | undefined> {
  return holding(data_dir, () =>
    installDatabase(data_dir, (draft_dir) => {
      try {
        extract({ file, cwd: draft_dir, sync: true, strict: true, preserveOwner: false });
      } catch (error) {
        throw new Error(`${file} can't be read as a backup (${(error as Error).message})`);
      }
      if (!existsSync(join(draft_dir, "PG_VERSION"))) throw new Error(`${file} is not a Tapline backup`);
    }),
  );
}
