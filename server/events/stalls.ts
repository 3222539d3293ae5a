import { eq } from "drizzle-orm";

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
