import { claimedSlots, currentSlot, decodeHeader, type EventKey } from "@/shared/card-format";

import { type Chip, identifyChip } from "../tags/chips";
import { getVersion } from "../tags/commands";
import type { Tag } from "../tags/reader";
import {
  mayBeProtected,
  protect_all,
  protect_none,
  type Survey,
  surveyTag,
  takesOwnPassword,
  unlessRefused,
} from "./survey";

export type Inspection =
  | { kind: "refused"; reason: "unsupported" | "locked" | "protected"; message: string }
  /** Blank, holding something else such as a URL, or part-way through linking. */
  | { kind: "unlinked"; chip: Chip }
  /** Fully linked to this event, whatever its slots hold, or else already written to by it. */
  | { kind: "linked"; chip: Chip }
  /** `claimed_minor` is unchecked, since checking takes that event's key. */
  | { kind: "other_event"; chip: Chip; event_id: string; claimed_minor: number };

/** Says what a tag is without changing it. Throws TagFailure if the tag leaves. */
export async function inspectTag(tag: Tag, key: EventKey): Promise<Inspection> {
  const chip = identifyChip(await unlessRefused(tag, () => getVersion(tag)));
  if ("unsupported" in chip) {
    const message = `Unsupported chip: ${chip.unsupported}. Use NTAG213, 215, 216 or Ultralight EV1.`;
    return { kind: "refused", reason: "unsupported", message };
  }

  const survey = await unlessRefused(tag, () => surveyTag(tag, chip, key));
  if (!survey) return underOtherPassword(chip);
  if (survey.has_own_history) return { kind: "linked", chip };

  const own_password = survey.auth0 !== protect_none && (await takesOwnPassword(tag, key, survey));
  if (own_password && survey.has_own_header && survey.auth0 === protect_all) return { kind: "linked", chip };

  const foreign = own_password ? null : asForeignTag(chip, survey);
  if (foreign) return foreign;

  if (survey.pages_locked || survey.config_locked) {
    const message = `This ${chip.name} has ${survey.pages_locked ? "memory" : "settings"} locked for good`;
    return { kind: "refused", reason: "locked", message };
  }
  return { kind: "unlinked", chip };
}

/** Null if nothing of anyone else's stands in the way of linking. */
function asForeignTag(chip: Chip, survey: Survey): Inspection | null {
  const claim = survey.has_own_header ? undefined : currentSlot(claimedSlots(survey.card))?.slot;
  if (claim && (claim.balance_minor > 0 || survey.auth0 !== protect_none))
    return {
      kind: "other_event",
      chip,
      event_id: decodeHeader(survey.card),
      claimed_minor: claim.balance_minor,
    };
  return mayBeProtected(chip, survey) ? underOtherPassword(chip) : null;
}

function underOtherPassword(chip: Chip): Inspection {
  const message = `This ${chip.name} is protected by another system's password`;
  return { kind: "refused", reason: "protected", message };
}
