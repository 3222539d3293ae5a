import { and, eq, sql } from "drizzle-orm";

import { events } from "@/drizzle/schema/events";
import { memberships } from "@/drizzle/schema/memberships";
import { limits } from "@/shared/limits";
import type { Membership } from "@/shared/schemas/events";

import { spendQuotas } from "../auth/quotas";
import { ensureUser } from "../auth/users";
import type { Database } from "../db/database";
import { getEvent } from "../events/events";
import { stallsOf } from "../events/stalls";
import { conflict, notFound } from "../http/errors";
import type { Context, Handlers } from "../http/handler";
import { membersOf } from "./memberships";

/** Changes to an event's people take turns, so that two admins can't remove each other at once. */
async function lockPeople(tx: Database, event_id: string): Promise<void> {
  await tx.orm.select({ id: events.id }).from(events).where(eq(events.id, event_id)).for("no key update");
}

async function addMember(
  tx: Database,
  { clock, secret, caller, input }: Context<"invite">,
): Promise<{ membership: Membership; added: boolean }> {
  const { event_id, invited_email, role, stall_id } = input;
  await lockPeople(tx, event_id);
  const stall = (await stallsOf(tx, event_id)).find(({ id }) => id === stall_id);
  if (stall_id && !stall) throw notFound("stall_id: this event has no such stall");

  const { id: user_id } = await ensureUser(tx, secret, invited_email);
  const held = (await membersOf(tx, event_id, user_id)).find((member) => member.stall_id === stall_id);
  if (held) return { membership: held, added: false };

  const allowed = limits.invitations_per_user_per_day;
  await spendQuotas(
    tx,
    [{ what: "invitations", subject: caller.user_id, allowed, window_minutes: 24 * 60 }],
    clock(),
  );
  const status = user_id === caller.user_id ? "active" : "invited";
  const member = { event_id, user_id, role, stall_id, invited_email, status } as const;
  const [{ id }] = await tx.orm
    .insert(memberships)
    .values({ ...member, invited_at: clock().toISOString() })
    .returning();
  return { membership: { id, ...member, stall_name: stall?.name ?? null }, added: true };
}

export const peopleHandlers: Handlers<"listMemberships" | "invite" | "removeMembership"> = {
  listMemberships: async ({ db, input }) => ({ memberships: await membersOf(db, input.event_id) }),

  async invite(context) {
    const { db, mailer, log, caller } = context;
    const { membership, added } = await db.transaction((tx) => addMember(tx, context));
    if (added && membership.status === "invited") {
      const { event_id, invited_email: email, stall_name } = membership;
      const { name: event_name } = await getEvent(db, event_id);
      // The invitation holds without its mail, so the admin isn't kept waiting for the mail server.
      mailer
        .sendInvitation({ email, inviter_email: caller.email, event_name, stall_name })
        .catch((err: unknown) =>
          log.error({ err, membership_id: membership.id }, "An invitation could not be mailed"),
        );
    }
    return membership;
  },

  removeMembership: ({ db, clock, input: { event_id, membership_id } }) =>
    db.transaction(async (tx) => {
      await lockPeople(tx, event_id);
      const admins = (await membersOf(tx, event_id)).filter(
        ({ role, status }) => role === "admin" && status === "active",
      );
      if (admins.length === 1 && admins[0].id === membership_id) {
        throw conflict("The last admin can't be removed. Another admin must sign in first", "last_admin");
      }
      const removed = await tx.orm
        .update(memberships)
        .set({
          status: "removed",
          removed_at: sql`coalesce(${memberships.removed_at}, ${clock().toISOString()})`,
        })
        .where(and(eq(memberships.id, membership_id), eq(memberships.event_id, event_id)))
        .returning();
      if (removed.length === 0) throw notFound("membership_id: this event has no such member");
    }),
};
