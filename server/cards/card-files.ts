import { reconcileFromScratch } from "@/shared/reconcile/reconcile";
import { type Deed, standingOf } from "@/shared/reconcile/standing";
import type { CardAccount } from "@/shared/schemas/cards";

import { type Database, prepared } from "../db/database";
import { notFound } from "../http/errors";
import { type Account, type CardPlace, lockAccounts, readAccount, shownAccount } from "../ledger/accounts";
import { readWholeChain } from "../ledger/chains";
import { post } from "../ledger/posting";
import type { ChainRow } from "../ledger/rows";
import { type Action, effectsOf } from "./actions";

/** A locked account with its whole history. */
export interface CardFile {
  account: Account;
  actions: Action[];
  entries: ChainRow[];
}

const actionsOnCard = prepared(`
  select action from desk_actions where card_uid = $2 and event_id = $1
  union all
  select action from desk_actions where other_uid = $2 and other_event_id = $1`);

export async function openFiles(tx: Database, places: CardPlace[]): Promise<CardFile[]> {
  await lockAccounts(tx, places);
  const files: CardFile[] = [];
  for (const place of places) {
    const actions = await tx.query<{ action: Action }>(actionsOnCard, [place.event_id, place.uid]);
    files.push({
      account: await readAccount(tx, place),
      actions: actions.map(({ action }) => action),
      entries: await readWholeChain(tx, place),
    });
  }
  return files;
}

export function samePlace(a: CardPlace, b: CardPlace): boolean {
  return a.event_id === b.event_id && a.uid === b.uid;
}

export function deedsOf({ account, actions }: CardFile): Deed[] {
  const effects = actions.flatMap(effectsOf).filter((effect) => samePlace(effect, account));
  return effects.map(({ deed }) => deed);
}

export function linkedCard(account: Account): CardAccount {
  const card = shownAccount(account);
  if (!card) throw notFound(`Card ${account.uid} is not linked to this event`);
  return card;
}

const byIds = prepared("select action from desk_actions where id = any($1::uuid[])");

export async function findActions(db: Database, ids: string[]): Promise<Action[]> {
  return (await db.query<{ action: Action }>(byIds, [ids])).map(({ action }) => action);
}

const insert = prepared(`
  insert into desk_actions (id, event_id, card_uid, other_event_id, other_uid, action)
  values ($1, $2, $3, $4, $5, $6)`);

/** Stores the action, and works each account that it touches out again from all of that account's history. */
export async function applyAction(tx: Database, files: CardFile[], action: Action, now: Date): Promise<void> {
  const effects = effectsOf(action);
  const other = effects.at(1);
  await tx.query(insert, [
    action.id,
    action.event_id,
    action.card_uid,
    other?.event_id,
    other?.uid,
    JSON.stringify(action),
  ]);

  for (const event_id of new Set(effects.map((effect) => effect.event_id))) {
    const inEvent = effects.filter((effect) => effect.event_id === event_id);
    const restatements = inEvent.map((effect) => {
      const file = files.find(({ account }) => samePlace(account, effect))!;
      const standing = standingOf([...deedsOf(file), effect.deed]);
      const entries = effect.entry ? [...file.entries, effect.entry] : file.entries;
      const { tally, verdicts } = reconcileFromScratch(entries, standing.spans);
      return {
        before: file.account,
        after: { ...file.account, tally, standing },
        stored: file.entries,
        verdicts,
      };
    });
    await post(
      tx,
      event_id,
      inEvent.flatMap(({ entry }) => entry ?? []),
      restatements,
      now,
    );
  }
}
