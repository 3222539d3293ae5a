import { createHmac, randomBytes } from "node:crypto";

import { serverSecret } from "@/drizzle/schema/auth";

import type { Database } from "../db/database";

/** The first process ever to start makes it. Being in the database, it is in every backup. */
export async function loadSecret(db: Database): Promise<Buffer> {
  await db.orm
    .insert(serverSecret)
    .values({ secret: randomBytes(32).toString("hex") })
    .onConflictDoNothing();
  const [{ secret }] = await db.orm.select().from(serverSecret);
  return Buffer.from(secret, "hex");
}

/** A key of its own for each use, so that nothing signed for one passes for another. */
export function keyFor(secret: Buffer, purpose: string): Buffer {
  return createHmac("sha256", secret).update(purpose).digest();
}

export function keyedHash(secret: Buffer, purpose: string, text: string): string {
  return createHmac("sha256", keyFor(secret, purpose)).update(text).digest("hex");
}
