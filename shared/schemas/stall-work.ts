import { z } from "zod";

import { limits } from "../limits";
import {
  count,
  deviceId,
  eventScope,
  id,
  note,
  optionalText,
  orNull,
  paging,
  text,
  timestamp,
  total,
  userId,
} from "./fields";

/** An edit is the whole item. The later `updated_at` wins, and a deleted item stays deleted. */
export const menuItem = z.object({
  id,
  stall_id: id,
  name: text(limits.item_name_length),
  price_minor: z.int().min(0).max(limits.charge_max_minor),
  category: optionalText(limits.item_name_length).default(""),
  position: z.int32(),
  hidden: z.boolean().default(false),
  deleted: z.boolean().default(false),
  updated_at: timestamp,
});
export type MenuItem = z.infer<typeof menuItem>;

/** Uploaded when it opens and again when it closes. Once closed it stays closed. */
export const shift = z.object({
  id,
  stall_id: id,
  vendor_user_id: userId,
  device_id: deviceId,
  opened_at: timestamp,
  closed_at: orNull(timestamp),
  note: note.nullish().transform((written) => written ?? ""),
});
export type Shift = z.infer<typeof shift>;

/** Undone sales are left out. */
const shiftTotals = z.object({
  sales_count: total,
  sales_minor: total,
  top_items: z.array(z.object({ name: z.string(), qty: count, sales_minor: total })),
});
export type ShiftTotals = z.infer<typeof shiftTotals>;

const shiftSummary = shift.extend({
  ...shiftTotals.shape,
  note: z.string(),
  vendor_email: z.string().nullable(),
});
export type ShiftSummary = z.infer<typeof shiftSummary>;

export const shiftQuery = eventScope.extend({ stall_id: id, ...paging.shape });

/** Newest first. */
export const shiftPage = z.object({ shifts: z.array(shiftSummary), next_cursor: z.string().nullable() });
export type ShiftPage = z.infer<typeof shiftPage>;
