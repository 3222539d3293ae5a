import { eq, inArray, sql } from "drizzle-orm";

import { quotaCounts } from "@/drizzle/schema/auth";

import type { Database } from "../db/database";
import { tooManyRequests } from "../http/errors";

/** A rate limit that is counted in the database, so it holds across processes and restarts. */
export interface Quota {
  /** Completes "Too many …". */
  what: string;
  subject: string;
  allowed: number;
  window_minutes: number;
}

function keyOf({ what, subject, window_minutes }: Quota): string {
  return `${what}/${window_minutes}/${subject}`;
}

/** Takes one from each quota, or from none and answers 429. */
export function spendQuotas(db: Database, quotas: Quota[], now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const lapsed = sql`${quotaCounts.expires_at} <= ${now.toISOString()}`;
    for (const quota of quotas) {
      const expires_at = new Date(now.getTime() + quota.window_minutes * 60_000).toISOString();
      const [count] = await tx.orm
        .insert(quotaCounts)
        .values({ key: keyOf(quota), used: 1, expires_at })
        .onConflictDoUpdate({
          target: quotaCounts.key,
          set: {
            used: sql`case when ${lapsed} then 1 else ${quotaCounts.used} + 1 end`,
            expires_at: sql`case when ${lapsed} then excluded.expires_at else ${quotaCounts.expires_at} end`,
          },
        })
        .returning();
      if (count.used > quota.allowed) {
        throw tooManyRequests(quota.what, Date.parse(count.expires_at) - now.getTime());
      }
    }
    const stale = tx.orm.select({ key: quotaCounts.key }).from(quotaCounts).where(lapsed);
    await tx.orm
      .delete(quotaCounts)
      .where(inArray(quotaCounts.key, stale.for("update", { skipLocked: true })));
  });
}

export async function resetQuotas(db: Database, quotas: Quota[]): Promise<void> {
  for (const quota of quotas) await db.orm.delete(quotaCounts).where(eq(quotaCounts.key, keyOf(quota)));
}
