import { menuItem, type MenuItem } from "@/shared/schemas/stall-work";

import type { Core } from "../core";
import { addAsVendor } from "./seat";

export type ItemDetails = Pick<MenuItem, "name" | "price_minor" | "category">;

/** Edits go through the outbox, so they work offline. The result shows in `replica.state.menu`. */
export interface MenuEditor {
  add(details: ItemDetails): Promise<void>;
  change(
    item_id: string,
    changes: Partial<ItemDetails & Pick<MenuItem, "hidden" | "deleted">>,
  ): Promise<void>;
  /** Puts the item at `index` of the whole menu. */
  move(item_id: string, index: number): Promise<void>;
}

/** Room between positions lets most moves edit one item, which leaves other phones' edits to the rest alone. */
export const position_step = 1024;

export function createMenuEditor(core: Core): MenuEditor {
  const menu = (): readonly MenuItem[] => core.replica.state.getState().menu;

  function find(item_id: string): MenuItem {
    const item = menu().find(({ id }) => id === item_id);
    if (!item) throw new Error("That item is no longer on the menu");
    return item;
  }

  function edit(item: MenuItem, changes: Partial<MenuItem>): Promise<void> {
    // An edit must beat the version that it was made from, even if that came from a phone whose clock runs ahead.
    const updated_ms = Math.max(Date.parse(core.now()), Date.parse(item.updated_at) + 1);
    const body = menuItem.parse({ ...item, ...changes, updated_at: new Date(updated_ms).toISOString() });
    return addAsVendor(core, () => ({ list: "menu_items", body }));
  }

  return {
    add: (details) =>
      addAsVendor(core, ({ stall_id }) => ({
        list: "menu_items",
        body: menuItem.parse({
          ...details,
          id: core.ports.random.uuid(),
          stall_id,
          position: (menu().at(-1)?.position ?? 0) + position_step,
          updated_at: core.now(),
        }),
      })),
    change: async (item_id, changes) => edit(find(item_id), changes),
    async move(item_id, index) {
      const item = find(item_id);
      const others = menu().filter((other) => other !== item);
      if (others.length === 0) return;
      const below = others[index - 1]?.position ?? others[0].position - 2 * position_step;
      const above = others[index]?.position ?? below + 2 * position_step;
      if (above - below > 1) return edit(item, { position: Math.floor((below + above) / 2) });

      const ordered = [...others.slice(0, index), item, ...others.slice(index)];
      for (const [place, each] of ordered.entries()) await edit(each, { position: place * position_step });
    },
  };
}
