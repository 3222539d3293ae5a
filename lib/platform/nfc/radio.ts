import NfcManager from "react-native-nfc-manager";

import type { Scan, ScanEnd, TagReader } from "../../tags/reader";

export type Verdict = Parameters<Scan["close"]>[0];

/** What Android and iOS do differently. The rules that they share are in scan.ts. */
export interface Radio extends Pick<TagReader, "hold" | "openSettings"> {
  /** Brings the reader's state up to date, at start and on each return to the foreground. */
  refresh(): Promise<void>;
  /** One at a time: the session before has finished. It calls `end` if the system ends it. */
  open(end: (why: ScanEnd) => void): RadioSession;
}

export interface RadioSession {
  /** Lets go of the last tag, waits for one and connects to it. Gives its UID, or null if the session ends first. */
  find(prompt: string): Promise<string | null>;
  /** Selects whichever tag is in the field now. Gives its UID, or null if there is none. */
  reselect(): Promise<string | null>;
  /** Never rejects. The session makes no native call afterwards. */
  finish(verdict: Verdict): Promise<void>;
}

export async function connectedUid(): Promise<string | null> {
  // Reading NDEF would cost time, and a refusal would silence the tag.
  const tag = await NfcManager.getTag({ readNdef: false });
  return tag?.id ?? null;
}
