import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";
import { pino } from "pino";

import { dependencies } from "@/package.json";
import { createDatabase } from "@/scripts/postgres";
import { migrationsDir } from "@/server/config/paths";
import { openStore, type Storage } from "@/server/db/store";

const cacheDir = join(migrationsDir, "../../node_modules/.cache/tapline");

/** Loading a migrated database takes a fraction of the time that making one does. */
export async function migratedSnapshot(): Promise<Blob> {
  const madeFrom = [
    dependencies["@electric-sql/pglite"],
    readMigrationFiles({ migrationsFolder: migrationsDir }),
  ];
  const file = join(cacheDir, `${createHash("sha256").update(JSON.stringify(madeFrom)).digest("hex")}.tar`);
  if (!existsSync(file)) {
    const store = await openStore({ kind: "memory" }, pino());
    const draft = `${file}.${randomUUID()}`;
    await mkdir(cacheDir, { recursive: true });
    await writeFile(draft, new Uint8Array(await (await store.snapshot!()).arrayBuffer()));
    await rename(draft, file);
    await store.close();
  }
  return new Blob([await readFile(file)]);
}

/** In memory, or on PostgreSQL when TEST_DATABASE_URL is set. */
export async function emptyDatabase(): Promise<{ storage: Storage; remove(): Promise<void> }> {
  if (!process.env.TEST_DATABASE_URL) {
    return { storage: { kind: "memory", snapshot: await migratedSnapshot() }, remove: async () => {} };
  }
  const { url, remove } = await createDatabase(process.env.TEST_DATABASE_URL);
  return { storage: { kind: "postgres", database_url: url }, remove };
}
