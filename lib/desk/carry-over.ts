import { closedForGood } from "@/shared/block-reasons";
import type { EventKey } from "@/shared/card-format";
import { formatMoney } from "@/shared/money";
import type { CardAccount } from "@/shared/schemas/cards";
import type { Event } from "@/shared/schemas/events";

import { Declined } from "../card/declined";
import type { Core } from "../core";
import type { Inspection } from "../link/inspect";
import { releaseTag } from "../link/link-tag";
import type { Tag } from "../tags/reader";
import { emptying, requireActive, type DeskParts } from "./card-money";

type OtherEventsCard = Extract<Inspection, { kind: "other_event" }>;

/** Frees a closed event's card for linking. Resolves with its new account if it was carried over. */
export type TakeOver = (tag: Tag, found: OtherEventsCard) => Promise<CardAccount | null>;

export function createTakeOver(core: Core, { cards, accounts }: DeskParts): TakeOver {
  const keys = new Map<string, EventKey>();

  async function keyOf(event_id: string): Promise<EventKey> {
    const key = keys.get(event_id) ?? {
      event_id,
      card_key: (await core.api("pull", { event_id, limit: 1 })).card_key,
    };
    keys.set(event_id, key);
    return key;
  }

  /** The closed event that the card comes from, and whether its money can move into this one. */
  async function origin({
    event_id,
    claimed_minor,
  }: OtherEventsCard): Promise<{ from: Event; carries: boolean }> {
    const { events } = await core.api("listEvents", {});
    const from = events.find(
      ({ id, memberships }) => id === event_id && memberships.some(({ role }) => role === "admin"),
    );
    const reason = claimed_minor > 0 ? "Card holds money" : "Card of another event";
    if (!from) throw new Declined(reason, "It belongs to an event that you are not an admin of.");
    if (from.status !== "closed")
      throw new Declined(reason, `It belongs to ${from.name}, which is not closed.`);
    const to = events.find(({ id }) => id === cards.key().event_id);
    const carries =
      from.close_policy === "carry_over" && from.currency === to?.currency && from.practice === to.practice;
    return { from, carries };
  }

  return async (tag, found) => {
    const { from, carries } = await origin(found);
    const card = await accounts.open(tag, await keyOf(from.id));
    const checked = await accounts.check(card);
    const paid_out = closedForGood(checked.card) !== null;
    if (!paid_out) requireActive(card, checked);

    let account: CardAccount | null = null;
    if (!paid_out && carries) {
      // The missing write may be another desk's carry-over, whose money would be left behind.
      if (card.base.balance_minor === 0 && checked.card.card_seq < card.base.seq) {
        throw new Declined(
          "Waiting for another phone",
          `The phone that emptied this card at ${from.name} must sync first.`,
        );
      }
      // Written even when the card is empty: it proves an unconfirmed write beneath it, which nothing later could.
      const record = await cards.write(card, { ...emptying(card, checked), type: "carry_over" });
      account = await accounts.act("carryIn", { uid: tag.uid, from_event_id: from.id, record });
    } else if (!paid_out && card.base.balance_minor > 0) {
      const held = formatMoney(card.base.balance_minor, from.currency);
      throw new Declined(
        "Card holds money",
        `It has ${held} from ${from.name}, which can't be carried here. Refund it there.`,
      );
    }
    await releaseTag(tag, found.chip, card.key);
    return account;
  };
}
