import type { CardWrite } from "@/shared/schemas/transactions";
import { isUndo } from "@/shared/shift-totals";

import type { Core } from "../core";
import { isWrite, type WriteEntry } from "../outbox/entries";
import type { ScreenMemory } from "../screen-memory";
import { resultOf, type Job } from "./tap-state";
import type { Tapper } from "./tapper";

/**
 * Keeps track of which writes the operator has seen a verdict for. Returns a function that counts all writes so
 * far as seen, for those made without the tapper.
 */
export function trackSeen(core: Core, memory: ScreenMemory, tapper: Tapper): () => void {
  let latest = lastWrite(core)?.counter ?? 0;
  const markSeen = (): void => {
    if (memory.get().seen_through !== latest) memory.set({ seen_through: latest });
    memory.save();
  };
  core.outbox.onEntry((entry) => {
    if (isWrite(entry)) latest = entry.counter;
  });
  tapper.state.subscribe(({ stage }) => {
    if (stage === "idle") markSeen();
  });
  return markSeen;
}

/** Shows the verdict that the app died before showing. It forgets a paid basket, so it runs before that is restored. */
export function showUnseen(core: Core, memory: ScreenMemory, tapper: Tapper): void {
  const last = lastWrite(core);
  const { workplace } = core.session.state.getState();
  if (!last || last.counter <= memory.get().seen_through || last.event_id !== workplace?.event.id) return;
  const job = jobOf(last.body);
  if (last.list === "unconfirmed") {
    const verdict = { stage: "abandoned", card_uid: last.body.card_uid, kind: job.kind } as const;
    tapper.recover({ kind: "restore", amount_minor: null }, verdict, core.replica.key());
  } else if (last.body.status === "approved") {
    if (job.kind === "charge") memory.set({ basket: null });
    tapper.recover(job, { stage: "done", result: resultOf(last.body), recovered: true }, core.replica.key());
  }
}

function lastWrite(core: Core): WriteEntry | undefined {
  return [...core.outbox.entries()].filter(isWrite).at(-1);
}

function jobOf(write: Pick<CardWrite, "type" | "amount_minor" | "settles_minor" | "reverses_id">): Job {
  const amount_minor = Math.abs(write.amount_minor - write.settles_minor);
  if (write.type === "payment") return { kind: "charge", amount_minor };
  if (write.type === "topup" || write.type === "refund") return { kind: write.type, amount_minor };
  if (write.reverses_id) return { kind: isUndo(write) ? "undo" : "reverse", amount_minor };
  return { kind: "restore", amount_minor: null };
}
