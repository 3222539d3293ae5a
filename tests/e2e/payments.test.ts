import { expect, it } from "vitest";

import { Grounds, openCard, seeFact, seeFigure } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { green, openStall, red, ringUp, sell, syncNow, vibration, watchVerdicts } from "./support/stall";
import { dismissVerdict, flipSwitch, tapBlankWristband, tapWristband } from "./support/wristbands";

/** The organiser's phone and the vendor's are separate browser contexts. */

const stage = setUpStage();

it("acceptance check 2: a blank tag linked as Guest A with 5,000 reads 5,000 at seq 1, with one top-up logged", async () => {
  const grounds = await Grounds.open(stage);
  const desk = await stage.openAs("admin", grounds.festival);
  const verdicts = await watchVerdicts(desk);
  await desk.press("Cards");
  await desk.press("Link card");
  await desk.fill("Holder label", "Guest A");
  await desk.fill("Opening top-up", "50");
  await desk.press("Link card");
  await desk.press("Paid, tap card");
  const wristband = await tapBlankWristband(desk);
  await expect
    .poll(verdicts)
    .toMatchObject([{ lines: ["Card linked", "New balance", "€50.00", "Holder", "Guest A"] }]);

  const card = await grounds.takeFromTray(wristband, 5000);
  expect(grounds.desk.read(card)).toMatchObject({ balance_minor: 5000, seq: 1 });
  await expect.poll(() => grounds.log()).toMatchObject([{ type: "topup", amount_minor: 5000, card_seq: 1 }]);

  const till = await stage.openAs("vendor", grounds.festival);
  await till.press("Check balance");
  await tapWristband(till, wristband);
  await seeFact(till, "On the card", "€50.00");
});

it("acceptance check 3: charging 1,200 on 5,000 gives the tick, a vibration and 3,800, and reaches the dashboard", async () => {
  const { grounds, till } = await openStall(stage);
  const desk = await stage.openAs("admin", grounds.festival);
  await seeFigure(desk, "Total sales: €0.00");
  const verdicts = await watchVerdicts(till);

  // One drink is two touches and a tap.
  await till.press("Spritz, €12.00");
  await till.press("Charge €12.00");
  await till.see("Tap card");
  await tapWristband(till, "Guest A");

  await desk.page.getByRole("group", { name: "Total sales: €12.00" }).waitFor({ timeout: 10_000 });
  expect(await verdicts()).toEqual([
    { lines: ["Paid €12.00", "New balance", "€38.00"], tick: true, ground: green, full_screen: true },
  ]);
  expect(await till.vibrations()).toEqual([vibration.success]);
  await grounds.takeFromTray("Guest A", 3800);
  // The till comes back untouched, with an empty basket.
  await till.page.getByRole("dialog").waitFor({ state: "detached" });
  expect(await till.button("Charge").isDisabled()).toBe(true);
});

it("acceptance check 4: 1,200 on a card with 500 is declined, and the card is unchanged", async () => {
  const { grounds, till, cards } = await openStall(stage, { guests: { "Guest C": 500 } });
  const verdicts = await watchVerdicts(till);
  await ringUp(till, "Spritz");
  await till.press("Charge €12.00");
  await tapWristband(till, "Guest C");

  await till.see("Insufficient balance");
  await seeFact(till, "On the card", "€5.00");
  await seeFact(till, "Short by", "€7.00");
  expect(await verdicts()).toMatchObject([{ tick: false, ground: red, full_screen: true }]);
  expect(await till.vibrations()).toEqual([vibration.error]);
  await expect.poll(() => grounds.log({ type: "payment" })).toMatchObject([{ status: "declined" }]);
  expect((await grounds.takeFromTray("Guest C", 500)).peek(4, 15)).toEqual(cards["Guest C"].peek(4, 15));

  await till.press("Back");
  await till.button("Charge €12.00").waitFor();
});

it("acceptance check 5: three charges with the network cut are approved, wait as 3 pending, and then reach the dashboard", async () => {
  const { grounds, till } = await openStall(stage);
  const desk = await stage.openAs("admin", grounds.festival);
  await till.see("Online");
  await till.setOffline(true);
  await till.see("Offline");

  await sell(till, "Lager");
  await sell(till, "Spritz");
  await sell(till, "Cola", "Cola");
  await till.see("Offline, 3 pending");
  await till.page.getByLabel("Sync queue, 3").waitFor();
  expect(await grounds.log({ type: "payment" })).toEqual([]);

  await till.setOffline(false);
  await till.see("Online");
  await seeFigure(desk, "Total sales: €22.50, 3 sales");
  await till.press("Sync queue");
  await till.see("Everything is synced");
});

it("acceptance check 6: a card that the admin blocks is declined once the till has synced", async () => {
  const { grounds, till } = await openStall(stage);
  const desk = await stage.openAs("admin", grounds.festival);
  await openCard(desk, "Guest A");
  await desk.press("Block");
  await desk.button("Unblock").waitFor();

  const pulled = till.page.waitForResponse(/\/sync\/pull/);
  await syncNow(till);
  await pulled;
  await ringUp(till, "Lager");
  await till.press("Charge €4.50");
  await tapWristband(till, "Guest A");
  await dismissVerdict(till, "Card blocked");
  await grounds.takeFromTray("Guest A", 5000);
});

it("acceptance check 7: a sale whose first upload got no reply is uploaded again, and makes one row", async () => {
  const { grounds, till } = await openStall(stage);
  const uploaded = [];
  await till.page.route("**/sync/push", async (route) => {
    const ids = (route.request().postDataJSON().transactions ?? []).map(({ id }) => id);
    const response = await route.fetch();
    uploaded.push(...ids);
    await (ids.length > 0 && uploaded.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await sell(till, "Lager");
  await expect.poll(() => uploaded.length).toBeGreaterThan(0);
  await till.press(/^Sync queue/);
  await till.press("Retry now");
  await till.see("Everything is synced");

  const payments = await grounds.log({ type: "payment" });
  expect(payments).toHaveLength(1);
  expect(uploaded).toEqual([payments[0].id, payments[0].id]);
});

it("acceptance check 11: with NFC off, Charge says to turn it on and records nothing, until it is back", async () => {
  const { grounds, till } = await openStall(stage);
  await flipSwitch(till, "NFC off");
  await ringUp(till, "Lager");
  await till.press("Charge €4.50");
  await till.see("Turn on NFC in settings");
  expect(await till.button("Guest A").isDisabled()).toBe(true);
  await till.press("Cancel");
  await till.see("Online");
  await till.see("No sales yet");
  expect(await grounds.log({ type: "payment" })).toEqual([]);

  await till.press("Charge €4.50");
  await till.press("Open NFC settings");
  await till.see("Tap card");
  await tapWristband(till, "Guest A");
  await grounds.takeFromTray("Guest A", 4550);
});
