import { and, eq, getTableColumns, gt, inArray, sql } from "drizzle-orm";

import { menuItems } from "@/drizzle/schema/stall-work";
import { stalls } from "@/drizzle/schema/stalls";
import { laterEdit } from "@/shared/menu-edits";
import type { MenuItem } from "@/shared/schemas/stall-work";

import type { Database } from "../db/database";
import { termsAt, type Uploader, wasRemovedAt } from "../ledger/authority";
import { type Outcome, type Refusal, refused } from "../ledger/outcomes";
import { nextChange } from "../sync/changes";
import { storeVersions } from "./versions";

const { change_number: _change_number, ...itemColumns } = getTableColumns(menuItems);

const editedColumns = Object.fromEntries(
  Object.keys(getTableColumns(menuItems)).map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
);

export function menuEditFault(edit: MenuItem, { memberships }: Uploader): Refusal | null {
  const terms = termsAt(memberships, edit.stall_id);
  if (terms.length === 0) return refused(403, "stall_id: you are not a vendor at this stall");
  if (wasRemovedAt(terms, edit.updated_at))
    return refused(403, "You had left this stall when the menu was edited");
  return null;
}

export function storeMenuEdits(db: Database, event_id: string, edits: MenuItem[]): Promise<Outcome[]> {
  return storeVersions<MenuItem>(db, event_id, edits, {
    load: (tx, ids) => tx.orm.select(itemColumns).from(menuItems).where(inArray(menuItems.id, ids)),
    choose: laterEdit,
    async save(tx, event_id, items) {
      const change_number = await nextChange(tx, event_id);
      await tx.orm
        .insert(menuItems)
        .values(items.map((item) => ({ ...item, change_number })))
        .onConflictDoUpdate({ target: menuItems.id, set: editedColumns });
    },
  });
}

export function menuChanges(db: Database, event_id: string, since_number: number): Promise<MenuItem[]> {
  return db.orm
    .select(itemColumns)
    .from(menuItems)
    .innerJoin(stalls, eq(stalls.id, menuItems.stall_id))
    .where(and(eq(stalls.event_id, event_id), gt(menuItems.change_number, since_number)))
    .orderBy(stalls.position, menuItems.position, menuItems.id);
}
