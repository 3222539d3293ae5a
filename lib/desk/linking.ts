import type { CardAccount } from "@/shared/schemas/cards";

import { isRefusal } from "../api/errors";
import { Declined } from "../card/declined";
import type { Core } from "../core";
import { inspectTag, type Inspection } from "../link/inspect";
import { linkTag, releaseTag } from "../link/link-tag";
import { tagCheckKey } from "../tag-check/trial-card";
import type { Tag } from "../tags/reader";
import type { Work } from "../tap/listen";
import type { TapResult } from "../tap/tap-state";
import { topUp, type DeskParts, type TopUp } from "./card-money";
import { createTakeOver } from "./carry-over";

export interface NewCard {
  /** Null to carry a card over under the label that it has. */
  holder_label: string | null;
  opening: TopUp;
}

export interface Linking {
  link(wanted: NewCard): Work;
  replace(old_uid: string): Work;
}

type Linkable = Exclude<Inspection, { kind: "refused" }>;

const refusalWords = { unsupported: "Unsupported tag", locked: "Locked tag", protected: "Protected tag" };

export function createLinking(core: Core, parts: DeskParts): Linking {
  const { cards, accounts } = parts;
  const takeOver = createTakeOver(core, parts);

  async function accountOf(uid: string): Promise<CardAccount | null> {
    try {
      return await core.api("getCard", { event_id: cards.key().event_id, uid });
    } catch (failure) {
      if (isRefusal(failure, 404)) return null;
      throw failure;
    }
  }

  /** Refuses, unchanged, any tag that can't become a new card. */
  async function inspect(tag: Tag, purpose: "link" | "replace"): Promise<Linkable> {
    const found = await inspectTag(tag, cards.key());
    if (found.kind === "refused") throw new Declined(refusalWords[found.reason], found.message);
    if (found.kind === "other_event" && found.event_id === tagCheckKey.event_id) {
      // A tag from an abandoned tag check holds only play money.
      await releaseTag(tag, found.chip, tagCheckKey);
      return { kind: "unlinked", chip: found.chip };
    }
    if (found.kind === "linked" && (await cards.open(tag)).base.seq > 0) {
      // A restore can lose an account for good. Linking opens it again, and the card keeps its balance.
      const account = await accountOf(tag.uid);
      if (account || purpose === "replace") throw alreadyLinked(account?.holder_label ?? "a guest");
    }
    return found;
  }

  /** The opening top-up also puts on the card whatever its new account is owed. */
  async function finish(tag: Tag, found: Linkable, opening: TopUp): Promise<TapResult> {
    await linkTag(tag, found.chip, cards.key());
    return topUp(parts, await cards.open(tag), opening);
  }

  return {
    link({ holder_label: typed_label, opening }) {
      /** Cards carried over by an earlier try at this job, which keep their holder whatever was typed. */
      const carried = new Set<string>();
      return async (tag) => {
        const found = await inspect(tag, "link");
        if (found.kind === "other_event" && (await takeOver(tag, found))) carried.add(tag.uid);

        const account = await accountOf(tag.uid);
        const keeps_holder = carried.has(tag.uid) && account?.owed_minor !== 0;
        const holder_label = (keeps_holder ? null : typed_label) ?? account?.holder_label;
        if (!holder_label)
          throw new Declined("Nothing to carry over", "Enter a holder label to link it as a new card.");
        const unfinished = found.kind !== "linked";
        if (account && account.holder_label !== holder_label && (!unfinished || account.owed_minor !== 0)) {
          throw alreadyLinked(account.holder_label);
        }
        await accounts.act("linkCard", { uid: tag.uid, holder_label, unfinished });
        return finish(tag, found, opening);
      };
    },
    replace: (old_uid) => async (tag) => {
      const found = await inspect(tag, "replace");
      if (found.kind === "other_event")
        throw new Declined("Card of another event", "Use a blank tag as the replacement.");
      await accounts.act("replaceCard", { uid: old_uid, new_uid: tag.uid });
      return finish(tag, found, { amount_minor: 0, method: "cash" });
    },
  };
}

function alreadyLinked(holder_label: string): Declined {
  return new Declined("Already linked", `This card belongs to ${holder_label}.`);
}
