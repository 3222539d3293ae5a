import { Band } from "../world/band";
import type { Guest, World } from "../world/world";
import { buy } from "./till";

/** A copy that the guest uses beside the original, or later in its place, which is a rollback. */
export function copyCard(world: World, guest: Guest): void {
  const copy = new Band(world.dice, guest.band);
  world.diary.copied(guest.band.chip, copy.chip);
  guest.copies.push(copy);
  world.trace.fault("copied_card", `${guest.name} ${copy.uid}`);
}

export function rollBack(world: World, guest: Guest): void {
  const earlier = guest.copies.pop();
  if (!earlier) return;
  guest.band = earlier;
  world.trace.fault("rolled_back_card", `${guest.name} ${earlier.uid}`);
}

/** Someone without the key raises a balance, or moves a rich guest's slots onto their own wristband. */
export async function forge(world: World, guest: Guest): Promise<void> {
  const { dice } = world;
  const forged = new Band(dice, guest.band);
  const victim = dice.pick(world.guests).band;
  if (victim.uid !== forged.uid && dice.chance(0.5)) forged.chip.poke(8, victim.chip.peek(8, 15));
  else for (const balance_page of [9, 13]) forged.chip.poke(balance_page, Uint8Array.of(0x30, 0, 0, 0));
  world.trace.fault("forged_card", forged.uid);
  await buy(world, dice.pick(world.tills), { ...guest }, forged);
}
