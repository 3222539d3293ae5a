import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsTablet } from "@/hooks/use-is-tablet";
import { useDashboard } from "@/hooks/use-live";
import { useWorkplace } from "@/hooks/use-phone";

import { EventStatusBanner, statusWords } from "../organise/event-status";
import { LastUpdated } from "../organise/last-updated";
import { dotted } from "../organise/words";
import { TabActions } from "../organise/tab-actions";
import { QueryView } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { Figures } from "./figures";
import { NextSteps } from "./next-steps";
import { SalesGraph } from "./sales-graph";
import { StallSales } from "./stall-sales";

export function Dashboard(): ReactNode {
  const { event } = useWorkplace();
  const query = useDashboard();
  const wide = useIsTablet();
  return (
    <Screen
      title="Dashboard"
      subtitle={dotted(event.name, statusWords[event.status])}
      actions={<TabActions />}
      width="wide"
    >
      <LastUpdated query={query} />
      <EventStatusBanner />
      <QueryView query={query}>
        {(figures) => {
          const selling = figures.sales_by_hour.length > 0;
          return (
            <>
              {!selling && event.status !== "closed" && (
                <NextSteps has_stalls={figures.sales_by_stall.length > 0} />
              )}
              <Figures figures={figures} />
              {selling && (
                <View className={wide ? "flex-row gap-4" : "gap-3"}>
                  <View className={wide ? "flex-[3]" : undefined}>
                    <SalesGraph figures={figures} now_ms={query.dataUpdatedAt} />
                  </View>
                  <View className={wide ? "flex-[2]" : undefined}>
                    <StallSales stalls={figures.sales_by_stall} />
                  </View>
                </View>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
