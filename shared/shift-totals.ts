import type { ShiftTotals } from "./schemas/stall-work";
import type { CardWrite } from "./schemas/transactions";

const topItemCount = 5;

type Counted = Pick<CardWrite, "type" | "amount_minor" | "items" | "reverses_id">;

export function isUndo(record: Omit<Counted, "items">): boolean {
  return record.type === "adjustment" && record.reverses_id !== null && record.amount_minor > 0;
}

/** Totals of a shift's confirmed records. An undo carries its sale's items, and takes them off again. */
export function totalsOf(records: Iterable<Counted>): ShiftTotals {
  const items = new Map<string, ShiftTotals["top_items"][number]>();
  let sales_count = 0;
  let sales_minor = 0;
  for (const record of records) {
    if (record.type !== "payment" && !isUndo(record)) continue;
    const sign = record.type === "payment" ? 1 : -1;
    sales_count += sign;
    sales_minor -= record.amount_minor;
    for (const { name, qty, price_minor } of record.items) {
      const item = items.get(name) ?? { name, qty: 0, sales_minor: 0 };
      item.qty += sign * qty;
      item.sales_minor += sign * qty * price_minor;
      items.set(name, item);
    }
  }
  const top_items = [...items.values()]
    .filter(({ qty }) => qty > 0)
    .sort((a, b) => b.qty - a.qty || b.sales_minor - a.sales_minor || (a.name < b.name ? -1 : 1))
    .slice(0, topItemCount);
  return { sales_count, sales_minor, top_items };
}
