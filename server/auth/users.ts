import { users } from "@/drizzle/schema/users";
import type { User } from "@/shared/schemas/auth";

import type { Database } from "../db/database";
import { keyedHash } from "./secret";

/** The id follows from the address, so it is the same after a restore from a backup that lacks the user. */
export async function ensureUser(db: Database, secret: Buffer, email: string): Promise<User> {
  const user = { id: keyedHash(secret, "user id", email).slice(0, 32), email };
  await db.orm.insert(users).values(user).onConflictDoNothing();
  return user;
}
