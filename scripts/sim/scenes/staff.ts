import { walkAway } from "../../rig/operator";
import type { Post, Worker, World } from "../world/world";

const most_tries = 200;

/** Repeats `step` until it says that it is done. A person who never gets there has found a fault. */
export async function until(what: string, step: () => Promise<boolean>): Promise<void> {
  for (let tries = 0; tries < most_tries; tries++) if (await step()) return;
  throw new Error(`Nobody could ${what}, in ${most_tries} tries`);
}

/** Someone takes the phone to where there is signal, and frees some space on it. */
export async function inGoodSignal(post: Post, work: () => Promise<void>): Promise<void> {
  const { handset } = post;
  const { signal } = handset;
  handset.hardware.storage.capacity_bytes = Infinity;
  handset.setSignal("good");
  await handset.settle();
  await work();
  handset.setSignal(signal);
}

export function invite({ organiser, event_id }: World, { email, stall_id }: Worker): Promise<{ id: string }> {
  return organiser("invite", {
    event_id,
    invited_email: email,
    role: stall_id ? "vendor" : "admin",
    stall_id,
  });
}

export async function hire(world: World, stall_id: string | null): Promise<Worker> {
  const email = `${stall_id ? "vendor" : "admin"}-${world.workers.length + 1}@example.org`;
  const worker = { email, stall_id, removed: false };
  world.workers.push(worker);
  await invite(world, worker);
  return worker;
}

export async function signIn({ site, trace }: World, post: Post, worker: Worker): Promise<void> {
  const { email } = worker;
  trace.note(`${post.handset.name} signs in ${email}`);
  post.users.add(worker);
  await post.handset.run(async ({ session }) => {
    await session.requestCode(email);
    await session.verifyCode(email, await site.server.codeFor(email));
  });
}

/** Dismisses whatever an app that has just started again is showing. */
async function clearScreen({ handset }: Post): Promise<void> {
  while (handset.app.tapper.state.getState().stage !== "idle") await handset.run(walkAway);
}

/** Does what it takes for the phone to serve a guest: sign in, choose the stall, open a shift. False if it can't. */
export async function getReady(world: World, post: Post): Promise<boolean> {
  const { handset } = post;
  await handset.wake();
  const session = (): ReturnType<typeof handset.app.session.state.getState> =>
    handset.app.session.state.getState();
  if (!session().workplace) {
    if (handset.signal === "none") return false;
    if (post.worker.removed) post.worker = await hire(world, post.worker.stall_id);
    const { email, stall_id } = post.worker;
    if (session().user?.email !== email) await signIn(world, post, post.worker);
    await handset.run(async (app) => {
      await app.session.refreshEvents();
      await app.session.enter(world.event_id, stall_id ? "vendor" : "admin", stall_id);
    });
  }
  const needsShift = (): boolean =>
    Boolean(session().workplace?.stall) && !handset.app.shifts.state.getState().open;
  if (needsShift()) await handset.run((app) => app.shifts.open(""));
  await clearScreen(post);
  return session().workplace !== null && !needsShift();
}

/** Money records that the Sync queue screen lists. A removed vendor's menu edit is rightly refused for good. */
function unsent({ handset }: Post): number {
  const { outbox } = handset.app;
  const { pending, failed } = outbox.state.getState();
  if (failed === 0) return pending;
  const refused = [...outbox.entries()].filter((entry) => outbox.deliveryOf(entry).stage === "failed");
  return pending + refused.filter(({ list }) => list !== "menu_items").length;
}

/** By then a phone has asked the server about the records of its earlier users too. */
const notice_restore_ms = 11 * 60_000;

/** The phone syncs by itself in good signal. Its operator presses "Retry now" only if something has failed. */
export async function catchUp(world: World, post: Post): Promise<boolean> {
  const { handset } = post;
  const began_ms = world.site.now_ms;
  handset.setSignal("good");
  if ((await handset.settle()) || world.site.down) return false;
  if (unsent(post) > 0 && !("value" in (await handset.run((app) => app.sync.retry())))) return false;
  const clear = unsent(post) === 0 && began_ms > world.restored_ms + notice_restore_ms;
  if (clear) post.cleared_ms = began_ms;
  return clear;
}
