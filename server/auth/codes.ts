import { randomInt } from "node:crypto";

import { and, eq, gt, lt, sql } from "drizzle-orm";
import { ipKeyGenerator } from "express-rate-limit";

import { signInCodes } from "@/drizzle/schema/auth";
import { limits } from "@/shared/limits";

import type { Services } from "../http/handler";
import { type Quota, resetQuotas, spendQuotas } from "./quotas";
import { keyedHash } from "./secret";

/** Keyed, because all million codes could be tried against a plain hash in a second. */
function hashOf(secret: Buffer, email: string, code: string): string {
  return keyedHash(secret, "sign-in codes", `${code} ${email}`);
}

function emailQuotas(email: string): Quota[] {
  const counted = { what: "codes for this e-mail address", subject: email };
  return [
    { ...counted, allowed: limits.codes_per_email_per_day, window_minutes: 24 * 60 },
    { ...counted, allowed: limits.codes_per_email_per_10_minutes, window_minutes: 10 },
  ];
}

function networkQuota(network_address: string): Quota {
  return {
    what: "codes from this network",
    subject: ipKeyGenerator(network_address).slice(0, 64),
    allowed: limits.codes_per_network_address_per_10_minutes,
    window_minutes: 10,
  };
}

/** Replaces the address's earlier code. Nothing here depends on whether the address is known. */
export async function issueCode(
  { db, clock, secret }: Services,
  email: string,
  network_address: string,
): Promise<string> {
  const now = clock();
  await spendQuotas(db, [networkQuota(network_address), ...emailQuotas(email)], now);
  await db.orm.delete(signInCodes).where(lt(signInCodes.expires_at, now.toISOString()));

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    code_hash: hashOf(secret, email, code),
    attempts: 0,
    expires_at: new Date(now.getTime() + limits.code_lifetime_minutes * 60_000).toISOString(),
  };
  await db.orm
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  return code;
}

/** One statement counts the attempt and uses up a right code, so parallel guesses gain nothing. */
export async function redeemCode(
  { db, clock, secret }: Services,
  email: string,
  code: string,
): Promise<boolean> {
  const right = sql<boolean>`${signInCodes.code_hash} = ${hashOf(secret, email, code)}`;
  const [attempt] = await db.orm
    .update(signInCodes)
    .set({
      attempts: sql`case when ${right} then ${limits.attempts_per_code} else ${signInCodes.attempts} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attempts, limits.attempts_per_code),
        gt(signInCodes.expires_at, clock().toISOString()),
      ),
    )
    .returning({ right });
  if (!attempt?.right) return false;
  await resetQuotas(db, emailQuotas(email));
  return true;
}
