import { format, isToday } from "date-fns";

import type { Money } from "@/hooks/use-money";

/** "1 sale", "1,200 sales". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** "21:04" today, "3 Jul 21:04" on any other day. */
export function timeOf(at: string | number): string {
  return format(at, isToday(at) ? "HH:mm" : "d MMM HH:mm");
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
