import { limits } from "@/shared/limits";
import { markOf } from "@/shared/mark";
import type { CardWrite, DeclinedRecord } from "@/shared/schemas/transactions";
import { isUndo } from "@/shared/shift-totals";

import { termsAt, type Uploader, wasRemovedAt } from "./authority";
import { type Refusal, refused } from "./outcomes";

type Uploaded = (CardWrite & { status?: "approved" }) | DeclinedRecord;

/** Why this can't be a write that was made to a card, if it can't. */
function arithmeticFault(write: CardWrite): string | null {
  const { type, amount_minor, settles_minor, balance_before, balance_after, reverses_id } = write;
  const { charge_min_minor, charge_max_minor } = limits;
  if (balance_after !== balance_before + amount_minor)
    return "balance_after: must be balance_before plus amount_minor";
  if (reverses_id !== null && type !== "adjustment") return "reverses_id: is only for an adjustment";
  if (isUndo(write) && write.prev_mark !== markOf(reverses_id!)) {
    return "prev_mark: an undo must directly follow the sale that it gives back";
  }
  switch (type) {
    case "payment":
      if (-amount_minor < charge_min_minor || -amount_minor > charge_max_minor) {
        return `amount_minor: a payment must be from -${charge_min_minor} to -${charge_max_minor}`;
      }
      return settles_minor === 0 ? null : "settles_minor: a payment can't settle what is owed";
    case "adjustment":
      return settles_minor === 0 ? null : "settles_minor: an adjustment can't settle what is owed";
    case "topup":
      return amount_minor >= settles_minor ? null : "amount_minor: a top-up can't pay money out";
    case "refund":
    case "carry_over":
      return balance_after === 0 ? null : "balance_after: must be 0, since the card is emptied";
  }
}

function isTillWork(record: Uploaded): boolean {
  return (
    record.type === "payment" || isUndo(record) || (record.type === "adjustment" && record.amount_minor === 0)
  );
}

/** Till work is taken whenever it was done, since goods were handed over. Desk work stops with an admin's removal. */
function authorityFault(record: Uploaded, { user_id, memberships }: Uploader): string | null {
  if (record.actor_user_id !== user_id)
    return "actor_user_id: a record must be uploaded by the user who made it";
  if (isTillWork(record)) {
    return termsAt(memberships, record.stall_id).length > 0
      ? null
      : "stall_id: you are not a vendor at this stall";
  }
  const asAdmin = memberships.filter(({ role }) => role === "admin");
  if (asAdmin.length === 0) return "type: a vendor can upload only payments, undos and adjustments of 0";
  return wasRemovedAt(asAdmin, record.created_at_device)
    ? "You had been removed as an admin when this was made"
    : null;
}

/** Never looks at the card, the shift or the menu, so it doesn't depend on what else has arrived. */
export function recordFault(record: Uploaded, uploader: Uploader): Refusal | null {
  if (record.event_id !== uploader.event_id) return refused(403, "event_id: is not the event of this upload");
  const overreach = authorityFault(record, uploader);
  if (overreach) return refused(403, overreach);
  const slip = record.status === "declined" ? null : arithmeticFault(record);
  return slip ? refused(400, slip) : null;
}
