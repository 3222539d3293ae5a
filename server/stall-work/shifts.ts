import { and, eq, inArray, sql } from "drizzle-orm";

import { events } from "@/drizzle/schema/events";
import { shifts } from "@/drizzle/schema/stall-work";
import type { Shift } from "@/shared/schemas/stall-work";

import type { Database } from "../db/database";
import { termsAt, type Uploader } from "../ledger/authority";
import { type Outcome, type Refusal, refused } from "../ledger/outcomes";
import { storeVersions } from "./versions";

export function shiftFault(shift: Shift, { user_id, memberships }: Uploader): Refusal | null {
  if (shift.vendor_user_id !== user_id)
    return refused(403, "vendor_user_id: a shift must be uploaded by its vendor");
  if (termsAt(memberships, shift.stall_id).length > 0) return null;
  return refused(403, "stall_id: you are not a vendor at this stall");
}

/** Closed beats open, then the later closing time wins, and the note breaks a tie. */
function laterVersion(a: Shift, b: Shift): Shift | null {
  if (a.vendor_user_id !== b.vendor_user_id || a.device_id !== b.device_id || a.opened_at !== b.opened_at)
    return null;
  const rank = ({ closed_at, note }: Shift): string => `${closed_at ?? ""} ${note}`;
  return rank(a) >= rank(b) ? a : b;
}

export function storeShifts(db: Database, event_id: string, uploads: Shift[]): Promise<Outcome[]> {
  return storeVersions<Shift>(db, event_id, uploads, {
    load: (tx, ids) => tx.orm.select().from(shifts).where(inArray(shifts.id, ids)),
    choose: laterVersion,
    async save(tx, event_id, changed) {
      await tx.orm
        .insert(shifts)
        .values(changed)
        .onConflictDoUpdate({
          target: shifts.id,
          set: { closed_at: sql`excluded.closed_at`, note: sql`excluded.note` },
        });
      await tx.orm
        .update(events)
        .set({ status: "live" })
        .where(and(eq(events.id, event_id), eq(events.status, "draft")));
    },
  });
}
