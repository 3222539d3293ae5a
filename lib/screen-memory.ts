import { z } from "zod";

import { count } from "@/shared/schemas/fields";
import { soldItem } from "@/shared/schemas/transactions";

import type { KeyValueStorage } from "./ports";
import { mustRead } from "./storage/errors";
import { parseStored } from "./storage/parse-stored";
import { inOwnFile } from "./storage/sealed-lines";

const storageKey = "tapline.screen";

const basketLine = soldItem.extend({ key: z.string() });
export type BasketLine = z.infer<typeof basketLine>;

const remembered = z.object({
  version: z.literal(1),
  /** The outbox counter up to which the operator has seen each write's verdict. */
  seen_through: count,
  basket: z.object({ stall_id: z.string(), lines: z.array(basketLine) }).nullable(),
});
type Remembered = z.infer<typeof remembered>;

/**
 * What was on screen, for the next start. Both parts share a key, so a basket is never restored beside the
 * sale that paid for it. None of it is money, so a failed write is let go.
 */
export interface ScreenMemory {
  get(): Remembered;
  /** Changes what the next `save` stores. */
  set(changes: Partial<Remembered>): void;
  save(): void;
}

export async function openScreenMemory(storage: KeyValueStorage): Promise<ScreenMemory> {
  let current: Remembered = parseStored(remembered, await mustRead(storage.getItem(storageKey))) ?? {
    version: 1,
    seen_through: 0,
    basket: null,
  };
  let saved: Remembered = current;
  let saving = false;

  async function saveLatest(): Promise<void> {
    saving = true;
    const value = saved;
    await storage.setItem(storageKey, inOwnFile(JSON.stringify(value))).catch(() => undefined);
    saving = false;
    if (saved !== value) void saveLatest();
  }

  return {
    get: () => current,
    set(changes) {
      current = { ...current, ...changes };
    },
    save() {
      if (saved === current) return;
      saved = current;
      if (!saving) void saveLatest();
    },
  };
}
