import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { ListRow } from "../ui/list-row";
import { summaryOf } from "./queue-lines";

/** Leads to the Sync queue, and says what is in it. */
export function SyncQueueRow({ onPress }: { onPress(): void }): ReactNode {
  const counts = useStore(usePhone().outbox.state);
  return (
    <ListRow
      icon="cloud-sync-outline"
      tone={counts.failed + counts.damaged > 0 ? "error" : "info"}
      title="Sync queue"
      subtitle={summaryOf(counts)}
      onPress={onPress}
    />
  );
}
