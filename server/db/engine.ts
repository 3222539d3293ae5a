import type pg from "pg";

/** A running database, before its migrations. */
export interface Engine {
  pool: pg.Pool;
  /** Only the in-memory database has one. */
  snapshot?: () => Promise<Blob>;
  close(): Promise<void>;
}

/** A request that has waited this long for a connection has been given up by its phone. */
export const connection_wait_ms = 60_000;
