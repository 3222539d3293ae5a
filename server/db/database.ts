import { createHash } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

/** SQL that each connection parses once. */
export interface Statement {
  name: string;
  text: string;
}

/**
 * PostgreSQL and the embedded database are both reached through node-postgres, so they behave alike. In raw
 * rows, `bigint` and `numeric` arrive as numbers and `timestamptz` as ISO 8601 text. An array parameter becomes
 * a SQL array, so pass JSON as a string.
 */
export interface Database {
  orm: Omit<NodePgDatabase, "transaction">;
  query<Row>(statement: Statement | string, values?: unknown[]): Promise<Row[]>;
  /**
   * Commits if `work` resolves. Inside, use only `tx`: the embedded database has one connection, so the outer
   * database would wait for it. Calling this on `tx` joins the open transaction. Queries on `tx` run in the order
   * of their calls, and those in one `Promise.all` share a round trip.
   */
  transaction<Result>(work: (tx: Database) => Promise<Result>, mode?: TransactionMode): Promise<Result>;
  /**
   * Only on `tx`, for a query that has been sent and whose answer the work needn't wait for. The commit follows
   * it in the same round trip, and the transaction fails if it does.
   */
  settleAtCommit(sent: Promise<unknown>): void;
}

type TransactionMode = "read committed" | "repeatable read, read only";

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);
setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

/** For fixed SQL on a busy path. Call it once, at the top of a module. */
export function prepared(text: string): Statement {
  return { name: createHash("sha256").update(text).digest("hex").slice(0, 32), text };
}

/** Unlike `pool.query`, this keeps the connection, and its prepared statements, after a failed query. */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

type Send = (query: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/**
 * By callback: the promise that node-postgres makes keeps each query's values and rows alive until a full garbage
 * collection, which costs a long export 100 MB.
 */
async function sendOn(
  client: pg.PoolClient,
  query: pg.QueryConfig,
  values?: unknown[],
): Promise<pg.QueryResult> {
  try {
    return await new Promise((resolve, reject) =>
      client.query({ ...query, values }, (error, result) => (error ? reject(error) : resolve(result))),
    );
  } catch (error) {
    // Leads to the caller, rather than to the socket.
    Error.captureStackTrace(error as Error);
    throw error;
  }
}

function databaseOver(send: Send, rest: Pick<Database, "transaction" | "settleAtCommit">): Database {
  let orm: Database["orm"] | undefined;
  return {
    get orm() {
      return (orm ??= drizzle({ client: { query: send } as pg.Client }));
    },
    async query(statement, values) {
      const { rows } = await send(typeof statement === "string" ? { text: statement } : statement, values);
      return rows;
    },
    ...rest,
  };
}

async function inTransaction<Result>(
  client: pg.PoolClient,
  work: (tx: Database) => Promise<Result>,
  mode: TransactionMode,
): Promise<Result> {
  // When one of several branches fails, the others must not carry on outside the transaction.
  let open = true;
  let unawaited_failure: unknown;
  const tx: Database = databaseOver(
    (query, values) =>
      open ? sendOn(client, query, values) : Promise.reject(new Error("The transaction has ended")),
    {
      transaction: (inner) => inner(tx),
      settleAtCommit: (sent) => void sent.catch((error) => (unawaited_failure ??= error)),
    },
  );
  let result: Result;
  try {
    const begun = client.query(`begin isolation level ${mode}`);
    [, result] = await Promise.all([begun, work(tx)]).finally(() => (open = false));
  } catch (error) {
    await client.query("rollback");
    // Once a statement has failed, later ones only say that the transaction is aborted.
    throw unawaited_failure ?? error;
  }
  // After a failed statement, PostgreSQL answers COMMIT with a quiet rollback.
  const { command } = await client.query("commit");
  if (command === "COMMIT") return result;
  // Answers that came in one packet settle in one turn, in no set order.
  await setImmediate();
  throw unawaited_failure ?? new Error("The transaction was rolled back, because a statement in it failed");
}

export function databaseOn(pool: pg.Pool): Database {
  return databaseOver((query, values) => withConnection(pool, (client) => sendOn(client, query, values)), {
    transaction: (work, mode = "read committed") =>
      withConnection(pool, (client) => inTransaction(client, work, mode)),
    settleAtCommit() {
      throw new Error("There is no commit to wait for outside a transaction");
    },
  });
}
