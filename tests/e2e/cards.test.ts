import { expect, it } from "vitest";

import { Grounds, openCard, openRow } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { dismissVerdict, tapBlankWristband, tapWristband } from "./support/wristbands";

const stage = setUpStage();

it("acceptance check 10: refund", async () => {
  const grounds = await Grounds.open(stage);
  const { uid } = await grounds.issue("Guest A", 2300);
  const phone = await stage.openAs("admin", grounds.festival);
  await openCard(phone, "Guest A");
  expect(await phone.audit("card")).toEqual([]);
  await phone.press("Refund");
  expect(await phone.audit("refund")).toEqual([]);
  await phone.button("Tap card to refund").dblclick();
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Hand back €23.00");

  await phone.see("Refunded");
  await phone.see("−€23.00");
  await phone.see("€0.00");
  expect(await grounds.log({ type: "refund" })).toMatchObject([{ amount_minor: -2300, status: "approved" }]);
  expect(await grounds.ask("getCard", { uid })).toMatchObject({
    status: "refunded",
    server_balance_minor: 0,
  });

  const card = await grounds.takeFromTray("Guest A", 0);
  await grounds.till.phone.sync.now();
  expect(await grounds.sell(card, 100)).toMatchObject({ decline: { reason: "Card refunded" } });
});

it("refuses a blocked card's refund until it is unblocked, then refunds it once without the card", async () => {
  const grounds = await Grounds.open(stage);
  const card = await grounds.issue("Guest A", 2300);
  await grounds.sell(card, 300);
  stage.server.advance(3 * 60_000);
  await grounds.desk.phone.sync.now();
  const phone = await stage.openAs("admin", grounds.festival);
  await openCard(phone, "Guest A");
  await phone.button("Block").dblclick();
  await phone.see("Blocked");

  await phone.press("Refund");
  await phone.see("Unblock it before refunding it.");
  expect(await phone.button("Tap card to refund").isDisabled()).toBe(true);
  expect(await phone.button("Refund without the card").isDisabled()).toBe(true);
  await phone.press("Unblock");
  await phone.press("Unblock card");
  await phone.press("Refund without the card");
  await phone.see("1 till may still hold sales");
  await phone.see(grounds.festival.vendor.user.email);
  expect(await phone.audit("refund-without-card")).toEqual([]);
  await phone.button("Refund €20.00").dblclick();
  await phone.see("Hand back €20.00");
  await phone.press("Done");

  await phone.see("Refunded");
  expect(await grounds.log({ type: "refund" })).toMatchObject([{ amount_minor: -2000, card_seq: null }]);
  await grounds.till.phone.sync.now();
  expect(await grounds.sell(card, 100)).toMatchObject({ decline: { reason: "Card refunded" } });
});

it("finds a card by label, UID or scan, and replaces it once only", async () => {
  const grounds = await Grounds.open(stage);
  const lost = await grounds.issue("Zoë Example", 2300);
  const other = await grounds.issue("Guest B", 500);
  const phone = await stage.openAs("admin", grounds.festival);
  await phone.press("Cards");
  await phone.see("Guest B");
  expect(await phone.audit("cards")).toEqual([]);

  await phone.fill("Search by holder or UID", other.uid.toLowerCase().replace(/(..)(?=.)/g, "$1:"));
  await phone.seeNo("Zoë Example");
  await phone.see("Guest B");
  await phone.fill("Search by holder or UID", "nobody");
  await phone.see("No card matches");

  await phone.press("Scan card");
  await tapBlankWristband(phone);
  await phone.see("Not a card of this event");
  await phone.press("Back");
  await phone.press("Scan card");
  await tapWristband(phone, "Guest B");
  await phone.see("History");
  await phone.see(other.uid);
  await phone.press("Back");

  await phone.fill("Search by holder or UID", " ZOË ");
  await openRow(phone, "Zoë Example");
  await phone.press("Replace");
  await phone.see("Every till has synced lately");
  await phone.button("Tap the new card").dblclick();
  await tapBlankWristband(phone);
  await dismissVerdict(phone, "Card replaced");
  await phone.see("Owed money put on the card");

  await phone.press("Back");
  await openRow(phone, lost.uid);
  await phone.see("This card was replaced");
  expect(await phone.button(/^(Unblock|Replace|Refund)$/).count()).toBe(0);
  expect(await grounds.ask("books")).toMatchObject({
    paid_in_minor: 2800,
    on_cards_minor: 2800,
    owed_minor: 0,
  });
});
