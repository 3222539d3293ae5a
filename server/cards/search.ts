import { z } from "zod";

import type { CardPage } from "@/shared/schemas/cards";
import { cardUid, timestamp } from "@/shared/schemas/fields";

import type { Context } from "../http/handler";
import { pageOf, readCursor } from "../http/paging";
import { accountOf, type AccountRow, searchable } from "../ledger/accounts";
import { linkedCard } from "./card-files";

/** The most recently linked first. */
export async function listCards({ db, input }: Context<"listCards">): Promise<CardPage> {
  const { event_id, q = "", holding_money, limit, cursor } = input;
  const [before_at, before_uid] = readCursor(cursor, z.tuple([timestamp, cardUid])) ?? [];
  const uid_part = q.replace(/[:\s]/g, "").toUpperCase();
  const found = await db.query<AccountRow & { created_at: string }>(
    `select event_id, uid, tally, standing, created_at from card_accounts
    where event_id = $1 and created_at is not null and (holding_money or not $2)
      and (strpos(search_text, $3) > 0 or strpos(uid, $4) > 0)
      and ($5::timestamptz is null or (created_at, uid) < ($5, $6))
    order by created_at desc, uid desc limit $7`,
    [event_id, holding_money, searchable(q), uid_part || null, before_at, before_uid, limit + 1],
  );
  const { rows, next_cursor } = pageOf(found, limit, ({ created_at, uid }) => [created_at, uid]);
  return { cards: rows.map((row) => linkedCard(accountOf(row))), next_cursor };
}
