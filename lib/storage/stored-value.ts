import pLimit from "p-limit";

import type { KeyValueStorage } from "../ports";
import { mustRead, succeeds } from "./errors";
import { joinLines, sealLine, splitLines } from "./sealed-lines";

/** One key, for state that can be had again from the server or the user if it is lost. */
export interface StoredValue<Value> {
  /** As found at opening; null if missing or damaged. */
  found: Value | null;
  damaged: boolean;
  /** Writes only what differs from the last value stored. Resolves false if it can't. */
  save(value: Value): Promise<boolean>;
}

export async function openStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<StoredValue<Value>> {
  const text = await mustRead(storage.getItem(key));
  const [line] = splitLines<{ value: Value }>(text ?? "").lines;
  const inTurn = pLimit(1);
  let stored: string | undefined = line?.text;

  return {
    found: line?.content.value ?? null,
    damaged: text !== null && !line,
    save: (value) =>
      inTurn(async () => {
        const next = sealLine({ value });
        if (next === stored) return true;
        stored = (await succeeds(storage.setItem(key, joinLines([next])))) ? next : undefined;
        return stored !== undefined;
      }),
  };
}
