import type { ActionReply } from "@/shared/schemas/cards";

import type { Cards } from "../card/cards";
import { Declined } from "../card/declined";
import type { OpenCard } from "../card/open-card";
import type { Core } from "../core";
import { finishLink } from "../link/finish-link";
import type { Work } from "../tap/listen";
import { untouched, type TapResult } from "../tap/tap-state";
import type { Tapper } from "../tap/tapper";
import { createAccounts, type Accounts } from "./accounts";
import { refund, reverseTopUp, topUp, type ReversibleTopUp, type TopUp } from "./card-money";
import { createLinking, type NewCard } from "./linking";

/** What an admin does with cards. The calls that return nothing start a tap, which shows in the tapper's state. */
export interface Desk {
  link(wanted: NewCard): void;
  /** With `card_uid`, only that card is taken. */
  topUp(wanted: TopUp, card_uid?: string): void;
  reverse(topup: ReversibleTopUp): void;
  /** What to hand back is the record's `settles_minor − amount_minor`. */
  refund(card_uid: string, how: Omit<TopUp, "amount_minor">): void;
  /** Links the tapped blank tag in place of `old_uid`, with its money. */
  replace(old_uid: string): void;
  /** Reads a tag's UID, and its balance if it has one that can be read. */
  scan(): void;
  block(uid: string): Promise<ActionReply>;
  unblock(uid: string): Promise<ActionReply>;
  refundWithoutCard: Accounts["refundWithoutCard"];
}

export function createDesk(core: Core, cards: Cards, tapper: Tapper): Desk {
  const accounts = createAccounts(core, cards);
  const parts = { cards, accounts };
  const linking = createLinking(core, parts);

  function onCard(wanted_uid: string | undefined, change: (card: OpenCard) => Promise<TapResult>): Work {
    return async (tag) => {
      if (wanted_uid && tag.uid !== wanted_uid)
        throw new Declined("Another card", `Tap the card with UID ${wanted_uid}.`);
      return change(await accounts.open(tag));
    };
  }

  /** A closed event takes no more money. It still pays out. */
  function whileOpen(work: Work): Work {
    return (tag) => {
      if (core.session.state.getState().workplace?.event.status !== "closed") return work(tag);
      throw new Declined("This event is closed", "Reopen it to link or top up cards.");
    };
  }

  return {
    link: (wanted) =>
      tapper.start(
        { kind: "link", amount_minor: wanted.opening.amount_minor },
        whileOpen(linking.link(wanted)),
      ),
    topUp: (wanted, card_uid) =>
      tapper.start(
        { kind: "topup", amount_minor: wanted.amount_minor },
        whileOpen(onCard(card_uid, (card) => finishLink(card).then(() => topUp(parts, card, wanted)))),
      ),
    reverse: (topup) =>
      tapper.start(
        { kind: "reverse", amount_minor: topup.amount_minor - topup.settles_minor },
        onCard(topup.card_uid, (card) => reverseTopUp(parts, card, topup)),
      ),
    refund: (card_uid, how) =>
      tapper.start(
        { kind: "refund", amount_minor: null },
        onCard(card_uid, (card) => refund(parts, card, how)),
      ),
    replace: (old_uid) => tapper.start({ kind: "replace", amount_minor: null }, linking.replace(old_uid)),
    scan: () =>
      tapper.start({ kind: "scan", amount_minor: null }, async (tag) => {
        try {
          return untouched(tag.uid, (await cards.open(tag)).base.balance_minor);
        } catch (failure) {
          // An unreadable card is found, and replaced, by its UID.
          if (failure instanceof Declined) return untouched(tag.uid, null);
          throw failure;
        }
      }),
    block: accounts.block,
    unblock: accounts.unblock,
    refundWithoutCard: accounts.refundWithoutCard,
  };
}
