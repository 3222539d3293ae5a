import type { ReactNode } from "react";

import { useMoney } from "@/hooks/use-money";
import type { Dashboard } from "@/shared/schemas/reports";

import { salesLine } from "../organise/words";
import { FigureCard, FigureGrid } from "../ui/figure-card";

const trend_hours = 12;

/** Rounded down, so that 100% means that nothing was declined. */
function percent(rate: number): string {
  return `${Math.floor(rate * 1000 + 1e-6) / 10}%`;
}

export function Figures({ figures }: { figures: Dashboard }): ReactNode {
  const money = useMoney();
  const { success_rate } = figures;
  return (
    <FigureGrid>
      <FigureCard
        label="Total sales"
        value={money(figures.sales_minor)}
        caption={salesLine(figures, money)}
        icon="chart-line"
        gradient="green"
        trend={figures.sales_by_hour.slice(-trend_hours).map(({ sales_minor }) => sales_minor)}
      />
      <FigureCard
        label="Top-ups"
        value={money(figures.topups_minor)}
        caption="Cash and terminal"
        icon="cash-plus"
        gradient="blue"
      />
      <FigureCard
        label="Outstanding balance"
        value={money(figures.outstanding_minor)}
        caption="Still on cards"
        icon="credit-card-wireless-outline"
        gradient="orange"
      />
      <FigureCard
        label="Active vendors"
        value={figures.active_vendors.toLocaleString("en")}
        caption="In the last 15 minutes"
        icon="storefront-outline"
        gradient="purple"
      />
      <FigureCard
        label="Success rate"
        value={success_rate === null ? "–" : percent(success_rate)}
        caption={success_rate === null ? "No payments yet" : "Of payments tried"}
        icon="check-decagram-outline"
        gradient="teal"
      />
    </FigureGrid>
  );
}
