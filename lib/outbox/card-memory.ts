import type { CardWrite } from "@/shared/schemas/transactions";

import type { Chunk, Traces } from "./chunk";
import type { Entry } from "./entries";

type UnconfirmedEntry = Extract<Entry, { list: "unconfirmed" }>;

interface Card {
  confirmed_seq: number;
  confirmed_counter: number;
  /** Those after `confirmed_counter`. */
  unconfirmed: UnconfirmedEntry[];
}

/** What this phone has written to each card. The result doesn't depend on the order of learning. */
export class CardMemory {
  private readonly events = new Map<string, Map<string, Card>>();

  constructor(chunks: readonly Chunk[]) {
    for (const { traces, queued } of chunks) {
      this.learnTraces(traces ?? {});
      for (const { entry } of queued) this.learn(entry);
    }
  }

  learn(entry: Entry): void {
    if (entry.list === "unconfirmed") {
      const card = this.card(entry.event_id, entry.body.card_uid);
      if (entry.counter > card.confirmed_counter) card.unconfirmed.push(entry);
    } else this.learnTraces(tracesOf([entry]));
  }

  confirmedSeq(event_id: string, card_uid: string): number {
    return this.events.get(event_id)?.get(card_uid)?.confirmed_seq ?? 0;
  }

  unconfirmedOn(event_id: string, card_uid: string): CardWrite[] {
    return (this.events.get(event_id)?.get(card_uid)?.unconfirmed ?? []).map(({ body }) => body);
  }

  /** The write path may still have to replace this entry's write. */
  needs(entry: Entry): boolean {
    return (
      entry.list === "unconfirmed" &&
      this.unconfirmedOn(entry.event_id, entry.body.card_uid).includes(entry.body)
    );
  }

  private learnTraces(traces: Traces): void {
    for (const [event_id, writes] of Object.entries(traces)) {
      for (const [card_uid, card_seq, counter] of writes) {
        const card = this.card(event_id, card_uid);
        card.confirmed_seq = Math.max(card.confirmed_seq, card_seq);
        card.confirmed_counter = Math.max(card.confirmed_counter, counter);
        card.unconfirmed = card.unconfirmed.filter((entry) => entry.counter > counter);
      }
    }
  }

  private card(event_id: string, card_uid: string): Card {
    const cards = this.events.get(event_id) ?? new Map<string, Card>();
    const card = cards.get(card_uid) ?? { confirmed_seq: 0, confirmed_counter: 0, unconfirmed: [] };
    this.events.set(event_id, cards.set(card_uid, card));
    return card;
  }
}

export function tracesOf(entries: readonly Entry[], earlier: Traces | null = null): Traces {
  const traces = { ...earlier };
  for (const { list, body, event_id, counter } of entries) {
    if (list !== "transactions" || body.status !== "approved") continue;
    traces[event_id] = [...(traces[event_id] ?? []), [body.card_uid, body.card_seq, counter]];
  }
  return traces;
}
