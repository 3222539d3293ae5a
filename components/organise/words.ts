import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";

import type { Money } from "@/hooks/use-money";

/** "1 sale", "1,200 sales". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** "3 Jul 21:04". */
export function dayAndTimeOf(at: string | number): string {
  return format(at, "d MMM HH:mm");
}

/** "21:04" today, and with its day otherwise. */
export function timeOf(at: string | number): string {
  return isToday(at) ? format(at, "HH:mm") : dayAndTimeOf(at);
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "12 sales · €4.50 in conflict". */
export function salesLine(
  { sales_count, conflict_minor }: { sales_count: number; conflict_minor: number },
  money: Money,
): string {
  return dotted(counted(sales_count, "sale"), conflict_minor !== 0 && `${money(conflict_minor)} in conflict`);
}
