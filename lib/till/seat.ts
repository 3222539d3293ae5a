import type { PushList, PushLists } from "@/shared/schemas/sync";

import type { Core } from "../core";

/** A vendor at their stall. */
export interface Seat {
  event_id: string;
  stall_id: string;
  user_id: string;
}

type Content = { [List in PushList]: { list: List; body: PushLists[List] } }[PushList];

export function vendorSeat(core: Core): Seat | null {
  const { user, workplace } = core.session.state.getState();
  if (!user || !workplace?.stall) return null;
  return { event_id: workplace.event.id, stall_id: workplace.stall.id, user_id: user.id };
}

/** Calls `listener` now, and whenever another user or stall takes over the phone. */
export function onSeatChange(core: Core, listener: () => void): void {
  let seat = JSON.stringify(vendorSeat(core));
  listener();
  core.session.state.subscribe(() => {
    const previous = seat;
    seat = JSON.stringify(vendorSeat(core));
    if (seat !== previous) listener();
  });
}

export async function addAsVendor(core: Core, contentFor: (seat: Seat) => Content): Promise<void> {
  const seat = vendorSeat(core);
  if (!seat) throw new Error("Choose a stall first");
  await core.outbox.add({ event_id: seat.event_id, user_id: seat.user_id, ...contentFor(seat) });
}
