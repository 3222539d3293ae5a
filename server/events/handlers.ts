import { randomBytes } from "node:crypto";

import { and, desc, eq, inArray } from "drizzle-orm";

import { events } from "@/drizzle/schema/events";
import { memberships } from "@/drizzle/schema/memberships";
import { stalls } from "@/drizzle/schema/stalls";

import { ensureUser } from "../auth/users";
import { notFound } from "../http/errors";
import type { Handlers } from "../http/handler";
import { acceptInvitations, activeMembershipsOf } from "../people/memberships";
import { eventColumns } from "./events";
import { addStall, stallColumns, stallsOf } from "./stalls";

export const eventHandlers: Handlers<
  "listEvents" | "createEvent" | "setEventStatus" | "listStalls" | "createStall" | "renameStall"
> = {
  async listEvents({ db, caller }) {
    await acceptInvitations(db, caller.user_id);
    const own = await activeMembershipsOf(db, caller.user_id);
    const event_ids = own.map(({ event_id }) => event_id);
    const found = await db.orm
      .select(eventColumns)
      .from(events)
      .where(inArray(events.id, event_ids))
      .orderBy(desc(events.starts_at), events.name, events.id);
    return {
      events: found.map((event) => ({
        ...event,
        memberships: own.filter(({ event_id }) => event_id === event.id),
      })),
    };
  },

  createEvent: ({ db, clock, secret, caller, input }) =>
    db.transaction(async (tx) => {
      const [event] = await tx.orm
        .insert(events)
        .values({ ...input, card_key: randomBytes(32).toString("hex") })
        .returning(eventColumns);
      const user = await ensureUser(tx, secret, caller.email);
      await tx.orm.insert(memberships).values({
        event_id: event.id,
        user_id: user.id,
        invited_email: user.email,
        role: "admin",
        status: "active",
        invited_at: clock().toISOString(),
      });
      return event;
    }),

  async setEventStatus({ db, input }) {
    const [event] = await db.orm
      .update(events)
      .set({ status: input.status, close_policy: input.status === "closed" ? input.close_policy : null })
      .where(eq(events.id, input.event_id))
      .returning(eventColumns);
    return event;
  },

  listStalls: async ({ db, input }) => ({ stalls: await stallsOf(db, input.event_id) }),

  createStall: ({ db, input }) => addStall(db, input),

  async renameStall({ db, input: { event_id, stall_id, name } }) {
    const [stall] = await db.orm
      .update(stalls)
      .set({ name })
      .where(and(eq(stalls.id, stall_id), eq(stalls.event_id, event_id)))
      .returning(stallColumns);
    if (!stall) throw notFound("stall_id: this event has no such stall");
    return stall;
  },
};
