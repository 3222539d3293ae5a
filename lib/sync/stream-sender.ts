import type { PushReply, PushRequest } from "@/shared/schemas/sync";

import type { Client, Destination } from "../api/client";
import { isRefusal } from "../api/errors";
import type { Queued } from "../outbox/chunk";
import type { Stream } from "../outbox/streams";
import type { Uploads } from "../outbox/uploads";
import type { Clock } from "../ports";
import { BatchSize, listsOf, refusalsIn } from "./batch";

/** `restored`: the server had lost some of the stream. */
export type Sent = "answered" | "restored";

export type TillReport = (stream: Stream, batch: readonly Queued[]) => PushRequest["till"];

/** How often in a row the server may fail over one record before that record is suspected. */
const faults_before_suspicion = 5;

/** Sends one batch of a stream, and books the answer. With nothing pending the batch is an empty heartbeat. */
export class StreamSender {
  private readonly size = new BatchSize();
  private readonly faults = new WeakMap<Queued, number>();

  constructor(
    private readonly client: Client,
    private readonly uploads: Uploads,
    private readonly clock: Clock,
    private readonly device_id: string,
    private readonly tillReport: TillReport,
  ) {}

  /** Throws when the batch is still pending and trying again at once wouldn't help. */
  async send(stream: Stream, destination: Destination): Promise<Sent> {
    const batch = this.size.take(stream.pending);
    const after = stream.acknowledged;
    const began_ms = this.clock.now_ms();
    try {
      const { results, held_through } = await this.push(stream, batch, destination);
      const refusals = refusalsIn(results, batch);
      this.size.answered(batch.length, this.clock.now_ms() - began_ms);
      if (held_through < after) {
        await this.uploads.rewind(stream, held_through);
        return "restored";
      }
      if (batch.length > 0) await this.uploads.acknowledge(stream, batch, refusals);
    } catch (failure) {
      if (!this.isSuspect(batch, failure)) await this.recover(batch, failure);
      else {
        // A server that takes an empty batch is well, so this record must not hold up the rest for good.
        await this.push(stream, [], destination);
        await this.uploads.fail(batch, "The server keeps failing on this record. Its log has the cause");
      }
    }
    return "answered";
  }

  private push(stream: Stream, batch: readonly Queued[], destination: Destination): Promise<PushReply> {
    const { event_id, acknowledged: after } = stream;
    return this.client(destination, "push", {
      event_id,
      device_id: this.device_id,
      ...listsOf(batch),
      stream: { after, through: batch.at(-1)?.position ?? after },
      till: this.tillReport(stream, batch),
    });
  }

  private isSuspect(batch: readonly Queued[], failure: unknown): boolean {
    if (batch.length !== 1 || !isRefusal(failure, 500)) return false;
    const faults = (this.faults.get(batch[0]) ?? 0) + 1;
    this.faults.set(batch[0], faults % faults_before_suspicion);
    return faults === faults_before_suspicion;
  }

  private async recover(batch: readonly Queued[], failure: unknown): Promise<void> {
    const too_large = isRefusal(failure, 413);
    if (isRefusal(failure, 403, 409) || (too_large && batch.length === 1)) {
      return this.uploads.fail(batch, failure.message);
    }
    // A smaller batch is no cure for a lapsed sign-in, and makes more requests of a server that wants fewer.
    if (!isRefusal(failure, 401, 429)) this.size.failed(batch.length, failure);
    if (!too_large || batch.length === 0) throw failure;
  }
}
