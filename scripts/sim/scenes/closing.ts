import type { Guest, Post, World } from "../world/world";
import { refund } from "./desk";
import { endRiskIfSynced } from "./disasters";
import { refundWithoutCard, settleLoss } from "./lost-card";
import { deliverStraggler } from "./mishaps";
import { catchUp, signIn, until } from "./staff";

/** The Sync queue screen names whoever has to sign in again for their records to go up. */
async function emptyQueue(world: World, post: Post): Promise<boolean> {
  if (await catchUp(world, post)) return true;
  const { problem } = post.handset.app.sync.state.getState();
  const wanted = [...post.users].find(({ email }) => problem?.includes(email));
  if (wanted) await signIn(world, post, wanted);
  world.site.now_ms += 60_000;
  return false;
}

/** The phones come back in any order, first at the edge of the signal and then well within it. */
export async function syncEveryone(
  world: World,
  posts: Post[] = [...world.tills, ...world.desks],
): Promise<void> {
  const { dice, site, wire } = world;
  site.down = false;
  site.now_ms += 15 * 60_000;
  for (const { handset } of dice.shuffled(posts)) {
    handset.hardware.storage.capacity_bytes = Infinity;
    handset.setSignal("poor");
    await handset.settle();
  }
  for (const post of dice.shuffled(posts)) {
    await until(`empty the queue of ${post.handset.name}`, () => emptyQueue(world, post));
  }
  while (wire.stragglers.length > 0) await deliverStraggler(world);
  for (const { handset } of world.desks) handset.setSignal("poor");
  endRiskIfSynced(world);
}

const finalRefusals = ["Card blocked", "Card refunded", "Card out of date"];

async function askForRefund(world: World, guest: Guest): Promise<void> {
  await until(`refund ${guest.name}`, async () => {
    const { done, declined = "" } = await refund(world, guest);
    return done !== undefined || finalRefusals.includes(declined);
  });
}

/** Every guest takes their money home, and then the desk works through the cards that are still owed something. */
export async function payEveryoneOut(world: World): Promise<void> {
  const { organiser, event_id, diary } = world;
  await organiser("setEventStatus", { event_id, status: "closed", close_policy: "refund" });
  for (const guest of world.guests) {
    await until(`settle ${guest.name}'s loss`, async () => {
      await settleLoss(world, guest);
      return guest.stage !== "lost";
    });
  }
  for (const guest of world.guests) {
    const linked = guest.stage !== "arriving" || diary.history(guest.band.chip).length > 0;
    if (linked && guest.stage !== "left") await askForRefund(world, guest);
  }
  await syncEveryone(world, world.desks);

  const { cards } = await organiser("listCards", { event_id, holding_money: "true", limit: 500 });
  for (const { uid, owed_minor } of cards.sort((a, b) => (a.uid < b.uid ? -1 : 1))) {
    const story = diary.story({ uid });
    const guest = world.guests.find(({ name }) => name === story.guest)!;
    if (owed_minor > 0)
      await (story.closed ? refundWithoutCard(world, guest, uid) : askForRefund(world, guest));
  }
  await syncEveryone(world, world.desks);
}
