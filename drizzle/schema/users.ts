import { bigint, pgTable, text } from "drizzle-orm/pg-core";

/** No foreign key points here: a token outlives its user's row when an older backup is restored. */
export const users = pgTable("users", {
  id: text().primaryKey(),
  email: text().notNull(),
  /** Tokens issued earlier than this are revoked. */
  tokens_from_ms: bigint({ mode: "number" }).notNull().default(0),
});
