import { encodeSlot, slotPages, tagSecret, type EventKey } from "@/shared/card-format";
import { limits } from "@/shared/limits";
import { cardWrite, type ApprovedRecord, type CardWrite } from "@/shared/schemas/transactions";

import type { WriteJournal } from "../outbox/write-journal";
import { authenticate, TagFailure, writeVerified } from "../tags/commands";
import { declineShort, Declined } from "./declined";
import { slotWrittenBy, type OpenCard } from "./open-card";

/** What a write is for. */
export type Change = Pick<CardWrite, "type" | "amount_minor"> &
  Partial<Pick<CardWrite, "items" | "method" | "reverses_id" | "settles_minor">>;

/** Who makes one attempt, where and when. Every attempt has a new id. */
export type Attempt = Pick<
  CardWrite,
  "id" | "device_id" | "actor_user_id" | "stall_id" | "shift_id" | "created_at_device"
>;

/** The write may have landed, and no transaction is recorded for it. */
export class Unconfirmed extends TagFailure {
  constructor(
    readonly key: EventKey,
    readonly card_uid: string,
    cause: unknown,
  ) {
    super("The write was not confirmed", { cause });
  }
}

const checksum_page = 3;

/**
 * The one way in which a card's balance changes. Resolves only when the card has the new balance and the
 * phone has the record. Throws `Declined` (card untouched), `Unconfirmed`, or `TagFailure` (nothing landed).
 */
export async function writeCard(
  card: OpenCard,
  change: Change,
  attempt: Attempt,
  journal: WriteJournal,
): Promise<ApprovedRecord> {
  const { tag, key, base, target } = card;
  const write = plan(card, change, attempt);

  await journal.begin(write).catch(() => {
    const fate = card.unsettled ? "The last try may have changed the card." : "The card was not touched.";
    throw new Declined("Phone storage is full", `${fate} Free some space, or use another phone.`);
  });

  let may_have_landed = false;
  try {
    await authenticate(tag, tagSecret(key, tag.uid));
    if (card.needs_repair) await writeVerified(tag, slotPages[1 - target], encodeSlot(key, tag.uid, base));
    await writeVerified(tag, slotPages[target], encodeSlot(key, tag.uid, slotWrittenBy(write)), (page) => {
      may_have_landed = page === checksum_page;
    });
    return await journal.confirm();
  } catch (failure) {
    // If this can't be stored either, the note stays, and a note counts as unconfirmed.
    await (may_have_landed ? journal.leaveUnconfirmed() : journal.drop()).catch(() => undefined);
    throw may_have_landed ? new Unconfirmed(key, tag.uid, failure) : failure;
  }
}

function plan({ tag, key, base }: OpenCard, change: Change, attempt: Attempt): CardWrite {
  const balance_after = base.balance_minor + change.amount_minor;
  if (balance_after < 0) throw declineShort(base, -change.amount_minor);
  if (balance_after > limits.balance_max_minor) {
    throw new Declined("Balance too high", "A card can't hold that much.", base);
  }
  // Checked by the server's own rules before the card changes, since a refusal afterwards would be too late.
  return cardWrite.parse({
    ...attempt,
    ...change,
    event_id: key.event_id,
    card_uid: tag.uid,
    balance_before: base.balance_minor,
    balance_after,
    card_seq: base.seq + 1,
    prev_mark: base.mark,
  });
}
