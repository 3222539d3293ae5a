import { createHmac } from "node:crypto";

/** The auditor's own reading of a wristband's cells. It takes nothing from the product but the documented layout. */

export interface Chip {
  uid: string;
  peek(first: number, last: number): Uint8Array;
  /** The emulator's whole state, as JSON. */
  save(): string;
}

/** One change of a wristband's balance that really happened. */
export interface Write {
  seq: number;
  mark: string;
  balance_minor: number;
  change_minor: number;
  phone: string;
  at_ms: number;
}

type Slot = Pick<Write, "seq" | "mark" | "balance_minor">;

function validSlots(chip: Chip, card_key: Buffer): Slot[] {
  const cells = Buffer.from(chip.peek(4, 15));
  const slots = [16, 32].flatMap((start): Slot[] => {
    const signature = createHmac("sha256", card_key)
      .update(chip.uid, "hex")
      .update(cells.subarray(0, 16))
      .update(cells.subarray(start, start + 12))
      .digest();
    if (signature.readUInt32BE() !== cells.readUInt32BE(start + 12)) return [];
    const mark = cells.toString("hex", start + 1, start + 4);
    return [{ mark, balance_minor: cells.readInt32BE(start + 4), seq: cells.readUInt32BE(start + 8) }];
  });
  return slots.sort((a, b) => a.seq - b.seq);
}

export function hasUnstableBits(chip: Chip): boolean {
  return JSON.parse(chip.save()).weak_bits.length > 0;
}

export function placeOf({ seq, mark }: Pick<Write, "seq" | "mark">): string {
  return `${seq} ${mark}`;
}

/** The writes that one physical wristband's balance rests on, oldest first. */
export class ChipWatch {
  private constructor(
    readonly history: Write[],
    /** With those that were written over, since a torn one can show again. Shared with copies. */
    private readonly seen: Map<string, Write>,
  ) {}

  static blank(): ChipWatch {
    return new ChipWatch([], new Map());
  }

  copy(): ChipWatch {
    return new ChipWatch([...this.history], this.seen);
  }

  /** Call after every tap. False if neither slot is valid. */
  look(chip: Chip, card_key: Buffer, phone: string, at_ms: number): boolean {
    const slots = validSlots(chip, card_key);
    for (const slot of slots.filter(({ seq }) => seq > 0)) {
      const change_minor = slot.balance_minor - (this.history[slot.seq - 2]?.balance_minor ?? 0);
      const write = this.seen.get(placeOf(slot)) ?? { ...slot, change_minor, phone, at_ms };
      this.seen.set(placeOf(slot), write);
      this.history[slot.seq - 1] = write;
    }
    if (slots.length > 0) this.history.length = slots[slots.length - 1].seq;
    return slots.length > 0;
  }
}
