import { sql } from "drizzle-orm";
import { check, index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { events } from "./events";
import { stalls } from "./stalls";

export const memberRole = pgEnum("member_role", ["admin", "vendor"]);

export const membershipStatus = pgEnum("membership_status", ["invited", "active", "removed"]);

/** A removed row stays, and a later invitation is a new row, so the times without authority stay known. */
export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey().defaultRandom(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    user_id: text().notNull(),
    role: memberRole().notNull(),
    stall_id: uuid().references(() => stalls.id),
    invited_email: text().notNull(),
    status: membershipStatus().notNull(),
    invited_at: instant().notNull(),
    removed_at: instant(),
    /** The order in which people were invited. */
    position: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [
    index("memberships_by_user").on(table.user_id, table.event_id),
    index("memberships_by_event").on(table.event_id),
    check("vendors_have_a_stall", sql`(${table.role} = 'vendor') = (${table.stall_id} is not null)`),
    check("removals_have_a_time", sql`(${table.status} = 'removed') = (${table.removed_at} is not null)`),
  ],
);
