import pLimit from "p-limit";
import { shallow } from "zustand/vanilla/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage, Unsubscribe } from "../ports";
import { openStoredValue } from "../storage/stored-value";
import { CardMemory } from "./card-memory";
import type { Queued } from "./chunk";
import { ChunkLog, chunkKey } from "./chunk-log";
import type { Entry, NewEntry } from "./entries";
import { Journal } from "./journal";
import { Streams, type Delivery, type StreamProgress } from "./streams";
import { Trimmer } from "./trimmer";
import { Uploads } from "./uploads";
import type { WriteJournal } from "./write-journal";

export interface OutboxState {
  /** Approved and declined transactions that the server has not answered for: the pill's number. */
  pending_transactions: number;
  pending: number;
  failed: number;
  damaged: number;
}

export interface Outbox extends WriteJournal {
  state: StoreApi<OutboxState>;
  /** Resolves once the entry is durable; rejects if it can't be stored. */
  add(entry: NewEntry): Promise<void>;
  /** Every entry still on the phone, oldest first. An open shift and its records are never trimmed. */
  entries(): Iterable<Entry>;
  deliveryOf(entry: Entry): Delivery;
  /** What was set aside because it couldn't be read. */
  damaged(): readonly { place: string; text: string }[];
  /** Forgets what was set aside. Rejects if that can't be stored. */
  dismissDamaged(): Promise<void>;
  /** Called for each new entry, once it is durable and before the call that made it resolves. */
  onEntry(listener: (entry: Entry) => void): Unsubscribe;
  /** Keeps acknowledged entries from being trimmed for as long as `isNeeded` says so. */
  hold(isNeeded: (entry: Entry) => boolean): void;
  uploads: Uploads;
}

export interface OutboxOptions {
  /** How much storage acknowledged entries may keep. */
  acknowledged_budget_bytes: number;
}

/** Rejects, having changed nothing, if any part of the queue can't be read. */
export async function openOutbox(storage: KeyValueStorage, options: OutboxOptions): Promise<Outbox> {
  const progress = await openStoredValue<StreamProgress[]>(storage, "tapline.streams");
  const found = progress.found ?? [];
  const log = await ChunkLog.open(storage, Math.max(0, ...found.map((stream) => stream.acknowledged)));
  const streams = new Streams(
    found,
    log.chunks.flatMap((chunk) => chunk.trim_marks),
    log.queued,
  );
  const cards = new CardMemory(log.chunks);
  const trimmer = new Trimmer(log, streams, cards, options.acknowledged_budget_bytes);
  const journal = new Journal(log, cards, trimmer, announce);
  let damaged = findDamaged();
  const listeners = new Set<(entry: Entry) => void>();
  const state = createStore<OutboxState>(count);
  const inTurn = pLimit(1);

  function findDamaged(): ReturnType<Outbox["damaged"]> {
    return log.chunks.flatMap((chunk) => chunk.damaged.map((text) => ({ place: chunkKey(chunk), text })));
  }

  async function dismissDamaged(): Promise<void> {
    for (const chunk of log.chunks.filter((each) => each.damaged.length > 0)) {
      await log.change(chunk, { damaged: [] });
      damaged = findDamaged();
      publish();
    }
  }

  function count(): OutboxState {
    const all = streams.all();
    return {
      pending_transactions: all.reduce((sum, stream) => sum + stream.pending_transactions, 0),
      pending: all.reduce((sum, stream) => sum + stream.pending.size, 0),
      failed: streams.failed.size,
      damaged: damaged.length,
    };
  }

  function publish(): void {
    const counts = count();
    if (!shallow(counts, state.getState())) state.setState(counts);
  }

  function announce(queued: Queued): void {
    streams.admit(queued);
    cards.learn(queued.entry);
    for (const listener of [publish, ...listeners]) {
      try {
        listener(queued.entry);
      } catch (error) {
        // The entry is durable, so a listener's fault must not make its sale look failed.
        console.error(error);
      }
    }
  }

  await journal.queueAbandonedNote();

  return {
    state,
    add: (entry) => inTurn(() => journal.add(entry)),
    begin: (write) => inTurn(() => journal.begin(write)),
    confirm: () => inTurn(() => journal.confirm()),
    drop: () => inTurn(() => journal.drop()),
    leaveUnconfirmed: () => inTurn(() => journal.leaveUnconfirmed()),
    unconfirmedOn: (event_id, card_uid) => journal.unconfirmedOn(event_id, card_uid),
    confirmedSeq: (event_id, card_uid) => cards.confirmedSeq(event_id, card_uid),
    entries: () => log.queued.map(({ entry }) => entry),
    deliveryOf: (entry) => streams.deliveryOf(entry),
    damaged: () => damaged,
    dismissDamaged: () => inTurn(dismissDamaged),
    onEntry(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hold: (isNeeded) => trimmer.hold(isNeeded),
    uploads: new Uploads({ log, streams, journal, trimmer, progress, inTurn, publish }),
  };
}
