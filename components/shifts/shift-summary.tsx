import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";

import { useMoney } from "@/hooks/use-money";
import type { LocalShift } from "@/lib/till/shifts";
import type { Shift } from "@/shared/schemas/stall-work";

import { Card, Fact, Section } from "../ui/card";
import { FigureCard, FigureGrid } from "../ui/figure-card";
import { Text } from "../ui/text";

/** The phone's own summary, or the server's, which also names the vendor. */
export type SummedShift = LocalShift & { vendor_email?: string | null };

/** "Sat 3 Jul, 18:00–23:30". */
export function shiftHours({ opened_at, closed_at }: Shift): string {
  const day = format(opened_at, "EEE d MMM");
  const from = format(opened_at, "HH:mm");
  if (!closed_at) return `${day}, from ${from}`;
  return `${day}, ${from}–${format(closed_at, isSameDay(opened_at, closed_at) ? "HH:mm" : "EEE HH:mm")}`;
}

export function ShiftFigures({ shift }: { shift: SummedShift }): ReactNode {
  const money = useMoney();
  return (
    <>
      <FigureGrid>
        <FigureCard gradient="green" icon="cash-multiple" label="Total" value={money(shift.sales_minor)} />
        <FigureCard
          gradient="blue"
          icon="receipt-text-outline"
          label="Sales"
          value={shift.sales_count.toLocaleString("en")}
        />
      </FigureGrid>
      {shift.note ? <Text tone="muted">Note: {shift.note}</Text> : null}
      {shift.top_items.length > 0 && (
        <Section title="Top items">
          <Card>
            {shift.top_items.map(({ name, qty, sales_minor }) => (
              <Fact key={name} label={`${qty} × ${name}`} value={money(sales_minor)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
