import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

import { migrationsDir } from "../config/paths";
import { withConnection } from "./database";

const lockKey = "hashtext('tapline'), hashtext('migrations')";

/** Servers that start together take turns, and the later ones find nothing left to do. */
export function runMigrations(pool: pg.Pool): Promise<void> {
  return withConnection(pool, async (client) => {
    await client.query(`select pg_advisory_lock(${lockKey})`);
    try {
      await migrate(drizzle({ client }), { migrationsFolder: migrationsDir });
    } finally {
      await client.query(`select pg_advisory_unlock(${lockKey})`);
    }
  });
}
