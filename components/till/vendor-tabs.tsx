import { useKeepAwake } from "expo-keep-awake";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";
import { useHeldReader } from "@/hooks/use-tap";

import { tab, useTabBar } from "../ui/tab-bar";

export function VendorTabs(): ReactNode {
  const unsent = useStore(
    usePhone().outbox.state,
    ({ pending, failed, damaged }) => pending + failed + damaged,
  );
  // A browser may have refused to stay awake, and then objects to being let go.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHeldReader();
  return (
    <Tabs {...useTabBar()}>
      <Tabs.Screen name="index" options={tab("POS", "storefront-outline")} />
      <Tabs.Screen name="menu" options={tab("Menu", "silverware-fork-knife")} />
      <Tabs.Screen name="shift" options={tab("Shift", "clock-outline")} />
      <Tabs.Screen name="queue" options={tab("Sync queue", "cloud-sync-outline", unsent)} />
    </Tabs>
  );
}
