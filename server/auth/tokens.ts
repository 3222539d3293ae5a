import { randomUUID, subtle } from "node:crypto";

import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";

import { limits } from "@/shared/limits";
import type { User } from "@/shared/schemas/auth";

import { keyFor } from "./secret";

type TokenKind = "sign_in" | "upload";

export interface Caller {
  user_id: string;
  email: string;
  token: { id: string; kind: TokenKind; issued_at_ms: number; expires_at_ms: number };
}

export interface Tokens {
  issue(user: User, kind: TokenKind, issued_at_ms: number): Promise<string>;
  /** Null if it is forged or expired. Whether it was revoked is for the database to say. */
  verify(token: string): Promise<Caller | null>;
}

interface Claims {
  sub: string;
  jti: string;
  exp: number;
  email: string;
  kind: TokenKind;
  issued_at_ms: number;
}

const lifetime_days: Record<TokenKind, number> = {
  sign_in: limits.token_lifetime_days,
  upload: limits.upload_token_lifetime_days,
};

export async function createTokens(secret: Buffer, clock: () => Date): Promise<Tokens> {
  const key = await subtle.importKey(
    "raw",
    keyFor(secret, "tokens"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );
  /** A signature that held once holds for good, so only the expiry is looked at again. */
  const verified = new LRUCache<string, Caller>({ max: 10_000 });
  return {
    issue({ id, email }, kind, issued_at_ms) {
      const exp = Math.floor(issued_at_ms / 1000) + lifetime_days[kind] * 24 * 60 * 60;
      const claims = { sub: id, jti: randomUUID(), exp, email, kind, issued_at_ms } satisfies Claims;
      return new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(key);
    },
    async verify(token) {
      const known = verified.get(token);
      if (known && clock().getTime() < known.token.expires_at_ms) return known;
      try {
        const { payload } = await jwtVerify<Claims>(token, key, {
          algorithms: ["HS256"],
          currentDate: clock(),
        });
        const { sub, jti, exp, email, kind, issued_at_ms } = payload;
        const caller = {
          user_id: sub,
          email,
          token: { id: jti, kind, issued_at_ms, expires_at_ms: exp * 1000 },
        };
        verified.set(token, caller);
        return caller;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
