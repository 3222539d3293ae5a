import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SyncQueue } from "@/components/sync-queue/sync-queue";

/** A covered tab stays mounted, where this one would walk the whole outbox at every sale. */
export default function QueueTab(): ReactNode {
  return useIsFocused() && <SyncQueue asTab />;
}
