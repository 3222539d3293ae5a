import type { Dashboard } from "@/shared/schemas/reports";

export interface SalesHour {
  starts_ms: number;
  sales_minor: number;
}

const hour_ms = 3_600_000;

/**
 * Cuts the sales into stretches of `length` hours, latest first, with empty hours filled in. Long quiet times are
 * skipped, so a till whose clock is years out costs one more stretch. While sales are recent, one ends at this hour.
 */
export function salesStretches(
  sales_by_hour: Dashboard["sales_by_hour"],
  length: number,
  now_ms: number,
): SalesHour[][] {
  const sales = new Map(sales_by_hour.map((hour) => [Date.parse(hour.starts_at), hour.sales_minor]));
  const stretches: SalesHour[][] = [];
  let covered_from_ms = Infinity;
  for (const latest_ms of [...sales.keys()].reverse()) {
    if (latest_ms >= covered_from_ms) continue;
    const quiet_hours = Math.floor((Math.min(now_ms, covered_from_ms - 1) - latest_ms) / hour_ms);
    const trailing_hours = quiet_hours > 0 && quiet_hours < length / 2 ? quiet_hours : 0;
    covered_from_ms = latest_ms + (trailing_hours - length + 1) * hour_ms;
    const starts = Array.from({ length }, (_, index) => covered_from_ms + index * hour_ms);
    stretches.push(starts.map((starts_ms) => ({ starts_ms, sales_minor: sales.get(starts_ms) ?? 0 })));
  }
  return stretches;
}

/** The latest stretch that isn't wholly in the future, where only a wrong clock puts sales. */
export function currentStretch(stretches: SalesHour[][], now_ms: number): number {
  return Math.max(
    stretches.findIndex(([first]) => first.starts_ms <= now_ms),
    0,
  );
}
