import type { CardAccount } from "./schemas/cards";

type Card = Pick<CardAccount, "block_reason">;

/** Blocked in a way that an admin can lift. */
export function isBlocked({ block_reason }: Card): boolean {
  return block_reason === "blocked" || block_reason === "copied";
}

/** Why the card's account was paid out and retired, if it was. */
export function closedForGood({ block_reason }: Card): "refunded" | "replaced" | null {
  return block_reason === "refunded" || block_reason === "replaced" ? block_reason : null;
}
