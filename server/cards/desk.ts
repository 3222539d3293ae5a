import { randomUUID } from "node:crypto";

import { closedForGood, isBlocked } from "@/shared/block-reasons";
import { closingOf } from "@/shared/reconcile/position";
import type { CardAccount } from "@/shared/schemas/cards";

import { badRequest, conflict } from "../http/errors";
import type { Handlers } from "../http/handler";
import { shownAccount } from "../ledger/accounts";
import type { Holder } from "./actions";
import { type CardFile, linkedCard } from "./card-files";
import { takeAction } from "./take-action";

export function holderFor({ account }: CardFile, holder_label: string): Holder {
  return { account_id: account.standing.link?.account_id ?? randomUUID(), holder_label };
}

/** An account can be opened anew only while nothing has happened to it that a new holder would inherit. */
function requireLinkable(file: CardFile, holder_label: string, unfinished: boolean): void {
  const card = shownAccount(file.account);
  if (!card) return;
  const unused = card.card_seq === 0 && !file.account.standing.closed_at;
  const sameGuest = card.holder_label === holder_label || (unfinished && card.owed_minor === 0);
  if (!unused || !sameGuest)
    throw conflict(`This card is already linked to ${card.holder_label}`, "already_linked");
}

export function requireNotBlocked(card: CardAccount): void {
  if (isBlocked(card)) {
    throw conflict("This card is blocked. Unblock it before refunding it", "blocked");
  }
}

export const deskHandlers: Handlers<
  "linkCard" | "blockCard" | "unblockCard" | "refundWithoutCard" | "replaceCard"
> = {
  linkCard: (context) =>
    takeAction(context, {
      kind: "link",
      decide(file) {
        requireLinkable(file, context.input.holder_label, context.input.unfinished);
        return holderFor(file, context.input.holder_label);
      },
    }),

  blockCard: (context) =>
    takeAction(context, {
      kind: "block",
      decide({ account }) {
        linkedCard(account);
        return {};
      },
    }),

  unblockCard: (context) =>
    takeAction(context, {
      kind: "unblock",
      decide({ account }) {
        const fate = closedForGood(linkedCard(account));
        if (fate) throw conflict(`This card was ${fate}, so it can't be unblocked`, fate);
        return { duplicate_count: account.tally.sums.duplicate_count };
      },
    }),

  refundWithoutCard: (context) =>
    takeAction(context, {
      kind: "refund",
      decide({ account }) {
        const card = linkedCard(account);
        requireNotBlocked(card);
        const fate = closedForGood(card);
        if (fate && card.cardless_minor === 0)
          throw conflict(`This card was ${fate}, and nothing is left on it`, fate);
        return { closing: closingOf(account.tally), method: context.input.method, entry_id: randomUUID() };
      },
    }),

  async replaceCard(context) {
    const { event_id, uid, new_uid } = context.input;
    if (new_uid === uid) throw badRequest("new_uid: must be another card");
    return takeAction(context, {
      kind: "replace",
      other: { event_id, uid: new_uid },
      alreadyDone: ({ actions }) =>
        actions.find(
          (action) => action.kind === "replace" && action.card_uid === uid && action.new_uid === new_uid,
        ),
      decide({ account }, replacement) {
        const card = linkedCard(account);
        const fate = closedForGood(card);
        if (fate) throw conflict(`This card was already ${fate}`, fate);
        requireLinkable(replacement, card.holder_label, false);
        return {
          ...holderFor(replacement, card.holder_label),
          new_uid,
          closing: closingOf(account.tally),
          entry_id: randomUUID(),
          new_entry_id: randomUUID(),
        };
      },
    });
  },
};
