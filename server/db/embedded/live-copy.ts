import { once } from "node:events";
import { copyFile, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import type { Socket } from "node:net";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";

import type { Database } from "../database";
import { databaseDirIn } from "./install";

export function copyDirIn(data_dir: string): string {
  return join(data_dir, "database.copy");
}

/** As with pg_basebackup, files may change or vanish meanwhile: replaying the log mends them. */
async function copyTree(from_dir: string, to_dir: string): Promise<void> {
  await mkdir(to_dir, { mode: 0o700 });
  if (basename(from_dir) === "pg_wal") return;
  for (const entry of await readdir(from_dir, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyTree : copyFile;
    await copy(join(from_dir, entry.name), join(to_dir, entry.name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "ENOENT") throw error;
    });
  }
}

/** PostgreSQL's own online backup. Requests go on being answered while the files are copied. */
export async function copyLive(db: Database, data_dir: string): Promise<void> {
  const [database_dir, copy_dir] = [databaseDirIn(data_dir), copyDirIn(data_dir)];
  await rm(copy_dir, { recursive: true, force: true });
  const [{ first }] = await db.query<{ first: string }>(
    "select pg_walfile_name(pg_backup_start('tapline', true)) as first",
  );
  const copied = copyTree(database_dir, copy_dir);
  await Promise.allSettled([copied]);
  const [{ last, labelfile }] = await db.query<{ last: string; labelfile: string }>(
    "select pg_walfile_name(lsn) as last, labelfile from pg_backup_stop(false)",
  );
  await copied;
  await writeFile(join(copy_dir, "backup_label"), labelfile);
  for (const name of await readdir(join(database_dir, "pg_wal"))) {
    if (name >= first && name <= last)
      await copyFile(join(database_dir, "pg_wal", name), join(copy_dir, "pg_wal", name));
  }
}

const done = "copied";

/** The server's side of `tapline backup`: any data on the lock's socket asks for a copy. */
export function answerCopyRequest(socket: Socket, copy: () => Promise<void>): void {
  socket.once("data", () =>
    copy().then(
      () => socket.end(`${done}\n`),
      (error: Error) => socket.end(`${error.message}\n`),
    ),
  );
}

export async function requestCopy(socket: Socket): Promise<void> {
  const lines = createInterface(socket);
  socket.write("copy\n");
  const [answer = "it stopped"] = await Promise.race([once(lines, "line"), once(lines, "close")]);
  socket.destroy();
  if (answer !== done) throw new Error(`The server could not copy its database: ${answer}`);
}
