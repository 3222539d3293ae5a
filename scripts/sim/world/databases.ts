import { migratedSnapshot } from "@/scripts/rig/empty-database";
import type { TestServer } from "@/scripts/rig/server";
import type { Storage } from "@/server/db/store";

import { createDatabase, startPostgres, type Throwaway } from "../../postgres";

/** Where the simulated server keeps its data. A seed plays the same on either kind. */
export interface Databases {
  empty(): Promise<Storage>;
  /** Stops the server. Gives its database as it left it, and a copy. */
  stop(server: TestServer, storage: Storage): Promise<{ left: Storage; copy: Storage }>;
  /** Deletes every database made so far. */
  clear(): Promise<void>;
}

export const inMemory: Databases = {
  empty: async () => ({ kind: "memory", snapshot: await migratedSnapshot() }),
  async stop(server) {
    const copy: Storage = { kind: "memory", snapshot: await server.snapshot!() };
    await server.close();
    return { left: copy, copy };
  },
  clear: async () => {},
};

/** Quicker for a long campaign. Nothing here outlasts a power cut, so nothing is flushed. */
export async function onPostgres(): Promise<Databases & Pick<Throwaway, "remove">> {
  const cluster = await startPostgres("-c fsync=off -c full_page_writes=off");
  const made: Throwaway[] = [];

  async function create(template?: string): Promise<Storage> {
    const database = await createDatabase(cluster.url, template);
    made.push(database);
    return { kind: "postgres", database_url: database.url };
  }

  return {
    remove: cluster.remove,
    empty: () => create(),
    async stop(server, left) {
      const [{ name }] = await server.db.query<{ name: string }>("select current_database() as name");
      await server.close();
      return { left, copy: await create(name) };
    },
    async clear() {
      for (const database of made.splice(0)) await database.remove();
    },
  };
}
