import pg from "pg";
import type { Logger } from "pino";

import { connection_wait_ms, type Engine } from "./engine";

export function openPostgres(database_url: string, log: Logger): Engine {
  const pool = new pg.Pool({
    connectionString: database_url,
    connectionTimeoutMillis: connection_wait_ms,
    // As in the embedded database. Compiling a plan takes longer than any query here.
    options: "-c TimeZone=UTC -c DateStyle=ISO -c jit=off",
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "Lost a database connection")),
  );
  return { pool, close: () => pool.end() };
}
