import type { Logger } from "pino";

import { type Database, databaseOn } from "./database";
import { openInMemory, openOnDisk } from "./embedded/engines";
import type { Engine } from "./engine";
import { runMigrations } from "./migrate";
import { openPostgres } from "./postgres";

export type Storage =
  | { kind: "postgres"; database_url: string }
  | { kind: "disk"; data_dir: string }
  | { kind: "memory"; snapshot?: Blob };

export interface Store extends Omit<Engine, "pool"> {
  db: Database;
}

function openEngine(storage: Storage, log: Logger): Promise<Engine> {
  switch (storage.kind) {
    case "postgres":
      return openPostgres(storage.database_url, log);
    case "disk":
      return openOnDisk(storage.data_dir, log);
    case "memory":
      return openInMemory(storage.snapshot, log);
  }
}

/** Opens the database and brings its tables up to date. */
export async function openStore(storage: Storage, log: Logger): Promise<Store> {
  const { pool, ...engine } = await openEngine(storage, log);
  try {
    await runMigrations(pool);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { ...engine, db: databaseOn(pool) };
}
