import { Tabs } from "expo-router";
import type { ReactNode } from "react";

import { useLive } from "@/hooks/use-live";

import { tab, useTabBar } from "../ui/tab-bar";

export function AdminTabs(): ReactNode {
  const open_findings = useLive("books", {}).data?.open_findings;
  return (
    <Tabs {...useTabBar()}>
      <Tabs.Screen name="index" options={tab("Dashboard", "view-dashboard-outline")} />
      <Tabs.Screen name="cards" options={tab("Cards", "credit-card-wireless-outline")} />
      <Tabs.Screen name="top-up" options={tab("Top-up", "cash-plus")} />
      <Tabs.Screen name="transactions" options={tab("Transactions", "format-list-bulleted")} />
      <Tabs.Screen name="event" options={tab("Event", "calendar-star", open_findings)} />
    </Tabs>
  );
}
