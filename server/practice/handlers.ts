import { and, eq, inArray, lt, ne, or, type SQL } from "drizzle-orm";

import { memberships } from "@/drizzle/schema/memberships";
import { practiceWristbands } from "@/drizzle/schema/practice";
import { limits } from "@/shared/limits";

import type { Database } from "../db/database";
import { getEvent } from "../events/events";
import { conflict, forbidden } from "../http/errors";
import type { Handlers } from "../http/handler";

const { uid, event_id, label, image, version } = practiceWristbands;
const wristbandColumns = { uid, event_id, label, image, version };

async function requirePractice(db: Database, id: string): Promise<void> {
  const { practice } = await getEvent(db, id);
  if (!practice) throw forbidden("On-screen wristbands are for practice events only", "not_practice");
}

/** This event's wristbands, and those of events that the user runs, so that carry-over can be practised. */
function withinReach(db: Database, user_id: string, id: string): SQL | undefined {
  const runByUser = db.orm
    .select({ id: memberships.event_id })
    .from(memberships)
    .where(
      and(eq(memberships.user_id, user_id), eq(memberships.role, "admin"), eq(memberships.status, "active")),
    );
  return or(eq(event_id, id), inArray(event_id, runByUser));
}

export const practiceHandlers: Handlers<"listWristbands" | "saveWristband"> = {
  async listWristbands({ db, caller, input }) {
    await requirePractice(db, input.event_id);
    const wristbands = await db.orm
      .select(wristbandColumns)
      .from(practiceWristbands)
      .where(withinReach(db, caller.user_id, input.event_id))
      .orderBy(practiceWristbands.position);
    return { wristbands };
  },

  async saveWristband({ db, caller, input }) {
    await requirePractice(db, input.event_id);
    const others = await db.orm.$count(
      practiceWristbands,
      and(eq(event_id, input.event_id), ne(uid, input.uid)),
    );
    if (others >= limits.wristbands_per_event) {
      throw conflict(`A practice event holds at most ${limits.wristbands_per_event} wristbands`);
    }
    const reachable = withinReach(db, caller.user_id, input.event_id);
    await db.orm
      .insert(practiceWristbands)
      .values(input)
      .onConflictDoUpdate({ target: uid, set: input, setWhere: and(lt(version, input.version), reachable) });
    const [stored] = await db.orm
      .select(wristbandColumns)
      .from(practiceWristbands)
      .where(and(eq(uid, input.uid), reachable));
    if (!stored) throw forbidden("This wristband is now at a practice event that you don't run");
    return stored;
  },
};
