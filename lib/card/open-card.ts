import {
  currentSlot,
  decodeHeader,
  decodeSlots,
  headerPage,
  lastCardPage,
  type EventKey,
  type Slot,
  type SlotIndex,
  type Slots,
} from "@/shared/card-format";
import { markOf } from "@/shared/mark";
import type { CardWrite } from "@/shared/schemas/transactions";

import type { WriteJournal } from "../outbox/write-journal";
import { readPages } from "../tags/commands";
import type { Tag } from "../tags/reader";
import { Declined, RolledBack } from "./declined";

/** A card that has been read and checked, with the place for its next write. */
export interface OpenCard {
  tag: Tag;
  key: EventKey;
  /** What the next write starts from. Funds are checked against it. */
  base: Slot;
  target: SlotIndex;
  /** The other slot doesn't hold the base, so a tear in the target would leave nothing to read. */
  needs_repair: boolean;
  /** This phone has an unconfirmed write on this base, which any confirmed write would wipe out. */
  unsettled: boolean;
}

/** A torn page can differ from one read to the next, so a card is called unreadable only after several. */
const reads_before_unreadable = 8;

/** Reads a card and chooses the base and the target. Throws `Declined` or `TagFailure`; changes nothing. */
export async function openCard(tag: Tag, key: EventKey, journal: WriteJournal): Promise<OpenCard> {
  const { slots, index, slot: state } = await readState(tag, key);
  if (state.seq < journal.confirmedSeq(key.event_id, tag.uid)) throw new RolledBack(state);

  const unconfirmed = journal.unconfirmedOn(key.event_id, tag.uid);
  const other: SlotIndex = index === 0 ? 1 : 0;
  const landed = unconfirmed.find((write) => sameSlot(slotWrittenBy(write), state));
  const base = landed ? baseOf(landed) : state;
  return {
    tag,
    key,
    base,
    target: landed ? index : other,
    needs_repair: landed !== undefined && !sameSlot(base, slots[other]),
    unsettled: unconfirmed.some((write) => sameSlot(baseOf(write), base)),
  };
}

export function slotWrittenBy(write: CardWrite): Slot {
  return { mark: markOf(write.id), balance_minor: write.balance_after, seq: write.card_seq };
}

export function sameSlot(a: Slot, b: Slot | null): boolean {
  return a.mark === b?.mark && a.seq === b.seq && a.balance_minor === b.balance_minor;
}

function baseOf(write: CardWrite): Slot {
  return { mark: write.prev_mark, balance_minor: write.balance_before, seq: write.card_seq - 1 };
}

async function readState(tag: Tag, key: EventKey): Promise<{ slots: Slots; index: SlotIndex; slot: Slot }> {
  for (let read = 0; read < reads_before_unreadable; read++) {
    const bytes = await readPages(tag, headerPage, lastCardPage);
    if (decodeHeader(bytes) !== key.event_id) {
      throw new Declined(
        "Not a card of this event",
        "It is blank or belongs to another event. The desk can link it.",
      );
    }
    const slots = decodeSlots(key, tag.uid, bytes);
    const current = currentSlot(slots);
    if (current) return { slots, ...current };
  }
  throw new Declined("Card unreadable", "Its contents fail their check. The desk can replace it.");
}
