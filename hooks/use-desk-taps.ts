import { useState } from "react";
import { useStore } from "zustand";

import type { ReaderState } from "@/lib/tags/reader";
import type { TapResult } from "@/lib/tap/tap-state";

import { useOnline, usePhone } from "./use-phone";
import { useHeldReader, useTap } from "./use-tap";

export interface DeskTaps {
  /** Of the latest job that this screen saw through. */
  last: TapResult | null;
  /** Starts a job. `onDone` runs once its tap screen has gone, and only if it succeeded. */
  start(job: () => void, onDone?: (result: TapResult) => void): void;
}

/** For a screen that works on cards. */
export function useDeskTaps(): DeskTaps {
  const tap = useTap();
  const [last, setLast] = useState<TapResult | null>(null);
  useHeldReader();
  return {
    last,
    start: (job, onDone) =>
      void tap(job).then((result) => {
        if (!result) return;
        setLast(result);
        onDone?.(result);
      }),
  };
}

export function useReaderState(): ReaderState {
  return useStore(usePhone().reader().state);
}

/** Props for a button that leads to a tap. With NFC off it stays on, since the tap screen says what to do. */
export function useTapGate(): { needsConnection: boolean; disabled: boolean } {
  return { needsConnection: !useOnline(), disabled: useReaderState() === "needs_phone" };
}
