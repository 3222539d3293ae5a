import { bigint, customType, type PgBigInt53BuilderInitial } from "drizzle-orm/pg-core";

/** Compared byte by byte, which is quicker than by a language's rules and sorts as JavaScript does. */
export const hex = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** A sum of money or a count, which can outgrow 32 bits. */
export function figure(): ReturnType<PgBigInt53BuilderInitial<"">["notNull"]> {
  return bigint({ mode: "number" }).notNull();
}
