import { bytesToHex } from "@noble/hashes/utils.js";

import type { Tag } from "./reader";

/** The commands that NTAG21x and Ultralight EV1 share. Each checks its reply, as some phones pass a refusal on as one. */

export const page_bytes = 4;

/** The tag refused a command or has left the field. A phone can't tell which. */
export class TagFailure extends Error {}

async function exchange(tag: Tag, command: number[]): Promise<Uint8Array> {
  try {
    return await tag.transceive(Uint8Array.from(command));
  } catch (cause) {
    throw new TagFailure("The tag did not answer", { cause });
  }
}

async function exchangeFor(tag: Tag, command: number[], reply_bytes: number): Promise<Uint8Array> {
  const reply = await exchange(tag, command);
  if (reply.length !== reply_bytes) throw new TagFailure("The tag refused a command");
  return reply;
}

export function getVersion(tag: Tag): Promise<Uint8Array> {
  return exchangeFor(tag, [0x60], 8);
}

export function readPages(tag: Tag, first: number, last: number): Promise<Uint8Array> {
  return exchangeFor(tag, [0x3a, first, last], (last - first + 1) * page_bytes);
}

/** Resolves to the tag's two-byte reply if the password is right. */
export function sendPassword(tag: Tag, password: Uint8Array): Promise<Uint8Array> {
  return exchangeFor(tag, [0x1b, ...password], 2);
}

export async function authenticate(
  tag: Tag,
  secret: { password: Uint8Array; pack: Uint8Array },
): Promise<void> {
  const pack = await sendPassword(tag, secret.password);
  if (bytesToHex(pack) !== bytesToHex(secret.pack))
    throw new TagFailure("The tag gave the wrong password reply");
}

export async function writePage(tag: Tag, page: number, bytes: Uint8Array): Promise<void> {
  const reply = await exchange(tag, [0xa2, page, ...bytes]);
  // Some phones swallow the 4-bit acknowledgement, so an empty reply is left to the read-back.
  if (reply.length > 0 && bytesToHex(reply) !== "0a") throw new TagFailure("The tag refused a write");
}

/** Writes in rising order, calling `beforePage` with each page's place in `bytes`, then reads back and compares. */
export async function writeVerified(
  tag: Tag,
  first: number,
  bytes: Uint8Array,
  beforePage?: (index: number) => void,
): Promise<void> {
  const pages = bytes.length / page_bytes;
  for (let index = 0; index < pages; index++) {
    beforePage?.(index);
    await writePage(tag, first + index, bytes.subarray(index * page_bytes, (index + 1) * page_bytes));
  }
  const written = await readPages(tag, first, first + pages - 1);
  if (bytesToHex(written) !== bytesToHex(bytes)) throw new TagFailure("The tag read back other bytes");
}
