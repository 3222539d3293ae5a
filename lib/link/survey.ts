import { bytesToHex } from "@noble/hashes/utils.js";

import {
  decodeHeader,
  decodeSlots,
  type EventKey,
  headerPage,
  lastCardPage,
  tagSecret,
} from "@/shared/card-format";

import type { Chip } from "../tags/chips";
import { page_bytes, readPages, sendPassword, TagFailure } from "../tags/commands";
import type { Tag } from "../tags/reader";

/** AUTH0 of a linked tag. It covers the lock bytes too, which any phone could otherwise set for good. */
export const protect_all = 0x00;
export const protect_none = 0xff;

const lock_page = 2;
const access = { prot: 0x80, cfglck: 0x40, authlim: 0x07 };

/** What can be learnt of a tag by reading it. */
export interface Survey {
  /** Pages 4 to 15. */
  card: Uint8Array;
  has_own_header: boolean;
  /** A slot that this event signed holds money or a `seq` above 0. */
  has_own_history: boolean;
  pages_locked: boolean;
  config_locked: boolean;
  /** Wrong passwords count towards locking the tag for good. */
  limits_attempts: boolean;
  /** PROT, CFGLCK and AUTHLIM are all 0. */
  access_is_plain: boolean;
  /** The chip shows its UID or a counter in place of some user memory. */
  mirrors: boolean;
  /** Null if two reads differ, as they can after a torn write. */
  auth0: number | null;
  cfg0: Uint8Array;
  cfg1: Uint8Array;
}

export async function surveyTag(tag: Tag, chip: Chip, key: EventKey): Promise<Survey> {
  const memory = await readPages(tag, lock_page, lastCardPage);
  const config = await readPages(tag, chip.config_page, chip.config_page + 1);
  const cfg0_again = await readPages(tag, chip.config_page, chip.config_page);

  const card = memory.subarray((headerPage - lock_page) * page_bytes);
  const [cfg0, cfg1] = [config.subarray(0, page_bytes), config.subarray(page_bytes)];
  const slots = decodeSlots(key, tag.uid, card);
  return {
    card,
    has_own_header: decodeHeader(card) === key.event_id,
    has_own_history: slots.some((slot) => slot !== null && (slot.seq > 0 || slot.balance_minor > 0)),
    pages_locked: (memory[2] & 0xf0) !== 0 || memory[3] !== 0,
    config_locked: (cfg1[0] & access.cfglck) !== 0,
    limits_attempts: (cfg1[0] & access.authlim) !== 0,
    access_is_plain: (cfg1[0] & (access.prot | access.cfglck | access.authlim)) === 0,
    mirrors: cfg0[2] !== 0,
    auth0: bytesToHex(cfg0) === bytesToHex(cfg0_again) ? cfg0[3] : null,
    cfg0,
    cfg1,
  };
}

/** An AUTH0 beyond the last page protects nothing. */
export function mayBeProtected(chip: Chip, { auth0 }: Survey): boolean {
  return auth0 === null || auth0 <= chip.config_page + 3;
}

/** Tries this event's password, unless a wrong guess could harm the tag. On success the tag is open for writing. */
export async function takesOwnPassword(tag: Tag, key: EventKey, survey: Survey): Promise<boolean> {
  if (survey.limits_attempts) return false;
  return (await unlessRefused(tag, () => sendPassword(tag, tagSecret(key, tag.uid).password))) !== null;
}

/**
 * Null if the tag refuses, and a TagFailure if it has left: only a tag that is still there can be selected again.
 * It is asked twice, so that one wobble of the hand isn't taken for a refusal.
 */
export async function unlessRefused<Result>(tag: Tag, ask: () => Promise<Result>): Promise<Result | null> {
  for (let attempt = 0; attempt < 2; attempt++) {
    try {
      return await ask();
    } catch (error) {
      if (!(error instanceof TagFailure)) throw error;
    }
    await tag.reselect().catch((cause: unknown) => {
      throw new TagFailure("The tag has left", { cause });
    });
  }
  return null;
}
