import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

import { balance, cardSeq, mark } from "./schemas/fields";

/** The 48 bytes on a card: the event's id, then two slots. docs/money.md gives the layout. */

const cardFormatVersion = 1;
export const headerPage = 4;
export const slotPages = [8, 12] as const;
export const lastCardPage = 15;

const header_bytes = 16;
const slot_bytes = 16;
const signed_bytes = 12;

export type SlotIndex = 0 | 1;

/** What signs one event's cards. */
export interface EventKey {
  event_id: string;
  /** 32 bytes in hex. */
  card_key: string;
}

const slot = z.object({ mark, balance_minor: balance, seq: cardSeq });
export type Slot = z.infer<typeof slot>;

/** A slot that fails its checksum is null. */
export type Slots = readonly [Slot | null, Slot | null];

export function encodeHeader(event_id: string): Uint8Array {
  return hexToBytes(event_id.replaceAll("-", ""));
}

/** The first 16 bytes as a UUID, whatever they are. */
export function decodeHeader(card: Uint8Array): string {
  return bytesToHex(card.subarray(0, header_bytes)).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

export function encodeSlot(key: EventKey, uid: string, content: Slot): Uint8Array {
  const { mark, balance_minor, seq } = slot.parse(content);
  const bytes = new Uint8Array(slot_bytes);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, cardFormatVersion);
  bytes.set(hexToBytes(mark), 1);
  view.setInt32(4, balance_minor);
  view.setUint32(8, seq);
  bytes.set(checksum(key, uid, bytes), signed_bytes);
  return bytes;
}

export function decodeSlots(key: EventKey, uid: string, card: Uint8Array): Slots {
  const decode = (index: SlotIndex): Slot | null => {
    const bytes = slotBytes(card, index);
    const signed = bytesToHex(bytes.subarray(signed_bytes)) === bytesToHex(checksum(key, uid, bytes));
    return signed ? parseSlot(bytes) : null;
  };
  return [decode(0), decode(1)];
}

/** What the slots claim, unchecked: enough to tell that another event's card holds money. */
export function claimedSlots(card: Uint8Array): Slots {
  return [parseSlot(slotBytes(card, 0)), parseSlot(slotBytes(card, 1))];
}

/** The valid slot with the higher `seq` is the card's state. */
export function currentSlot([a, b]: Slots): { index: SlotIndex; slot: Slot } | null {
  if (a && (!b || a.seq >= b.seq)) return { index: 0, slot: a };
  return b && { index: 1, slot: b };
}

/** The tag's write password and the two bytes with which the tag acknowledges it. */
export function tagSecret(key: EventKey, uid: string): { password: Uint8Array; pack: Uint8Array } {
  const derived = sign(key, utf8ToBytes("tapline tag password"), hexToBytes(uid));
  return { password: derived.slice(0, 4), pack: derived.slice(4, 6) };
}

function slotBytes(card: Uint8Array, index: SlotIndex): Uint8Array {
  const start = header_bytes + index * slot_bytes;
  return card.subarray(start, start + slot_bytes);
}

function parseSlot(bytes: Uint8Array): Slot | null {
  if (bytes.length !== slot_bytes || bytes[0] !== cardFormatVersion) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const fields = {
    mark: bytesToHex(bytes.subarray(1, 4)),
    balance_minor: view.getInt32(4),
    seq: view.getUint32(8),
  };
  return slot.safeParse(fields).data ?? null;
}

function checksum(key: EventKey, uid: string, bytes: Uint8Array): Uint8Array {
  return sign(key, hexToBytes(uid), encodeHeader(key.event_id), bytes.subarray(0, signed_bytes)).subarray(
    0,
    4,
  );
}

function sign(key: EventKey, ...parts: Uint8Array[]): Uint8Array {
  return hmac(sha256, hexToBytes(key.card_key), concatBytes(...parts));
}
