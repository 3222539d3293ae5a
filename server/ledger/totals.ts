import { flowsOf, noFlows } from "@/shared/reconcile/flows";
import { type CardState, positionOf } from "@/shared/reconcile/position";
import { addInto } from "@/shared/reconcile/sums";

import type { ChainRow, LedgerRow } from "./rows";

export const noEventTotals = {
  ...noFlows,
  conflict_minor: 0,
  taken_count: 0,
  declined_count: 0,
  on_cards_minor: 0,
  owed_minor: 0,
  waiting_for_till_minor: 0,
  copied_card_minor: 0,
  paid_after_block_minor: 0,
  mismatch_minor: 0,
  closed_without_card_minor: 0,
};
export type EventTotals = typeof noEventTotals;

export const noSales = { sales_minor: 0, sales_count: 0 };

export const noStallTotals = { ...noSales, conflict_minor: 0 };

const quarter_hour_ms = 15 * 60_000;

function sumsAt<Key, Sums>(all: Map<Key, Sums>, key: Key, none: Sums): Sums {
  if (!all.has(key)) all.set(key, { ...none });
  return all.get(key)!;
}

/** What one posting adds to an event's running totals. */
export class TotalsChange {
  private readonly event = { ...noEventTotals };
  private readonly stalls = new Map<string, typeof noStallTotals>();
  private readonly quarters = new Map<number, typeof noSales>();

  countRecord(row: LedgerRow): void {
    const declined = row.status === "declined";
    if (row.type === "payment") this.event[declined ? "declined_count" : "taken_count"] += 1;
    if (declined) return;

    const flows = flowsOf(row);
    addInto(this.event, flows);
    if (flows.sales_count === 0) return;
    const sales = { sales_minor: flows.sales_minor, sales_count: flows.sales_count };
    const at_ms = Date.parse(row.created_at_device);
    addInto(sumsAt(this.quarters, at_ms - (at_ms % quarter_hour_ms), noSales), sales);
    if (row.stall_id) addInto(sumsAt(this.stalls, row.stall_id, noStallTotals), sales);
  }

  /** Counts a row under its present status, or with −1 takes it out again. */
  countStatus(row: ChainRow, sign: 1 | -1): void {
    if (row.type !== "payment" || row.status !== "conflict") return;
    const conflict = { conflict_minor: -row.amount_minor };
    addInto(this.event, conflict, sign);
    if (row.stall_id) addInto(sumsAt(this.stalls, row.stall_id, noStallTotals), conflict, sign);
  }

  countCard(before: CardState, after: CardState): void {
    addInto(this.event, positionOf(after));
    addInto(this.event, positionOf(before), -1);
  }

  /** The rows to add to `event_totals`, `stall_totals` and `quarter_totals`. */
  rows(): [object[], object[], object[]] {
    return [
      Object.values(this.event).some(Boolean) ? [this.event] : [],
      [...this.stalls].map(([stall_id, sums]) => ({ stall_id, ...sums })),
      [...this.quarters].map(([starts_ms, sums]) => ({
        starts_at: new Date(starts_ms).toISOString(),
        ...sums,
      })),
    ];
  }
}
