import type { EventKey } from "@/shared/card-format";
import type { ApprovedRecord } from "@/shared/schemas/transactions";

import type { Core } from "../core";
import type { Tag } from "../tags/reader";
import { Declined } from "./declined";
import { openCard, type OpenCard } from "./open-card";
import { writeCard, type Attempt, type Change } from "./write-card";

/** The write path, bound to this phone's outbox and to whoever is using it. */
export interface Cards {
  /** The workplace's key. Declines when the user has lost their place while the reader was listening. */
  key(): EventKey;
  attempt(): Attempt;
  open(tag: Tag, key?: EventKey): Promise<OpenCard>;
  write(card: OpenCard, change: Change): Promise<ApprovedRecord>;
  /** Wipes out this phone's unconfirmed write on the card, if it has one, with an adjustment of 0. */
  settle(card: OpenCard): Promise<void>;
  hasUnconfirmed(key: EventKey, card_uid: string): boolean;
}

export function createCards(core: Core, openShiftId: () => string | null): Cards {
  function operator(): Pick<Attempt, "actor_user_id" | "stall_id"> {
    const { user, workplace } = core.session.state.getState();
    if (!user || !workplace) throw new Declined("Signed out", "Sign in and choose the event again.");
    return { actor_user_id: user.id, stall_id: workplace.stall?.id ?? null };
  }

  const cards: Cards = {
    key() {
      operator();
      return core.replica.key();
    },
    attempt: () => ({
      ...operator(),
      id: core.ports.random.uuid(),
      device_id: core.device_id,
      shift_id: openShiftId(),
      created_at_device: core.now(),
    }),
    open: (tag, key = cards.key()) => openCard(tag, key, core.outbox),
    write: (card, change) => writeCard(card, change, cards.attempt(), core.outbox),
    async settle(card) {
      if (card.unsettled) await cards.write(card, { type: "adjustment", amount_minor: 0 });
    },
    hasUnconfirmed: (key, card_uid) => core.outbox.unconfirmedOn(key.event_id, card_uid).length > 0,
  };
  return cards;
}
