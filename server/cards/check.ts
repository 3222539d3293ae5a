import { type Chain, chainOf, type Sighting } from "@/shared/reconcile/chain";
import { isCopy, isForgiven, isWholeAfter, owedSince } from "@/shared/reconcile/desk";
import { reconcileFromScratch } from "@/shared/reconcile/reconcile";
import type { DeskCheckReply } from "@/shared/schemas/cards";

import { conflict } from "../http/errors";
import type { Context } from "../http/handler";
import { applyAction, deedsOf, linkedCard, openFiles } from "./card-files";
import { newAction } from "./take-action";

const behind_its_records = "This card is behind its records, so it was copied or rolled back";

function requireReversible(chain: Chain, topup_id: string, seen: Sighting): void {
  const writes = [...chain.values()].flat().filter(({ unconfirmed }) => !unconfirmed);
  const topup = writes.find(({ id, type }) => id === topup_id && type === "topup");
  if (!topup) throw conflict("reverses_id: this card has no such top-up");
  if (writes.some(({ reverses_id }) => reverses_id === topup_id)) {
    throw conflict("This top-up has already been reversed", "already_reversed");
  }
  if (!isWholeAfter(chain, topup.card_seq!, seen)) {
    throw conflict("A phone that wrote to this card after the top-up has yet to sync", "waiting_for_till");
  }
}

export async function checkCard(context: Context<"checkCard">): Promise<DeskCheckReply> {
  const { db, clock, input } = context;
  const { card_seq, mark, balance_minor, override, reverses_id, block_copy } = input;
  const seen = { card_seq, mark, balance_minor };

  const reply = await db.transaction(async (tx): Promise<DeskCheckReply | null> => {
    const [file] = await openFiles(tx, [input]);
    const { account, entries } = file;
    linkedCard(account);
    if (isCopy(chainOf(entries), seen) && !isForgiven(deedsOf(file), seen)) {
      if (!block_copy) throw conflict(behind_its_records, "copied");
      await applyAction(
        tx,
        [file],
        newAction(context, [file], { kind: "copy_seen", card_seq, mark }),
        clock(),
      );
      return null;
    }

    const chain = chainOf(entries, seen);
    if (reverses_id) requireReversible(chain, reverses_id, seen);
    const { tally } = reconcileFromScratch(entries, account.standing.spans, seen);
    const card = linkedCard({ ...account, tally });
    // A closed account was paid from its records, which counted whatever an unconfirmed write took off the card.
    if (account.standing.closed_at) return { card, payable_minor: 0 };
    // Only an emptied card can have met a debt of the guest's, so a missing record is no reason to let one go.
    const payable = card.owed_minor < 0 || override || isWholeAfter(chain, owedSince(chain, entries), seen);
    return { card, payable_minor: payable ? card.owed_minor : 0 };
  });
  // Thrown after the commit, so that the block stays.
  if (!reply) throw conflict(`${behind_its_records}. It is now blocked`, "copied");
  return reply;
}
