import type { EventStatusChange } from "@/shared/schemas/events";

import { useChange } from "./use-api";
import { usePhone, useWorkplace } from "./use-phone";

/** Resolves once this phone has pulled the change, so that its screens already show it. */
export function useEventStatus(): (change: EventStatusChange) => Promise<void> {
  const { api, sync } = usePhone();
  const event_id = useWorkplace().event.id;
  return useChange(async (change: EventStatusChange) => {
    await api("setEventStatus", { event_id, ...change });
    await sync.now();
  }).mutateAsync;
}
