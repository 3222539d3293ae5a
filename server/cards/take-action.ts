import { randomUUID } from "node:crypto";

import type { ActionReply, DeskAction } from "@/shared/schemas/cards";

import { conflict } from "../http/errors";
import type { Services, SignedIn } from "../http/handler";
import { type CardPlace, readAccount } from "../ledger/accounts";
import { inPosting } from "../ledger/posting";
import { type Action, type Decision, effectsOf } from "./actions";
import { applyAction, type CardFile, findActions, linkedCard, openFiles, samePlace } from "./card-files";
import { type AdminAction, receiptFor } from "./receipts";

export type DeskContext = Services & SignedIn & { input: CardPlace & { id?: string; device_id?: string } };

/** Later than every earlier action on these cards, whatever the clock says, so that time alone gives their order. */
function timeAfter(files: CardFile[], now: Date): string {
  const times_ms = files.flatMap(({ actions }) => actions.map(({ at }) => Date.parse(at) + 1));
  return new Date(times_ms.reduce((a, b) => Math.max(a, b), now.getTime())).toISOString();
}

export function newAction(context: DeskContext, files: CardFile[], decision: Decision): Action {
  const { id = randomUUID(), event_id, uid, device_id = "server" } = context.input;
  const at = timeAfter(files, context.clock());
  return { ...decision, id, event_id, card_uid: uid, actor_user_id: context.caller.user_id, device_id, at };
}

export interface Intent<Kind extends DeskAction["kind"]> {
  kind: Kind;
  /** A second account that it touches. */
  other?: CardPlace;
  /** An earlier action that has already done what this request asks, though under another id. */
  alreadyDone?(own: CardFile): Action | undefined;
  /** Throws to refuse. `other` is `own` if there is no second account. */
  decide(own: CardFile, other: CardFile): Omit<Extract<Decision, { kind: Kind }>, "kind">;
}

export function takeAction<Kind extends DeskAction["kind"]>(
  context: DeskContext,
  intent: Intent<Kind>,
): Promise<ActionReply> {
  const { db, clock, secret, input } = context;
  const places = intent.other ? [input, intent.other] : [input];
  return inPosting(db, async (tx) => {
    const files = await openFiles(tx, places);
    const [sameId] = input.id ? await findActions(tx, [input.id]) : [];
    if (
      sameId &&
      (sameId.kind !== intent.kind ||
        !effectsOf(sameId).every((effect, index) => samePlace(effect, places[index])))
    ) {
      throw conflict("id: is already used by another action");
    }

    let action: Action | undefined = sameId ?? intent.alreadyDone?.(files[0]);
    if (!action) {
      action = newAction(context, files, {
        kind: intent.kind,
        ...intent.decide(files[0], files.at(-1)!),
      } as Decision);
      await applyAction(tx, files, action, clock());
    }
    const shown = await readAccount(tx, intent.kind === "replace" ? places[1] : input);
    return { ...linkedCard(shown), action: receiptFor(action as AdminAction, secret) };
  });
}
