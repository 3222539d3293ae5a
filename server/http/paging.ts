import type { z } from "zod";

import { badRequest } from "./errors";

/** A cursor holds the sort key of a page's last row, so a deep page costs no more than the first. */

export function readCursor<Key extends z.ZodTuple>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | null {
  if (cursor === undefined) return null;
  const parsed = key.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!parsed.success) throw badRequest("cursor: is not a next_cursor of this list");
  return parsed.data;
}

/** `found` is the answer to a query for one row more than `limit`. */
export function pageOf<Row>(
  found: Row[],
  limit: number,
  keyOf: (row: Row) => string[],
): { rows: Row[]; next_cursor: string | null } {
  const rows = found.slice(0, limit);
  const more = found.length > limit;
  return {
    rows,
    next_cursor: more ? Buffer.from(keyOf(rows[limit - 1]).join(" ")).toString("base64url") : null,
  };
}
