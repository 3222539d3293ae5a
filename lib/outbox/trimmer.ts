import { succeeds } from "../storage/errors";
import { tracesOf, type CardMemory } from "./card-memory";
import type { Queued, TrimMark } from "./chunk";
import { chunk_length, type ChunkLog } from "./chunk-log";
import type { Entry } from "./entries";
import type { Streams } from "./streams";

/** Trimmed chunks go on remembering their cards, which covers about 19,000 sales of two lines. */
const trimmed_chunks_kept = 500;

/** Lets go of acknowledged entries, oldest first. Each step is one write that shrinks a chunk. */
export class Trimmer {
  private readonly holds = new Set<(entry: Entry) => boolean>();
  /** What the last pass had to leave, so that a long open shift isn't searched again after each sale. */
  private left_length = 0;

  constructor(
    private readonly log: ChunkLog,
    private readonly streams: Streams,
    private readonly cards: CardMemory,
    private readonly budget_length: number,
  ) {}

  hold(isNeeded: (entry: Entry) => boolean): void {
    this.holds.add(isNeeded);
  }

  /** Something that was held may be free now. */
  reconsider(): void {
    this.left_length = 0;
  }

  async keepToBudget(): Promise<void> {
    const over = (): boolean => this.streams.acknowledged_length > this.budget_length;
    if (!over() || this.streams.acknowledged_length < this.left_length + chunk_length) return;
    await this.trimWhile(over);
    this.left_length = over() ? this.streams.acknowledged_length : 0;
  }

  /** Trims one chunk whatever the budget. Resolves false if nothing could go. */
  async makeRoom(): Promise<boolean> {
    const before = this.streams.acknowledged_length;
    if (before > 0) await this.trimWhile(() => this.streams.acknowledged_length === before);
    return this.streams.acknowledged_length < before;
  }

  private async trimWhile(wanted: () => boolean): Promise<void> {
    const isFree = this.freedom();
    for (const chunk of this.log.chunks.slice(0, -1)) {
      if (!wanted()) break;
      const going = chunk.queued.filter(({ entry }) => isFree(entry) && !this.cards.needs(entry));
      if (going.length === 0) continue;
      const queued = chunk.queued.filter((each) => !going.includes(each));
      const traces = tracesOf(
        going.map(({ entry }) => entry),
        chunk.traces,
      );
      const trim_marks = marksOf(going, chunk.trim_marks);
      if (!(await succeeds(this.log.change(chunk, { queued, traces, trim_marks })))) return;
      for (const each of going) this.streams.release(each);
    }

    const spent = this.log.chunks.filter(
      ({ traces, damaged, queued }) =>
        traces && damaged.length === 0 && queued.every(({ entry }) => isFree(entry)),
    );
    for (const chunk of spent.slice(0, -trimmed_chunks_kept)) {
      if (!(await succeeds(this.log.remove(chunk)))) return;
      for (const each of chunk.queued) this.streams.release(each);
    }
  }

  private freedom(): (entry: Entry) => boolean {
    const acknowledged = (entry: Entry): boolean => this.streams.deliveryOf(entry).stage === "acknowledged";

    // A shift stays whole until the server has both its ends: without its closing it would look open again.
    const held_shifts = new Set<string | null>();
    const unsent_shifts = new Set<string | null>();
    for (const { entry } of this.log.queued) {
      if (entry.list !== "shifts") continue;
      if (!acknowledged(entry)) unsent_shifts.add(entry.body.id);
      if (entry.body.closed_at === null || unsent_shifts.has(entry.body.id)) held_shifts.add(entry.body.id);
      else held_shifts.delete(entry.body.id);
    }

    const holds = [...this.holds];
    return (entry) =>
      acknowledged(entry) && !held_shifts.has(shiftOf(entry)) && !holds.some((isNeeded) => isNeeded(entry));
  }
}

function marksOf(going: readonly Queued[], earlier: readonly TrimMark[]): TrimMark[] {
  const marks = going.map(({ entry: { event_id, user_id }, position }) => ({ event_id, user_id, position }));
  const rising = [...earlier, ...marks].sort((a, b) => a.position - b.position);
  return [...new Map(rising.map((mark) => [mark.event_id + mark.user_id, mark])).values()];
}

function shiftOf({ list, body }: Entry): string | null {
  if (list === "shifts") return body.id;
  return list === "transactions" ? body.shift_id : null;
}
