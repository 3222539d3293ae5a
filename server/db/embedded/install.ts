import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";

import { openFlushing } from "./flushing-fs";

export function databaseDirIn(data_dir: string): string {
  return join(data_dir, "database");
}

export async function flushPath(path: string): Promise<void> {
  // Windows flushes neither directories nor files that are open only for reading.
  if (process.platform === "win32") return;
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
}

/**
 * Makes a database beside the real one, from whatever `fill` puts there, and moves it into place only once it
 * has opened and is on the disk. So a crash midway leaves no half-made database. Gives the folder in which an
 * earlier database was kept, if there was one.
 */
export async function installDatabase(
  data_dir: string,
  fill?: (draft_dir: string) => void,
): Promise<string | undefined> {
  const database_dir = databaseDirIn(data_dir);
  const draft_dir = `${database_dir}.new`;
  await rm(draft_dir, { recursive: true, force: true });
  await mkdir(draft_dir, { mode: 0o700 });
  fill?.(draft_dir);
  await (await openFlushing(draft_dir)).close();
  for (const name of ["", ...(await readdir(draft_dir, { recursive: true }))])
    await flushPath(join(draft_dir, name));

  const stamp = new Date().toISOString().replaceAll(":", "");
  const kept_dir = existsSync(database_dir) ? `${database_dir}.replaced-${stamp}` : undefined;
  if (kept_dir) await rename(database_dir, kept_dir);
  await rename(draft_dir, database_dir);
  await flushPath(data_dir);
  await flushPath(join(data_dir, ".."));
  return kept_dir;
}
