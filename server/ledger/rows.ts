import { isDeepStrictEqual } from "node:util";

import type { Entry } from "@/shared/reconcile/chain";
import type { Verdict } from "@/shared/reconcile/judge";
import type {
  CardWrite,
  ConflictReason,
  DeclinedRecord,
  PhoneRecord,
  TransactionStatus,
  TransactionType,
} from "@/shared/schemas/transactions";

interface Judged {
  /** Null until it is judged, and for an unconfirmed write that nothing has proven. */
  status: TransactionStatus | null;
  conflict_reason: ConflictReason | null;
}

/** A row of `transactions`. */
export interface LedgerRow extends Omit<DeclinedRecord, "status">, Judged {
  unconfirmed: boolean;
  attempted_type: TransactionType | null;
}

/** The part of a row that is read back in order to judge its neighbours. */
export type ChainRow = Entry & Judged & Pick<LedgerRow, "stall_id">;

export function recordRow(record: PhoneRecord): LedgerRow {
  const status = record.status === "declined" ? "declined" : null;
  // New fields go first, since V8 is slow to add them after a spread.
  return { conflict_reason: null, unconfirmed: false, attempted_type: null, ...record, status };
}

export function unconfirmedRow(write: CardWrite): LedgerRow {
  return {
    ...write,
    type: "adjustment",
    status: null,
    conflict_reason: null,
    decline_reason: null,
    unconfirmed: true,
    attempted_type: write.type,
  };
}

export function judgedAs(verdict: Verdict): Judged {
  if (verdict === "unproven") return { status: null, conflict_reason: null };
  if (verdict === "approved") return { status: "approved", conflict_reason: null };
  return { status: "conflict", conflict_reason: verdict };
}

/** Whether an upload says what the stored row says, apart from the server's own verdict. */
export function sameContent(uploaded: LedgerRow, stored: LedgerRow): boolean {
  const { status, conflict_reason: _reason, ...content } = uploaded;
  return (
    (status === "declined") === (stored.status === "declined") &&
    Object.entries(content).every(([field, value]) =>
      isDeepStrictEqual(value, stored[field as keyof LedgerRow]),
    )
  );
}
