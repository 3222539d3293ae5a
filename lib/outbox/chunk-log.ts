import type { KeyValueStorage } from "../ports";
import { mustRead, StorageUnwritable, succeeds } from "../storage/errors";
import { decodeChunk, emptyChunk, encodeChunk, lengthOf, type Chunk, type Queued } from "./chunk";

const key_prefix = "tapline.outbox.";

/** About 40 sales: small enough to write for each one, large enough that 20,000 need only 500 keys. */
export const chunk_length = 32 * 1024;

export function chunkKey({ index }: Pick<Chunk, "index">): string {
  return key_prefix + index;
}

/** The outbox on disk: a row of chunks, of which only the last grows. Calls must not overlap. */
export class ChunkLog {
  /** Chunks whose stored form may differ from the one in memory. */
  private readonly unsaved = new Set<Chunk>();

  private constructor(
    private readonly storage: KeyValueStorage,
    readonly chunks: Chunk[],
    private last_counter: number,
  ) {}

  static async open(storage: KeyValueStorage, used_counter: number): Promise<ChunkLog> {
    const indexes = (await mustRead(storage.getAllKeys()))
      .filter((key) => key.startsWith(key_prefix))
      .map((key) => Number(key.slice(key_prefix.length)))
      .sort((a, b) => a - b);
    const found = await Promise.all(
      indexes.map(async (index) => decodeChunk(index, await mustRead(storage.getItem(chunkKey({ index }))))),
    );
    const log = new ChunkLog(
      storage,
      found.length > 0 ? found.map(({ chunk }) => chunk) : [emptyChunk(0)],
      found.reduce((highest, { last_counter }) => Math.max(highest, last_counter), used_counter),
    );
    log.rollOver();
    return log;
  }

  get tail(): Chunk {
    return this.chunks[this.chunks.length - 1];
  }

  get queued(): Queued[] {
    return this.chunks.flatMap((chunk) => chunk.queued);
  }

  takeCounter(): number {
    return ++this.last_counter;
  }

  /**
   * One atomic write, and memory changes only if it succeeds. A rejected write may still have landed, and
   * reading can't tell, since iOS caches a value that it failed to write. So `save` writes the chunk again.
   */
  async change(chunk: Chunk, changes: Partial<Chunk>): Promise<void> {
    try {
      await this.storage.setItem(chunkKey(chunk), encodeChunk({ ...chunk, ...changes }, this.last_counter));
    } catch (cause) {
      this.unsaved.add(chunk);
      throw new StorageUnwritable(cause);
    }
    Object.assign(chunk, changes);
    this.unsaved.delete(chunk);
    this.rollOver();
  }

  async remove(chunk: Chunk): Promise<void> {
    await this.storage.removeItem(chunkKey(chunk));
    this.chunks.splice(this.chunks.indexOf(chunk), 1);
    this.unsaved.delete(chunk);
  }

  /** Has `save` store these entries, which were changed in memory. */
  touch(changed: ReadonlySet<Queued>): void {
    if (changed.size === 0) return;
    for (const chunk of this.chunks) {
      if (chunk.queued.some((queued) => changed.has(queued))) this.unsaved.add(chunk);
    }
  }

  /** Brings the disk level with memory. Resolves false if it can't. */
  async save(): Promise<boolean> {
    for (const chunk of [...this.unsaved]) await succeeds(this.change(chunk, {}));
    return this.unsaved.size === 0;
  }

  /** Never under a note, which must share a key with the record that it becomes. */
  private rollOver(): void {
    const { note, queued, index } = this.tail;
    if (!note && lengthOf(queued) >= chunk_length) this.chunks.push(emptyChunk(index + 1));
  }
}
