import NfcManager from "react-native-nfc-manager";

import type { Scan, ScanEnd, Tag } from "../../tags/reader";
import { clock, pause } from "../clock";
import type { Radio, RadioSession, Verdict } from "./radio";

/** As long as an iOS sheet lasts. A till left waiting must not charge whoever walks by later. */
const wait_timeout_ms = 60_000;
/** Lets a shaking hand settle, and keeps a card that fails every time from being retried in a tight loop. */
const retry_pause_ms = 250;

export interface PhoneScan extends Scan {
  /** The first end stands, and is the answer to every later `next`. Resolves once the radio is free. */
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

  function answer(result: Tag | ScanEnd): void {
    stopTimer();
    waiter?.(result);
    waiter = null;
  }

  function end(why: ScanEnd, verdict?: Verdict): Promise<void> {
    if (ended) return freed;
    ended = why;
    held = null;
    answer(why);
    if (session) freed = session.finish(verdict);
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
    const obstacle = await (session ? pause(retry_pause_ms) : turn());
    if (obstacle) void end(obstacle);
    if (ended) return;
    session ??= radio.open((why) => void end(why));
    const uid = await session.find(prompt);
    if (ended || uid === null) return;
    held = tagFor(uid, session);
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
