import { eq } from "drizzle-orm";
import { v5 as uuidOf } from "uuid";

import { stalls } from "@/drizzle/schema/stalls";
import type { Stall } from "@/shared/schemas/events";

import type { Database } from "../db/database";

export const stallColumns = {
  id: stalls.id,
  event_id: stalls.event_id,
  name: stalls.name,
  active: stalls.active,
};

export function stallsOf(db: Database, event_id: string): Promise<Stall[]> {
  return db.orm
    .select(stallColumns)
    .from(stalls)
    .where(eq(stalls.event_id, event_id))
    .orderBy(stalls.position);
}

/** The id follows from the name, so a stall that a restore has lost can be added again for its tills' records. */
export async function addStall(
  db: Database,
  { event_id, name }: Pick<Stall, "event_id" | "name">,
): Promise<Stall> {
  for (let namesake = 0; ; namesake++) {
    const id = uuidOf(`${namesake} ${name.toLowerCase()}`, event_id);
    const [stall] = await db.orm
      .insert(stalls)
      .values({ id, event_id, name })
      .onConflictDoNothing()
      .returning(stallColumns);
    if (stall) return stall;
  }
}
