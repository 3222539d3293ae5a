import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

import type { Randomness } from "@/lib/ports";

/** The same seed gives the same ids, so two phones need two seeds. */
export function seededRandom(seed: number): Randomness {
  const generator = mersenne(seed);
  const fraction = (): number => uniformFloat64(generator);
  const digit = (): string => Math.floor(fraction() * 16).toString(16);
  return { fraction, uuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, digit) };
}
