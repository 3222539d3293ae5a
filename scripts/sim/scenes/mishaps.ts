import { later, type Post, type World } from "../world/world";
import { catchUp, getReady, hire, inGoodSignal, invite, until } from "./staff";

const hour_ms = 3_600_000;

export function wrongClock({ dice, trace }: World, { handset }: Post): void {
  const error_ms = dice.pick([90_000, hour_ms, 26 * hour_ms, 400 * 24 * hour_ms]) * dice.pick([1, -1]);
  trace.fault("wrong_clock", `${handset.name} ${error_ms}`);
  handset.setClockError(error_ms);
}

/** A phone can't correct its clock until it next hears from the server, so a clean festival lets it. */
export async function setClock(world: World, post: Post): Promise<void> {
  if (world.plan.rough) return wrongClock(world, post);
  if (world.site.down) return;
  await inGoodSignal(post, async () => {
    wrongClock(world, post);
    await until("sync after setting the clock", async () => {
      return (await getReady(world, post)) && "value" in (await post.handset.run((app) => app.sync.now()));
    });
  });
}

/** A till finds signal for a few sales, or a desk loses it. */
export async function changeSignal(world: World, post: Post): Promise<void> {
  const { dice, trace } = world;
  const { handset } = post;
  if (world.desks.includes(post)) {
    handset.setSignal("none");
    trace.fault("signal_lost", handset.name);
    return later(world, dice.between(1, 60), () => handset.setSignal("poor"));
  }
  if (dice.chance(0.5)) await catchUp(world, post);
  else {
    handset.setSignal("poor");
    await handset.settle();
  }
  later(world, dice.between(0, 3 * world.tills.length), () => {
    trace.fault("signal_lost", handset.name);
    handset.setSignal("none");
  });
}

export function fillStorage(world: World, { handset }: Post): void {
  if (!handset.may_refuse_writes) return;
  const { storage } = handset.hardware;
  world.trace.fault("storage_full", handset.name);
  storage.fill(world.dice.between(0, 4000));
  later(
    world,
    world.dice.between(1, 15 * world.tills.length),
    () => void (storage.capacity_bytes = Infinity),
  );
}

export async function killApp(world: World, { handset }: Post): Promise<void> {
  world.trace.fault("app_death", handset.name);
  await handset.boot();
}

export async function changeShift({ trace }: World, { handset }: Post): Promise<void> {
  trace.note(`${handset.name} closes its shift`);
  await handset.run((app) => app.shifts.close());
}

/** The phone goes to the next volunteer, with the last one's sales still on it. */
export async function handOver(world: World, post: Post): Promise<void> {
  const { dice, trace, workers } = world;
  const { handset } = post;
  const everywhere = !world.records_at_risk && dice.chance(0.15);
  trace.fault(everywhere ? "sign_out_everywhere" : "sign_out", handset.name);
  if (dice.chance(0.5)) await changeShift(world, post);
  await handset.run((app) => app.session.signOut({ everywhere }));
  const alike = workers.filter(({ stall_id, removed }) => !removed && !stall_id === !post.worker.stall_id);
  post.worker =
    alike.length > 0 && dice.chance(0.7) ? dice.pick(alike) : await hire(world, post.worker.stall_id);
  if (handset.signal === "none") await changeSignal(world, post);
  await getReady(world, post);
}

export async function removeVendor(world: World, { worker }: Post): Promise<void> {
  const { organiser, event_id } = world;
  if (worker.removed || !worker.stall_id) return;
  world.trace.fault("vendor_removed", worker.email);
  await organiser("removeMembership", { event_id, membership_id: (await invite(world, worker)).id });
  worker.removed = true;
}

export async function deliverStraggler({ wire, dice, site }: World): Promise<void> {
  if (site.down) return;
  const [request] = wire.stragglers.splice(dice.between(0, wire.stragglers.length - 1), 1);
  void wire.carry(request);
  await wire.settle();
}

/** A restored server has forgotten whoever was hired since its backup, until the organiser invites them again. */
export async function inviteAgain(world: World, hired_before: number): Promise<void> {
  for (const worker of world.workers.slice(hired_before)) {
    const { id: membership_id } = await invite(world, worker);
    if (worker.removed)
      await world.organiser("removeMembership", { event_id: world.event_id, membership_id });
  }
}
