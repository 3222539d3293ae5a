import { expect, it } from "vitest";

import { createEvent } from "@/scripts/rig/server";

import { Grounds } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { dismissVerdict, flipSwitch, tapWristband } from "./support/wristbands";

const stage = setUpStage();

it("offers to block a card whose guest left during an unconfirmed top-up", async () => {
  const grounds = await Grounds.open(stage);
  const card = await grounds.issue("Guest A", 500);
  const desk = await stage.openAs("admin", grounds.festival);
  await desk.press("Top-up");
  await desk.fill("Amount", "20");
  await desk.press("Top up");
  await desk.press("Paid, tap card");
  await flipSwitch(desk, "Pull away early");
  await tapWristband(desk, "Guest A");
  await desk.see("Nothing will be counted twice.");
  await desk.press("Cancel");
  await desk.press("The card has gone");
  await desk.see("Top-up not confirmed");
  expect(await desk.audit("top-up-abandoned")).toEqual([]);

  await desk.press("Block the card");
  await desk.see("Card blocked");
  expect(await grounds.ask("getCard", { uid: card.uid })).toMatchObject({ status: "blocked" });
  expect(await grounds.log({ type: "topup" })).toHaveLength(1);
  expect(await desk.field("Amount").inputValue()).toBe("20");
});

it("keeps the wristbands of the organiser's other practice events apart, and declines them", async () => {
  const grounds = await Grounds.open(stage);
  await grounds.issue("Guest A", 500);
  const event = await createEvent(grounds.festival.admin, { name: "Autumn Fair", practice: true });
  const desk = await stage.openAs("admin", { ...grounds.festival, event });
  await desk.press("Top-up");
  await desk.fill("Amount", "0");
  await desk.press("Top up");
  await desk.see("From your other practice events");
  await desk.screenshot("tray-with-others");
  await tapWristband(desk, "Guest A, another event");
  await dismissVerdict(desk, "Not a card of this event");
  await grounds.takeFromTray("Guest A", 500);
});
