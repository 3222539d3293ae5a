import { useCallback } from "react";

import { formatMoney } from "@/shared/money";

import { useWorkplace } from "./use-phone";

export type Money = (amount_minor: number) => string;

/** Writes amounts in the event's currency. */
export function useMoney(): Money {
  const { currency } = useWorkplace().event;
  return useCallback((amount_minor) => formatMoney(amount_minor, currency), [currency]);
}
