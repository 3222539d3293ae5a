import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { useOnline, usePhone } from "@/hooks/use-phone";
import type { EventWithMemberships } from "@/shared/schemas/events";

import { SessionNotice } from "../shell/session-notice";
import { SyncQueueRow } from "../sync-queue/sync-queue-row";
import { Button, IconButton } from "../ui/button";
import { QueryPlaceholder } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { AccountSheet } from "./account-sheet";
import { RoleRow } from "./role-row";

/** Often enough that an invitation shows while the organiser is still standing there. */
const refresh_interval_ms = 10_000;

function openThenNewest(one: EventWithMemberships, other: EventWithMemberships): number {
  const closed = Number(one.status === "closed") - Number(other.status === "closed");
  return closed || other.starts_at.localeCompare(one.starts_at);
}

export function EventPicker(): ReactNode {
  const phone = usePhone();
  const offline = !useOnline();
  const { user, events } = useStore(phone.session.state);
  const unsent = useStore(
    phone.outbox.state,
    ({ pending, failed, damaged }) => pending + failed + damaged > 0,
  );
  const [accountOpen, setAccountOpen] = useState(false);
  const refresh = useQuery({
    queryKey: ["refreshEvents"],
    queryFn: () => phone.session.refreshEvents().then(() => null),
    refetchInterval: refresh_interval_ms,
  });

  return (
    <Screen
      title="Your events"
      subtitle={user?.email}
      width="form"
      actions={<IconButton icon="account-outline" label="Account" onPress={() => setAccountOpen(true)} />}
      footer={
        <>
          <Button
            variant="soft"
            icon="school-outline"
            label="Try a practice event"
            needsConnection={offline}
            onPress={() => phone.startPractice()}
          />
          <Button
            icon="plus"
            label="New event"
            needsConnection={offline}
            onPress={() => router.push("/new-event")}
          />
        </>
      }
    >
      <SessionNotice />
      {unsent && <SyncQueueRow onPress={() => router.push("/sync-queue")} />}
      {events === null && <QueryPlaceholder query={refresh} />}
      {events?.length === 0 && (
        <EmptyState
          icon="calendar-star"
          title="Ask your organiser for an invite"
          message="It will show up here. Or set up an event of your own, or try a practice one with on-screen wristbands."
        />
      )}
      {[...(events ?? [])]
        .sort(openThenNewest)
        .flatMap((event) =>
          event.memberships.map((membership) => (
            <RoleRow key={membership.id} event={event} membership={membership} />
          )),
        )}
      {accountOpen && <AccountSheet onClose={() => setAccountOpen(false)} />}
    </Screen>
  );
}
