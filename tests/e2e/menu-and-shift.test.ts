import { expect, it } from "vitest";

import type { BrowserPhone } from "./support/browser-phone";
import { openFromEventTab, openRow, seeFact, seeFigure } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { openStall, ringUp, sell, takePayment, tiles } from "./support/stall";

const stage = setUpStage();

function menuRows(till: BrowserPhone) {
  return till.button(/^Edit /).evaluateAll((rows) => rows.map((row) => row.ariaLabel.slice(5).split(",")[0]));
}

async function addItem(till: BrowserPhone, name: string, price: string, category = "") {
  await till.press("Add item");
  await till.fill("Name", name);
  await till.fill("Price", price);
  await till.fill("Category", category);
  await till.press("Save");
}

async function closeShift(till: BrowserPhone) {
  await till.press("Shift");
  await till.press("Close shift");
  await till.see("Close this shift?");
  await till.press("Close shift");
  await till.see("Shift closed");
}

/** A finger, as Chromium gets it from a touch screen. */
async function swipe({ context, page }: BrowserPhone, x: number, from_y: number, to_y: number) {
  const screen = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y: from_y });
  await page.waitForTimeout(200);
  for (let step = 1; step <= 12; step++)
    await touch("touchMove", { x, y: from_y + ((to_y - from_y) * step) / 12 });
  await touch("touchEnd");
}

async function gripOf(till: BrowserPhone, name: string) {
  const { x, y, width, height } = await till.page.getByTestId(`Drag ${name}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

it("acceptance check 8: after a price changes to 900 the next basket uses it, and the older sale keeps its own", async () => {
  const { grounds, till } = await openStall(stage);
  await sell(till, "Lager");
  await till.press("Menu");
  await till.press("Edit Lager, €4.50");
  await till.fill("Price", "9");
  await till.press("Save");
  await till.press("POS");
  await till.press("Same again");
  await till.button("Charge €9.00").waitFor();
  await takePayment(till);

  await expect
    .poll(() => grounds.log({ type: "payment" }))
    .toMatchObject([
      { items: [{ name: "Lager", price_minor: 900 }] },
      { items: [{ name: "Lager", price_minor: 450 }] },
    ]);
});

it("adds, hides and deletes items with no network, reading prices as people type them", async () => {
  const { grounds, till } = await openStall(stage, { menu: [], guests: {} });
  await till.setOffline(true);
  await till.press("Menu");
  await addItem(till, "Lager", "4,50", "Beer");
  await addItem(till, "Cola", "4.5");
  await addItem(till, "Stout", " €4.50 ", "beer");
  await addItem(till, "x".repeat(41), "1000.01");
  await till.see(/^Name .*40/);
  await till.see("Price must be at most €1,000.00");
  await till.fill("Name", "Mint");
  await till.fill("Price", "1,200");
  await till.see("Do you mean €1.20 or €1,200.00?");
  await till.press("€1.20");
  await till.press("Save");

  await till.press("POS");
  await expect
    .poll(() => tiles(till))
    .toEqual(["Lager, €4.50", "Stout, €4.50", "Cola, €4.50", "Mint, €1.20"]);
  await till.press("Menu");
  await till.press("Hide Cola");
  await till.press("Edit Stout, €4.50");
  await till.press("Delete item");
  await till.press("Delete");
  await till.press("POS");
  await expect.poll(() => tiles(till)).toEqual(["Lager, €4.50", "Mint, €1.20"]);

  await till.setOffline(false);
  const { sync, replica } = grounds.till.phone;
  await expect
    .poll(() => sync.now().then(() => replica.state.getState().menu))
    .toMatchObject([{ name: "Lager" }, { name: "Cola", hidden: true }, { name: "Mint", price_minor: 120 }]);
});

it("reorders the menu with a mouse, a finger or buttons, and a finger elsewhere scrolls it", async () => {
  const menu = [..."ABCDEFGHIJKLMNOP"].map((name) => [name, 100]);
  const { till } = await openStall(stage, { menu, guests: {}, shift: false });
  const firstFour = async () => (await menuRows(till)).slice(0, 4).join("");
  await till.press("Menu");

  const [a, c] = [await gripOf(till, "A"), await gripOf(till, "C")];
  await till.page.mouse.move(a.x, a.y);
  await till.page.mouse.down();
  await till.page.waitForTimeout(200);
  await till.page.mouse.move(c.x, c.y + 10, { steps: 12 });
  await till.page.mouse.up();
  await expect.poll(firstFour).toBe("BCAD");

  await till.press("Edit B, €1.00");
  await till.press("Move down");
  await till.see("Place 2 of 16");
  await till.press("Close");
  expect(await firstFour()).toBe("CBAD");

  const d = await gripOf(till, "D");
  await swipe(till, d.x, d.y, a.y - 10);
  await expect.poll(firstFour).toBe("DCBA");

  await swipe(till, 200, 600, 300);
  await expect.poll(async () => (await gripOf(till, "A")).y).toBeLessThan(d.y - 100);
  await till.press("POS");
  expect((await tiles(till)).slice(0, 2)).toEqual(["D, €1.00", "C, €1.00"]);
});

it("acceptance check 9: a shift closed after 4 sales shows count 4 and its total, and the admin sees it under the stall", async () => {
  const { grounds, till } = await openStall(stage, { shift: false });
  await ringUp(till, "Lager", "Lager");
  expect(await till.button(/^Charge/).count()).toBe(0);
  await till.fill("Shift note", "Early shift");
  await till.press("Open shift");
  await takePayment(till);
  await sell(till, "Lager", "Cola");
  await till.setOffline(true);
  await sell(till, "Spritz");
  await sell(till, "Cola");

  await closeShift(till);
  await seeFigure(till, "Sales: 4");
  await seeFigure(till, "Total: €31.50");
  await seeFact(till, "3 × Lager", "€13.50");
  await till.see("Note: Early shift");
  await till.see("Only this phone's shifts");
  await till.see("4 sales");

  await till.setOffline(false);
  const desk = await stage.openAs("admin", grounds.festival);
  await openFromEventTab(desk, "Stalls and vendors");
  await openRow(desk, grounds.festival.stall.name);
  await openRow(desk, /^4 sales · vendor-/);
  await seeFigure(desk, "Total: €31.50");
});

it("lists another phone's shift beside this one's, each with its own total", async () => {
  const { grounds, till, cards } = await openStall(stage, { guests: { "Guest A": 5000, "Guest B": 2000 } });
  await grounds.sell(cards["Guest B"], 700);
  await sell(till, "Lager");
  await closeShift(till);
  await till.press("Open shift");
  await seeFigure(till, "Total: €0.00");

  const rows = till.button(/1 sale/);
  await expect
    .poll(() => rows.allInnerTexts())
    .toEqual([expect.stringContaining("€4.50"), expect.stringMatching(/Open\s+€7.00/)]);
});
