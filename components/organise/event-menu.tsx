import { router } from "expo-router";
import type { ReactNode } from "react";

import { useLive } from "@/hooks/use-live";
import { useWorkplace } from "@/hooks/use-phone";

import { TabActions } from "./tab-actions";
import { SyncQueueRow } from "../sync-queue/sync-queue-row";
import { Badge } from "../ui/badge";
import { Section } from "../ui/card";
import { ListRow } from "../ui/list-row";
import { Screen } from "../ui/screen";
import { statusWords } from "./event-status";
import { counted, dotted } from "./words";

export function EventMenu(): ReactNode {
  const { event } = useWorkplace();
  const open_findings = useLive("books", {}).data?.open_findings ?? 0;
  const closed = event.status === "closed";
  return (
    <Screen title="Event" subtitle={dotted(event.name, statusWords[event.status])} actions={<TabActions />}>
      <ListRow
        icon="storefront-outline"
        title="Stalls and vendors"
        subtitle="Add stalls, invite people, see shifts"
        onPress={() => router.push("/desk/stalls")}
      />
      <ListRow
        icon="scale-balance"
        tone={open_findings > 0 ? "warning" : "primary"}
        title="Reconciliation"
        subtitle="The books, the tills and conflicts"
        onPress={() => router.push("/desk/reconciliation")}
      >
        {open_findings > 0 && <Badge tone="warning" label={`${counted(open_findings, "card")} to review`} />}
      </ListRow>
      <ListRow
        icon="flag-checkered"
        title="Close event"
        subtitle={closed ? "Closed. Refund cards, or reopen" : "Refund or carry over what is left"}
        onPress={() => router.push("/desk/close")}
      />
      <Section title="This phone">
        <ListRow
          icon="nfc-search-variant"
          tone="info"
          title="Tag check"
          subtitle="Try a spare tag before you buy in bulk"
          onPress={() => router.push("/desk/tag-check")}
        />
        <SyncQueueRow onPress={() => router.push("/sync-queue")} />
      </Section>
    </Screen>
  );
}
