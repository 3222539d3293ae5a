import { createStore } from "zustand/vanilla";

import type { ReaderState, TagReader } from "../tags/reader";

/** The reader of a device that can never read a card. */
export function absentReader(why: Extract<ReaderState, "missing" | "needs_phone">): TagReader {
  return {
    state: createStore<ReaderState>(() => why),
    hold: () => () => {},
    scan: () => ({ next: async () => "unavailable", close: async () => {} }),
    openSettings: async () => {},
  };
}
