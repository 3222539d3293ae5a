import type { Randomness } from "../ports";

/** How a sync ended. `busy` is a 429 or a 5xx. */
export type Ending = "settled" | "unreachable" | "busy";

const interval_ms = 30_000;
const first_retry_ms = 2000;
const longest_retry_ms = { unreachable: interval_ms, busy: 2 * interval_ms };

/** Retries double in length, with jitter so that tills which failed together don't return together. */
export function waitAfter(ending: Ending, failures_in_a_row: number, random: Randomness): number {
  if (ending === "settled") return interval_ms;
  const ceiling_ms = Math.min(longest_retry_ms[ending], first_retry_ms * 2 ** (failures_in_a_row - 1));
  return Math.round((ceiling_ms * (1 + random.fraction())) / 2);
}
