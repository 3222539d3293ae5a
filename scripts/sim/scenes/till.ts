import type { Phone } from "@/lib/phone";
import type { MenuItem } from "@/shared/schemas/stall-work";

import type { Band } from "../world/band";
import type { Guest, Post, World } from "../world/world";
import { getReady } from "./staff";
import { type Outcome, visit } from "./visit";

/** Fills the basket from the menu, or on the keypad. Gives the price that the guest expects. */
function order({ dice }: World, { basket }: Phone): number {
  basket.clear();
  const { menu } = basket.state.getState();
  if (menu.length === 0 || dice.chance(0.1)) {
    const price_minor = dice.between(1, 2500);
    basket.addAmount(price_minor);
    return price_minor;
  }
  const items: MenuItem[] = Array.from({ length: dice.pick([1, 1, 1, 2, 3]) }, () => dice.pick(menu));
  for (const item of items) basket.add(item);
  return items.reduce((total, item) => total + item.price_minor, 0);
}

/** Null if the till can't serve anyone just now. */
export async function buy(world: World, till: Post, guest: Guest, band: Band): Promise<Outcome | null> {
  const { dice, trace } = world;
  if (!(await getReady(world, till))) return null;
  const { handset } = till;
  const price_minor = order(world, handset.app);
  const sale = await visit(world, handset, {
    guest,
    band,
    kind: "charge",
    start: (app) => app.checkout.charge(),
    exchange: () => ({ kind: "sale", given_minor: -price_minor }),
  });
  if (sale.declined === "Insufficient balance") guest.balance_minor = 0;
  if (sale.done) world.sales++;

  const last_sale = handset.app.shifts.state.getState().last_sale?.record;
  if (sale.done && last_sale?.id === sale.done.record?.id && dice.chance(0.015)) {
    trace.fault("undo", handset.name);
    await visit(world, handset, {
      guest,
      band,
      kind: "undo",
      start: (app) => app.checkout.undo(),
      exchange: () => ({ kind: "undo", given_minor: price_minor }),
    });
  } else if (!sale.done && dice.chance(0.1)) {
    await visit(world, handset, {
      guest,
      band,
      kind: "balance",
      start: (app) => app.checkout.checkBalance(),
    });
  }
  return sale;
}

export async function editMenu(world: World, till: Post): Promise<void> {
  const { dice } = world;
  if (!(await getReady(world, till))) return;
  // Few prices, so that two tills often write the same balance.
  const price_minor = dice.pick([250, 400, 450, 900]);
  await till.handset.run(({ menu, replica }) => {
    const items = replica.state.getState().menu;
    if (items.length >= 4) return menu.change(dice.pick(items).id, { price_minor });
    return menu.add({ name: `Item ${items.length + 1}`, category: "Drinks", price_minor });
  });
}
