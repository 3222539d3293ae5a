import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";

import { placeOf, roleIcons } from "../events/roles";
import { SyncQueueRow } from "../sync-queue/sync-queue-row";
import { IconButton } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { Sheet } from "../ui/sheet";

/** For the header of each role's screens: the user's other roles here, the Sync queue, and the Event picker. */
export function WorkplaceButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="swap-horizontal" label="Switch event or role" onPress={() => setOpen(true)} />
      {open && <WorkplaceSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function WorkplaceSheet({ onClose }: { onClose(): void }): ReactNode {
  const { session } = usePhone();
  const { event, role, stall } = useWorkplace();
  const listed = useStore(session.state, ({ events }) => events?.find(({ id }) => id === event.id));
  const others = listed?.memberships.filter(({ stall_id }) => stall_id !== (stall?.id ?? null)) ?? [];

  return (
    <Sheet title={event.name} subtitle={placeOf({ role, stall_name: stall?.name ?? null })} onClose={onClose}>
      {others.map((membership) => (
        <ListRow
          key={membership.id}
          icon={roleIcons[membership.role]}
          title={placeOf(membership)}
          subtitle="Switch to this role"
          onPress={() => session.enter(event.id, membership.role, membership.stall_id).then(onClose)}
        />
      ))}
      <SyncQueueRow
        onPress={() => {
          onClose();
          router.push("/sync-queue");
        }}
      />
      <ListRow
        icon="calendar-multiple"
        tone="muted"
        title="All events"
        subtitle="Choose another event, or sign out"
        onPress={() => session.leave()}
      />
    </Sheet>
  );
}
