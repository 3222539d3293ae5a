import type { Event, EventWithMemberships, Membership, Role } from "@/shared/schemas/events";

import { isBusy, isRefusal, Unreachable } from "../api/errors";
import type { EventCopies } from "../replica/event-copies";
import type { Account } from "./account";
import { pullPages } from "./pull-pages";
import type { ServerClock } from "./server-clock";
import type { SessionStore, Workplace } from "./session-store";

export interface Workplaces {
  refreshEvents(): Promise<void>;
  /** Pulls first. Offline it succeeds only if this phone already has the event's key. */
  enter(event_id: string, role: Role, stall_id: string | null): Promise<void>;
  leave(): Promise<void>;
  /** Pulls the workplace's event, if there is one. Resolves true if the server sent everything afresh. */
  pull(): Promise<boolean>;
}

interface Parts {
  account: Account;
  store: SessionStore;
  serverClock: ServerClock;
  copies: EventCopies;
}

/** Where the signed-in user works, kept level with the server's memberships. */
export async function openWorkplaces({ account, store, serverClock, copies }: Parts): Promise<Workplaces> {
  const state = store.state.getState;

  /** The server's word on one event. Null means that the user has no part in it. */
  function learnEvent(event_id: string, event: EventWithMemberships | null): Promise<void> {
    const { events, workplace } = state();
    const changes = { events: events && withEvent(events, event_id, event) };
    if (workplace?.event.id !== event_id) return store.change(changes);
    const now = event && workplaceAt(event, workplace.role, workplace.stall?.id ?? null);
    return store.change({ ...changes, workplace: now, ...(now ? {} : { notice: removalNotice(workplace) }) });
  }

  async function pullEvent(event_id: string): Promise<{ event: EventWithMemberships; full: boolean }> {
    const { user } = state();
    const copy = await copies.open(event_id);
    const { since, apply } = copy.beginPull();
    const reply = await pullPages(since, (page) =>
      serverClock.learnFrom(() => account.api("pull", { event_id, ...page })),
    ).catch(async (failure: unknown) => {
      if (isRefusal(failure, 403) && state().user === user) {
        await Promise.all([learnEvent(event_id, null), copies.forget((id) => id === event_id)]);
      }
      throw failure;
    });
    if (state().user !== user) throw new Error("Sign in again");

    const event = { ...reply.event, memberships: reply.memberships };
    if (apply(reply)) await Promise.all([learnEvent(event_id, event), copies.save(copy)]);
    return { event, full: reply.full };
  }

  async function eventOffline(event_id: string, failure: unknown): Promise<EventWithMemberships> {
    const event = state().events?.find(({ id }) => id === event_id);
    const may_retry = failure instanceof Unreachable || isBusy(failure);
    if (may_retry && event && copies.get(event_id)?.key) return event;
    throw failure;
  }

  const { workplace: last } = state();
  if (last && !(await copies.open(last.event.id)).key) await store.change({ workplace: null });

  return {
    async refreshEvents() {
      const { user, events: before } = state();
      const { events } = await account.api("listEvents", {});
      if (state().user !== user) return;
      await store.change({ events });
      // The workplace's event is left to its pull, which can't be older than the choice of it.
      await copies.forget(
        (event_id) =>
          event_id !== state().workplace?.event.id &&
          Boolean(before?.some(({ id }) => id === event_id)) &&
          !events.some(({ id }) => id === event_id),
      );
    },
    async enter(event_id, role, stall_id) {
      const event = await pullEvent(event_id).then(
        (pulled) => pulled.event,
        (failure: unknown) => eventOffline(event_id, failure),
      );
      const workplace = workplaceAt(event, role, stall_id);
      if (!workplace || !state().user) throw new Error("You no longer have that role. Ask your organiser.");
      await store.change({ workplace, notice: null });
    },
    leave: () => store.change({ workplace: null }),
    async pull() {
      const { workplace } = state();
      return workplace !== null && (await pullEvent(workplace.event.id)).full;
    },
  };
}

function withEvent(
  events: EventWithMemberships[],
  event_id: string,
  event: EventWithMemberships | null,
): EventWithMemberships[] {
  if (!event) return events.filter(({ id }) => id !== event_id);
  if (!events.some(({ id }) => id === event_id)) return [event, ...events];
  return events.map((known) => (known.id === event_id ? event : known));
}

function workplaceAt(
  { memberships, ...event }: Event & { memberships: Membership[] },
  role: Role,
  stall_id: string | null,
): Workplace | null {
  const membership = memberships.find(
    (each) => each.status === "active" && each.role === role && each.stall_id === stall_id,
  );
  if (!membership) return null;
  return { event, role, stall: stall_id ? { id: stall_id, name: membership.stall_name ?? "" } : null };
}

function removalNotice({ event, stall }: Workplace): string {
  const place = stall ? `${stall.name} at ${event.name}` : event.name;
  return `You were removed from ${place}. Records on this phone are still sent.`;
}
