import { openOutbox, type Outbox } from "@/lib/outbox/outbox";
import type { MemoryStorage } from "@/scripts/rig/memory-storage";
import { cardUid, pay, sale } from "@/scripts/rig/sales";

export function start(storage: MemoryStorage, acknowledged_budget_bytes = 1_000_000) {
  storage.restart();
  return openOutbox(storage, { acknowledged_budget_bytes });
}

/** One sale on each of cards 1 to `count`. */
export async function sell(outbox: Outbox, count: number, more = {}) {
  const ids: string[] = [];
  for (let card = 1; card <= count; card++) {
    ids.push((await pay(outbox, sale({ card_uid: cardUid(card), ...more }))).id);
  }
  return ids;
}

/** Books what sync would after a server had stored everything pending, but for `refused_ids`. */
export async function acknowledgeAll({ uploads }: Outbox, refused_ids: string[] = []) {
  for (const stream of uploads.streams.all()) {
    const batch = [...stream.pending];
    const refused = batch.filter(({ entry }) => refused_ids.includes(entry.body.id));
    await uploads.acknowledge(stream, batch, new Map(refused.map((queued) => [queued, "Not allowed"])));
  }
}

export function idsIn(outbox: Outbox, list = "transactions", stage?: string) {
  return [...outbox.entries()]
    .filter((entry) => entry.list === list && (!stage || outbox.deliveryOf(entry).stage === stage))
    .map(({ body }) => body.id);
}
