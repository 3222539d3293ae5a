import type { StoreApi } from "zustand/vanilla";

import { Declined } from "../card/declined";
import { inspectTag, type Inspection } from "../link/inspect";
import { linkTag, releaseTag } from "../link/link-tag";
import type { Clock, Randomness } from "../ports";
import { TagFailure } from "../tags/commands";
import type { Tag } from "../tags/reader";
import { tagCheckPlan, type TagCheckState } from "./state";
import { createTrialCard, tagCheckKey } from "./trial-card";

/** Keeps a tag that is left lying on the phone from being worn out. */
const payments_per_tap = 100;
const failed_taps_max = 6;

/** One tag's way through the check. */
export interface Stages {
  /** Gets as far as this tap allows. Resolves to what the organiser should be told first, if anything. */
  advance(tag: Tag): Promise<string | null>;
  /** The first verdict stands. The tag is then returned to blank if it was written to. */
  conclude(kind: NonNullable<TagCheckState["verdict"]>["kind"], message: string): void;
}

export function createStages(state: StoreApi<TagCheckState>, clock: Clock, random: Randomness): Stages {
  const { getState, setState } = state;
  let card = createTrialCard(clock, random);
  let uid: string | null = null;
  let failed_taps = 0;

  const conclude: Stages["conclude"] = (kind, message) => {
    const { verdict, tag_in_use } = getState();
    if (!verdict) setState({ verdict: { kind, message }, stage: tag_in_use ? "restoring" : "done" });
  };

  /** Null, and the check is over, if the tag is not ours to write to. */
  async function claim(tag: Tag): Promise<Extract<Inspection, { kind: "linked" | "unlinked" }> | null> {
    const found = await inspectTag(tag, tagCheckKey);
    if (getState().stage === "done") return null;
    if (found.kind === "linked" || found.kind === "unlinked") {
      uid = tag.uid;
      setState({ chip_name: found.chip.name, tag_in_use: true });
      return found;
    }
    const message =
      found.kind === "refused" ? found.message : "This card belongs to an event. Use a spare tag.";
    setState({ stage: "done", verdict: { kind: "refused", message } });
    return null;
  }

  /** Starts afresh each time, which also clears what an earlier check left behind. */
  async function link(tag: Tag): Promise<void> {
    const found = await claim(tag);
    if (!found) return;
    if (found.kind === "linked") await releaseTag(tag, found.chip, tagCheckKey);
    await linkTag(tag, found.chip, tagCheckKey);
    card = createTrialCard(clock, random);
    await card.load(tag);
    if (getState().stage === "linking") setState({ stage: "timing" });
  }

  async function pay(tag: Tag): Promise<void> {
    const started_ms = clock.now_ms();
    const open = await card.audit(tag);
    const { stage, pull_aways, payments_ms } = getState();
    setState({ survived: pull_aways });
    if (stage === "pull_aways" && pull_aways >= tagCheckPlan.pull_aways)
      return conclude("passed", `The balance was right after each of ${pull_aways} pull-aways`);

    await card.pay(open);
    failed_taps = 0;
    if (getState().stage !== "timing") return;
    const timed = [...payments_ms, clock.now_ms() - started_ms];
    setState({
      payments_ms: timed,
      stage: timed.length < tagCheckPlan.timed_payments ? "timing" : "pull_aways",
    });
  }

  async function restore(tag: Tag): Promise<void> {
    const found = await claim(tag);
    if (!found) return;
    await releaseTag(tag, found.chip, tagCheckKey);
    setState({ stage: "done", tag_in_use: false });
  }

  const isPaying = (): boolean => ["timing", "pull_aways"].includes(getState().stage);

  async function run(tag: Tag): Promise<void> {
    try {
      if (getState().stage === "linking") await link(tag);
      for (let payment = 0; payment < payments_per_tap && isPaying(); payment++) await pay(tag);
    } catch (error) {
      if (!(error instanceof Declined)) throw error;
      conclude("failed", `${error.reason}. Don't use these tags for money.`);
    }
    if (getState().stage === "restoring") await restore(tag);
  }

  async function advance(tag: Tag): Promise<string | null> {
    if (uid && tag.uid !== uid) return "That is another tag.";
    try {
      await run(tag);
      return null;
    } catch (error) {
      if (!(error instanceof TagFailure)) throw error;
    }
    if (isPaying()) setState({ pull_aways: getState().pull_aways + 1 });
    if (getState().stage !== "pull_aways" && ++failed_taps >= failed_taps_max)
      conclude("failed", `This phone could not write to the tag in ${failed_taps_max} tries`);
    return "The tag left.";
  }

  return { advance, conclude };
}
