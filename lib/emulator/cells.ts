/** What a page holds after power failed in the middle of writing it. */
export const tears = ["torn_old", "torn_new", "torn_zeros", "torn_mix", "torn_unstable"] as const;
export type Tear = (typeof tears)[number];

/** From 0 up to 1. Seeded in tests. */
export type Random = () => number;

/** A chip's EEPROM. A weak bit reads as 0 or 1 at random until its page is written again. */
export class Cells {
  constructor(
    readonly bytes: Uint8Array,
    readonly weak_bits: Map<number, number[]>,
    private readonly random: Random,
  ) {}

  read(page: number): Uint8Array {
    const bytes = this.bytes.slice(page * 4, page * 4 + 4);
    const weak = this.weak_bits.get(page);
    return weak ? this.flipSome(bytes, weak) : bytes;
  }

  write(page: number, next: Uint8Array, tear?: Tear): void {
    if (tear === "torn_old") return;
    const last = this.read(page);
    const changing = Array.from(next, (byte, index) => byte ^ last[index]);
    const weak_before = this.weak_bits.get(page);
    this.weak_bits.delete(page);
    if (tear === "torn_unstable")
      this.weak_bits.set(
        page,
        changing.map((bits, index) => bits | (weak_before?.[index] ?? 0)),
      );

    if (tear === "torn_zeros") this.bytes.fill(0, page * 4, page * 4 + 4);
    else this.bytes.set(tear === "torn_mix" ? this.flipSome(last, changing) : next, page * 4);
  }

  private flipSome(bytes: Uint8Array, among: number[]): Uint8Array {
    return bytes.map((byte, index) => byte ^ (among[index] & Math.floor(this.random() * 256)));
  }
}
