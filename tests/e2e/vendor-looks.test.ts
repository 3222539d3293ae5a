import { expect, it } from "vitest";

import { axeFaults, cutOffText, smallTargets } from "./support/audit";
import type { BrowserPhone } from "./support/browser-phone";
import { setUpStage } from "./support/stage";
import { barMenu, openStall, ringUp, sell, typeAmount } from "./support/stall";
import { flipSwitch, tapWristband } from "./support/wristbands";

const stage = setUpStage();

const longName = "Slow-roasted Wiesnschmankerl with extras";
const unbroken = "W".repeat(40);

async function passes(phone: BrowserPhone, screen: string) {
  expect.soft(await phone.audit(screen), screen).toEqual([]);
}

const menu = [...barMenu, [longName, 99_999, longName], [unbroken, 100, "Soft"]];

it("keeps the POS readable and in reach, with 40-character names", async () => {
  const { till } = await openStall(stage, { menu, shift: false });
  await passes(till, "pos-no-shift");

  await till.press("Open shift");
  await sell(till, "Lager", "Lager", unbroken);
  await ringUp(till, "Cola", "Cola", "Spritz", longName);
  await till.setOffline(true);
  await passes(till, "pos-over-limit");
  await till.press(/^Basket/);
  // A tablet has no such sheet, so the usual round of looks would close it.
  await till.look({ screen: "small", text_scale: 1.5 });
  await till.screenshot("basket-small");
  for (const check of [axeFaults, smallTargets, cutOffText]) expect.soft(await check(till.page)).toEqual([]);
  await till.press("Close");
  await till.look({});
  await typeAmount(till, "1200");
  await passes(till, "keypad");
});

it("keeps the menu, the shift and the queue readable and in reach, with 40-character names", async () => {
  const { till } = await openStall(stage, { menu });
  await sell(till, "Lager", "Lager", unbroken);
  await till.setOffline(true);

  await till.press("Menu");
  await till.press("Hide Cola");
  await passes(till, "menu");
  await till.press(/^Edit Slow/);
  await passes(till, "menu-item");
  await till.press("Close");

  await till.press("Shift");
  await passes(till, "shift");
  await till.press("Close shift");
  await till.see("Close this shift?");
  await till.press("Close shift");
  await till.see("Shift closed");
  await passes(till, "shift-closed");
  await till.press(/^Sync queue/);
  await passes(till, "vendor-queue");
});

it("says what to do next at a stall that has nothing yet", async () => {
  const { till } = await openStall(stage, { menu: [], guests: {} });
  await till.see("Nothing on the menu");
  await passes(till, "pos-empty");
  await till.press("Edit the menu");
  await till.see("No items yet");
  await passes(till, "menu-empty");
});

it("keeps each stage of a tap readable and in reach", async () => {
  const { till } = await openStall(stage, { guests: { "Guest A": 5000, [longName]: 500 } });
  await ringUp(till, "Spritz");
  await till.press("Charge €12.00");
  await till.button("Cancel").click({ trial: true });
  await passes(till, "tap");
  await flipSwitch(till, "NFC off");
  await passes(till, "tap-nfc-off");
  await till.press("Open NFC settings");
  await tapWristband(till, longName);
  await till.see("Insufficient balance");
  await passes(till, "declined");
  await till.press("Back");

  await till.press("Charge €12.00");
  await flipSwitch(till, "Pull away early");
  await tapWristband(till, "Guest A");
  await till.see("Hold card still and retry");
  await passes(till, "retry");
  await till.press("Cancel");
  await till.press("The card has gone");
  await passes(till, "abandoned");
  await till.press("Put it back");
  await tapWristband(till, "Guest A");
  await till.see("Cancelled");
  await passes(till, "put-back");
  await till.press("Done");

  await till.press("Charge €12.00");
  await tapWristband(till, "Guest A");
  // A finger on the tick holds it on screen.
  await till.button("Done").hover({ position: { x: 100, y: 100 } });
  await till.page.mouse.down();
  await passes(till, "paid");
  await till.see("Paid €12.00");
});
