import { expect, test } from "vitest";

import { present } from "@/lib/emulator/present";
import { blankTag, Handset, landsUnconfirmed } from "@/scripts/rig/handset";
import { pressClose, tap, walkAway } from "@/scripts/rig/operator";
import { setUpFestival } from "@/scripts/rig/server";

import { server } from "../support/file-server";
import { declined, desk, festival, till } from "./staff";

async function accountOf(uid: string, ...tills: Handset[]) {
  for (const { phone } of [desk, till, ...tills]) await phone.sync.now();
  return festival.admin.call("getCard", { event_id: festival.event.id, uid });
}

const sales = ({ phone }: Handset) => phone.shifts.onPhone()[0];

test("a payment takes 7 tag commands, 2 storage writes and no network", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.phone.sync.now();
  let requests = 0;
  till.ports.network.onRequest = () => requests++;
  const writes = till.ports.storage.writes;
  const tag = present(card);

  expect(await tap(till.phone, till.reader, tag)).toMatchObject({
    stage: "done",
    result: { balance_minor: 3800 },
  });
  expect([tag.commands.length, till.ports.storage.writes - writes, requests]).toEqual([7, 2, 0]);
  expect(till.read(card)).toMatchObject({ balance_minor: 3800, seq: 2 });
  expect(till.phone.basket.state.getState().lines).toEqual([]);
});

test("a short card is declined with the shortfall, unchanged, and the basket stays", async () => {
  const card = await desk.issue(500);
  const before = card.save();

  expect(await till.sell(card, 1200)).toMatchObject({
    decline: { reason: "Insufficient balance", base: { balance_minor: 500 }, short_minor: 700 },
  });
  expect(card.save()).toBe(before);
  expect(till.phone.basket.state.getState().total_minor).toBe(1200);
  await accountOf(card.uid);
  expect(await festival.admin.call("dashboard", { event_id: festival.event.id })).toMatchObject({
    success_rate: 0,
  });
});

test("a card with 1,500 whose 1,200 write landed unconfirmed is approved on retry and ends at 300", async () => {
  const card = await desk.issue(1500);
  till.ringUp(1200);

  expect(await till.tap(card, landsUnconfirmed)).toMatchObject({ stage: "listening", prompt: "retry" });
  expect(till.read(card)?.balance_minor).toBe(300);
  expect(till.phone.outbox.state.getState().pending_transactions).toBe(0);
  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 300 } });
  expect(await accountOf(card.uid)).toMatchObject({ server_balance_minor: 300, owed_minor: 0, card_seq: 2 });
});

test("two tills selling the same amount don't mistake each other's write", async () => {
  const other = await Handset.till(server, festival);
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, { ...landsUnconfirmed, fault: "before" });
  await other.sell(card, 1200);

  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 2600 } });
  expect(await accountOf(card.uid, other)).toMatchObject({ server_balance_minor: 2600, owed_minor: 0 });
});

test("a guest who walks off with an unconfirmed debit is owed it once the card is used again", async () => {
  const other = await Handset.till(server, festival);
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);
  await other.sell(card, 300);

  expect(await accountOf(card.uid, other)).toMatchObject({ server_balance_minor: 3500, owed_minor: 1200 });
});

test("a retry first mends the slot that another till tore, so its own tear leaves the card readable", async () => {
  const other = await Handset.till(server, festival);
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);
  other.ringUp(300);
  await other.tap(card, { at: 4, fault: "torn_zeros" });

  await till.tap(card, { at: ([code, page]) => code === 0xa2 && page === 9, fault: "torn_zeros" });
  expect(till.read(card)).toMatchObject({ balance_minor: 5000, seq: 1 });
  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 3800 } });
});

test("cancelling asks for one more tap, which puts the balance back", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);

  expect(await pressClose(till.phone)).toMatchObject({ stage: "listening", job: { kind: "restore" } });
  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 5000 } });
  expect(await accountOf(card.uid)).toMatchObject({ server_balance_minor: 5000, owed_minor: 0 });
  expect(sales(till).sales_count).toBe(0);
});

test.each([
  ["a balance check", () => till.phone.checkout.checkBalance()],
  ["a decline", () => till.ringUp(9000)],
])("%s takes this till's unconfirmed debit off a returning card", async (_, start) => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);

  start();
  await till.finish(card);
  expect(till.read(card)?.balance_minor).toBe(5000);
});

test("another card on the retry is left alone", async () => {
  const [first, second] = [await desk.issue(5000), await desk.issue(5000, "Guest B")];
  till.ringUp(1200);
  await till.tap(first, landsUnconfirmed);

  expect(await till.tap(second)).toMatchObject({ stage: "listening", prompt: "wrong_card" });
  await till.finish(first);
  expect([first, second].map((card) => till.read(card)?.balance_minor)).toEqual([3800, 5000]);
});

test("a double press of Charge, with the card left on the phone, pays once", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  till.phone.checkout.charge();
  await till.tap(card);
  till.reader.present(present(card));
  till.phone.checkout.charge();
  await walkAway(till.phone);

  expect(till.read(card)?.balance_minor).toBe(3800);
  expect(sales(till).sales_count).toBe(1);
});

test("Cancel during the write doesn't hide its green tick", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  const tag = present(card, { at: () => (till.phone.tapper.close(), false), fault: "before" });

  expect(await tap(till.phone, till.reader, tag)).toMatchObject({
    stage: "done",
    result: { balance_minor: 3800 },
  });
});

test("a full phone refuses before touching the card", async () => {
  const card = await desk.issue(5000);
  const before = card.save();
  till.ringUp(1200);
  till.ports.storage.fill();

  expect(await till.tap(card)).toMatchObject(declined("Phone storage is full"));
  expect(card.save()).toBe(before);
});

test("a sale stored just before the app died gets its green screen at start-up, once, and can be undone", async () => {
  const card = await desk.issue(5000);
  till.ringUp(1200);
  await till.phone.sync.now();
  till.ports.storage.failWrite(2, "dies_after");
  await till.tap(card);

  await till.restart();
  expect(till.screen).toMatchObject({
    stage: "done",
    recovered: true,
    job: { kind: "charge", amount_minor: 1200 },
  });
  expect(till.phone.basket.state.getState().lines).toEqual([]);
  await walkAway(till.phone);
  await till.restart();
  expect(till.screen.stage).toBe("idle");
  till.phone.checkout.undo();
  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 5000 } });
});

test("a sale writes no value so short that iOS would rewrite its shared file for it", async () => {
  await till.sell(await desk.issue(5000), 1200);
  const { values } = till.ports.storage;
  expect(values.has("tapline.screen")).toBe(true);
  expect([...values].filter(([, value]) => value.length <= 1024)).toEqual([]);
});

test("NFC switched off makes no record, and the charge goes on when it is back", async () => {
  const card = await desk.issue(5000);
  till.reader.state.setState("off");
  till.ringUp(1200);
  expect(till.screen).toMatchObject({ stage: "paused", why: "unavailable" });
  expect(till.phone.outbox.state.getState().pending_transactions).toBe(0);

  till.reader.state.setState("ready");
  expect(await till.finish(card)).toMatchObject({ stage: "done" });
});

test.each(["timeout", "background"] as const)(
  "a scan ended by %s resumes without charging twice",
  async (why) => {
    const card = await desk.issue(5000);
    till.ringUp(1200);
    await till.tap(card, landsUnconfirmed);
    till.reader.endScan(why);
    await expect.poll(() => till.screen).toMatchObject({ stage: "paused", why });

    till.phone.tapper.resume();
    expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 3800 } });
  },
);

test("a till declines a card rolled back behind its own last sale, also after a restart", async () => {
  const card = await desk.issue(5000);
  const rolled_back = card.clone();
  await till.sell(card, 1200);
  await till.restart();

  expect(await till.sell(rolled_back, 1200)).toMatchObject(declined("Card out of date"));
});

test("blank tags, copies on another UID and other events' cards are declined", async () => {
  const copy = blankTag();
  copy.poke(4, (await desk.issue(5000)).peek(4, 15));
  const foreign = await (await Handset.desk(server, await setUpFestival(server))).issue(5000);

  expect(await till.sell(blankTag(), 100)).toMatchObject(declined("Not a card of this event"));
  expect(await till.sell(copy, 100)).toMatchObject(declined("Card unreadable"));
  expect(await till.sell(foreign, 100)).toMatchObject(declined("Not a card of this event"));
});

test("a block reaches the till at its next sync, and so does the unblock", async () => {
  const card = await desk.issue(5000);
  await desk.phone.desk.block(card.uid);
  await till.phone.sync.now();
  expect(await till.sell(card, 100)).toMatchObject(declined("Card blocked"));

  await desk.phone.desk.unblock(card.uid);
  await till.phone.sync.now();
  expect(await till.sell(card, 100)).toMatchObject({ stage: "done" });
});

test("undo works once, on the card that paid, until that card is used elsewhere", async () => {
  const [card, stranger] = [await desk.issue(5000), await desk.issue(5000, "Guest B")];
  await till.sell(card, 1200);
  till.phone.checkout.undo();
  expect(await till.finish(stranger)).toMatchObject(declined("Another card paid"));
  till.phone.checkout.undo();
  expect(await till.finish(card)).toMatchObject({ stage: "done", result: { balance_minor: 5000 } });
  till.phone.checkout.undo();
  expect(till.screen.stage).toBe("idle");
  expect(sales(till)).toMatchObject({ sales_count: 0, sales_minor: 0, top_items: [] });

  await till.sell(card, 700);
  await (await Handset.till(server, festival)).sell(card, 700);
  till.phone.checkout.undo();
  expect(await till.finish(card)).toMatchObject(declined("Too late to undo"));
});
