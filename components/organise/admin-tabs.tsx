import { Tabs } from "expo-router";
import type { ReactNode } from "react";

import { useLive } from "@/hooks/use-live";

import { tab, useTabBar } from "../ui/tab-bar";

/** Five equal shares of a phone would cut the longer names short. */
const tabBarItemStyle = { flex: 0, flexGrow: 1, flexBasis: "auto", minWidth: 52 } as const;

export function AdminTabs(): ReactNode {
  const open_findings = useLive("books", {}).data?.open_findings;
  const bar = useTabBar();
  return (
    <Tabs {...bar} screenOptions={{ ...bar.screenOptions, tabBarItemStyle }}>
      <Tabs.Screen name="index" options={tab("Dashboard", "view-dashboard-outline")} />
      <Tabs.Screen name="cards" options={tab("Cards", "credit-card-wireless-outline")} />
      <Tabs.Screen name="top-up" options={tab("Top-up", "cash-plus")} />
      <Tabs.Screen name="transactions" options={tab("Transactions", "format-list-bulleted")} />
      <Tabs.Screen name="event" options={tab("Event", "calendar-star", open_findings)} />
    </Tabs>
  );
}
