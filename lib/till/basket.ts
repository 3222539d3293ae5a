import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { limits } from "@/shared/limits";
import type { MenuItem } from "@/shared/schemas/stall-work";
import type { SoldItem } from "@/shared/schemas/transactions";

import type { Core } from "../core";
import { approvedIn } from "../outbox/entries";
import type { BasketLine, ScreenMemory } from "../screen-memory";
import { onSeatChange, vendorSeat } from "./seat";

interface BasketState {
  /** The visible items. While the basket has lines they stay as they were, so no tile moves under a thumb. */
  menu: readonly MenuItem[];
  /** A menu item's line has the item's id as its `key`. */
  lines: readonly BasketLine[];
  total_minor: number;
}

export interface Basket {
  state: StoreApi<BasketState>;
  /** Adds one. Throws, naming the limit, when the basket is full. */
  add(item: MenuItem): void;
  addAmount(price_minor: number): void;
  /** Adds one to a line, or takes one off. */
  step(key: string, by: 1 | -1): void;
  clear(): void;
  /** Fills the basket with these items at today's prices. Returns the names of those no longer on the menu. */
  refill(items: readonly SoldItem[]): string[];
}

export function createBasket(core: Core, memory: ScreenMemory): Basket {
  const state = createStore<BasketState>(() => ({ menu: [], lines: [], total_minor: 0 }));
  const lines = (): readonly BasketLine[] => state.getState().lines;

  function followMenu(): void {
    const visible = core.replica.state.getState().menu.filter(({ hidden }) => !hidden);
    if (!shallow<readonly MenuItem[]>(visible, state.getState().menu)) state.setState({ menu: visible });
  }

  function show(next: readonly BasketLine[]): void {
    const total_minor = next.reduce((sum, { qty, price_minor }) => sum + qty * price_minor, 0);
    state.setState({ lines: next, total_minor });
    if (next.length === 0) followMenu();
    const stall_id = vendorSeat(core)?.stall_id;
    if (stall_id) memory.set({ basket: { stall_id, lines: [...next] } });
  }

  function change(next: readonly BasketLine[]): void {
    if (next.length > limits.lines_per_sale) {
      throw new Error(`A sale holds at most ${limits.lines_per_sale} different items`);
    }
    if (next.some(({ qty }) => qty > limits.quantity_per_line)) {
      throw new Error(`A sale holds at most ${limits.quantity_per_line} of one item`);
    }
    show(next);
    memory.save();
  }

  function step(key: string, by: 1 | -1): void {
    const stepped = lines().map((line) => (line.key === key ? { ...line, qty: line.qty + by } : line));
    change(stepped.filter(({ qty }) => qty > 0));
  }

  function amountLine(price_minor: number, qty: number): BasketLine {
    return { key: core.ports.random.uuid(), item_id: null, name: "Other amount", qty, price_minor };
  }

  onSeatChange(core, () => {
    const { basket } = memory.get();
    followMenu();
    show(basket && basket.stall_id === vendorSeat(core)?.stall_id ? basket.lines : []);
  });
  core.replica.state.subscribe(() => {
    // A grid of another stall's items, or of none yet, is not worth holding still.
    const stall_id = vendorSeat(core)?.stall_id;
    if (lines().length === 0 || state.getState().menu[0]?.stall_id !== stall_id) followMenu();
  });
  core.outbox.onEntry((entry) => {
    if (approvedIn(entry)?.type !== "payment") return;
    show([]);
    // Its vendor may have been signed out during the tap. Saved only with the verdict's dismissal, so that a
    // payment makes no storage write beyond its own two.
    memory.set({ basket: null });
  });

  return {
    state,
    step,
    add(item) {
      if (lines().some(({ key }) => key === item.id)) step(item.id, 1);
      else change([...lines(), itemLine(item, 1)]);
    },
    addAmount: (price_minor) => change([...lines(), amountLine(price_minor, 1)]),
    clear: () => change([]),
    refill(items) {
      followMenu();
      const menu = new Map(state.getState().menu.map((item) => [item.id, item]));
      const missing: string[] = [];
      const next: BasketLine[] = [];
      for (const { item_id, name, qty, price_minor } of items) {
        const item = item_id && menu.get(item_id);
        if (item) next.push(itemLine(item, qty));
        else if (item_id) missing.push(name);
        else next.push(amountLine(price_minor, qty));
      }
      change(next);
      return missing;
    },
  };
}

function itemLine({ id, name, price_minor }: MenuItem, qty: number): BasketLine {
  return { key: id, item_id: id, name, qty, price_minor };
}
