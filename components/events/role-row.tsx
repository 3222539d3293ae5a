import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import type { ReactNode } from "react";

import { usePhone } from "@/hooks/use-phone";
import type { Event, Membership } from "@/shared/schemas/events";

import { statusWords } from "../organise/event-status";
import { Badge } from "../ui/badge";
import { ListRow } from "../ui/list-row";
import { placeOf, roleIcons } from "./roles";

function daysOf({ starts_at, ends_at }: Event): string {
  const last = format(ends_at, "d MMM yyyy");
  if (isSameDay(starts_at, ends_at)) return last;
  return `${format(starts_at, isSameYear(starts_at, ends_at) ? "d MMM" : "d MMM yyyy")} – ${last}`;
}

export function RoleRow({ event, membership }: { event: Event; membership: Membership }): ReactNode {
  const { session } = usePhone();
  const tone = event.status === "closed" ? "muted" : "primary";
  return (
    <ListRow
      icon={roleIcons[membership.role]}
      tone={tone}
      title={event.name}
      subtitle={daysOf(event)}
      onPress={() => session.enter(event.id, membership.role, membership.stall_id)}
    >
      <Badge tone={tone} label={placeOf(membership)} />
      {event.practice && <Badge tone="info" label="Practice" />}
      {event.status !== "live" && <Badge label={statusWords[event.status]} />}
    </ListRow>
  );
}
