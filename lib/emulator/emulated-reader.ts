import { createStore, type StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../ports";
import type { ReaderState, Scan, ScanEnd, Tag, TagReader } from "../tags/reader";

/** Switch NFC with `state.setState("off")`. */
export interface EmulatedReader extends TagReader {
  /** True while a scan waits for a tag. */
  listening: StoreApi<boolean>;
  /**
   * Hands the tag to the waiting scan, or else to the next one that listens. It is handed over once, so a card
   * left lying on the phone pays once. The result takes back a tag that no scan has had yet.
   */
  present(tag: Tag): Unsubscribe;
  /** Ends the open scan, as a time-out or a trip to the background does. */
  endScan(reason: ScanEnd): void;
}

export function createEmulatedReader(): EmulatedReader {
  const state = createStore<ReaderState>(() => "ready");
  const listening = createStore<boolean>(() => false);
  let approaching: { tag: Tag }[] = [];
  let open_scan: { ended: ScanEnd | null } | null = null;
  let waiting: ((result: Tag | ScanEnd) => void) | null = null;
  let connected: Tag | null = null;

  function answer(result: Tag | ScanEnd): void {
    const resolve = waiting;
    waiting = null;
    resolve?.(result);
    listening.setState(false);
  }

  /** The phone can talk to a tag only until its scan lets go of it. */
  function connect(tag: Tag): Tag {
    const lost = (): Promise<never> => Promise.reject(new Error("The reader has let go of the tag"));
    const connection: Tag = {
      uid: tag.uid,
      transceive: (command) => (connected === connection ? tag.transceive(command) : lost()),
      reselect: () => (connected === connection ? tag.reselect() : lost()),
    };
    connected = connection;
    return connection;
  }

  function handOver(): void {
    const next = waiting && approaching.shift();
    if (next) answer(connect(next.tag));
  }

  function endScan(reason: ScanEnd): void {
    if (open_scan) open_scan.ended = reason;
    open_scan = null;
    connected = null;
    answer(reason);
  }

  function scan(): Scan {
    endScan("cancelled");
    const own: { ended: ScanEnd | null } = { ended: null };
    open_scan = own;
    return {
      async next(): Promise<Tag | ScanEnd> {
        if (own.ended) return own.ended;
        if (state.getState() !== "ready") return "unavailable";
        connected = null;
        answer("cancelled");
        return new Promise((resolve) => {
          waiting = resolve;
          handOver();
          listening.setState(waiting !== null);
        });
      },
      async close(): Promise<void> {
        if (open_scan === own) endScan("cancelled");
      },
    };
  }

  state.subscribe((now) => {
    if (now === "ready") return;
    connected = null;
    answer("unavailable");
  });

  return {
    state,
    listening,
    scan,
    endScan,
    hold: () => () => undefined,
    openSettings: async () => state.setState("ready"),
    present(tag: Tag): Unsubscribe {
      const entry = { tag };
      approaching.push(entry);
      handOver();
      return () => {
        approaching = approaching.filter((other) => other !== entry);
      };
    },
  };
}
