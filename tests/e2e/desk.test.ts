import { expect, it } from "vitest";

import { setUpFestival } from "@/scripts/rig/server";

import { Grounds, openCard, openFromEventTab, openRow, seeFact } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { dismissVerdict, flipSwitch, tapBlankWristband, tapWristband } from "./support/wristbands";

const stage = setUpStage();

it("acceptance check 12: offline admin", async () => {
  const grounds = await Grounds.open(stage);
  await grounds.issue("Guest A", 2300);
  const phone = await stage.openAs("admin", grounds.festival);
  await openCard(phone, "Guest A");
  await phone.setOffline(true);
  for (const action of ["Block", "Refund", "Replace"]) {
    await expect.poll(() => phone.button(`${action}, Needs connection`).isDisabled()).toBe(true);
  }
  await phone.press("Back");
  expect(await phone.button("Link card, Needs connection").isDisabled()).toBe(true);

  await phone.press("Top-up");
  await phone.see("Needs connection");
  expect(await phone.button("Top up, Needs connection").isDisabled()).toBe(true);
  expect(await phone.field("Amount").isEditable()).toBe(false);
  expect(await phone.button("€20").isDisabled()).toBe(true);
  expect(await phone.field("Method").isDisabled()).toBe(true);
  expect(await phone.audit("top-up-offline")).toEqual([]);

  await phone.setOffline(false);
  await phone.fill("Amount", "5");
  await phone.press("Top up");
  await phone.see("Take €5.00 in cash");
});

it("links one card after another, and keeps what was typed when a field or a tap is at fault", async () => {
  const grounds = await Grounds.open(stage);
  await grounds.issue("Guest A", 500);
  const phone = await stage.openAs("admin", grounds.festival);
  await phone.press("Cards");
  await phone.press("Link card");

  await phone.fill("Opening top-up", "12,345");
  await phone.press("Link card");
  await phone.see("Holder label must not be empty");
  await phone.see(/^Do you mean/);
  await phone.fill("Holder label", " Zoë 山田 ");
  await phone.fill("Opening top-up", "12,5");
  await phone.field("Method").selectOption("External terminal");
  await phone.press("Link card");
  await phone.see("Take €12.50 on the terminal");
  await phone.press("Paid, tap card");
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Already linked");
  expect(await phone.field("Opening top-up").inputValue()).toBe("12,5");

  await phone.see("€12.50 was paid, and no top-up is recorded");
  await phone.press("Tap again");
  await tapBlankWristband(phone);
  await phone.see("Paid €12.50 · External terminal · Balance €12.50");
  await phone.seeNo("Tap again");
  expect(await phone.field("Holder label").inputValue()).toBe("");
  expect(await phone.field("Method").inputValue()).toBe("external");
  expect(await phone.audit("link-card")).toEqual([]);

  await phone.fill("Holder label", "Guest C");
  await phone.press("Link card");
  await tapBlankWristband(phone);
  await phone.see("Balance €0.00");

  await flipSwitch(phone, "NFC off");
  await phone.see("Turn on NFC in settings");
  await phone.press("Open NFC settings");
  await phone.seeNo("Turn on NFC in settings");

  expect((await grounds.ask("listCards")).cards).toMatchObject([
    { holder_label: "Guest C", server_balance_minor: 0 },
    { holder_label: "Zoë 山田", server_balance_minor: 1250, card_seq: 1 },
    { holder_label: "Guest A", server_balance_minor: 500 },
  ]);
});

it("tops up once on a double press, and reverses a mistake once", async () => {
  const grounds = await Grounds.open(stage);
  await grounds.issue("Guest A", 500);
  const phone = await stage.openAs("admin", grounds.festival);
  await phone.press("Top-up");
  await phone.press("Top up");
  await phone.see("Enter an amount");

  await phone.press("€50");
  await phone.button("Top up").dblclick();
  await phone.see("Take €50.00 in cash");
  expect(await phone.audit("top-up-payment")).toEqual([]);
  await phone.button("Paid, tap card").dblclick();
  await phone.button("Guest A").dblclick();
  await phone.see("Paid €50.00 · Cash · Balance €55.00");
  expect(await phone.audit("top-up")).toEqual([]);

  await phone.press("Reverse top-up");
  await phone.press("Tap card to reverse");
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Hand back €50.00");
  await phone.see("Reversed €50.00 · Cash · Balance €5.00");

  await phone.press("Transactions");
  for (const [amount, verdict] of [
    ["+€50.00", "Refused"],
    ["+€5.00", "Hand back €5.00"],
  ]) {
    await openRow(phone, amount);
    await phone.press("Reverse top-up");
    await phone.press("Tap card to reverse");
    await tapWristband(phone, "Guest A");
    await dismissVerdict(phone, verdict);
  }
  await expect
    .poll(async () => (await grounds.log()).map(({ amount_minor }) => amount_minor))
    .toEqual([-500, -5000, 5000, 500]);
  expect(await grounds.ask("books")).toMatchObject({
    paid_in_minor: 0,
    on_cards_minor: 0,
    unexplained_minor: 0,
  });
});

it("says that cards need the phone app in a browser at a real event", async () => {
  const phone = await stage.openAs("admin", await setUpFestival(stage.server));
  await phone.press("Top-up");
  await phone.see("Cards need the phone app");
  expect(await phone.button("Top up").isDisabled()).toBe(true);

  await phone.press("Cards");
  await phone.press("Scan card");
  await phone.see("Cards need the phone app");
  await phone.press("Cancel");
  await phone.press("Link card");
  await phone.see("Cards need the phone app");
  await phone.press("Close");

  await openFromEventTab(phone, "Tag check");
  await phone.see("Cards need the phone app");
  expect(await phone.button("Start").isDisabled()).toBe(true);
});

it("checks a spare wristband, and leaves it blank and the books untouched", async () => {
  const grounds = await Grounds.open(stage);
  await grounds.issue("Guest A", 500);
  const phone = await stage.openAs("admin", grounds.festival);
  await openFromEventTab(phone, "Tag check");
  expect(await phone.audit("tag-check")).toEqual([]);
  await phone.press("Start");
  await tapWristband(phone, "Guest A");
  await phone.see("This tag can't be used");

  await phone.press("Check another tag");
  const spare = await tapBlankWristband(phone);
  await seeFact(phone, "Payments timed", "20 of 20");
  await phone.button(spare).click({ trial: true });
  expect(await phone.audit("tag-check-running")).toEqual([]);
  for (let pulled = 1; pulled <= 5; pulled++) {
    await flipSwitch(phone, "Pull away early");
    await tapWristband(phone, spare);
    await seeFact(phone, "Pull-aways survived", `${pulled - 1} of ${pulled}`);
  }
  await tapWristband(phone, spare);
  await phone.see("This tag passed");
  await seeFact(phone, "Chip", "NTAG213");
  await seeFact(phone, "Tag", "Blank again");
  expect(await phone.audit("tag-check-passed")).toEqual([]);
  expect(await grounds.log()).toHaveLength(1);
});
