import { limits } from "@/shared/limits";
import { formatMoney } from "@/shared/money";
import { declinedRecord } from "@/shared/schemas/transactions";

import type { Cards } from "../card/cards";
import { declineBlocked, Declined } from "../card/declined";
import { sameSlot, slotWrittenBy, type OpenCard } from "../card/open-card";
import type { Change } from "../card/write-card";
import type { Core } from "../core";
import type { Tag } from "../tags/reader";
import { resultOf, untouched, type TapResult } from "../tap/tap-state";
import type { Tapper } from "../tap/tapper";
import type { Basket } from "./basket";
import { addAsVendor } from "./seat";
import type { Shifts } from "./shifts";

/** What a vendor does with a card. None of it uses the network. Progress shows in the tapper's state. */
export interface Checkout {
  /** Why the basket can't be charged now, or null. */
  problem(): string | null;
  /** Throws `problem()`, if there is one. */
  charge(): void;
  /** Gives back the open shift's last sale. */
  undo(): void;
  checkBalance(): void;
}

interface Parts {
  core: Core;
  cards: Cards;
  tapper: Tapper;
  basket: Basket;
  shifts: Shifts;
}

export function createCheckout({ core, cards, tapper, basket, shifts }: Parts): Checkout {
  function problem(): string | null {
    const event = core.session.state.getState().workplace?.event;
    if (!event || !shifts.state.getState().open) return "Open a shift to charge";
    if (event.status === "closed") return "This event is closed";
    const { total_minor } = basket.state.getState();
    if (total_minor < limits.charge_min_minor) {
      return `A charge must be at least ${formatMoney(limits.charge_min_minor, event.currency)}`;
    }
    if (total_minor > limits.charge_max_minor) {
      return `A charge can be at most ${formatMoney(limits.charge_max_minor, event.currency)}`;
    }
    return null;
  }

  async function openUnblocked(tag: Tag): Promise<OpenCard> {
    const card = await cards.open(tag);
    const blocked = core.replica.blockReason(tag.uid);
    if (blocked) throw declineBlocked(blocked, card.base);
    return card;
  }

  async function pay(tag: Tag, payment: Change): Promise<TapResult> {
    let card: OpenCard | null = null;
    try {
      card = await openUnblocked(tag);
      return resultOf(await cards.write(card, payment));
    } catch (failure) {
      if (!(failure instanceof Declined)) throw failure;
      // A guest who is turned away must not leave with an earlier unconfirmed debit still on the card.
      if (card && failure.short_minor !== null) await cards.settle(card);
      // A decline moves no money, so it is shown even if it can't be logged.
      await logDecline(tag.uid, payment, failure).catch(() => undefined);
      throw failure;
    }
  }

  function logDecline(card_uid: string, payment: Change, { reason, base }: Declined): Promise<void> {
    return addAsVendor(core, ({ event_id }) => ({
      list: "transactions",
      body: declinedRecord.parse({
        ...cards.attempt(),
        ...payment,
        event_id,
        card_uid,
        status: "declined",
        decline_reason: reason,
        balance_before: base?.balance_minor ?? 0,
        balance_after: base?.balance_minor ?? 0,
      }),
    }));
  }

  return {
    problem,
    charge() {
      if (tapper.state.getState().stage !== "idle") return;
      const refusal = problem();
      if (refusal) throw new Error(refusal);
      const { lines, total_minor } = basket.state.getState();
      const payment: Change = { type: "payment", amount_minor: -total_minor, items: [...lines] };
      tapper.start({ kind: "charge", amount_minor: total_minor }, (tag) => pay(tag, payment));
    },
    undo() {
      const { last_sale } = shifts.state.getState();
      if (!last_sale || last_sale.undone) return;
      const sale = last_sale.record;
      const amount_minor = -sale.amount_minor;
      tapper.start({ kind: "undo", amount_minor }, async (tag) => {
        if (tag.uid !== sale.card_uid)
          throw new Declined("Another card paid", "Tap the card that paid for this sale.");
        const card = await openUnblocked(tag);
        if (!sameSlot(slotWrittenBy(sale), card.base)) {
          throw new Declined(
            "Too late to undo",
            "The card has been used since. Send the guest to the desk.",
            card.base,
          );
        }
        const undo: Change = { type: "adjustment", amount_minor, items: sale.items, reverses_id: sale.id };
        return resultOf(await cards.write(card, undo));
      });
    },
    checkBalance: () =>
      tapper.start({ kind: "balance", amount_minor: null }, async (tag) => {
        const card = await openUnblocked(tag);
        await cards.settle(card);
        return untouched(tag.uid, card.base.balance_minor);
      }),
  };
}
