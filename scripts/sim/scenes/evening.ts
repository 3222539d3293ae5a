import { type Guest, later, type Post, type World } from "../world/world";
import { copyCard, forge, rollBack } from "./cheats";
import { link, refund, reverseTopUp, topUp } from "./desk";
import { endRiskIfSynced } from "./disasters";
import { loseCard } from "./lost-card";
import * as mishaps from "./mishaps";
import { catchUp } from "./staff";
import { buy, editMenu } from "./till";

type Scene<Subject> = (world: World, subject: Subject) => Promise<unknown> | void;

/** How often each happens to one phone, on average, in a festival. */
const phoneScenes: [times: number, Scene<Post>][] = [
  [2.5, mishaps.changeSignal],
  [0.3, mishaps.setClock],
  [0.5, mishaps.fillStorage],
  [0.5, mishaps.killApp],
  [1, mishaps.changeShift],
  [0.4, mishaps.handOver],
  [0.15, mishaps.removeVendor],
];

/** Likewise, to one guest. */
const guestScenes: [times: number, Scene<Guest>][] = [
  [0.25, loseCard],
  [0.15, reverseTopUp],
  [0.5, (world, guest) => topUp(world, guest, 0)],
  [0.1, refund],
  [0.1, forge],
];

/** Puts a scene on the agenda about `times` times, and at least once, at random points of the evening. */
export function scatter(world: World, times: number, scene: () => Promise<unknown> | void): void {
  const { dice, plan } = world;
  for (let left = Math.ceil(times); left > 0; left--) {
    later(world, dice.between(plan.sales / 20, plan.sales - 1), async () => void (await scene()));
  }
}

/** A third of the guests are always left alone, so that the tills have someone to sell to. */
async function withSomeGuest(world: World, scene: Scene<Guest>): Promise<void> {
  const { dice, guests } = world;
  const free = guests.filter(
    ({ stage, band }) => stage === "present" && world.diary.story(band).watches.length === 1,
  );
  if (free.length > guests.length / 3) await scene(world, dice.pick(free));
}

export function planEvening(world: World): void {
  const { dice, plan } = world;
  for (const [times, scene] of phoneScenes) {
    scatter(world, times * plan.tills, () => scene(world, dice.pick(world.tills)));
    scatter(world, times * plan.desks * 2, () => scene(world, dice.pick(world.desks)));
  }
  scatter(world, plan.tills, () => editMenu(world, dice.pick(world.tills)));
  scatter(world, 10, async () => {
    const desk = dice.pick(world.desks);
    await catchUp(world, desk);
    desk.handset.setSignal("poor");
  });
  for (const [times, scene] of guestScenes)
    scatter(world, times * plan.guests, () => withSomeGuest(world, scene));
  if (!plan.rough) return;
  scatter(world, 0.12 * plan.guests, () =>
    withSomeGuest(world, (_, guest) => {
      copyCard(world, guest);
      if (dice.chance(0.5)) later(world, dice.between(0, 5 * plan.guests), () => rollBack(world, guest));
    }),
  );
}

async function nextGuest(world: World): Promise<void> {
  const { dice } = world;
  const guest = dice.pick(world.guests);
  if (guest.stage === "arriving") return link(world, guest);
  if (guest.stage !== "present") return;
  if (guest.balance_minor < 1500 && dice.chance(0.5)) {
    const { declined } = await topUp(world, guest);
    // They don't queue at the desk all evening.
    if (declined === "Card blocked") guest.balance_minor = Infinity;
    return;
  }
  const band = guest.copies.length > 0 && dice.chance(0.1) ? dice.pick(guest.copies) : guest.band;
  const till = dice.pick(world.tills);
  if (!(await buy(world, till, guest, band)) && dice.chance(0.1)) await mishaps.changeSignal(world, till);
}

/** So many guests in a row with no sale, and whatever they are waiting for is brought forward. */
const patience = 100;

export async function sellAllEvening(world: World): Promise<void> {
  const { dice, plan, site, wire, agenda } = world;
  let idle = 0;
  while (world.sales < plan.sales || agenda.length > 0) {
    const before = world.sales;
    site.now_ms += dice.between(500, 3000);
    const due = agenda.length > 0 && (agenda[0].at_sale <= before || before >= plan.sales || idle > patience);
    if (due) await agenda.shift()!.scene();
    else if (wire.stragglers.length > 0 && dice.chance(0.02)) await mishaps.deliverStraggler(world);
    else await nextGuest(world);
    endRiskIfSynced(world);
    idle = world.sales > before ? 0 : idle + 1;
    if (idle > 100 * patience) throw new Error("The tills have stopped selling");
  }
}
