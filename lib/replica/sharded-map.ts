import CRC32 from "crc-32";
import equal from "fast-deep-equal";

import type { KeyValueStorage } from "../ports";
import { openStoredValue, type StoredValue } from "../storage/stored-value";

/** A change rewrites a sixteenth of the map, and a million blocked cards stay under Android's 2 MB a value. */
const shard_count = 16;

interface Shard<Value> {
  stored: StoredValue<[string, Value][]>;
  values: Map<string, Value>;
  unsaved: boolean;
}

/** A large map in memory, stored in a few keys. */
export class ShardedMap<Value> {
  private constructor(private readonly shards: Shard<Value>[]) {}

  static async open<Value>(storage: KeyValueStorage, key: string): Promise<ShardedMap<Value>> {
    const shards = Array.from({ length: shard_count }, async (_, index) => {
      const stored = await openStoredValue<[string, Value][]>(storage, `${key}.${index}`);
      return { stored, values: new Map(stored.found), unsaved: stored.damaged };
    });
    return new ShardedMap(await Promise.all(shards));
  }

  /** Part of it was lost. */
  get damaged(): boolean {
    return this.shards.some(({ stored }) => stored.damaged);
  }

  get(id: string): Value | undefined {
    return this.shardOf(id).values.get(id);
  }

  values(): Value[] {
    return this.shards.flatMap(({ values }) => [...values.values()]);
  }

  /** `whole` means that `entries` replace everything. */
  update(entries: readonly (readonly [string, Value])[], removed: readonly string[], whole: boolean): void {
    const present = new Set(entries.map(([id]) => id));
    const going = whole ? this.shards.flatMap(({ values }) => [...values.keys()]) : removed;
    for (const id of going) {
      const shard = this.shardOf(id);
      if (!present.has(id) && shard.values.delete(id)) shard.unsaved = true;
    }
    for (const [id, value] of entries) {
      const shard = this.shardOf(id);
      if (equal(shard.values.get(id), value)) continue;
      shard.values.set(id, value);
      shard.unsaved = true;
    }
  }

  get unsaved(): boolean {
    return this.shards.some(({ unsaved }) => unsaved);
  }

  async save(): Promise<void> {
    for (const shard of this.shards) {
      if (!shard.unsaved) continue;
      shard.unsaved = false;
      if (!(await shard.stored.save([...shard.values]))) shard.unsaved = true;
    }
  }

  private shardOf(id: string): Shard<Value> {
    return this.shards[(CRC32.str(id) >>> 0) % shard_count];
  }
}
