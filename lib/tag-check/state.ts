import type { ScanEnd } from "../tags/reader";

export const tagCheckPlan = { timed_payments: 20, pull_aways: 5 } as const;

export type TagCheckStage = "idle" | "linking" | "timing" | "pull_aways" | "restoring" | "done";

export interface TagCheckState {
  stage: TagCheckStage;
  /** What the organiser should do now. */
  prompt: string;
  /** Why the reader stopped listening part-way. `start` carries on from there. */
  paused: ScanEnd | null;
  chip_name: string | null;
  /** How long each timed payment took, from its first tag command to its last. */
  payments_ms: readonly number[];
  /** Times that the tag left during a payment. */
  pull_aways: number;
  /** Those after which the card was read again and held the right balance. */
  survived: number;
  /** Set before the tag is returned to blank. */
  verdict: { kind: "passed" | "failed" | "refused" | "stopped"; message: string } | null;
  /** The check has written to the tag and has not yet returned it to blank. */
  tag_in_use: boolean;
}

export const idleTagCheck: TagCheckState = {
  stage: "idle",
  prompt: "",
  paused: null,
  chip_name: null,
  payments_ms: [],
  pull_aways: 0,
  survived: 0,
  verdict: null,
  tag_in_use: false,
};

export function paymentTimes(
  payments_ms: readonly number[],
): { median_ms: number; slowest_ms: number } | null {
  if (payments_ms.length === 0) return null;
  const sorted = [...payments_ms].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const median_ms = Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
  return { median_ms, slowest_ms: sorted[sorted.length - 1] };
}
