import { randomUUID } from "node:crypto";

import type { Core, CoreOptions } from "@/lib/core";
import { fakePorts, type FakePorts } from "@/scripts/rig/fake-ports";
import { signInOn } from "@/scripts/rig/handset";
import { cardUid, pay, sale } from "@/scripts/rig/sales";
import type { Festival, Member, Reachable } from "@/scripts/rig/server";
import { startCore } from "@/scripts/rig/start-core";
import type { MenuItem } from "@/shared/schemas/stall-work";
import type { CardWrite } from "@/shared/schemas/transactions";

export const minute_ms = 60_000;
export const hour_ms = 60 * minute_ms;

let phones = 0;
let cards = 0;

export type Phone = Core & { ports: FakePorts };

export function newPorts(more: Partial<Parameters<typeof fakePorts>[0]> = {}) {
  return fakePorts({ seed: ++phones, ...more });
}

export async function startApp(server: { url: string }, ports = newPorts(), more: Partial<CoreOptions> = {}) {
  const options = { default_server_url: server.url, acknowledged_budget_bytes: 1e7 };
  return (await startCore(ports, { ...options, ...more })) as Phone;
}

export async function takeOver(phone: Core, server: Reachable, { user, membership }: Member) {
  await signInOn(phone, server, user.email);
  await phone.session.enter(membership.event_id, membership.role, membership.stall_id);
}

export async function phoneOf(
  server: Reachable,
  member: Member,
  ...rest: [FakePorts?, Partial<CoreOptions>?]
) {
  const phone = await startApp(server, ...rest);
  await takeOver(phone, server, member);
  return phone;
}

/** Sales by whoever has the phone, each on a card of its own. */
export async function sell(phone: Core, count: number, more: Partial<CardWrite> = {}) {
  const { user, workplace } = phone.session.state.getState();
  const till = { event_id: workplace!.event.id, stall_id: workplace!.stall!.id, device_id: phone.device_id };
  const ids: string[] = [];
  while (ids.length < count) {
    const made = { actor_user_id: user!.id, card_uid: cardUid(++cards), created_at_device: phone.now() };
    ids.push((await pay(phone.outbox, sale({ ...till, ...made, ...more }))).id);
  }
  return ids;
}

export async function editMenu(phone: Core, more: Partial<MenuItem>) {
  const { user, workplace } = phone.session.state.getState();
  const body = {
    ...{ id: randomUUID(), stall_id: workplace!.stall!.id, name: "Lager", price_minor: 450, category: "" },
    ...{ position: 0, hidden: false, deleted: false, updated_at: phone.now(), ...more },
  };
  await phone.outbox.add({ event_id: workplace!.event.id, user_id: user!.id, list: "menu_items", body });
  return body;
}

/** The ids in the server's log, sorted. */
export async function booked({ admin, event }: Pick<Festival, "admin" | "event">) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call("listTransactions", { event_id: event.id, limit: 500, cursor });
    ids.push(...page.transactions.map(({ id }) => id));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return ids.sort();
}

export async function blockCard({ admin, event }: Festival, uid: string) {
  await admin.call("linkCard", { event_id: event.id, uid, holder_label: "Guest A" });
  return admin.call("blockCard", { event_id: event.id, uid });
}

/** Fills with the body of each push from now on. */
export function watchPushes({ ports }: Phone) {
  const pushes: { transactions?: { id: string }[]; stream: { after: number; through: number } }[] = [];
  ports.network.onRequest = ({ url, data }) => void (url === "/sync/push" && pushes.push(JSON.parse(data)));
  return pushes;
}

export function refusal(status: number, message = "Refused for the test") {
  return { status, data: { error: { code: "test", message } } };
}

/** Waits for the sync that something else has just set off. */
export async function syncEnds({ sync }: Core) {
  await Promise.resolve();
  while (sync.state.getState().running) {
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}
