import type { ApprovedRecord } from "@/shared/schemas/transactions";

import type { Declined } from "../card/declined";

export type JobKind =
  | "charge"
  | "undo"
  | "balance"
  | "link"
  | "topup"
  | "reverse"
  | "refund"
  | "replace"
  | "scan"
  /** Putting the earlier balance back after a cancelled tap. */
  | "restore";

/** What the operator asked for. */
export interface Job {
  kind: JobKind;
  /** Null when only the card can tell. */
  amount_minor: number | null;
}

export interface TapResult {
  card_uid: string;
  /** Null when only the UID was read. */
  balance_minor: number | null;
  /** Null when no money moved. */
  record: ApprovedRecord | null;
  /** Known at the desk only. */
  holder_label: string | null;
  /** Owed to the guest but not paid, since a record that hasn't arrived might have paid it. */
  withheld_minor: number;
}

export type Prompt = "tap" | "retry" | "wrong_card";

export type Verdict =
  /** `recovered`: stored just before the app died, and shown at start-up. */
  | { stage: "done"; result: TapResult; recovered: boolean }
  | { stage: "declined"; decline: Declined }
  /** The guest left with a write of this `kind` that may have landed. */
  | { stage: "abandoned"; card_uid: string; kind: JobKind };

export type TapStage =
  | { stage: "listening"; prompt: Prompt }
  | { stage: "working" }
  /** `unavailable` resumes by itself when the reader is ready again; the others wait for `resume`. */
  | { stage: "paused"; why: "timeout" | "background" | "unavailable" }
  | Verdict;

export type TapState = { stage: "idle" } | ({ job: Job } & TapStage);

export const promptWords: Record<Prompt, string> = {
  tap: "Tap card",
  retry: "Hold card still and retry",
  wrong_card: "That is another card. Tap the first one again.",
};

export function resultOf(record: ApprovedRecord): TapResult {
  return { ...untouched(record.card_uid, record.balance_after), record };
}

export function untouched(card_uid: string, balance_minor: number | null): TapResult {
  return { card_uid, balance_minor, record: null, holder_label: null, withheld_minor: 0 };
}
