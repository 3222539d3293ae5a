import pLimit from "p-limit";

import type { Ports } from "../ports";
import { openStoredValue, type StoredValue } from "../storage/stored-value";

const actions_kept = 100;

type Ids = [action: string, id: string][];

/**
 * An action that got no answer is asked for again under the same id, even after a restart. So the server does it
 * once, however late the first request arrives, and the phone still gets its amount and its receipt.
 */
export interface Unanswered {
  ask<Reply>(action: string, send: (id: string) => Promise<Reply>): Promise<Reply>;
}

export function createUnanswered({ storage, random }: Ports): Unanswered {
  const inTurn = pLimit(1);
  let stored: StoredValue<Ids> | undefined;
  let ids = new Map<string, string>();

  /** A full phone must still be able to block a card, so it makes do with memory. */
  function change(edit: () => void): Promise<void> {
    return inTurn(async () => {
      if (!stored) {
        stored = await openStoredValue<Ids>(storage, "tapline.unanswered");
        ids = new Map(stored.found);
      }
      edit();
      await stored.save([...ids].slice(-actions_kept));
    });
  }

  return {
    async ask(action, send) {
      let id = random.uuid();
      await change(() => ids.set(action, (id = ids.get(action) ?? id)));
      const reply = await send(id);
      // Not awaited, so that the answer is on screen before the phone forgets that it asked.
      void change(() => ids.delete(action));
      return reply;
    },
  };
}
