import type { KeyValueStorage } from "../ports";
import { mustRead, StorageUnreadable, succeeds } from "./errors";

/**
 * A damaged file on iOS fails every read, which would keep the app shut and the sound records unsent for good.
 * This blanks each such value, so that it opens as damaged. Only the user can choose it, since its content is lost.
 */
export async function giveUpUnreadable(storage: KeyValueStorage): Promise<void> {
  const keys = await mustRead(storage.getAllKeys());
  const unreadable: string[] = [];
  for (const key of keys) if (!(await succeeds(storage.getItem(key)))) unreadable.push(key);
  // When nothing can be read, the storage is locked or busy rather than damaged.
  if (unreadable.length === keys.length) throw new StorageUnreadable(null);
  for (const key of unreadable) await storage.setItem(key, "");
}
