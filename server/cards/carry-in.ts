import { randomUUID } from "node:crypto";

import { flowsOf } from "@/shared/reconcile/flows";
import type { ActionReply } from "@/shared/schemas/cards";

import { getEvent } from "../events/events";
import { authorize } from "../http/access";
import { badRequest, conflict } from "../http/errors";
import type { Context } from "../http/handler";
import { type CardFile, linkedCard } from "./card-files";
import { holderFor } from "./desk";
import { takeAction } from "./take-action";
import { bookWrite } from "./written";

async function requireCarriable({ db, input }: Context<"carryIn">): Promise<void> {
  const from = await getEvent(db, input.from_event_id);
  const to = await getEvent(db, input.event_id);
  if (from.status !== "closed") throw conflict(`Close ${from.name} before carrying its cards over`);
  if (from.currency !== to.currency)
    throw conflict(`${from.name} is in ${from.currency}, and this event in ${to.currency}`);
  if (from.practice !== to.practice)
    throw conflict("Money can't move between a practice event and a real one");
}

/** What the card's `carry_over` writes took off it, less what later events have been given. */
function notYetCarried({ account, actions, entries }: CardFile): number {
  let taken_minor = 0;
  for (const entry of entries) if (entry.type === "carry_over") taken_minor += flowsOf(entry).paid_out_minor;
  let given_minor = 0;
  for (const action of actions) {
    if (action.kind === "carry_in" && action.from_event_id === account.event_id)
      given_minor += action.amount_minor;
  }
  // More given than taken means that a restored database still lacks a write, not that the guest is in debt.
  return given_minor > 0 ? Math.max(taken_minor - given_minor, 0) : taken_minor - given_minor;
}

export async function carryIn(context: Context<"carryIn">): Promise<ActionReply> {
  const { db, caller, input } = context;
  const { event_id, from_event_id, uid, record } = input;
  if (from_event_id === event_id) throw badRequest("from_event_id: must be another event");
  if (record && (record.type !== "carry_over" || record.card_uid !== uid)) {
    throw badRequest("record: must be a carry_over of this card");
  }
  const memberships = await authorize(db, "admin", caller, { event_id: from_event_id });
  await requireCarriable(context);
  if (record)
    await bookWrite(
      context,
      record,
      { event_id: from_event_id, user_id: caller.user_id, memberships },
      linkedCard,
    );

  return takeAction(context, {
    kind: "carry_in",
    other: { event_id: from_event_id, uid },
    decide(here, there) {
      const old = linkedCard(there.account);
      if (!record && there.account.tally.last.balance_minor > 0) {
        throw conflict("The write that emptied this card has not reached the server yet", "not_emptied");
      }
      const holder_label = here.account.standing.link?.holder_label ?? old.holder_label;
      const amount_minor = notYetCarried(there);
      return { ...holderFor(here, holder_label), from_event_id, amount_minor, entry_id: randomUUID() };
    },
  });
}
