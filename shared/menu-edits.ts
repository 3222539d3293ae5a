import type { MenuItem } from "./schemas/stall-work";

/** The one of two versions of an item that stands, the same whichever arrives first. */
export function laterEdit(a: MenuItem, b: MenuItem): MenuItem {
  return rank(a) >= rank(b) ? a : b;
}

/** A deletion beats any edit, then the later time wins, and the content breaks a tie. */
function rank(item: MenuItem): string {
  const { deleted, updated_at, name, price_minor, category, position, hidden } = item;
  return JSON.stringify([Number(deleted), updated_at, name, price_minor, category, position, hidden]);
}
