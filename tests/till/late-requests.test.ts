import { getAdapter, type InternalAxiosRequestConfig } from "axios";
import { beforeEach, expect, test } from "vitest";

import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { Handset } from "@/scripts/rig/handset";
import { setUpFestival, type Festival } from "@/scripts/rig/server";

import { server } from "../support/file-server";

let festival: Festival;
let desk: Handset;
let card: EmulatedTag;

beforeEach(async () => {
  festival = await setUpFestival(server);
  desk = await Handset.desk(server, festival);
  card = await desk.issue(5000);
});

/** The desk gives up on its next request about the card. The result lets it reach the server after all. */
function holdUp(route: string) {
  const path = `/cards/${card.uid}/${route}`;
  let held: InternalAxiosRequestConfig;
  desk.ports.network.failNext(path, "request_lost");
  desk.ports.network.onRequest = (request) => {
    if (request.url === path) held ??= { ...request };
  };
  return () => getAdapter("http")({ ...held, signal: undefined, proxy: false });
}

const account = () => festival.admin.call("getCard", { event_id: festival.event.id, uid: card.uid });

test("a check that arrives after the card has moved on doesn't block it as a copy", async () => {
  const arrive = holdUp("check");
  for (const stage of ["declined", "done"]) {
    desk.phone.desk.topUp({ amount_minor: 1000, method: "cash" });
    expect(await desk.finish(card)).toMatchObject({ stage });
  }
  await desk.phone.sync.now();
  expect((await arrive()).status).toBe(409);
  expect(await account()).toMatchObject({ status: "active", server_balance_minor: 6000 });
});

test("a block that was pressed again, and then lifted, stays lifted when its first request arrives", async () => {
  const arrive = holdUp("block");
  await expect(desk.phone.desk.block(card.uid)).rejects.toThrow("Needs connection");
  await desk.phone.desk.block(card.uid);
  await desk.phone.desk.unblock(card.uid);
  expect((await arrive()).status).toBe(200);
  expect(await account()).toMatchObject({ status: "active" });
});

test("a block whose reply was lost, and that another desk lifted, doesn't swallow the next one", async () => {
  desk.ports.network.failNext(`/cards/${card.uid}/block`, "reply_lost");
  await expect(desk.phone.desk.block(card.uid)).rejects.toThrow("Needs connection");
  await festival.admin.call("unblockCard", { event_id: festival.event.id, uid: card.uid });
  expect(await desk.phone.desk.block(card.uid)).toMatchObject({ status: "blocked" });
});

test("a refund without the card still shows its amount after a lost reply and a restart", async () => {
  desk.ports.network.failNext(`/cards/${card.uid}/refund`, "reply_lost");
  await expect(desk.phone.desk.refundWithoutCard(card.uid, "cash")).rejects.toThrow("Needs connection");
  await desk.restart();
  expect(await desk.phone.desk.refundWithoutCard(card.uid, "cash")).toMatchObject({
    action: { amount_minor: 5000 },
  });
});
