import { vibrate } from "@/lib/platform/feedback";

import { toastError } from "../ui/toast";

/** Answers a touch that changes the basket: with a light tick, or with the limit that it met. */
export function pressBasket(change: () => void): void {
  try {
    change();
    vibrate("touch");
  } catch (refusal) {
    toastError(refusal);
  }
}
