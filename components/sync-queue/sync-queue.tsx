import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useOnline, usePhone } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { List } from "../ui/list";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { QueueLineRow } from "./queue-line-row";
import { queueLines, summaryOf } from "./queue-lines";

export function SyncQueue({ asTab }: { asTab?: boolean }): ReactNode {
  const { outbox, sync } = usePhone();
  // This screen renders only when the counts change, so the walk over the outbox needs no memo.
  const counts = useStore(outbox.state);

  return (
    <Screen
      title="Sync queue"
      subtitle={summaryOf(counts)}
      leave={asTab ? undefined : "back"}
      scroll={false}
      footer={<Button icon="refresh" label="Retry now" onPress={() => sync.retry()} />}
    >
      <List
        items={queueLines(outbox)}
        keyOf={(line) => line.key}
        renderItem={(line) => <QueueLineRow line={line} />}
        header={<SyncStatus />}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title="Everything is synced"
            message="Sales made without a signal wait here until the server has them."
          />
        }
      />
    </Screen>
  );
}

function SyncStatus(): ReactNode {
  const online = useOnline();
  const problem = useStore(usePhone().sync.state, (state) => state.problem);
  if (online) return problem && <Banner tone="warning" title={problem} />;
  return (
    <Banner
      tone="muted"
      icon="cloud-off-outline"
      title="Offline"
      message={
        problem ?? "Records are kept on this phone, and are sent as soon as the server can be reached."
      }
    />
  );
}
