import { and, eq, ne, type SQL } from "drizzle-orm";

import { memberships } from "@/drizzle/schema/memberships";
import { stalls } from "@/drizzle/schema/stalls";
import type { Membership } from "@/shared/schemas/events";

import type { Database } from "../db/database";

function findMemberships(db: Database, ...conditions: (SQL | undefined)[]): Promise<Membership[]> {
  const { id, event_id, user_id, role, stall_id, invited_email, status } = memberships;
  return db.orm
    .select({ id, event_id, user_id, role, stall_id, stall_name: stalls.name, invited_email, status })
    .from(memberships)
    .leftJoin(stalls, eq(stalls.id, stall_id))
    .where(and(...conditions))
    .orderBy(memberships.position);
}

/** In one event, or in all. */
export function activeMembershipsOf(db: Database, user_id: string, event_id?: string): Promise<Membership[]> {
  return findMemberships(
    db,
    eq(memberships.user_id, user_id),
    eq(memberships.status, "active"),
    event_id ? eq(memberships.event_id, event_id) : undefined,
  );
}

/** Invited and active memberships: everyone's, or one user's. */
export function membersOf(db: Database, event_id: string, user_id?: string): Promise<Membership[]> {
  return findMemberships(
    db,
    eq(memberships.event_id, event_id),
    ne(memberships.status, "removed"),
    user_id ? eq(memberships.user_id, user_id) : undefined,
  );
}

export async function acceptInvitations(db: Database, user_id: string): Promise<void> {
  await db.orm
    .update(memberships)
    .set({ status: "active" })
    .where(and(eq(memberships.user_id, user_id), eq(memberships.status, "invited")));
}
