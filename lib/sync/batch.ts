import { pushListOrder, type PushList, type PushResult } from "@/shared/schemas/sync";

import { request_timeout_ms } from "../api/client";
import { Unreachable } from "../api/errors";
import type { Queued } from "../outbox/chunk";

const batch_max_records = 200;

/** Under the 1 MB that proxies commonly allow. */
const batch_max_length = 256 * 1024;

/** Each sale on a phone with no signal tries a push, which must cost the same however long the queue is. */
const probe_records = 4;

/** How many records to send at once: fewer after a failure, more after a quick answer. */
export class BatchSize {
  private records = batch_max_records;

  take(pending: Iterable<Queued>): Queued[] {
    const batch: Queued[] = [];
    let length = 0;
    for (const queued of pending) {
      if (batch.length >= this.records || length > batch_max_length) break;
      batch.push(queued);
      length += queued.line.length;
    }
    return batch;
  }

  /** Grows only as far as would still be answered in time. */
  answered(sent: number, took_ms: number): void {
    const factor = Math.min(8, Math.floor(request_timeout_ms / 2 / Math.max(1, took_ms)));
    this.records = Math.min(batch_max_records, Math.max(this.records, sent * factor));
  }

  failed(sent: number, failure: unknown): void {
    if (sent > 0) this.records = Math.ceil(sent / 2);
    if (failure instanceof Unreachable && failure.why !== "timeout") {
      this.records = Math.min(this.records, probe_records);
    }
  }
}

export function listsOf(batch: readonly Queued[]): Partial<Record<PushList, unknown[]>> {
  const lists: Partial<Record<PushList, unknown[]>> = {};
  for (const { entry } of batch) (lists[entry.list] ??= []).push(entry.body);
  return lists;
}

/** The refused entries and their reasons. Throws unless the results answer for this batch, record by record. */
export function refusalsIn(results: readonly PushResult[], batch: readonly Queued[]): Map<Queued, string> {
  const sent = pushListOrder.flatMap((list) => batch.filter(({ entry }) => entry.list === list));
  const matches = ({ id }: PushResult, index: number): boolean =>
    id === null || id.toLowerCase() === sent[index].entry.body.id.toLowerCase();
  if (results.length !== sent.length || !results.every(matches)) throw new Unreachable("not_our_server");
  return new Map(
    results.flatMap((result, index) => (result.outcome === "refused" ? [[sent[index], result.message]] : [])),
  );
}
