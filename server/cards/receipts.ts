import { timingSafeEqual } from "node:crypto";

import type { DeskAction } from "@/shared/schemas/cards";

import { keyedHash } from "../auth/secret";
import type { Database } from "../db/database";
import { duplicate, type Outcome, type Refusal, refused, stored } from "../ledger/outcomes";
import { inPosting } from "../ledger/posting";
import { type Action, effectsOf, moneyMoved } from "./actions";
import { applyAction, findActions, openFiles } from "./card-files";

/** An action that an admin asked for, as against one that the server took by itself. */
export type AdminAction = Action & { kind: DeskAction["kind"] };

function seal(payload: string, secret: Buffer): string {
  return `${payload}.${keyedHash(secret, "desk receipts", payload)}`;
}

export function receiptFor(action: AdminAction, secret: Buffer): DeskAction {
  const { id, kind, event_id, card_uid, actor_user_id, at } = action;
  const sealed = seal(Buffer.from(JSON.stringify(action)).toString("base64url"), secret);
  return { id, kind, event_id, card_uid, actor_user_id, at, amount_minor: moneyMoved(action), sealed };
}

function actionIn({ sealed }: DeskAction): AdminAction {
  return JSON.parse(Buffer.from(sealed.split(".")[0], "base64url").toString());
}

/** The seal is the authority: the server has checked the admin once already. */
export function receiptFault(receipt: DeskAction, event_id: string, secret: Buffer): Refusal | null {
  const given = Buffer.from(receipt.sealed);
  const expected = Buffer.from(seal(receipt.sealed.split(".")[0], secret));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    return refused(403, "sealed: was not made by this server");
  }
  const original = receiptFor(actionIn(receipt), secret);
  const altered = Object.keys(original).find(
    (key) => original[key as keyof DeskAction] !== receipt[key as keyof DeskAction],
  );
  if (altered) return refused(403, `${altered}: differs from what was sealed`);
  return receipt.event_id === event_id ? null : refused(403, "event_id: is not the event of this upload");
}

function replay(db: Database, action: Action, now: Date): Promise<Outcome> {
  return inPosting(db, async (tx) => {
    const files = await openFiles(tx, effectsOf(action));
    if ((await findActions(tx, [action.id])).length > 0) return duplicate;
    await applyAction(tx, files, action, now);
    return stored;
  });
}

/** Takes receipts that have no fault. Unless the database was restored, it knows them all. */
export async function replayReceipts(db: Database, receipts: DeskAction[], now: Date): Promise<Outcome[]> {
  if (receipts.length === 0) return [];
  const known = new Set(
    (
      await findActions(
        db,
        receipts.map(({ id }) => id),
      )
    ).map(({ id }) => id),
  );
  const outcomes: Outcome[] = [];
  for (const receipt of receipts) {
    outcomes.push(known.has(receipt.id) ? duplicate : await replay(db, actionIn(receipt), now));
  }
  return outcomes;
}
