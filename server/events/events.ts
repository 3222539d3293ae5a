import { eq, getTableColumns } from "drizzle-orm";

import { events } from "@/drizzle/schema/events";
import type { Event } from "@/shared/schemas/events";

import type { Database } from "../db/database";

const { card_key: _card_key, ...shownColumns } = getTableColumns(events);

/** An event as the API shows it, which is without its card key. */
export const eventColumns = shownColumns;

/** For an event that is known to exist, as it does once a route's access rule is met. */
export async function getEvent(db: Database, event_id: string): Promise<Event> {
  const [event] = await db.orm.select(eventColumns).from(events).where(eq(events.id, event_id));
  return event;
}
