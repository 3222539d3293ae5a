import type { Entry } from "@/lib/outbox/entries";
import type { Outbox, OutboxState } from "@/lib/outbox/outbox";
import type { DeskAction } from "@/shared/schemas/cards";

import { typeNames } from "../transactions/describe";
import type { IconName } from "../ui/icon";

export type QueueLine =
  | { stage: "pending"; key: string; entry: Entry }
  | { stage: "failed"; key: string; entry: Entry; reason: string }
  | { stage: "damaged"; key: string; text: string };

export function summaryOf(counts: OutboxState): string {
  const parts = (["pending", "failed", "damaged"] as const)
    .filter((stage) => counts[stage] > 0)
    .map((stage) => `${counts[stage].toLocaleString("en")} ${stage}`);
  return parts.join(", ") || "Nothing is waiting";
}

/** What needs a person comes first; the rest follows in the order it will be sent. */
export function queueLines(outbox: Outbox): QueueLine[] {
  const failed: QueueLine[] = [];
  const pending: QueueLine[] = [];
  for (const entry of outbox.entries()) {
    const delivery = outbox.deliveryOf(entry);
    if (delivery.stage === "failed") failed.push({ ...delivery, key: String(entry.counter), entry });
    if (delivery.stage === "pending") pending.push({ stage: "pending", key: String(entry.counter), entry });
  }
  const damaged = outbox
    .damaged()
    .map(({ text }, index): QueueLine => ({ stage: "damaged", key: `damaged-${index}`, text }));
  return [...failed, ...damaged, ...pending];
}

interface Description {
  icon: IconName;
  title: string;
  /** The card, or the menu item. */
  about?: string;
  at: string;
  amount_minor?: number;
}

const actionNames: Record<DeskAction["kind"], string> = {
  link: "Card linked",
  block: "Card blocked",
  unblock: "Card unblocked",
  refund: "Refund without the card",
  replace: "Card replaced",
  carry_in: "Balance carried in",
};

export function describeEntry({ list, body }: Entry): Description {
  switch (list) {
    case "actions":
      return {
        icon: "card-account-details-outline",
        title: actionNames[body.kind],
        about: body.card_uid,
        at: body.at,
      };
    case "shifts":
      return {
        icon: "clock-outline",
        title: body.closed_at ? "Shift closed" : "Shift opened",
        at: body.closed_at ?? body.opened_at,
      };
    case "menu_items":
      return { icon: "silverware-fork-knife", title: "Menu change", about: body.name, at: body.updated_at };
    default: {
      const outcome = list === "unconfirmed" ? "unconfirmed" : body.status;
      return {
        icon: "contactless-payment",
        title: outcome === "approved" ? typeNames[body.type] : `${typeNames[body.type]}, ${outcome}`,
        about: body.card_uid,
        at: body.created_at_device,
        amount_minor: Math.abs(body.amount_minor),
      };
    }
  }
}
