import type { LimitFunction } from "p-limit";

import type { StoredValue } from "../storage/stored-value";
import { queue, type Queued } from "./chunk";
import type { ChunkLog } from "./chunk-log";
import type { Journal } from "./journal";
import type { Stream, StreamProgress, Streams } from "./streams";
import type { Trimmer } from "./trimmer";

const reason_max_length = 200;

interface Parts {
  log: ChunkLog;
  streams: Streams;
  journal: Journal;
  trimmer: Trimmer;
  progress: StoredValue<StreamProgress[]>;
  inTurn: LimitFunction;
  publish(): void;
}

/**
 * Sync's view of the outbox. The server's answers change memory first and the disk when it can be written,
 * so a full phone still syncs. A disk that lags behind only makes the phone send something again.
 */
export class Uploads {
  readonly streams: Streams;

  constructor(private readonly parts: Parts) {
    this.streams = parts.streams;
  }

  /** The server answered for each of `batch`, the first pending entries of `stream`. */
  acknowledge(
    stream: Stream,
    batch: readonly Queued[],
    refusals: ReadonlyMap<Queued, string>,
  ): Promise<void> {
    return this.update(() => {
      stream.acknowledged = batch.at(-1)?.position ?? stream.acknowledged;
      this.markFailed(refusals);
      for (const queued of batch) this.streams.settle(queued);
      if (batch.some(({ entry }) => entry.list === "shifts")) this.parts.trimmer.reconsider();
    });
  }

  /** The server refused the whole request, so its stream has not moved on. */
  fail(batch: readonly Queued[], reason: string): Promise<void> {
    return this.update(() => this.markFailed(new Map(batch.map((queued) => [queued, reason]))));
  }

  /** The server has lost what followed `held_through`, so whatever the phone kept of it is pending again. */
  rewind(stream: Stream, held_through: number): Promise<void> {
    return this.update(() => {
      stream.acknowledged = held_through;
      stream.lost ||= held_through < stream.trimmed_through;
      this.streams.recount(this.parts.log.queued);
      this.parts.trimmer.reconsider();
    });
  }

  /** Failed entries move to the end of their streams, so that a later restore can't hide them. */
  retryFailed(): Promise<void> {
    const { log } = this.parts;
    return this.update(() => {
      const failed = [...this.streams.failed.values()].sort((a, b) => a.entry.counter - b.entry.counter);
      for (const queued of failed) Object.assign(queued, queue(queued.entry, log.takeCounter()));
      log.touch(new Set(failed));
      for (const stream of this.streams.all()) stream.lost = false;
      this.streams.recount(log.queued);
    });
  }

  /** Stores whatever an earlier storage failure left in memory alone. */
  catchUp(): Promise<void> {
    return this.parts.inTurn(async () => {
      await this.parts.journal.queueAbandonedNote();
      await this.save();
    });
  }

  private markFailed(refusals: ReadonlyMap<Queued, string>): void {
    for (const [queued, reason] of refusals) {
      Object.assign(queued, queue(queued.entry, queued.position, reason.slice(0, reason_max_length)));
      this.streams.settle(queued);
    }
    this.parts.log.touch(new Set(refusals.keys()));
  }

  private update(change: () => void): Promise<void> {
    return this.parts.inTurn(async () => {
      change();
      await this.parts.trimmer.keepToBudget();
      await this.save();
      this.parts.publish();
    });
  }

  /** Progress goes last: stored ahead of a refusal, it would make that entry look acknowledged. */
  private async save(): Promise<void> {
    const { log, progress } = this.parts;
    if (await log.save()) await progress.save(this.streams.progress());
  }
}
