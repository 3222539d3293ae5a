import { beforeEach, expect, test } from "vitest";

import { Handset } from "@/scripts/rig/handset";
import { addMember, setUpFestival, type Festival } from "@/scripts/rig/server";

import { server } from "../support/file-server";

let festival: Festival;
let till: Handset;

beforeEach(async () => {
  festival = await setUpFestival(server);
  till = await Handset.till(server, festival);
  for (const [name, price_minor] of Object.entries({ Lager: 450, Cider: 500, Water: 200 })) {
    await till.phone.menu.add({ name, price_minor, category: "Drinks" });
  }
});

const menuOf = ({ phone }: Handset) => phone.replica.state.getState().menu;
const basket = () => till.phone.basket.state.getState();
const issue = async () => (await Handset.desk(server, festival)).issue(5000);

test("a menu change neither reprices nor rearranges an open basket", async () => {
  const [lager, , water] = menuOf(till);
  till.phone.basket.add(lager);
  await till.phone.menu.change(lager.id, { price_minor: 900 });
  await till.phone.menu.move(water.id, 0);
  till.phone.basket.add(menuOf(till)[1]);

  expect(basket().total_minor).toBe(900);
  expect(basket().menu.map(({ name }) => name)).toEqual(["Lager", "Cider", "Water"]);
  till.phone.basket.clear();
  expect(basket().menu).toMatchObject([
    { name: "Water" },
    { name: "Lager", price_minor: 900 },
    { name: "Cider" },
  ]);
});

test("Same again uses today's prices and names what has left the menu", async () => {
  const [lager, cider] = menuOf(till);
  for (const item of [lager, lager, cider]) till.phone.basket.add(item);
  till.phone.basket.addAmount(50);
  till.phone.checkout.charge();
  await till.finish(await issue());
  await till.phone.menu.change(lager.id, { price_minor: 500 });
  await till.phone.menu.change(cider.id, { hidden: true });

  expect(till.phone.basket.refill(till.phone.shifts.state.getState().last_sale!.record.items)).toEqual([
    "Cider",
  ]);
  expect(basket().total_minor).toBe(1050);
});

test("the app restarts offline into the same shift and basket", async () => {
  const { open } = till.phone.shifts.state.getState();
  till.phone.basket.add(menuOf(till)[1]);
  till.ports.network.cut();
  await till.restart();

  expect(till.phone.shifts.state.getState().open).toEqual(open);
  expect(basket()).toMatchObject({ total_minor: 500, lines: [{ name: "Cider", qty: 1 }] });
  expect(basket().menu).toHaveLength(3);
});

test("a charge needs an open shift, an open event and a total within the limits", async () => {
  const { checkout, shifts, sync } = till.phone;
  expect(checkout.problem()).toBe("A charge must be at least €0.01");
  till.phone.basket.addAmount(100_000);
  expect(checkout.problem()).toBeNull();
  till.phone.basket.addAmount(1);
  expect(checkout.charge).toThrow("A charge can be at most €1,000.00");

  await festival.admin.call("setEventStatus", {
    event_id: festival.event.id,
    status: "closed",
    close_policy: "refund",
  });
  await sync.now();
  expect(checkout.problem()).toBe("This event is closed");
  await shifts.close();
  expect(checkout.problem()).toBe("Open a shift to charge");
});

test("a shift closed offline has the totals that the server later gives", async () => {
  const card = await issue();
  const [lager, cider] = menuOf(till);
  till.ports.network.cut();
  for (const item of [lager, cider, lager, cider]) {
    till.phone.basket.add(item);
    till.phone.checkout.charge();
    await till.finish(card);
  }
  till.phone.checkout.undo();
  await till.finish(card);
  const [summary, pressed_again] = await Promise.all([till.phone.shifts.close(), till.phone.shifts.close()]);

  const top_items = [
    { name: "Lager", qty: 2, sales_minor: 900 },
    { name: "Cider", qty: 1, sales_minor: 500 },
  ];
  expect(summary).toMatchObject({ sales_count: 3, sales_minor: 1400, top_items });
  expect(pressed_again).toBeNull();
  till.ports.network.reconnect();
  await till.phone.sync.now();
  const listed = await festival.admin.call("listShifts", {
    event_id: festival.event.id,
    stall_id: festival.stall.id,
  });
  expect(listed.shifts).toMatchObject([summary!]);
});

test("a second volunteer on the phone gets a shift of their own", async () => {
  const { user } = await addMember(server, festival.admin, festival.event, festival.stall);
  const { session, shifts } = till.phone;
  await session.signOut();
  await session.requestCode(user.email);
  await session.verifyCode(user.email, await server.codeFor(user.email));
  await session.enter(festival.event.id, "vendor", festival.stall.id);

  expect(shifts.state.getState().open).toBeNull();
  await Promise.all([shifts.open("Late"), shifts.open("Late")]);
  expect(shifts.onPhone().map(({ vendor_user_id }) => vendor_user_id)).toEqual([
    user.id,
    festival.vendor.user.id,
  ]);
});

test("items can be moved into one gap again and again, and another phone sees the same order", async () => {
  const names = ["Lager", "Cider", "Water"];
  for (let move = 0; move < 25; move++) {
    await till.phone.menu.move(menuOf(till)[2].id, 1);
    names.splice(1, 0, names.pop()!);
    expect(menuOf(till).map(({ name }) => name)).toEqual(names);
  }
  await till.phone.sync.now();
  expect(menuOf(await Handset.till(server, festival))).toEqual(menuOf(till));
});
