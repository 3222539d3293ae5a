import { router } from "expo-router";
import type { ReactNode } from "react";

import { useEventStatus } from "@/hooks/use-event-status";
import { useOnline, useWorkplace } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

export const statusWords = { draft: "Draft", live: "Live", closed: "Closed" };

/** Nothing while the event is live. */
export function EventStatusBanner(): ReactNode {
  const { status } = useWorkplace().event;
  const setStatus = useEventStatus();
  const online = useOnline();
  if (status === "live") return null;
  return status === "draft" ? (
    <Banner
      icon="pencil-outline"
      title="This event is a draft"
      message="It goes live when you say so, or when the first shift opens."
      action={
        <Button
          size="small"
          label="Go live"
          needsConnection={!online}
          onPress={() => setStatus({ status: "live" })}
        />
      }
    />
  ) : (
    <Banner
      tone="muted"
      icon="lock-outline"
      title="This event is closed"
      message="Cards can be refunded, but not linked, topped up or charged."
      action={
        <Button
          size="small"
          variant="secondary"
          label="Refunds and reopening"
          onPress={() => router.push("/desk/close")}
        />
      }
    />
  );
}
