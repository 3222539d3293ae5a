import { useStore } from "zustand";

import type { LocalShift } from "@/lib/till/shifts";
import type { ShiftSummary } from "@/shared/schemas/stall-work";

import { useApiPages } from "./use-api";
import { usePhone } from "./use-phone";

interface StallShifts {
  /** The one that is open on this phone. */
  current: LocalShift | undefined;
  /** Newest first. */
  others: (LocalShift | ShiftSummary)[];
  query: ReturnType<typeof useApiPages<"listShifts">>;
}

/** The server's list with this phone's own shifts on top, since only the phone has the sales that are still pending. */
export function useStallShifts(event_id: string, stall_id: string): StallShifts {
  const { shifts } = usePhone();
  const { open } = useStore(shifts.state);
  const query = useApiPages("listShifts", { event_id, stall_id });

  const known = new Map<string, LocalShift>();
  for (const shift of [...(query.data?.pages.flatMap((page) => page.shifts) ?? []), ...shifts.onPhone()]) {
    known.set(shift.id, { ...known.get(shift.id), ...shift });
  }
  const others = [...known.values()]
    .filter(({ id }) => id !== open?.id)
    .sort((a, b) => b.opened_at.localeCompare(a.opened_at));
  return { current: open ? known.get(open.id) : undefined, others, query };
}
