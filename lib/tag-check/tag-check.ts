import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock, Randomness } from "../ports";
import type { Scan, TagReader } from "../tags/reader";
import { createStages, type Stages } from "./stages";
import { idleTagCheck, type TagCheckStage, type TagCheckState } from "./state";

/** Tries a spare tag on this phone. Each call resolves when the check is done or paused. */
export interface TagCheck {
  state: StoreApi<TagCheckState>;
  /** Begins a check, or carries on with a paused one. */
  start(): Promise<void>;
  /** Ends the check early and returns the tag to blank. While that is under way, it gives up on the tag. */
  cancel(): Promise<void>;
  /** Only returns a tag to blank, such as one that an abandoned check left linked. */
  free(): Promise<void>;
  /** Lets go of the reader at once, as when the screen closes. */
  pause(): Promise<void>;
}

const prompts: Record<TagCheckStage, string> = {
  idle: "",
  linking: "Hold a spare tag to the phone. What is on it will be erased.",
  timing: "Hold the tag still while payments are timed.",
  pull_aways: "Hold the tag to the phone, then snatch it away.",
  restoring: "Hold the tag still to return it to blank.",
  done: "",
};

export function createTagCheck(deps: { reader: TagReader; clock: Clock; random: Randomness }): TagCheck {
  const { reader, clock, random } = deps;
  const state = createStore<TagCheckState>(() => idleTagCheck);
  const { getState, setState } = state;
  let stages: Stages = createStages(state, clock, random);
  let scan: Scan | null = null;
  let running: Promise<void> | null = null;

  state.subscribe(({ stage }, before) => {
    if (stage !== before.stage) setState({ prompt: prompts[stage] });
  });

  const isOver = (): boolean => ["idle", "done"].includes(getState().stage);

  async function listen(own: Scan): Promise<void> {
    let remark: string | null = null;
    while (!isOver()) {
      const prompt = [remark, prompts[getState().stage]].filter(Boolean).join(" ");
      setState({ prompt, paused: null });
      const tag = await own.next(prompt);
      if (typeof tag === "string") return setState({ paused: isOver() ? null : tag });
      remark = await stages.advance(tag);
    }
  }

  function run(): Promise<void> {
    if (running) return running;
    const own = (scan = reader.scan());
    running = listen(own).finally(async () => {
      const { verdict } = getState();
      const ok = verdict?.kind === "passed" || verdict?.kind === "stopped";
      running = null;
      await own.close(isOver() && verdict ? { ok, message: verdict.message } : undefined);
    });
    return running;
  }

  async function begin(first: Partial<TagCheckState>): Promise<void> {
    // A check that was given up may still be finishing its last command.
    if (isOver() && running) await running;
    if (isOver()) {
      stages = createStages(state, clock, random);
      setState({ ...idleTagCheck, ...first });
    }
    return run();
  }

  async function pause(): Promise<void> {
    await scan?.close();
    await running;
  }

  return {
    state,
    pause,
    start: () => begin({ stage: "linking" }),
    free: () => begin({ stage: "restoring", verdict: { kind: "stopped", message: "No check was run" } }),
    async cancel(): Promise<void> {
      if (isOver()) return;
      if (getState().stage === "restoring") setState({ stage: "done" });
      else stages.conclude("stopped", "Stopped before the end");
      if (!isOver()) return run();
      setState({ paused: null });
      return pause();
    },
  };
}
