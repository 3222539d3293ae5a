import { events } from "@/drizzle/schema/events";
import { memberships } from "@/drizzle/schema/memberships";

import { Diary } from "../audit/diary";
import { Handset } from "../world/handset";
import { opening_ms } from "../world/site";
import type { Post, Surroundings, World } from "../world/world";
import { blankBand } from "./desk";
import { wrongClock } from "./mishaps";
import { getReady, hire, until } from "./staff";
import { editMenu } from "./till";

const organiser_email = "organiser@example.org";

/** Put straight into the database, because the event's id and key decide a card's bytes, and so how it tears. */
async function foundEvent(around: Surroundings): Promise<World> {
  const { dice, site } = around;
  const [event_id, card_key] = [dice.uuid(), dice.hex(64)];
  const { user_id, call: organiser } = await site.signInAtLaptop(organiser_email);
  const at = new Date(opening_ms).toISOString();
  const { orm } = site.server.db;
  await orm
    .insert(events)
    .values({ id: event_id, card_key, name: "Summer Fest", currency: "EUR", starts_at: at, ends_at: at });
  await orm.insert(memberships).values({
    event_id,
    user_id,
    invited_email: organiser_email,
    role: "admin",
    status: "active",
    invited_at: at,
  });
  const nobody = { workers: [], tills: [], desks: [], guests: [], agenda: [] };
  const diary = new Diary(Buffer.from(card_key, "hex"));
  return {
    ...around,
    ...nobody,
    event_id,
    organiser,
    diary,
    sales: 0,
    records_at_risk: false,
    restored_ms: 0,
  };
}

async function openPost(world: World, name: string, stall_id: string | null): Promise<Post> {
  const handset = new Handset(name, world);
  const post: Post = { handset, worker: await hire(world, stall_id), users: new Set(), cleared_ms: 0 };
  if (world.dice.chance(0.3)) wrongClock(world, post);
  await handset.boot();
  await until(`set up ${name}`, () => getReady(world, post));
  handset.setSignal(stall_id ? "none" : "poor");
  return post;
}

export async function openFestival(around: Surroundings): Promise<World> {
  const world = await foundEvent(around);
  const { plan, organiser, event_id } = world;
  const stall_ids: string[] = [];
  while (stall_ids.length < plan.stalls) {
    stall_ids.push((await organiser("createStall", { event_id, name: `Stall ${stall_ids.length + 1}` })).id);
  }
  for (let number = 1; number <= plan.desks; number++)
    world.desks.push(await openPost(world, `desk-${number}`, null));
  for (let number = 1; number <= plan.tills; number++) {
    const till = await openPost(world, `till-${number}`, stall_ids[number % plan.stalls]);
    world.tills.push(till);
    for (let item = 0; item < 2; item++) await editMenu(world, till);
  }
  for (let number = 1; number <= plan.guests; number++) {
    const name = `Guest ${number}`;
    world.guests.push({
      name,
      band: blankBand(world, name),
      stage: "arriving",
      balance_minor: 0,
      copies: [],
    });
  }
  return world;
}
