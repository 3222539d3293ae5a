import type { Slot } from "@/shared/card-format";
import type { BlockReason } from "@/shared/schemas/cards";

/** A tap that ends with a no. `reason` is the headline and goes into the log; `advice` says what to do. */
export class Declined extends Error {
  constructor(
    readonly reason: string,
    readonly advice: string,
    /** The card's balance and `seq`, when it could be read. */
    readonly base: Slot | null = null,
    /** Set for "Insufficient balance". */
    readonly short_minor: number | null = null,
  ) {
    super(reason);
  }
}

/** The card is behind a write that this phone has confirmed on it. */
export class RolledBack extends Declined {
  constructor(readonly seen: Slot) {
    super(
      "Card out of date",
      "It is behind a change made on this phone. Only the desk can replace it.",
      seen,
    );
  }
}

const blockWords: Record<BlockReason, [reason: string, advice: string]> = {
  blocked: ["Card blocked", "An organiser has blocked it. Only the desk can unblock it."],
  copied: ["Card blocked", "It may have been copied. Only the desk can unblock it."],
  refunded: ["Card refunded", "Its balance has been paid back. The desk can link a new card."],
  replaced: ["Card replaced", "Its balance has moved to another card."],
};

export function declineBlocked(reason: BlockReason, base: Slot): Declined {
  return new Declined(...blockWords[reason], base);
}

export function declineShort(base: Slot, amount_minor: number): Declined {
  const short_minor = amount_minor - base.balance_minor;
  return new Declined("Insufficient balance", "The guest can top up at the desk.", base, short_minor);
}
