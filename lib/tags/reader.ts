import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../ports";

/** A tag in the phone's field. */
export interface Tag {
  /** Upper-case hex. */
  uid: string;
  /** Rejects on a refusal and on a removed tag alike, since a phone can't tell them apart. */
  transceive(command: Uint8Array): Promise<Uint8Array>;
  /** Wakes the tag from the silence that follows a refusal. Rejects if it has gone. */
  reselect(): Promise<void>;
}

/** `needs_phone` is a real event in a browser. */
export type ReaderState = "ready" | "off" | "missing" | "needs_phone";

/** Why a scan gave no tag. `unavailable` means that the reader's state is no longer `ready`. */
export type ScanEnd = "cancelled" | "timeout" | "background" | "unavailable";

/** One wait for a card, with its retries. On iOS it is one system sheet. */
export interface Scan {
  /** The next tag. A later call lets go of the last one and listens again. Never rejects. */
  next(prompt: string): Promise<Tag | ScanEnd>;
  /** Frees the reader, and ends a waiting `next` as cancelled. Never rejects, and can be called twice. */
  close(verdict?: { ok: boolean; message: string }): Promise<void>;
}

export interface TagReader {
  state: StoreApi<ReaderState>;
  /** Keeps the system's own tag screen and beep away for as long as a till or desk is open. */
  hold(): Unsubscribe;
  /** The reader has one owner: a new scan closes the one before it. */
  scan(): Scan;
  openSettings(): Promise<void>;
}
