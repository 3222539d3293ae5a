import { type Closing, payoutOf } from "@/shared/reconcile/position";
import type { Deed } from "@/shared/reconcile/standing";
import type { Method, TransactionType } from "@/shared/schemas/transactions";

import type { CardPlace } from "../ledger/accounts";
import type { LedgerRow } from "../ledger/rows";

export interface Holder {
  account_id: string;
  holder_label: string;
}

/** Everything that was worked out when the action was taken, so that taking it again decides nothing anew. */
export type Decision =
  | ({ kind: "link" } & Holder)
  | { kind: "block" }
  | { kind: "unblock"; duplicate_count: number }
  | { kind: "copy_seen"; card_seq: number; mark: string }
  | { kind: "refund"; closing: Closing; method: Method | null; entry_id: string }
  | ({ kind: "replace"; closing: Closing; new_uid: string; entry_id: string; new_entry_id: string } & Holder)
  | ({ kind: "carry_in"; from_event_id: string; amount_minor: number; entry_id: string } & Holder);

export type Action = Decision & {
  id: string;
  event_id: string;
  card_uid: string;
  actor_user_id: string;
  device_id: string;
  at: string;
};

/** What an action does to one account. */
export interface Effect extends CardPlace {
  deed: Deed;
  entry?: LedgerRow;
}

function cardlessEntry(
  action: Action,
  id: string,
  card_uid: string,
  type: TransactionType,
  closing: Closing,
): LedgerRow {
  return {
    ...closing,
    id,
    event_id: action.event_id,
    card_uid,
    type,
    balance_before: Math.max(0 - closing.amount_minor, 0),
    balance_after: 0,
    card_seq: null,
    prev_mark: null,
    stall_id: null,
    shift_id: null,
    device_id: action.device_id,
    actor_user_id: action.actor_user_id,
    items: [],
    method: action.kind === "refund" ? action.method : null,
    reverses_id: null,
    unconfirmed: false,
    attempted_type: null,
    status: null,
    conflict_reason: null,
    decline_reason: null,
    created_at_device: action.at,
  };
}

/** Nothing goes onto the card yet: the guest is owed it. */
function transferIn(amount_minor: number): Closing {
  return { amount_minor: 0, settles_minor: 0 - amount_minor };
}

/** The first is on the action's own card. */
export function effectsOf(action: Action): Effect[] {
  const { id, at, event_id, card_uid: uid } = action;
  const linked = ({ account_id, holder_label }: Holder): Deed => ({
    id,
    at,
    kind: "link",
    account_id,
    holder_label,
  });
  switch (action.kind) {
    case "refund":
      return [
        {
          event_id,
          uid,
          deed: action,
          entry: cardlessEntry(action, action.entry_id, uid, "refund", action.closing),
        },
      ];
    case "replace": {
      const { entry_id, new_entry_id, new_uid, closing } = action;
      const owed = cardlessEntry(action, new_entry_id, new_uid, "adjustment", transferIn(payoutOf(closing)));
      return [
        { event_id, uid, deed: action, entry: cardlessEntry(action, entry_id, uid, "adjustment", closing) },
        { event_id, uid: new_uid, deed: linked(action), entry: owed },
      ];
    }
    case "carry_in": {
      const { entry_id, amount_minor, from_event_id } = action;
      const owed = cardlessEntry(action, entry_id, uid, "carry_over", transferIn(amount_minor));
      return [
        { event_id, uid, deed: linked(action), entry: amount_minor === 0 ? undefined : owed },
        { event_id: from_event_id, uid, deed: { id, at, kind: "carry_out", to_event_id: event_id } },
      ];
    }
    default:
      return [{ event_id, uid, deed: action }];
  }
}

export function moneyMoved(action: Action): number {
  if (action.kind === "carry_in") return action.amount_minor;
  return "closing" in action ? payoutOf(action.closing) : 0;
}
