import type { ApprovedRecord } from "@/shared/schemas/transactions";

import { Band } from "../world/band";
import type { Guest, Post, World } from "../world/world";
import { getReady } from "./staff";
import { type Errand, type Outcome, visit } from "./visit";

export async function atDesk(
  world: World,
  errand: Errand,
  desk: Post = world.dice.pick(world.desks),
): Promise<Outcome> {
  return (await getReady(world, desk)) ? visit(world, desk.handset, errand) : {};
}

export function blankBand({ dice, diary }: World, guest: string): Band {
  const band = new Band(dice);
  diary.handedOut(band.chip, guest);
  return band;
}

/** Enough for a part of the festival, however many sales each guest has to make. */
function someMoney({ dice, plan }: World): number {
  return 100 * dice.between(10, Math.max(20, (10 * plan.sales) / plan.guests));
}

export async function link(world: World, guest: Guest): Promise<void> {
  const { dice } = world;
  const amount_minor = dice.chance(0.1) ? 0 : someMoney(world);
  const { done, declined } = await atDesk(world, {
    guest,
    band: guest.band,
    kind: "link",
    start: (app) => app.desk.link({ holder_label: guest.name, opening: { amount_minor, method: "cash" } }),
    exchange: () => ({ kind: "topup", given_minor: amount_minor }),
  });
  // An opening top-up may have landed with no tick, in which case the card is ready and the guest hasn't paid.
  if (!done && declined !== "Already linked") return;
  guest.stage = "present";
  guest.band.deceptive = dice.chance(0.5);
}

/** With 0, the card gets only what it is owed. */
export async function topUp(
  world: World,
  guest: Guest,
  amount_minor: number = someMoney(world),
): Promise<Outcome> {
  const method = world.dice.pick(["cash", "external"] as const);
  return atDesk(world, {
    guest,
    band: guest.band,
    kind: "topup",
    start: (app) => app.desk.topUp({ amount_minor, method }),
    exchange: () => ({ kind: "topup", given_minor: amount_minor }),
  });
}

/** The guest asks at every desk, and may get their money at only one. */
export async function reverseTopUp(world: World, guest: Guest): Promise<void> {
  const paid_minor = 100 * world.dice.between(1, 50);
  const topup = (await topUp(world, guest, paid_minor)).done?.record;
  if (!topup) return;
  world.trace.fault("reversal", guest.name);
  let reversals = 0;
  for (const desk of world.dice.shuffled(world.desks)) {
    const errand: Errand = {
      guest,
      band: guest.band,
      kind: "reverse",
      start: (app) => app.desk.reverse(topup),
      exchange: () => ({ kind: "reversal", given_minor: -paid_minor }),
    };
    if ((await atDesk(world, errand, desk)).done) reversals++;
  }
  world.diary.check(reversals < 2, 3, () => `${guest.name} got top-up ${topup.id} back ${reversals} times`);
}

export async function refund(world: World, guest: Guest): Promise<Outcome> {
  const outcome = await atDesk(world, {
    guest,
    band: guest.band,
    kind: "refund",
    start: (app) => app.desk.refund(guest.band.uid, { method: "cash" }),
    exchange: (shown: ApprovedRecord) => ({
      kind: "refund",
      given_minor: shown.amount_minor - shown.settles_minor,
    }),
  });
  if (outcome.done) guest.stage = "left";
  return outcome;
}
