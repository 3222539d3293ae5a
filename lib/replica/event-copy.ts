import equal from "fast-deep-equal";

import type { EventKey } from "@/shared/card-format";
import type { BlockReason } from "@/shared/schemas/cards";
import type { MenuItem } from "@/shared/schemas/stall-work";
import type { PullReply } from "@/shared/schemas/sync";

import type { Ports } from "../ports";
import { mustRead, succeeds } from "../storage/errors";
import { openStoredValue } from "../storage/stored-value";
import { freshnessAt, worthStoring, type Freshness } from "./freshness";
import { ShardedMap } from "./sharded-map";

/** What the phone has pulled of one event. Memory changes at once, and `save` follows when it can. */
export interface EventCopy {
  event_id: string;
  readonly key: EventKey | null;
  items: ShardedMap<MenuItem>;
  blockReason(card_uid: string): BlockReason | null;
  isStale(): boolean;
  learn(card_uid: string, reason: BlockReason | null): void;
  /** `apply` gives false, and does nothing, if a later pull has overtaken this one. */
  beginPull(): { since: string | undefined; apply(reply: PullReply): boolean };
  save(): Promise<void>;
}

interface Summary {
  cursor: string | undefined;
  freshness: Freshness | null;
  /** The server's word on single cards, which stands until a pull that began after it. */
  learned: Record<string, { reason: BlockReason | null }>;
}

export const copy_key_prefix = "tapline.event.";

export function cardKeyName(event_id: string): string {
  return `tapline.card-key.${event_id}`;
}

export async function openEventCopy(
  { storage, secrets, clock }: Ports,
  event_id: string,
  onChange: () => void,
): Promise<EventCopy> {
  const prefix = copy_key_prefix + event_id;
  const [stored, blocks, items, found_key] = await Promise.all([
    openStoredValue<Summary>(storage, prefix),
    ShardedMap.open<BlockReason>(storage, `${prefix}.blocks`),
    ShardedMap.open<MenuItem>(storage, `${prefix}.menu`),
    mustRead(secrets.getItem(cardKeyName(event_id))),
  ]);
  const nothing: Summary = { cursor: undefined, freshness: null, learned: {} };
  let saved = stored.found ?? nothing;
  let summary = blocks.damaged || items.damaged ? nothing : saved;
  let saved_key = found_key;
  let key = found_key === null ? null : { event_id, card_key: found_key };
  let summary_is_due = summary !== saved;
  let pulls_begun = 0;
  let pull_applied = 0;

  function apply(reply: PullReply, began_at_ms: number, learned_before: Summary["learned"]): void {
    blocks.update(
      reply.blocks.map(({ card_uid, reason }) => [card_uid, reason]),
      reply.unblocks,
      reply.full,
    );
    items.update(
      reply.menu_items.map((item) => [item.id, item]),
      [],
      reply.full,
    );
    if (key?.card_key !== reply.card_key) key = { event_id, card_key: reply.card_key };
    const learned = Object.entries(summary.learned).filter(([uid, word]) => word !== learned_before[uid]);
    const freshness = { pulled_at_ms: began_at_ms, seen_at_ms: began_at_ms };
    summary = { cursor: reply.cursor, freshness, learned: Object.fromEntries(learned) };
    summary_is_due ||= reply.full || blocks.unsaved || items.unsaved;
  }

  function checkAge(): void {
    summary = { ...summary, freshness: freshnessAt(clock.now_ms(), summary.freshness) };
  }

  return {
    event_id,
    items,
    get key() {
      return key;
    },
    blockReason: (card_uid) => (summary.learned[card_uid] ?? { reason: blocks.get(card_uid) }).reason ?? null,
    isStale() {
      checkAge();
      return summary.freshness === null;
    },
    learn(card_uid, reason) {
      summary = { ...summary, learned: { ...summary.learned, [card_uid]: { reason } } };
    },
    beginPull() {
      const pull = ++pulls_begun;
      const { cursor, learned } = summary;
      const began_at_ms = clock.now_ms();
      return {
        since: cursor,
        apply(reply) {
          if (pull < pull_applied) return false;
          pull_applied = pull;
          apply(reply, began_at_ms, learned);
          onChange();
          return true;
        },
      };
    },
    async save() {
      const card_key = key?.card_key;
      if (card_key && card_key !== saved_key) {
        if (await succeeds(secrets.setItem(cardKeyName(event_id), card_key))) saved_key = card_key;
      }
      // Damaged lists stay as they are until a pull replaces them, so that a restart still sees the damage.
      if (summary.cursor !== undefined) await Promise.all([blocks.save(), items.save()]);
      // The cursor goes last: stored ahead of its lists, it would skip their changes for good.
      if (blocks.unsaved || items.unsaved) return;
      const now = summary;
      summary_is_due ||= worthStoring(now.freshness, saved.freshness) || !equal(now.learned, saved.learned);
      if (summary_is_due && (await stored.save(now))) {
        saved = now;
        summary_is_due = false;
      }
    },
  };
}
