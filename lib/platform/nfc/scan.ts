import NfcManager from "react-native-nfc-manager";

import type { Scan, ScanEnd, Tag } from "../../tags/reader";
import { clock, pause } from "../clock";
import type { Radio, RadioSession, Verdict } from "./radio";

/** As long as an iOS sheet lasts. A till left waiting must not charge whoever walks by later. */
const wait_timeout_ms = 60_000;
/** Lets a shaking hand settle, and keeps a card that fails every time from being retried in a tight loop. */
const retry_pause_ms = 250;

export interface PhoneScan extends Scan {
  /** Resolves once the radio is free. Every end but `unavailable`, which may pass, answers each later `next` too. */
  end(why: ScanEnd): Promise<void>;
}

/** `turn` resolves when the radio is free, or with the reason why the scan can't start. */
export function startScan(radio: Radio, turn: () => Promise<ScanEnd | null>): PhoneScan {
  let ended: ScanEnd | null = null;
  let freed = Promise.resolve();
  let session: RadioSession | null = null;
  let held: Tag | null = null;
  let waiter: ((result: Tag | ScanEnd) => void) | null = null;
  let stopTimer = (): void => {};
  /** A search that began before the latest end must not deliver after it. */
  let end_count = 0;

  function answer(result: Tag | ScanEnd): void {
    stopTimer();
    waiter?.(result);
    waiter = null;
  }

  function end(why: ScanEnd, verdict?: Verdict): Promise<void> {
    if (ended) return freed;
    if (why !== "unavailable") ended = why;
    end_count++;
    held = null;
    answer(why);
    if (session) freed = session.finish(verdict);
    session = null;
    return freed;
  }

  /** The library sends to whichever tag is connected, so a tag that was let go must not reach it. */
  function tagFor(uid: string, connection: RadioSession): Tag {
    function checkHeld(): void {
      if (held !== tag) throw new Error("The tag is no longer connected");
    }
    const tag: Tag = {
      uid,
      async transceive(command) {
        checkHeld();
        return Uint8Array.from(await NfcManager.nfcAHandler.transceive([...command]));
      },
      async reselect() {
        checkHeld();
        if ((await connection.reselect()) !== uid && held === tag) held = null;
        checkHeld();
      },
    };
    return tag;
  }

  async function search(prompt: string): Promise<void> {
    const ends_before = end_count;
    const obstacle = await (session ? pause(retry_pause_ms) : freed.then(turn));
    if (end_count !== ends_before) return;
    if (obstacle) return end(obstacle);
    const connection = (session ??= radio.open((why) => void end(why)));
    const uid = await connection.find(prompt);
    if (end_count !== ends_before || uid === null) return;
    held = tagFor(uid, connection);
    answer(held);
  }

  return {
    end,
    async next(prompt) {
      if (ended) return ended;
      const searching = waiter !== null;
      held = null;
      // One tap goes to one caller.
      answer("cancelled");
      stopTimer = clock.after(wait_timeout_ms, () => void end("timeout"));
      const result = new Promise<Tag | ScanEnd>((resolve) => (waiter = resolve));
      if (!searching) void search(prompt);
      return result;
    },
    // Doesn't wait for the radio: the green tick must not wait for the iOS sheet to slide away.
    close: async (verdict) => void end("cancelled", verdict),
  };
}
