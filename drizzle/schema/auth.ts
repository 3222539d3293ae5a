import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const serverSecret = pgTable("server_secret", {
  only_row: boolean().primaryKey().default(true),
  secret: text().notNull(),
});

/** An address has one live code, the latest. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  code_hash: text().notNull(),
  attempts: integer().notNull(),
  expires_at: instant().notNull(),
});

export const revokedTokens = pgTable("revoked_tokens", {
  id: uuid().primaryKey(),
  expires_at: instant().notNull(),
});

/** Counts for the rate limits that must hold across processes. */
export const quotaCounts = pgTable(
  "quota_counts",
  { key: text().primaryKey(), used: integer().notNull(), expires_at: instant().notNull() },
  (table) => [index("quota_counts_by_expiry").on(table.expires_at)],
);
