import { expect, it } from "vitest";

import { seeFact } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { openStall, ringUp, sell, syncNow, takePayment, tiles, typeAmount, vibration } from "./support/stall";
import { dismissVerdict, flipSwitch, tapWristband } from "./support/wristbands";

const stage = setUpStage();

it("builds a basket with tiles, the minus, the keypad and the basket's own sheet", async () => {
  const { till } = await openStall(stage, { guests: {} });
  const lager = await till.button("Lager, €4.50").boundingBox();
  expect(lager.height).toBeGreaterThanOrEqual(72);
  await ringUp(till, "Lager", "Lager", "Lager", "Cola");
  await till.press("One less Lager");
  expect(await till.button("Lager, €4.50, 2 in the basket").boundingBox()).toEqual(lager);

  await typeAmount(till, "2.5.09");
  await till.press("Add €2.50");
  await till.press("Basket, 4 items");
  await till.press("Add one Other amount");
  await till.press("Take off one Cola");
  await seeFact(till, "Total", "€14.00");
  await till.press("Close");

  const [charge, clear] = [
    await till.button("Charge €14.00").boundingBox(),
    await till.button("Clear").boundingBox(),
  ];
  expect(charge.width).toBe(390 - 32);
  expect(charge.y - clear.y).toBeGreaterThan(400);
  await till.press("Clear");
  expect(await till.button("Charge").isDisabled()).toBe(true);
  expect(await till.vibrations()).toEqual([]);

  await till.look({ screen: "tablet" });
  await ringUp(till, "Cola");
  const [tile, line] = [
    await till.button(/^Cola, /).boundingBox(),
    await till.button("Add one Cola").boundingBox(),
  ];
  expect(line.x).toBeGreaterThan(tile.x + tile.width);
});

it("refuses a total outside the limits, and names the limit", async () => {
  const { till } = await openStall(stage, {
    menu: [
      ["Tap water", 0],
      ["Magnum", 60_000],
    ],
    guests: {},
  });
  await ringUp(till, "Tap water");
  await till.see("A charge must be at least €0.01");
  await ringUp(till, "Magnum", "Magnum");
  await till.see("A charge can be at most €1,000.00");
  await till.see("The total is €1,200.00.");
  expect(await till.button(/^Charge/).count()).toBe(0);
  await typeAmount(till, "1000.01");
  await till.see("The amount must be at most €1,000.00");
  await till.press("Delete last digit");
  await till.button("Add €1,000.00").waitFor();
});

it.each([
  { currency: "JPY", keys: "1200", shown: "¥1,200", left_minor: 3800 },
  { currency: "KWD", keys: "1.25", shown: "KWD\u00a01.250", left_minor: 3750 },
])("types and shows $currency with its own decimals", async ({ currency, keys, shown, left_minor }) => {
  const { grounds, till } = await openStall(stage, { event: { currency }, menu: [] });
  await typeAmount(till, keys);
  await till.press(`Add ${shown}`);
  await till.button(`Charge ${shown}`).waitFor();
  await takePayment(till);
  await grounds.takeFromTray("Guest A", left_minor);
});

it("leaves the tick at a touch that adds no item, and charges a double press once", async () => {
  const { grounds, till } = await openStall(stage);
  const tile = await till.button("Cola, €3.00").boundingBox();
  await ringUp(till, "Lager");
  await till.button("Charge €4.50").dblclick();
  await tapWristband(till, "Guest A");
  await till.button("Done").waitFor();
  await till.page.mouse.move(tile.x + 20, tile.y + 20);
  await till.page.mouse.down();
  await till.see("Paid €4.50");
  await till.page.mouse.up();

  await till.page.getByRole("dialog").waitFor({ state: "detached" });
  expect(await till.button("Charge").isDisabled()).toBe(true);
  await expect.poll(() => grounds.log({ type: "payment" })).toHaveLength(1);
});

it("offers the last sale again, undoes it and checks a balance, all with no signal", async () => {
  const { grounds, till } = await openStall(stage, { guests: { "Guest A": 5000, "Guest B": 2000 } });
  await flipSwitch(till, "No signal");
  await sell(till, "Lager", "Cola");
  await till.press("Same again");
  await till.button("Charge €7.50").waitFor();
  await takePayment(till, "Guest B");

  await till.press("Undo last sale");
  await tapWristband(till, "Guest A");
  await dismissVerdict(till, "Another card paid");
  await till.press("Undo last sale");
  await tapWristband(till, "Guest B");
  await dismissVerdict(till, "Sale undone");
  await till.see("Undone");
  expect(await till.button("Undo last sale").count()).toBe(0);

  await till.press("Check balance");
  await tapWristband(till, "Guest B");
  await seeFact(till, "On the card", "€20.00");
  await till.press("Done");
  await till.see("Offline, 3 pending");
  await flipSwitch(till, "No signal");
  await till.see("Online");
  expect(await grounds.ask("dashboard")).toMatchObject({ sales_minor: 750 });
});

it("keeps listening for a card that was pulled away, and charges it once", async () => {
  const { grounds, till } = await openStall(stage, { guests: { "Guest A": 1500, "Guest B": 2000 } });
  await ringUp(till, "Spritz");
  await till.press("Charge €12.00");
  await flipSwitch(till, "Pull away early");
  await tapWristband(till, "Guest A");
  await till.see("Hold card still and retry");
  await till.see("It won't charge twice.");
  expect(await till.vibrations()).toEqual([vibration.error]);
  await tapWristband(till, "Guest B");
  await till.see("That is another card. Tap the first one again.");
  await tapWristband(till, "Guest A");
  await dismissVerdict(till, "Paid €12.00");

  await expect.poll(() => grounds.log({ type: "payment" })).toMatchObject([{ balance_after: 300 }]);
  await grounds.takeFromTray("Guest A", 300);
});

it("says to keep the goods when a guest leaves mid-tap, and puts the balance back if they return", async () => {
  const { grounds, till } = await openStall(stage);
  await ringUp(till, "Spritz");
  await till.press("Charge €12.00");
  await flipSwitch(till, "Pull away early");
  await tapWristband(till, "Guest A");
  await grounds.takeFromTray("Guest A", 3800);
  await till.press("Cancel");
  await till.see("Tap the card once more");
  await till.press("The card has gone");
  await till.see(/^Keep the goods/);

  await till.press("Put it back");
  await tapWristband(till, "Guest A");
  await dismissVerdict(till, "Cancelled");
  await grounds.takeFromTray("Guest A", 5000);
  await till.button("Charge €12.00").waitFor();
});

it("restarts offline into the same shift and basket, and shows a sale that it died on, with Undo", async () => {
  const { grounds, till } = await openStall(stage);
  await till.setOffline(true);
  await sell(till, "Cola");
  await ringUp(till, "Lager", "Lager");
  await till.restartOffline();
  await till.see("Offline, 1 pending");
  await till.button("Lager, €4.50, 2 in the basket").waitFor();

  await till.press("Charge €9.00");
  await tapWristband(till, "Guest A");
  await till.button("Done").hover();
  await till.page.mouse.down();
  await till.restartOffline();
  await till.page.mouse.up();
  await till.see(/^The app closed just after this went through/);
  await till.see("Paid €9.00");
  await till.press("Undo");
  await tapWristband(till, "Guest A");
  await dismissVerdict(till, "Sale undone");
  expect(await till.button("Charge").isDisabled()).toBe(true);

  await till.setOffline(false);
  await till.see("Online");
  const payments = await grounds.log({ type: "payment" });
  expect(payments.map(({ amount_minor }) => amount_minor).sort()).toEqual([-300, -900]);
  expect(payments[0].shift_id).toBe(payments[1].shift_id);
});

it("holds an open basket's prices and tiles still while another phone changes the menu", async () => {
  const { grounds, till } = await openStall(stage, { guests: {} });
  await ringUp(till, "Lager");
  const before = await tiles(till);
  const { menu, replica, sync } = grounds.till.phone;
  const [lager, pale_ale] = replica.state.getState().menu;
  await menu.change(lager.id, { price_minor: 900 });
  await menu.change(pale_ale.id, { hidden: true });
  await sync.now();
  await syncNow(till);
  await till.press("Menu");
  await till.button("Edit Lager, €9.00").waitFor();

  await till.press("POS");
  expect(await tiles(till)).toEqual(before);
  await ringUp(till, "Lager");
  await till.button("Charge €9.00").waitFor();
  await till.press("Clear");
  await expect.poll(() => tiles(till)).toEqual(["Lager, €9.00", "Spritz, €12.00", "Cola, €3.00"]);
});

it("draws only part of a 200-item menu, and finds the rest by category", async () => {
  const menu = Array.from({ length: 200 }, (_, n) => [`Item ${n}`, 100 + n, `Shelf ${n % 20}`]);
  const { till } = await openStall(stage, { menu, guests: {} });
  expect((await tiles(till)).length).toBeLessThan(80);
  await till.press("Shelf 19");
  await ringUp(till, "Item 199");
  await till.button("Charge €2.99").waitFor();
  expect(await tiles(till)).toHaveLength(10);
  expect(await till.audit("pos-long-menu")).toEqual([]);
});

it("warns of a block list over 12 hours old, and stops charging at a closed event", async () => {
  const { grounds, till } = await openStall(stage, { guests: {} });
  await till.setOffline(true);
  await till.context.clock.setSystemTime(Date.now() + 13 * 3_600_000);
  await till.restartOffline();
  await till.see("Block list is over 12 hours old");
  await till.screenshot("pos-stale");

  await grounds.ask("setEventStatus", { status: "closed", close_policy: "refund" });
  await till.setOffline(false);
  await till.seeNo("Block list is over 12 hours old");
  await till.see("The organiser has closed this event");
  await ringUp(till, "Lager");
  await till.see("This event is closed");
  expect(await till.button(/^Charge/).count()).toBe(0);
});

it("points to the Sync queue when the server refuses a record", async () => {
  const { till } = await openStall(stage);
  await till.page.route("**/sync/push", (route) => {
    const request = route.request().postDataJSON();
    request.transactions?.forEach((record) => (record.balance_after += 1));
    return route.continue({ postData: request });
  });
  await sell(till, "Lager");
  await till.see("1 record could not be synced");
  await till.press("Open the Sync queue");
  await till.see("1 failed");
});

it("says at a real event that cards need the phone app, and shows no wristbands", async () => {
  const { till } = await openStall(stage, { event: { practice: false }, guests: {} });
  await ringUp(till, "Lager");
  await till.press("Charge €4.50");
  await till.see("Cards need the phone app");
  expect(await till.button("Add a blank wristband").count()).toBe(0);
  expect(await till.text("Practice event").count()).toBe(0);
});
