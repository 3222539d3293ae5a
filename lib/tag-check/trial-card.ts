import type { EventKey } from "@/shared/card-format";

import { Declined } from "../card/declined";
import { type OpenCard, openCard } from "../card/open-card";
import { type Change, writeCard } from "../card/write-card";
import type { Clock, Randomness } from "../ports";
import type { Tag } from "../tags/reader";
import { createMemoryJournal } from "./memory-journal";

/** No server knows this event. Its key is public so that any phone can free a tag from an abandoned check. */
export const tagCheckKey: EventKey = {
  event_id: "00000000-0000-4000-8000-000000000000",
  card_key: "00".repeat(32),
};

const opening_minor = 100_000_000;
const price_minor = 100;

/** Play money on a linked tag, moved by the till's own write path. Throws `Declined` if the card doesn't add up. */
export interface TrialCard {
  load(tag: Tag): Promise<void>;
  /** Reads the card, and checks that it holds what was loaded less the payments that were confirmed. */
  audit(tag: Tag): Promise<OpenCard>;
  pay(card: OpenCard): Promise<void>;
}

export function createTrialCard(clock: Clock, random: Randomness): TrialCard {
  const journal = createMemoryJournal();
  let expected_minor = 0;

  async function audit(tag: Tag): Promise<OpenCard> {
    const card = await openCard(tag, tagCheckKey, journal);
    if (card.base.balance_minor !== expected_minor)
      throw new Declined("Wrong balance", "The card doesn't hold what was written to it.", card.base);
    return card;
  }

  async function write(card: OpenCard, change: Change): Promise<void> {
    const attempt = {
      id: random.uuid(),
      device_id: "tag-check",
      actor_user_id: "tag-check",
      stall_id: null,
      shift_id: null,
      created_at_device: new Date(clock.now_ms()).toISOString(),
    };
    await writeCard(card, change, attempt, journal);
    expected_minor += change.amount_minor;
  }

  return {
    audit,
    load: async (tag) => write(await audit(tag), { type: "topup", amount_minor: opening_minor }),
    pay: (card) => write(card, { type: "payment", amount_minor: -price_minor }),
  };
}
