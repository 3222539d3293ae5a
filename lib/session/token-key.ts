import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Where a token is kept. Hashed, since a secret's key can't hold the characters of an address. */
export function tokenKey(kind: "sign-in" | "upload", server_url: string, user_id: string): string {
  return `tapline.${kind}.${bytesToHex(sha256(utf8ToBytes(`${server_url} ${user_id}`)))}`;
}
