import { createCards } from "./card/cards";
import type { Core } from "./core";
import { createDesk, type Desk } from "./desk/desk";
import { openScreenMemory } from "./screen-memory";
import type { TagReader } from "./tags/reader";
import { showUnseen, trackSeen } from "./tap/recovery";
import { createTapper, type Tapper } from "./tap/tapper";
import { createBasket, type Basket } from "./till/basket";
import { createCheckout, type Checkout } from "./till/checkout";
import { createMenuEditor, type MenuEditor } from "./till/menu-editor";
import { createShifts, type Shifts } from "./till/shifts";

/** All of a phone's logic. The screens, the tests and the simulator drive this same object. */
export interface Phone extends Core {
  /** The reader that the current event uses. */
  reader(): TagReader;
  tapper: Tapper;
  basket: Basket;
  checkout: Checkout;
  shifts: Shifts;
  menu: MenuEditor;
  desk: Desk;
  /** Keeps writes made outside the tapper from being shown as a missed verdict at the next start. */
  markSeen(): void;
}

export async function assemblePhone(core: Core, reader: () => TagReader): Promise<Phone> {
  const memory = await openScreenMemory(core.ports.storage);
  const shifts = createShifts(core);
  const cards = createCards(core, () => shifts.state.getState().open?.id ?? null);
  const tapper = createTapper(cards, reader);
  showUnseen(core, memory, tapper);
  const basket = createBasket(core, memory);
  return {
    ...core,
    reader,
    tapper,
    basket,
    shifts,
    checkout: createCheckout({ core, cards, tapper, basket, shifts }),
    menu: createMenuEditor(core),
    desk: createDesk(core, cards, tapper),
    markSeen: trackSeen(core, memory, tapper),
  };
}
