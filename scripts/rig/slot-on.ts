import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import {
  currentSlot,
  decodeSlots,
  headerPage,
  lastCardPage,
  type EventKey,
  type Slot,
} from "@/shared/card-format";

/** What a card itself holds, read from its cells with no tap. */
export function slotOn(chip: EmulatedTag, key: EventKey): Slot | undefined {
  return currentSlot(decodeSlots(key, chip.uid, chip.peek(headerPage, lastCardPage)))?.slot;
}
