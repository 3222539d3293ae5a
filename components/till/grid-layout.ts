import type { MenuItem } from "@/shared/schemas/stall-work";

export const tile_gap_dp = 8;

/** Narrower than this, a thumb aimed at a tile's middle would meet its minus. */
const tile_min_dp = { phone: 140, tablet: 170 };

export interface GridRow {
  key: string;
  items: MenuItem[];
}

/** In the order in which each first appears on the menu. "" stands for items that have none. */
export function categoriesOf(menu: readonly MenuItem[]): string[] {
  return [...new Set(menu.map(({ category }) => category))];
}

export function columnsIn(width_dp: number, font_scale: number): number {
  const min_dp = (width_dp < 500 ? tile_min_dp.phone : tile_min_dp.tablet) * Math.max(font_scale * 0.85, 1);
  return Math.max(1, Math.floor((width_dp + tile_gap_dp) / (min_dp + tile_gap_dp)));
}

/** Categories run on without a break, so that a usual menu fits on one screen. */
export function rowsOf(menu: readonly MenuItem[], categories: readonly string[], columns: number): GridRow[] {
  const groups = new Map(categories.map((category) => [category, [] as MenuItem[]]));
  for (const item of menu) groups.get(item.category)?.push(item);
  const items = [...groups.values()].flat();
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) => ({
    key: items[row * columns].id,
    items: items.slice(row * columns, (row + 1) * columns),
  }));
}
