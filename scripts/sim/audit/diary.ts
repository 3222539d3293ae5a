import { type Chip, ChipWatch, hasUnstableBits, type Write } from "./chip-watch";

/** A green screen, as the guest and the operator saw it. */
export interface Tick {
  kind: "sale" | "undo" | "topup" | "reversal" | "refund";
  /** Cash that the guest handed over, or goods that they gave back. Negative for what they received. */
  given_minor: number;
  balance_minor: number;
  /** The receipt's number and time. */
  id: string;
  stamped_ms: number;
  stall_id: string | null;
}

export interface CardStory {
  uid: string;
  guest: string;
  /** One for the wristband, and one for each copy of it. */
  watches: ChipWatch[];
  ticks: Map<Write, Tick>;
  /** When an admin had it blocked, or closed without the card. */
  bans: { from_ms: number; until_ms: number }[];
  /** Refunded or replaced without the card. */
  closed: boolean;
  /** The desk closed it while a till held its sales, or a thief went on paying with it. */
  closed_too_soon: boolean;
  /** Cash handed over without the card. */
  refunded_minor: number;
}

/** The six promises of docs/money.md, by number. */
type PromiseNumber = 1 | 2 | 3 | 4 | 5 | 6;

/** All that the auditor knows: what people paid, received and saw, and what is on their wristbands. */
export class Diary {
  readonly violations: string[] = [];
  readonly cards = new Map<string, CardStory>();
  /** By phone, the time in which its writes may never reach the books: it was lost, or it said so itself. */
  readonly losses = new Map<string, { from_ms: number; until_ms: number }>();
  private readonly watches = new Map<Chip, ChipWatch>();
  private readonly receipts = new Set<string>();

  constructor(private readonly card_key: Buffer) {}

  check(holds: boolean, promise: PromiseNumber, complaint: () => string): void {
    if (!holds) this.violations.push(`Promise ${promise}: ${complaint()}`);
  }

  same(promise: PromiseNumber, what: string, found: unknown, expected: unknown): void {
    this.check(found === expected, promise, () => `${what} is ${found}, and should be ${expected}`);
  }

  handedOut(chip: Chip, guest: string): void {
    const watch = ChipWatch.blank();
    this.watches.set(chip, watch);
    const untouched = { bans: [], closed: false, closed_too_soon: false, refunded_minor: 0 };
    this.cards.set(chip.uid, { uid: chip.uid, guest, watches: [watch], ticks: new Map(), ...untouched });
  }

  copied(original: Chip, copy: Chip): void {
    const watch = this.watches.get(original)!.copy();
    this.watches.set(copy, watch);
    this.story(copy).watches.push(watch);
  }

  story({ uid }: Pick<Chip, "uid">): CardStory {
    return this.cards.get(uid)!;
  }

  history(chip: Chip): readonly Write[] {
    return this.watches.get(chip)!.history;
  }

  tapped(chip: Chip, phone: string, at_ms: number): void {
    const watch = this.watches.get(chip);
    if (!watch) return;
    const readable = watch.look(chip, this.card_key, phone, at_ms);
    this.check(readable || watch.history.length === 0, 2, () => `${phone} left ${chip.uid} unreadable`);
  }

  /** An honest guest is turned away only for a reason that is true. */
  red(chip: Chip, reason: string): void {
    if (!this.watches.get(chip)?.history.length) return;
    const what = (): string => `${chip.uid} was declined as "${reason}" with no cause`;
    // The manual's limit: a second tear over a slot that the first left unstable.
    if (reason === "Card unreadable") this.check(hasUnstableBits(chip), 2, what);
    if (reason === "Card out of date") this.check(this.story(chip).watches.length > 1, 6, what);
    this.check(reason !== "Not a card of this event", 2, what);
  }

  /** An app that died with a green screen up shows that screen again. */
  hasSeen(receipt_id: string): boolean {
    return this.receipts.has(receipt_id);
  }

  green(chip: Chip, tick: Tick): void {
    this.receipts.add(tick.id);
    const what = `${tick.kind} ${tick.id} on ${chip.uid}`;
    const write = this.watches.get(chip)?.history.at(-1);
    if (!write) return this.check(false, 6, () => `${what} went green on a card with no genuine balance`);
    const { ticks } = this.story(chip);
    this.check(!ticks.has(write), 1, () => `${what} went green with no write of its own`);
    this.same(1, `The balance shown for ${what}`, tick.balance_minor, write.balance_minor);
    // The desk may add what the guest is owed.
    if (tick.kind === "refund") this.same(1, `The balance after ${what}`, write.balance_minor, 0);
    else if (tick.kind !== "topup")
      this.same(1, `The change made by ${what}`, write.change_minor, tick.given_minor);
    else this.check(write.change_minor >= tick.given_minor, 1, () => `${what} added less than was paid`);
    ticks.set(write, tick);
  }
}
