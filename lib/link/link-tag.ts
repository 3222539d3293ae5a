import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import {
  claimedSlots,
  currentSlot,
  encodeHeader,
  encodeSlot,
  type EventKey,
  headerPage,
  slotPages,
  tagSecret,
} from "@/shared/card-format";
import { linkMark } from "@/shared/mark";

import type { Chip } from "../tags/chips";
import { authenticate, page_bytes, TagFailure, writePage, writeVerified } from "../tags/commands";
import type { Tag } from "../tags/reader";
import {
  mayBeProtected,
  protect_all,
  protect_none,
  type Survey,
  surveyTag,
  takesOwnPassword,
} from "./survey";

type Secret = ReturnType<typeof tagSecret>;

const factorySecret: Secret = { password: hexToBytes("ffffffff"), pack: hexToBytes("0000") };
const strong_modulation = 0x04;

/** Stands in page 4 while CFG1 is being changed. */
const changingAccess = utf8ToBytes("CFG1");

/**
 * Links a tag that `inspectTag` found unlinked. After a TagFailure, the next tap resumes. Slots that this event
 * has written to are never reset.
 *
 * A torn CFG0 can switch protection on, and a torn PWD is a password that nobody knows. So CFG0 is written only
 * under a password that has been checked, and PWD only while protection is off.
 */
export async function linkTag(tag: Tag, chip: Chip, key: EventKey): Promise<void> {
  const survey = await surveyTag(tag, chip, key);
  const has_password = await unlock(tag, chip, key, survey);
  if (survey.has_own_header && survey.auth0 === protect_all) return;

  const secret = tagSecret(key, tag.uid);
  const setOwnPassword = (): Promise<void> => setPassword(tag, chip, secret, { keep_pwd: has_password });
  await makeAccessPlain(tag, chip, survey);
  if (survey.mirrors) {
    // The mirror would hide the record from its read-back, and switching it off is a write to CFG0.
    await setOwnPassword();
    await setAuth0(tag, chip, survey, protect_none);
  }

  if (!survey.has_own_history) await writeEmptySlots(tag, key, survey);
  if (!survey.has_own_history || !survey.has_own_header)
    await writeVerified(tag, headerPage, encodeHeader(key.event_id));

  if (!survey.mirrors) await setOwnPassword();
  await setAuth0(tag, chip, survey, protect_all);
}

/**
 * Returns one of `key`'s tags to its factory state, whatever it holds. Until its slots are gone it keeps its
 * header and password, so an interrupted release leaves either a working card or an unlinked tag.
 */
export async function releaseTag(tag: Tag, chip: Chip, key: EventKey): Promise<void> {
  const survey = await surveyTag(tag, chip, key);
  if (await unlock(tag, chip, key, survey)) await setAuth0(tag, chip, survey, protect_none);

  await voidSlots(tag, survey);
  const factory = new Uint8Array(survey.card.length);
  factory.set(hexToBytes(chip.factory_content));
  await writeVerified(tag, headerPage, factory);
  await setPassword(tag, chip, factorySecret, { keep_pwd: false });
}

/** True if protection is on, wholly or in part, and this event's password has opened the tag. */
async function unlock(tag: Tag, chip: Chip, key: EventKey, survey: Survey): Promise<boolean> {
  if (survey.auth0 === protect_none) return false;
  if (await takesOwnPassword(tag, key, survey)) return true;
  if (mayBeProtected(chip, survey)) throw new TagFailure("The tag is under another password");
  return false;
}

/** A torn CFG1 can read right by chance, so a note on the tag tells the next tap to write it again. */
async function makeAccessPlain(tag: Tag, chip: Chip, survey: Survey): Promise<void> {
  const was_interrupted = bytesToHex(survey.card.subarray(0, page_bytes)) === bytesToHex(changingAccess);
  if (survey.access_is_plain && !was_interrupted) return;
  if (!was_interrupted) await writePage(tag, headerPage, changingAccess);
  await writeVerified(tag, chip.config_page + 1, Uint8Array.of(0, ...survey.cfg1.subarray(1)));
}

/**
 * The older slot goes first: left alone, it would bring back money that has been spent. Only the version byte
 * is cleared, so that a tear leaves the slot either whole or void, never damaged but still claiming money.
 */
async function voidSlots(tag: Tag, survey: Survey): Promise<void> {
  const newest = currentSlot(claimedSlots(survey.card));
  if (!newest) return;
  for (const page of [slotPages[1 - newest.index], slotPages[newest.index]]) {
    const start = (page - headerPage) * page_bytes;
    await writeVerified(tag, page, Uint8Array.of(0, ...survey.card.subarray(start + 1, start + page_bytes)));
  }
}

/** The page with the version goes last, so that what the tag held before never reads as a balance. */
async function writeEmptySlots(tag: Tag, key: EventKey, survey: Survey): Promise<void> {
  await voidSlots(tag, survey);
  const slot = encodeSlot(key, tag.uid, { mark: linkMark, balance_minor: 0, seq: 0 });
  for (const page of slotPages) {
    await writeVerified(tag, page + 1, slot.subarray(page_bytes));
    await writeVerified(tag, page, slot.subarray(0, page_bytes));
  }
}

/** PWD and PACK read as zeros, so authenticating is their read-back. */
async function setPassword(
  tag: Tag,
  chip: Chip,
  secret: Secret,
  options: { keep_pwd: boolean },
): Promise<void> {
  if (!options.keep_pwd) await writePage(tag, chip.config_page + 2, secret.password);
  await writePage(tag, chip.config_page + 3, Uint8Array.of(...secret.pack, 0, 0));
  await authenticate(tag, secret);
}

function setAuth0(tag: Tag, chip: Chip, survey: Survey, auth0: number): Promise<void> {
  return writeVerified(tag, chip.config_page, Uint8Array.of(survey.cfg0[0] & strong_modulation, 0, 0, auth0));
}
