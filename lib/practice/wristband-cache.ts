import pLimit from "p-limit";
import { z } from "zod";

import { type Wristband, wristband } from "@/shared/schemas/practice";

import type { KeyValueStorage } from "../ports";
import { parseStored } from "../storage/parse-stored";

const key_prefix = "wristband/";

const cachedWristband = wristband.extend({ uploaded: z.boolean() });
type CachedWristband = z.infer<typeof cachedWristband>;

/** This phone's copies of the wristbands. A change shows only once it is stored, and rejects if it can't be. */
export interface WristbandCache {
  load(): Promise<void>;
  all(): CachedWristband[];
  get(uid: string): CachedWristband | undefined;
  /** A change made on this phone, which becomes the next version. */
  change(next: Omit<Wristband, "version">): Promise<void>;
  /** The server's copy, which wins unless this phone's version is higher. */
  adopt(theirs: Wristband): Promise<void>;
}

export function createWristbandCache(storage: KeyValueStorage): WristbandCache {
  const wristbands = new Map<string, CachedWristband>();
  const inTurn = pLimit(1);

  async function store(next: CachedWristband): Promise<void> {
    await storage.setItem(key_prefix + next.uid, JSON.stringify(next));
    wristbands.set(next.uid, next);
  }

  /** A damaged copy is passed over, and the server's takes its place at the next refresh. */
  async function load(): Promise<void> {
    for (const key of await storage.getAllKeys()) {
      const stored = key.startsWith(key_prefix)
        ? parseStored(cachedWristband, await storage.getItem(key))
        : null;
      if (stored) wristbands.set(stored.uid, stored);
    }
  }

  async function change(next: Omit<Wristband, "version">): Promise<void> {
    const version = (wristbands.get(next.uid)?.version ?? 0) + 1;
    await store({ ...next, version, uploaded: false });
  }

  async function adopt(theirs: Wristband): Promise<void> {
    const ours = wristbands.get(theirs.uid);
    const is_news =
      !ours || theirs.version > ours.version || (theirs.version === ours.version && !ours.uploaded);
    if (is_news) await store({ ...theirs, uploaded: true });
  }

  return {
    all: () => [...wristbands.values()],
    get: (uid) => wristbands.get(uid),
    load: () => inTurn(load),
    change: (next) => inTurn(change, next),
    adopt: (theirs) => inTurn(adopt, theirs),
  };
}
