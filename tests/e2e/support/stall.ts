import type { NewEvent } from "@/shared/schemas/events";

import type { BrowserPhone, PhoneOptions } from "./browser-phone";
import { Grounds } from "./organiser";
import type { Stage } from "./stage";
import { dismissVerdict, tapWristband } from "./wristbands";

type Item = [name: string, price_minor: number, category?: string];

export const barMenu: Item[] = [
  ["Lager", 450, "Beer"],
  ["Pale ale", 550, "Beer"],
  ["Spritz", 1200, "Wine"],
  ["Cola", 300, "Soft"],
];

interface StallOptions extends PhoneOptions {
  menu?: Item[];
  /** Each wristband's label and balance. */
  guests?: Record<string, number>;
  event?: Partial<NewEvent>;
  shift?: boolean;
}

/** A vendor's browser at a stocked stall of a practice event, by default with a shift open. */
export async function openStall(stage: Stage, options: StallOptions = {}) {
  const { menu = barMenu, guests = { "Guest A": 5000 }, event, shift = true, ...look } = options;
  const grounds = await Grounds.open(stage, event);
  const { menu: editor, sync } = grounds.till.phone;
  for (const [name, price_minor, category = ""] of menu) await editor.add({ name, price_minor, category });
  await sync.now();
  const cards = {};
  for (const [label, balance] of Object.entries(guests)) cards[label] = await grounds.issue(label, balance);

  const till = await stage.openAs("vendor", grounds.festival, look);
  if (shift) {
    await till.press("Open shift");
    await till.see("No sales yet");
  }
  return { grounds, till, cards };
}

export async function ringUp(till: BrowserPhone, ...names: string[]): Promise<void> {
  for (const name of names) await till.press(new RegExp(`^${name}, `));
}

/** Charges the basket to a wristband, and goes back to the till. */
export async function takePayment(till: BrowserPhone, label = "Guest A"): Promise<void> {
  await till.press(/^Charge ./);
  await tapWristband(till, label);
  await dismissVerdict(till, /^Paid /);
}

export async function sell(till: BrowserPhone, ...names: string[]): Promise<void> {
  await ringUp(till, ...names);
  await takePayment(till);
}

export async function typeAmount(till: BrowserPhone, keys: string): Promise<void> {
  await till.press("Other amount");
  for (const key of keys) await till.press(key === "." ? "Decimal point" : key);
}

/** The spoken labels of the POS's tiles, in order. */
export function tiles(till: BrowserPhone): Promise<string[]> {
  return till
    .button(/^(?!Basket).+, [€¥K]/)
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

/** Any change of network makes a phone sync at once. */
export async function syncNow(phone: BrowserPhone): Promise<void> {
  await phone.setOffline(true);
  await phone.see(/^Offline/);
  await phone.setOffline(false);
  await phone.see("Online");
}

/** A verdict that leaves by itself can be gone before a test looks, so the page notes each one as it comes. */
export async function watchVerdicts(phone: BrowserPhone) {
  await phone.page.evaluate(() => {
    globalThis.verdicts = [];
    let shown = null;
    new MutationObserver(() => {
      const alert = document.querySelector("[role=dialog] [role=alert]:has(h1)");
      if (alert === shown) return;
      shown = alert;
      if (!alert) return;
      let ground = alert;
      while (getComputedStyle(ground).backgroundColor === "rgba(0, 0, 0, 0)") ground = ground.parentElement;
      const { width, height } = ground.getBoundingClientRect();
      globalThis.verdicts.push({
        lines: alert.innerText.split("\n").filter((line) => /\w/.test(line)),
        tick: alert.querySelector("svg path") !== null,
        ground: getComputedStyle(ground).backgroundColor,
        full_screen: width === innerWidth && height === innerHeight,
      });
    }).observe(document.body, { childList: true, subtree: true });
  });
  return (): Promise<object[]> => phone.page.evaluate(() => globalThis.verdicts);
}

export const green = "rgb(20, 122, 58)";
export const red = "rgb(185, 28, 28)";

/** What expo-haptics asks a browser for. */
export const vibration = { success: [40, 100, 40], error: [60, 100, 60, 100, 60] };
