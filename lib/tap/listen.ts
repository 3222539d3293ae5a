import { Refused, Unreachable } from "../api/errors";
import { Declined } from "../card/declined";
import { Unconfirmed } from "../card/write-card";
import { messageOf } from "../message-of";
import { TagFailure } from "../tags/commands";
import type { Scan, ScanEnd, Tag } from "../tags/reader";
import { promptWords, type Prompt, type TapResult, type TapStage, type Verdict } from "./tap-state";

/** One try at a job. It runs again from the start, on a fresh read, each time that the card is pulled away. */
export type Work = (tag: Tag) => Promise<TapResult>;

export interface Listener {
  work: Work;
  show(stage: TapStage): void;
  /** The card that an earlier try may have changed. No other card is taken while there is one. */
  cardInDoubt(): string | null;
  onUnconfirmed(failure: Unconfirmed): void;
}

/** Takes tags from one scan until the job has a verdict or the scan ends. */
export async function listen(scan: Scan, listener: Listener): Promise<Verdict | ScanEnd> {
  let prompt: Prompt = listener.cardInDoubt() ? "retry" : "tap";
  for (;;) {
    listener.show({ stage: "listening", prompt });
    const tag = await scan.next(promptWords[prompt]);
    if (typeof tag === "string") return tag;
    if (tag.uid !== (listener.cardInDoubt() ?? tag.uid)) {
      prompt = "wrong_card";
      continue;
    }
    listener.show({ stage: "working" });
    try {
      return { stage: "done", result: await listener.work(tag), recovered: false };
    } catch (failure) {
      if (!(failure instanceof TagFailure)) return { stage: "declined", decline: asDecline(failure) };
      if (failure instanceof Unconfirmed) listener.onUnconfirmed(failure);
      prompt = "retry";
    }
  }
}

function asDecline(failure: unknown): Declined {
  if (failure instanceof Declined) return failure;
  if (failure instanceof Unreachable)
    return new Declined("Needs connection", "Try again when the server answers.");
  const message = messageOf(failure);
  return new Declined(failure instanceof Refused ? "Refused" : "Something went wrong", message);
}
