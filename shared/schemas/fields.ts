import { z } from "zod";

import { limits } from "../limits";

/** Field rules, declared once for forms, requests and replies. */

export const id = z.guid("must be a UUID").toLowerCase();

export const cardUid = z
  .string()
  .max(64)
  .overwrite((uid) => uid.replace(/[:\s]/g, "").toUpperCase())
  .regex(/^(?:[0-9A-F]{2}){4,10}$/, "must be 4 to 10 bytes of hex");

export const mark = z
  .string()
  .regex(/^[0-9a-fA-F]{6}$/, "must be six hex digits")
  .toLowerCase();

const end_of_time_ms = Date.UTC(9999, 0);

function isStorableTime(at_ms: number): boolean {
  return at_ms >= 0 && at_ms < end_of_time_ms;
}

/** Comes out in UTC with milliseconds, so that two times compare as strings. */
export const timestamp = z.iso
  .datetime({ offset: true, error: "must be an ISO 8601 time with a zone", abort: true })
  .refine((time) => isStorableTime(Date.parse(time)), {
    error: "must be between the years 1970 and 9998",
    abort: true,
  })
  .overwrite((time) => (/\.\d{3}Z$/.test(time) ? time : new Date(time).toISOString()));

export const minor = z
  .int("must be a whole number of minor units")
  .min(-limits.balance_max_minor)
  .max(limits.balance_max_minor);

export const balance = minor.min(0, "must not be negative");

/** Sums over many records, which outgrow a single amount's bounds. */
export const total = z.int();

export const count = z.int().min(0);

export const cardSeq = count.max(limits.card_seq_max);

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const storable = /^[^\0\ud800-\udfff]*$/u;

export function optionalText(max_length: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max_length, `must be at most ${max_length} characters`)
    .regex(storable, "holds a character that can't be stored");
}

export function text(max_length: number): z.ZodString {
  return optionalText(max_length).min(1, "must not be empty");
}

export const name = text(limits.name_length);

export const note = optionalText(limits.note_length);

export const deviceId = text(limits.name_length);

export const userId = text(limits.name_length);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.email_length, { error: `must be at most ${limits.email_length} characters`, abort: true })
  .regex(z.regexes.html5Email, "must be an e-mail address");

/** A field that may be left out, and then reads as null. */
export function orNull<Field extends z.ZodType>(field: Field): z.ZodDefault<z.ZodNullable<Field>> {
  return field.nullable().default(null);
}

export const eventScope = z.object({ event_id: id });

export const paging = z.object({
  limit: z.coerce.number().int().min(1).max(limits.page_size_max).default(limits.page_size_default),
  cursor: text(200).optional(),
});

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
