import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";

import { counted } from "../organise/words";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

export function TillNotices(): ReactNode {
  const { replica, outbox } = usePhone();
  const closed = useWorkplace().event.status === "closed";
  const stale = useStore(replica.state, ({ block_list_stale }) => block_list_stale);
  const stuck = useStore(outbox.state, ({ failed, damaged }) => failed + damaged);
  return (
    <>
      {closed && (
        <Banner
          icon="lock-outline"
          title="The organiser has closed this event"
          message="You can still check balances and close your shift."
          className="mb-2"
        />
      )}
      {stale && (
        <Banner
          tone="warning"
          title="Block list is over 12 hours old"
          message="A card blocked since then can still pay here. Find a signal when you can."
          className="mb-2"
        />
      )}
      {stuck > 0 && (
        <Banner
          tone="warning"
          title={`${counted(stuck, "record")} could not be synced`}
          action={
            <Button
              variant="secondary"
              size="small"
              label="Open the Sync queue"
              onPress={() => router.navigate("/vendor/queue")}
            />
          }
          className="mb-2"
        />
      )}
    </>
  );
}
