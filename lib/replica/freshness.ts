const stale_after_ms = 12 * 60 * 60_000;

/** Phones nudge their own clocks by seconds. More than this is a clock that was set back. */
const set_back_ms = 2 * 60_000;

/** The age of a block list, by the phone's own clock, so that a wrong clock measures it as well as a right one. */
export interface Freshness {
  pulled_at_ms: number;
  /** The latest time that the clock has shown since. */
  seen_at_ms: number;
}

/** Null once the list is over 12 hours old, or the clock has gone back and its age can't be known. */
export function freshnessAt(now_ms: number, freshness: Freshness | null): Freshness | null {
  if (!freshness) return null;
  const { pulled_at_ms, seen_at_ms } = freshness;
  if (now_ms - pulled_at_ms > stale_after_ms || now_ms < seen_at_ms - set_back_ms) return null;
  return { pulled_at_ms, seen_at_ms: Math.max(now_ms, seen_at_ms) };
}

/** Storing every pull's time would be a write each 30 s. A stored time that lags only warns a little early. */
export function worthStoring(now: Freshness | null, stored: Freshness | null): boolean {
  if (!now || !stored) return now !== stored;
  return Math.abs(now.seen_at_ms - stored.seen_at_ms) > set_back_ms;
}
