import { createStore, type StoreApi } from "zustand/vanilla";

import type { EventKey } from "@/shared/card-format";

import type { Cards } from "../card/cards";
import type { Scan, TagReader } from "../tags/reader";
import { listen, type Work } from "./listen";
import { untouched, type Job, type JobKind, type TapStage, type TapState, type Verdict } from "./tap-state";

/** Runs one job on a card at a time, from "Tap card" to its verdict. One screen shows its state. */
export interface Tapper {
  state: StoreApi<TapState>;
  /** Does nothing while another job is on screen, so a double press acts once. */
  start(job: Job, work: Work): void;
  /** Listens again after a pause, or for an abandoned card after all. */
  resume(): void;
  /**
   * Cancels, or dismisses a verdict. With a write in doubt it first asks for one more tap, to put the earlier
   * balance back. A write under way is never cut short: its verdict stands.
   */
  close(): void;
  /** Shows a verdict that the app died before showing. */
  recover(job: Job, verdict: Verdict, key: EventKey): void;
}

/** A write that may have landed on a card. */
interface Doubt {
  key: EventKey;
  card_uid: string;
  kind: JobKind;
}

export function createTapper(cards: Cards, currentReader: () => TagReader): Tapper {
  const state = createStore<TapState>(() => ({ stage: "idle" }));
  let running: { job: Job; work: Work } | null = null;
  let doubt: Doubt | null = null;
  /** Set while a scan is open or the reader is awaited; makes either end as cancelled. */
  let interrupt: (() => void) | null = null;

  const show = (job: Job, stage: TapStage): void => state.setState({ job, ...stage }, true);

  /** A later confirmed write on the card ends the doubt. */
  const openDoubt = (): Doubt | null =>
    doubt && cards.hasUnconfirmed(doubt.key, doubt.card_uid) ? doubt : null;

  async function run(job: Job, work: Work): Promise<void> {
    running = { job, work };
    const reader = currentReader();
    if (reader.state.getState() !== "ready") return awaitReader(reader, job, work);

    const scan: Scan = reader.scan();
    let cancelled = false;
    interrupt = () => {
      cancelled = true;
      if (state.getState().stage !== "working") void scan.close();
    };
    const end = await listen(scan, {
      work,
      show: (stage) => {
        show(job, stage);
        if (cancelled && stage.stage === "listening") void scan.close();
      },
      cardInDoubt: () => openDoubt()?.card_uid ?? null,
      onUnconfirmed: ({ key, card_uid }) => {
        doubt = { key, card_uid, kind: doubt?.kind ?? job.kind };
      },
    });
    interrupt = null;

    if (typeof end !== "string") {
      if (end.stage === "done") doubt = null;
      const message = end.stage === "declined" ? end.decline.reason : "Done";
      void scan.close({ ok: end.stage === "done", message });
      return show(job, end);
    }
    void scan.close();
    if (end === "cancelled" || cancelled) giveUp(job);
    else if (end === "unavailable") awaitReader(reader, job, work);
    else show(job, { stage: "paused", why: end });
  }

  function awaitReader(reader: TagReader, job: Job, work: Work): void {
    const stop = reader.state.subscribe((reader_state) => {
      if (reader_state !== "ready") return;
      stop();
      void run(job, work);
    });
    interrupt = () => {
      stop();
      interrupt = null;
      giveUp(job);
    };
    show(job, { stage: "paused", why: "unavailable" });
  }

  function giveUp(job: Job): void {
    const open = openDoubt();
    if (!open) finish();
    else if (job.kind === "restore")
      show(job, { stage: "abandoned", card_uid: open.card_uid, kind: open.kind });
    else restore(open.key);
  }

  function restore(key: EventKey): void {
    void run({ kind: "restore", amount_minor: null }, async (tag) => {
      const card = await cards.open(tag, key);
      await cards.settle(card);
      return untouched(tag.uid, card.base.balance_minor);
    });
  }

  function finish(): void {
    running = null;
    doubt = null;
    state.setState({ stage: "idle" }, true);
  }

  return {
    state,
    start(job, work) {
      if (state.getState().stage === "idle") void run(job, work);
    },
    resume() {
      const { stage } = state.getState();
      if (stage === "abandoned" && doubt) restore(doubt.key);
      else if (stage === "paused" && running && !interrupt) void run(running.job, running.work);
    },
    close() {
      const current = state.getState();
      if (interrupt) interrupt();
      else if (current.stage === "paused" || current.stage === "declined") giveUp(current.job);
      else if (current.stage !== "idle") finish();
    },
    recover(job, verdict, key) {
      if (verdict.stage === "abandoned") doubt = { key, card_uid: verdict.card_uid, kind: verdict.kind };
      show(job, verdict);
    },
  };
}
