import pg from "pg";
import type { Logger } from "pino";

import { connection_wait_ms, type Engine } from "./engine";

export async function openPostgres(database_url: string, log: Logger): Promise<Engine> {
  const pool = new pg.Pool({
    connectionString: database_url,
    pipeline: true,
    connectionTimeoutMillis: connection_wait_ms,
    // As in the embedded database. Compiling a plan takes longer than any query here.
    options: "-c TimeZone=UTC -c DateStyle=ISO -c jit=off",
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "Lost a database connection")),
  );
  await pool.query("select").catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: can't connect to PostgreSQL (${message || code})`);
  });
  return { pool, close: () => pool.end() };
}
