import { z } from "zod";

import { id, timestamp } from "@/shared/schemas/fields";
import type { Shift, ShiftPage, ShiftTotals } from "@/shared/schemas/stall-work";
import type { CardWrite } from "@/shared/schemas/transactions";
import { totalsOf } from "@/shared/shift-totals";

import type { Database } from "../db/database";
import { forbidden } from "../http/errors";
import type { Context } from "../http/handler";
import { pageOf, readCursor } from "../http/paging";
import { termsAt } from "../ledger/authority";

type Basket = Pick<CardWrite, "type" | "amount_minor" | "items" | "reverses_id"> & { times: number };

/** Most sales repeat a few baskets, so each kind is fetched once. `offset 0` leaves the shift's index as the only way in. */
async function totalsOfShift(db: Database, event_id: string, shift: Shift): Promise<ShiftTotals> {
  const baskets = await db.query<Basket>(
    `select type, amount_minor, items::text::json, reverses_id, count(*) as times
    from (select * from transactions where shift_id = $1 offset 0) as record
    where event_id = $2 and stall_id = $3 and not unconfirmed and status <> 'declined'
    group by type, amount_minor, items::text, reverses_id`,
    [shift.id, event_id, shift.stall_id],
  );
  return totalsOf(baskets.flatMap((basket) => Array<Basket>(basket.times).fill(basket)));
}

export async function listShifts({ db, memberships, input }: Context<"listShifts">): Promise<ShiftPage> {
  const { event_id, stall_id, limit, cursor } = input;
  if (termsAt(memberships, stall_id).length === 0)
    throw forbidden("stall_id: you are not a vendor at this stall");
  const [before_at, before_id] = readCursor(cursor, z.tuple([timestamp, id])) ?? [];
  const found = await db.query<Shift & { vendor_email: string | null }>(
    `select shifts.*, users.email as vendor_email
    from shifts join stalls on stalls.id = stall_id left join users on users.id = vendor_user_id
    where stall_id = $1 and stalls.event_id = $2 and ($3::timestamptz is null or (opened_at, shifts.id) < ($3, $4))
    order by opened_at desc, shifts.id desc limit $5`,
    [stall_id, event_id, before_at, before_id, limit + 1],
  );
  const { rows, next_cursor } = pageOf(found, limit, (shift) => [shift.opened_at, shift.id]);
  const shifts: ShiftPage["shifts"] = [];
  for (const shift of rows) shifts.push({ ...shift, ...(await totalsOfShift(db, event_id, shift)) });
  return { shifts, next_cursor };
}
