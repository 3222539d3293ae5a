import { expect, it } from "vitest";

import { Handset, landsUnconfirmed } from "@/scripts/rig/handset";
import { walkAway } from "@/scripts/rig/operator";

import { Grounds, openFromEventTab, openRow, seeFact, seeFigure } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { dismissVerdict, tapWristband } from "./support/wristbands";

const stage = setUpStage();

async function twoTills() {
  const grounds = await Grounds.open(stage);
  return {
    grounds,
    card: await grounds.issue("Guest A", 5000),
    silent: await Handset.till(stage.server, grounds.festival),
  };
}

/** The card is debited, the till never hears so, and the guest walks off. */
async function interruptSale(grounds, card, amount_minor) {
  grounds.till.ringUp(amount_minor);
  await grounds.till.tap(card, landsUnconfirmed);
  await walkAway(grounds.till.phone);
  await grounds.till.phone.sync.now();
}

it("shows a gap in a card's chain, which clears when the silent till syncs", async () => {
  const { grounds, card, silent } = await twoTills();
  await silent.sell(card, 1200);
  await grounds.sell(card, 450);
  const phone = await stage.openAs("admin", grounds.festival);
  await seeFigure(phone, "Total sales: €4.50, 1 sale · €4.50 in conflict");
  await phone.press("Event, 1");
  expect(await phone.audit("event")).toEqual([]);

  await openRow(phone, "Reconciliation");
  await seeFact(phone, "Paid in", "€50.00");
  await seeFact(phone, "+ Not yet explained", "−€4.50");
  await seeFact(phone, "Waiting for a till", "−€4.50");
  expect(await phone.audit("reconciliation")).toEqual([]);
  await phone.press("Tills");
  await phone.see("Desk · this phone");
  expect(await phone.audit("reconciliation-tills")).toEqual([]);

  await phone.press("To review (1)");
  await openRow(phone, "Guest A");
  await phone.see("#2 Not here yet");
  await phone.see("1 record still on a phone €50.00 → €38.00");
  expect(await phone.audit("finding-gap")).toEqual([]);

  await silent.phone.sync.now();
  await phone.see("Nothing left to review");
  await phone.see("#2 Payment");
  await phone.press("Back");
  await phone.see("Nothing to review");
  await phone.see("Everything is explained");
  await seeFact(phone, "= Sales", "€16.50");
  await seeFact(phone, "+ On cards", "€33.50");
});

it("explains a copied card, and keeps the admin's note", async () => {
  const { grounds, card, silent } = await twoTills();
  const copy = card.clone();
  await grounds.sell(card, 1200);
  await grounds.sell(copy, 900, silent);
  const phone = await stage.openAs("admin", grounds.festival);
  await phone.press("Transactions");
  await phone.press("Conflict");
  await openRow(phone, "Copied card");
  await phone.press("See what to do");

  await phone.see(/^The same balance was used twice/);
  await phone.see("Blocked: copied");
  await expect.poll(() => phone.text("#2 Payment").count()).toBe(2);
  expect(await phone.audit("finding-copy")).toEqual([]);
  await phone.press("Mark reviewed");
  await phone.press("Save note");
  await phone.see("Note must not be empty");
  await phone.fill("Note", "Spoke to the holder");
  await phone.press("Save note");
  await phone.see(new RegExp(`^Reviewed .* ${grounds.festival.admin.user.email}$`));

  await phone.press("Back");
  await openFromEventTab(phone, "Reconciliation");
  await phone.see("Nothing to review");
  await phone.text("Copied card").waitFor();
  await phone.press("Reviewed");
  await phone.see("Spoke to the holder");
});

it("pays a guest what an interrupted tap took", async () => {
  const { grounds, card, silent } = await twoTills();
  await interruptSale(grounds, card, 1200);
  await grounds.sell(card, 300, silent);
  await grounds.putInTray(card, "Guest A");
  const phone = await stage.openAs("admin", grounds.festival);
  await openFromEventTab(phone, "Reconciliation");
  await seeFact(phone, "+ Owed to guests", "€12.00");
  await openRow(phone, "Owed to a guest · €12.00");
  await phone.see("#2 Interrupted tap");

  await openRow(phone, "Guest A");
  await phone.press("Pay the €12.00 owed");
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Card updated");
  await phone.see("€47.00");
  await phone.press("Back");
  await phone.see("Nothing left to review");
  expect(await grounds.ask("books")).toMatchObject({
    paid_in_minor: 5000,
    sales_minor: 300,
    on_cards_minor: 4700,
    owed_minor: 0,
  });
});

it("withholds what is owed while a record is missing, until the admin overrides that", async () => {
  const { grounds, card, silent } = await twoTills();
  await interruptSale(grounds, card, 1200);
  await grounds.sell(card, 300, await Handset.till(stage.server, grounds.festival));
  await silent.sell(card, 500);
  await grounds.putInTray(card, "Guest A");
  const phone = await stage.openAs("admin", grounds.festival);
  await phone.press("Top-up");
  await phone.fill("Amount", "0");
  await phone.press("Top up");
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Nothing to add");

  await phone.see("€12.00 owed to Guest A was withheld");
  expect(await phone.audit("withheld")).toEqual([]);
  await phone.press("Pay anyway");
  await phone.press("Tap card to pay");
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Card updated");
  await phone.seeNo("€12.00 owed to Guest A was withheld");

  await silent.phone.sync.now();
  await expect
    .poll(() => grounds.ask("books"))
    .toMatchObject({ on_cards_minor: 4200, owed_minor: 0, unexplained_minor: 0, open_findings: 0 });
});
