import type { Randomness } from "@/lib/ports";

import { seededRandom } from "../rig/seeded-random";

/** Every choice in a run comes from here, so a seed replays exactly. */
export class Dice {
  readonly fraction: Randomness["fraction"];
  readonly uuid: Randomness["uuid"];

  constructor(seed: number) {
    ({ fraction: this.fraction, uuid: this.uuid } = seededRandom(seed));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.fraction() * (high - low + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.map(() => left.splice(this.between(0, left.length - 1), 1)[0]);
  }

  hex(length: number): string {
    return Array.from({ length }, () => this.between(0, 15).toString(16)).join("");
  }

  seed(): number {
    return this.between(0, 2 ** 31 - 1);
  }
}
