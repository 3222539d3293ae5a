import { eq, lt, sql } from "drizzle-orm";

import { revokedTokens } from "@/drizzle/schema/auth";
import { users } from "@/drizzle/schema/users";

import type { Database } from "../db/database";
import type { Caller } from "./tokens";

/** The database lists what is revoked, not what is valid, so tokens newer than a restored backup still work. */

export async function revokeToken(db: Database, { token }: Caller, now: Date): Promise<void> {
  await db.orm.delete(revokedTokens).where(lt(revokedTokens.expires_at, now.toISOString()));
  await db.orm
    .insert(revokedTokens)
    .values({ id: token.id, expires_at: new Date(token.expires_at_ms).toISOString() })
    .onConflictDoNothing();
}

/** Upload tokens go too, since a lost phone's could invent records in the user's name. */
export async function revokeAllTokens(
  db: Database,
  { user_id, email, token }: Caller,
  now: Date,
): Promise<void> {
  const tokens_from_ms = Math.max(now.getTime(), token.issued_at_ms) + 1;
  await db.orm
    .insert(users)
    .values({ id: user_id, email, tokens_from_ms })
    .onConflictDoUpdate({
      target: users.id,
      set: { tokens_from_ms: sql`greatest(${users.tokens_from_ms}, ${tokens_from_ms})` },
    });
}

/** Never before the user's last revocation, even if the clock has been set back since. */
export async function issueTime(db: Database, user_id: string, now: Date): Promise<number> {
  const [{ tokens_from_ms }] = await db.orm.select().from(users).where(eq(users.id, user_id));
  return Math.max(now.getTime(), tokens_from_ms);
}
