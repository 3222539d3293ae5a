import type { Storage } from "@/server/db/store";

import { later, type Post, type World } from "../world/world";
import { inviteAgain } from "./mishaps";

/** The phones can't reach the server for a while. */
async function outage<Result>(world: World, kind: string, work: () => Promise<Result>): Promise<Result> {
  const { site, wire, dice, trace } = world;
  trace.fault(kind, "");
  wire.hangUp();
  site.down = true;
  later(world, dice.between(0, 30), () => void (site.down = false));
  return work();
}

export function restartServer(world: World): Promise<Storage> {
  return outage(world, "server_restart", () => world.site.restart());
}

/**
 * A phone that can't write makes room by dropping acknowledged records, and a restore then loses those for good.
 * Only a rough festival's tills do so while a restore is coming, and they must say so.
 */
function setAtRisk(world: World, at_risk: boolean): void {
  world.records_at_risk = at_risk;
  for (const { handset } of world.plan.rough ? world.desks : [...world.desks, ...world.tills]) {
    handset.may_refuse_writes = !at_risk;
    handset.hardware.storage.capacity_bytes = Infinity;
  }
}

export function endRiskIfSynced(world: World): void {
  const { records_at_risk, restored_ms, tills, desks } = world;
  const synced = ({ cleared_ms }: Post): boolean => cleared_ms > restored_ms;
  if (records_at_risk && restored_ms > 0 && tills.every(synced) && desks.every(synced))
    setAtRisk(world, false);
}

/** By phone, since when its writes were not in the backup. */
type Exposure = Map<Post, number>;

/** Takes a backup now, and goes back to it later. */
export async function backUpThenRestore(world: World): Promise<Exposure> {
  const { site, dice, plan } = world;
  const backup = await restartServer(world);
  const hired_before = world.workers.length;
  setAtRisk(world, true);
  later(world, dice.between(plan.sales / 20, plan.sales / 5), async () => {
    await outage(world, "server_restore", () => site.restore(backup));
    world.restored_ms = site.now_ms;
    later(world, dice.between(0, plan.sales / 20), () => inviteAgain(world, hired_before));
  });
  return new Map([...world.tills, ...world.desks].map((post) => [post, post.cleared_ms]));
}

/** A desk's phone is lost only where no restore can need the links that it holds. */
export function losePhone(world: World): Post {
  const posts = !world.plan.restore && world.dice.chance(0.5) ? world.desks : world.tills;
  const [post] = posts.splice(world.dice.between(0, posts.length - 1), 1);
  post.handset.life.over = true;
  world.trace.fault("phone_lost", post.handset.name);
  return post;
}

/** Tells the auditor whose records may be missing, and from when. */
export async function declareLosses(world: World, lost: Post | null, exposure: Exposure): Promise<void> {
  const { diary, restored_ms, organiser, event_id } = world;
  for (const [{ handset }, from_ms] of exposure) {
    if (handset.warned_of_loss) diary.losses.set(handset.name, { from_ms, until_ms: restored_ms });
  }
  if (!lost) return;
  const resent = lost.cleared_ms > restored_ms && !lost.handset.warned_of_loss;
  const from_ms = resent ? lost.cleared_ms : (exposure.get(lost) ?? lost.cleared_ms);
  diary.losses.set(lost.handset.name, { from_ms, until_ms: Infinity });

  const { tills } = await organiser("listTills", { event_id });
  const listed = tills.find(({ device_id }) => device_id === lost.handset.app.device_id);
  diary.check(listed?.may_hold_sales === true, 4, () => "The list of tills doesn't warn of the lost phone");
}
