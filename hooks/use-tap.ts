import { useCallback, useEffect } from "react";

import type { TapResult } from "@/lib/tap/tap-state";

import { usePhone, useWorkplace } from "./use-phone";

/** `start` begins a job, such as `desk.scan`. */
export type Tap = (start: () => void) => Promise<TapResult | null>;

/**
 * For a screen that needs its job's result. The promise settles once the tap screen has gone, so a sheet opened
 * then can't cover a verdict. It gives null for a job that was cancelled, declined or abandoned.
 */
export function useTap(): Tap {
  const { state } = usePhone().tapper;
  return useCallback(
    async (start) => {
      if (state.getState().stage !== "idle") return null;
      start();
      if (state.getState().stage === "idle") return null;
      return new Promise((resolve) => {
        const stop = state.subscribe(({ stage }, last) => {
          if (stage !== "idle") return;
          stop();
          resolve(last.stage === "done" && last.job.kind !== "restore" ? last.result : null);
        });
      });
    },
    [state],
  );
}

/** Keeps the system's own tag screen and beep away while a till or a desk is open. */
export function useHeldReader(): void {
  const { reader } = usePhone();
  const { practice } = useWorkplace().event;
  useEffect(() => reader().hold(), [reader, practice]);
}
