import type { Dice } from "./dice";

/** The shape of one seed's festival. */
export interface Plan {
  sales: number;
  /**
   * Odd seeds. Only they have what the design can report but not undo: copied cards, a lost phone, thieves, a
   * desk that doesn't wait for the tills, and clocks set while offline. Even seeds must end with clean books.
   */
  rough: boolean;
  restore: boolean;
  tills: number;
  desks: number;
  stalls: number;
  guests: number;
  /** Multiplies the rates of tears, deaths, and storage and network faults. */
  harshness: number;
}

const most_phones = 60;

export function planFor(seed: number, sales: number, dice: Dice): Plan {
  const desks = dice.between(2, 3);
  const room = Math.min(most_phones - desks, Math.max(3, Math.floor(sales / 100)));
  const tills = dice.chance(0.5) ? room : dice.between(3, room);
  return {
    sales,
    rough: seed % 2 === 1,
    restore: seed % 5 !== 0,
    tills,
    desks,
    stalls: Math.ceil(tills / 4),
    guests: Math.max(8, Math.round(Math.sqrt(sales))),
    harshness: dice.pick([1, 1, 2, 4]),
  };
}
