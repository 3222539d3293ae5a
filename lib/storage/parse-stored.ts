import type { z } from "zod";

/** Null if the text is missing, is not JSON, or doesn't fit the schema. */
export function parseStored<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return null;
  }
}
