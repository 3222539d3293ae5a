import { Refused } from "@/lib/api/errors";
import type { Desk } from "@/lib/desk/desk";
import type { ActionReply } from "@/shared/schemas/cards";

import { type Guest, later, type Post, type World } from "../world/world";
import { atDesk, blankBand } from "./desk";
import { catchUp, getReady, until } from "./staff";
import { buy } from "./till";

/** A desk with a queue in front of it gets its phone working, and the server with it. */
async function serving(world: World, desk: Post): Promise<boolean> {
  world.site.down = false;
  desk.handset.hardware.storage.capacity_bytes = Infinity;
  if (desk.handset.signal === "none") desk.handset.setSignal("poor");
  world.site.now_ms += 60_000;
  return getReady(world, desk);
}

/** Presses a button until the server answers. Null if it says no. */
async function insist(
  world: World,
  press: (desk: Desk) => Promise<ActionReply>,
): Promise<ActionReply | null> {
  const desk = world.dice.pick(world.desks);
  let reply: ActionReply | null = null;
  await until("get an answer at the desk", async () => {
    if (!(await serving(world, desk))) return false;
    const ending = await desk.handset.run((app) => press(app.desk));
    if ("value" in ending) reply = ending.value;
    const refused = "failure" in ending && ending.failure instanceof Refused && ending.failure.status !== 401;
    world.trace.note(`  ${"failure" in ending ? ending.failure : Object.keys(ending)}`);
    return reply !== null || refused;
  });
  world.site.now_ms += 60_000;
  return reply;
}

function startBan({ diary }: World, { action }: ActionReply): void {
  diary.story({ uid: action.card_uid }).bans.push({ from_ms: Date.parse(action.at), until_ms: Infinity });
}

async function unblock(world: World, guest: Guest): Promise<boolean> {
  world.trace.fault("unblock", `${guest.name} ${guest.band.uid}`);
  const reply = await insist(world, (desk) => desk.unblock(guest.band.uid));
  if (!reply) return false;
  world.diary.story(guest.band).bans.at(-1)!.until_ms = Date.parse(reply.action.at);
  guest.stage = "present";
  return true;
}

/** Every phone that has written to the card has shown an empty queue since. */
function tillsHaveSynced(world: World, guest: Guest): boolean {
  const history = world.diary.history(guest.band.chip);
  return (
    !world.records_at_risk &&
    [...world.tills, ...world.desks].every(({ handset, cleared_ms }) =>
      history.every(({ phone, at_ms }) => phone !== handset.name || at_ms < cleared_ms),
    )
  );
}

async function replace(world: World, guest: Guest): Promise<void> {
  const old = guest.band;
  const band = blankBand(world, guest.name);
  const desk = world.dice.pick(world.desks);
  world.trace.fault("replacement", `${guest.name} ${old.uid}`);
  await until(`replace ${old.uid}`, async () => {
    if (!(await serving(world, desk))) return false;
    const { done, declined } = await atDesk(
      world,
      {
        guest,
        band,
        kind: "replace",
        start: (app) => app.desk.replace(old.uid),
        exchange: () => ({ kind: "topup", given_minor: 0 }),
      },
      desk,
    );
    return done !== undefined || declined === "Already linked";
  });
  world.diary.story(old).closed = true;
  Object.assign(guest, { band, stage: "present" });
}

export async function refundWithoutCard(world: World, guest: Guest, uid: string): Promise<void> {
  world.trace.fault("cardless_refund", `${guest.name} ${uid}`);
  const reply = await insist(world, (desk) => desk.refundWithoutCard(uid, "cash"));
  if (!reply) return;
  const story = world.diary.story({ uid });
  startBan(world, reply);
  story.closed = true;
  story.refunded_minor += reply.action.amount_minor;
  if (uid === guest.band.uid) guest.stage = "left";
}

/** The guest is back at the desk about their lost wristband. A careful desk waits for the tills first. */
export async function settleLoss(world: World, guest: Guest): Promise<void> {
  const { dice, plan, diary } = world;
  if (guest.stage !== "lost") return;
  if (dice.chance(0.3)) return void (await unblock(world, guest));
  const synced = tillsHaveSynced(world, guest);
  if (!synced && !(plan.rough && !world.records_at_risk && dice.chance(0.5))) return;
  diary.story(guest.band).closed_too_soon ||= !synced;
  if (dice.chance(0.65)) await replace(world, guest);
  else if (await unblock(world, guest)) await refundWithoutCard(world, guest, guest.band.uid);
}

export async function loseCard(world: World, guest: Guest): Promise<void> {
  const { dice, diary, plan } = world;
  const { band } = guest;
  world.trace.fault("block", `${guest.name} ${band.uid}`);
  const reply = await insist(world, (desk) => desk.block(band.uid));
  if (!reply) return;
  startBan(world, reply);
  guest.stage = "lost";
  const finder = { ...guest };

  const till = dice.pick(world.tills);
  const { signal } = till.handset;
  if ((await catchUp(world, till)) && till.handset.app.session.state.getState().workplace) {
    const tried = await buy(world, till, finder, band);
    diary.check(!tried?.done, 6, () => `${till.handset.name} synced, then took blocked card ${band.uid}`);
  }
  till.handset.setSignal(signal);

  const span = plan.sales / 6;
  for (let visit = 1; visit <= 4; visit++)
    later(world, dice.between(1, visit * span), () => settleLoss(world, guest));
  for (let thefts = plan.rough ? dice.between(0, 3) : 0; thefts > 0; thefts--) {
    later(world, dice.between(0, span), async () => {
      if (guest.band === band && guest.stage === "present") return;
      world.trace.fault("stolen_card", band.uid);
      diary.story(band).closed_too_soon = true;
      await buy(world, dice.pick(world.tills), finder, band);
    });
  }
}
