import { expect, test } from "vitest";

import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { blankTag, landsUnconfirmed } from "@/scripts/rig/handset";
import { walkAway } from "@/scripts/rig/operator";

import { server } from "../support/file-server";
import { declined, desk, festival, till } from "./staff";

async function accountOf({ uid }: EmulatedTag) {
  await desk.phone.sync.now();
  return festival.admin.call("getCard", { event_id: festival.event.id, uid });
}

async function paidOut() {
  await desk.phone.sync.now();
  return (await festival.admin.call("books", { event_id: festival.event.id })).paid_out_minor;
}

test("a card that an unconfirmed debit emptied is not refunded in hand after a refund in its absence", async () => {
  const card = await desk.issue(1200);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);
  await till.phone.sync.now();

  await desk.phone.desk.refundWithoutCard(card.uid, "cash");
  expect(await desk.refund(card)).toMatchObject(declined("Card refunded"));
  expect(await paidOut()).toBe(1200);
});

test("a card refunded in hand is still paid a debt that comes to light later", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);
  await desk.refund(card);

  await till.phone.sync.now();
  expect(await desk.refund(card)).toMatchObject({ result: { record: { settles_minor: 1200 } } });
  expect(await paidOut()).toBe(5000);
});

test("a desk whose own refund has not gone up moves nothing without the card", async () => {
  const [card, other] = [await desk.issue(2300), await desk.issue(700, "Guest B")];
  await desk.refund(card);
  desk.ports.network.chooseFault = ({ url }) => (url === "/sync/push" ? "request_lost" : null);

  await expect(desk.phone.desk.refundWithoutCard(card.uid, "cash")).rejects.toThrow(
    "has not reached the server",
  );
  desk.phone.desk.replace(card.uid);
  expect(await desk.finish(blankTag())).toMatchObject({ stage: "declined" });
  expect((await desk.phone.desk.refundWithoutCard(other.uid, "cash")).action.amount_minor).toBe(700);

  desk.ports.network.chooseFault = () => null;
  expect(await paidOut()).toBe(3000);
});

test("a refund takes off a top-up that landed unpaid, though a till has yet to sync", async () => {
  const card = await desk.issue(1000);
  desk.phone.desk.topUp({ amount_minor: 2000, method: "cash" });
  await desk.tap(card, landsUnconfirmed);
  await walkAway(desk.phone);
  await desk.phone.sync.now();
  await till.sell(card, 100);
  await till.phone.sync.now();
  await till.sell(card, 100);

  await desk.refund(card);
  expect(await paidOut()).toBe(800);
});

test("a card rolled back behind this desk's own top-up is blocked", async () => {
  const card = await desk.issue(5000);
  const rolled_back = card.clone();
  await desk.topUp(card, 1000);

  expect(await desk.refund(rolled_back)).toMatchObject(declined("Card blocked"));
  expect(await accountOf(card)).toMatchObject({ block_reason: "copied" });
});

test("a basket that was paid as its vendor was signed out doesn't come back", async () => {
  const card = await desk.issue(5000);
  const { session, basket } = till.phone;
  till.ringUp(1200);
  const signOutMidway = ([code]: Uint8Array) => (code === 0x1b && void session.signOut(), false);
  expect(await till.tap(card, { at: signOutMidway, fault: "before" })).toMatchObject({ stage: "done" });
  await walkAway(till.phone);

  const { email } = festival.vendor.user;
  await session.requestCode(email);
  await session.verifyCode(email, server.codeFor(email) as string);
  await session.enter(festival.event.id, "vendor", festival.stall.id);
  expect(basket.state.getState().lines).toEqual([]);
});

test("a phone that fills up between the note and the record never says that the card is untouched", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  const fillMidway = ([code]: Uint8Array) => {
    if (code === 0x1b) till.ports.storage.chooseFault = () => "fails";
    return false;
  };
  expect(await till.tap(card, { at: fillMidway, fault: "before" })).toMatchObject({ prompt: "retry" });

  expect(await till.tap(card)).toMatchObject({
    decline: {
      reason: "Phone storage is full",
      advice: expect.stringContaining("may have changed the card"),
    },
  });
});

test("a later refund without the card is not answered with an earlier one whose reply was lost", async () => {
  const card = await desk.issue(2300);
  await till.sell(card, 500);
  await till.phone.sync.now();
  till.phone.checkout.undo();
  await till.finish(card);
  desk.ports.network.failNext(`/cards/${card.uid}/refund`, "reply_lost");
  await expect(desk.phone.desk.refundWithoutCard(card.uid, "cash")).rejects.toThrow("Needs connection");

  await till.phone.sync.now();
  expect((await desk.phone.desk.refundWithoutCard(card.uid, "cash")).action.amount_minor).toBe(500);
  expect(await paidOut()).toBe(2300);
});
