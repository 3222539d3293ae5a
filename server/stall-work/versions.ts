import { isDeepStrictEqual } from "node:util";

import type { Database } from "../db/database";
import { stallsOf } from "../events/stalls";
import { duplicate, idTaken, type Outcome, refused, stored } from "../ledger/outcomes";
import { lockEvent } from "../sync/changes";

/** Something of a stall's that is uploaded whole each time it changes. */
export interface Versioned<Item> {
  load(tx: Database, ids: string[]): Promise<Item[]>;
  /** The version that stands, whichever came first. Null if the two are not versions of one thing. */
  choose(held: Item, uploaded: Item): Item | null;
  save(tx: Database, event_id: string, items: Item[]): Promise<void>;
}

/** An upload that changes nothing is a duplicate. */
export async function storeVersions<Item extends { id: string; stall_id: string }>(
  db: Database,
  event_id: string,
  uploads: Item[],
  { load, choose, save }: Versioned<Item>,
): Promise<Outcome[]> {
  if (uploads.length === 0) return [];
  return db.transaction(async (tx) => {
    await lockEvent(tx, event_id);
    const stall_ids = new Set((await stallsOf(tx, event_id)).map(({ id }) => id));
    const held = new Map(
      (
        await load(
          tx,
          uploads.map(({ id }) => id),
        )
      ).map((item) => [item.id, item]),
    );
    const changed = new Map<string, Item>();

    const outcomes = uploads.map((upload): Outcome => {
      if (!stall_ids.has(upload.stall_id)) return refused(403, "stall_id: this event has no such stall");
      const earlier = changed.get(upload.id) ?? held.get(upload.id);
      if (earlier && earlier.stall_id !== upload.stall_id) return idTaken;
      const standing = earlier ? choose(earlier, upload) : upload;
      if (!standing) return idTaken;
      if (isDeepStrictEqual(standing, earlier)) return duplicate;
      changed.set(upload.id, standing);
      return stored;
    });
    if (changed.size > 0) await save(tx, event_id, [...changed.values()]);
    return outcomes;
  });
}
