import type { Tone } from "@/constants/theme";
import type { Money } from "@/hooks/use-money";
import type { Finding, FindingKind } from "@/shared/schemas/reports";

import type { IconName } from "../ui/icon";

export const findingLooks: Record<FindingKind, { name: string; icon: IconName; tone: Tone }> = {
  waiting_for_till: { name: "Waiting for a till", icon: "timer-sand", tone: "info" },
  copied_card: { name: "Copied card", icon: "content-copy", tone: "error" },
  paid_after_block: { name: "Paid after a block", icon: "cancel", tone: "warning" },
  mismatch: { name: "Balances don't match", icon: "not-equal-variant", tone: "error" },
  closed_without_card: {
    name: "Paid out without the card",
    icon: "credit-card-off-outline",
    tone: "warning",
  },
  owed: { name: "Owed to a guest", icon: "hand-coin-outline", tone: "warning" },
};

export interface Explanation {
  name: string;
  happened: string;
  todo: string;
}

/** A finding in an organiser's words. Its amount's sign says who is out of pocket. */
export function explain({ kind, amount_minor }: Finding["kinds"][number], money: Money): Explanation {
  const { name } = findingLooks[kind];
  const amount = money(Math.abs(amount_minor));
  switch (kind) {
    case "waiting_for_till":
      return {
        name,
        happened:
          "A phone wrote to this card and has not sent that record yet. The card itself is right, and keeps working.",
        todo: "Get the tills to sync, and this clears by itself. If a phone is lost for good, mark this reviewed and say so.",
      };
    case "copied_card":
      return {
        name,
        happened:
          amount_minor === 0
            ? "The card showed an older balance than its records, so it was copied or rolled back. That blocked it."
            : `The same balance was used twice, so the card was copied or rolled back. That blocked it, and the books are out by ${amount}.`,
        todo: "Talk to the holder. If they are not at fault, replace the card, which stops the copy too. Unblocking lets both pay again.",
      };
    case "paid_after_block":
      return {
        name,
        happened: `${amount} was spent after the card was blocked or refunded, at a till that had not heard yet. It counts as sales.`,
        todo: "If the guest had the card all along, unblock it. If it was stolen, decide whether to make up their loss with a top-up on the new card.",
      };
    case "mismatch":
      return {
        name,
        happened:
          "A record starts from another balance than the one before it left. No ordinary tap does that.",
        todo: "Block the card, and check the phone that made the record below. Then mark this reviewed.",
      };
    case "closed_without_card":
      return amount_minor < 0
        ? {
            name: "Paid out too much",
            happened: `The card was refunded or replaced before all its sales had arrived, so the guest got ${amount} too much.`,
            todo: "Ask the guest for it or accept the loss, then mark this reviewed.",
          }
        : {
            name: "Paid out too little",
            happened: `The card was refunded or replaced before all its records had arrived, so the guest got ${amount} too little.`,
            todo: "Open the card and refund the rest, without the card.",
          };
    case "owed":
      return amount_minor > 0
        ? {
            name,
            happened: `${amount} is the guest's but is not on their card: a tap was interrupted, or money is on its way from an earlier card.`,
            todo: "Their next top-up or refund pays it. To pay it now, open the card while the guest is at the desk.",
          }
        : {
            name: "Owed by a guest",
            happened: `The card got ${amount} that the books have no payment for: a top-up was interrupted, or a debt was paid twice.`,
            todo: "It comes off their refund. If they did pay for the interrupted top-up, give that money back and mark this reviewed.",
          };
  }
}
