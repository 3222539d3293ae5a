import type { Queued, TrimMark } from "./chunk";
import type { Entry } from "./entries";

/** A phone's entries for one event and user go up in order, under that user's authority. */
interface StreamId {
  event_id: string;
  user_id: string;
}

export interface StreamProgress extends StreamId {
  /** The server has answered for every position up to this one. */
  acknowledged: number;
  /** A restored server lacked entries that the phone had trimmed. It stays set until "Retry now". */
  lost: boolean;
}

export interface Stream extends StreamProgress {
  /** The highest position that is no longer on the phone. */
  trimmed_through: number;
  /** In order of position. */
  pending: Set<Queued>;
  pending_transactions: number;
  /** Entries on the phone, at any stage. */
  kept: number;
}

export type Delivery = { stage: "pending" | "acknowledged" } | { stage: "failed"; reason: string };

/** Each entry's stage, with running totals so that a sale costs the same however long the queue is. */
export class Streams {
  readonly failed = new Map<number, Queued>();
  acknowledged_length = 0;
  private readonly streams = new Map<string, Stream>();
  /** Positions of retried entries, by counter. */
  private readonly moved = new Map<number, number>();

  constructor(
    progress: readonly StreamProgress[],
    trim_marks: readonly TrimMark[],
    queued: readonly Queued[],
  ) {
    for (const found of progress) Object.assign(this.of(found), found);
    for (const mark of trim_marks) {
      const stream = this.of(mark);
      stream.trimmed_through = Math.max(stream.trimmed_through, mark.position);
    }
    this.recount(queued);
  }

  all(): Stream[] {
    return [...this.streams.values()].filter((stream) => stream.kept > 0 || stream.trimmed_through > 0);
  }

  of({ event_id, user_id }: StreamId): Stream {
    const key = `${event_id} ${user_id}`;
    let stream = this.streams.get(key);
    if (!stream) {
      const progress = { event_id, user_id, acknowledged: 0, lost: false };
      stream = { ...progress, trimmed_through: 0, pending: new Set(), pending_transactions: 0, kept: 0 };
      this.streams.set(key, stream);
    }
    return stream;
  }

  progress(): StreamProgress[] {
    return this.all().map(({ event_id, user_id, acknowledged, lost }) => ({
      event_id,
      user_id,
      acknowledged,
      lost,
    }));
  }

  deliveryOf(entry: Entry): Delivery {
    const reason = this.failed.get(entry.counter)?.failure;
    if (typeof reason === "string") return { stage: "failed", reason };
    const position = this.moved.get(entry.counter) ?? entry.counter;
    return { stage: position <= this.of(entry).acknowledged ? "acknowledged" : "pending" };
  }

  /** Counts an entry whose position is past those of its stream's pending ones. */
  admit(queued: Queued): void {
    const { entry, position, failure, line } = queued;
    const stream = this.of(entry);
    stream.kept++;
    if (position !== entry.counter) this.moved.set(entry.counter, position);
    if (failure !== null) this.failed.set(entry.counter, queued);
    else if (position <= stream.acknowledged) this.acknowledged_length += line.length;
    else {
      stream.pending.add(queued);
      if (entry.list === "transactions") stream.pending_transactions++;
    }
  }

  /** Counts afresh a pending entry that has since been acknowledged or refused. */
  settle(queued: Queued): void {
    const stream = this.of(queued.entry);
    if (!stream.pending.delete(queued)) return;
    stream.kept--;
    if (queued.entry.list === "transactions") stream.pending_transactions--;
    this.admit(queued);
  }

  /** Forgets an acknowledged entry that has left the phone. */
  release({ entry, position, line }: Queued): void {
    const stream = this.of(entry);
    stream.kept--;
    stream.trimmed_through = Math.max(stream.trimmed_through, position);
    this.acknowledged_length -= line.length;
    this.moved.delete(entry.counter);
  }

  recount(queued: readonly Queued[]): void {
    this.failed.clear();
    this.acknowledged_length = 0;
    for (const stream of this.streams.values()) {
      Object.assign(stream, { pending: new Set(), pending_transactions: 0, kept: 0 });
    }
    for (const each of [...queued].sort((a, b) => a.position - b.position)) this.admit(each);
  }
}
