import { expect } from "vitest";

import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { Handset } from "@/scripts/rig/handset";
import { type Festival, setUpFestival } from "@/scripts/rig/server";
import type { NewEvent } from "@/shared/schemas/events";

import type { BrowserPhone } from "./browser-phone";
import type { Stage } from "./stage";

/** A practice festival as its organiser meets it. What a test doesn't look at is done on handsets, with no browser. */
export class Grounds {
  private version = 0;

  private constructor(
    readonly festival: Festival,
    readonly desk: Handset,
    readonly till: Handset,
  ) {}

  static async open({ server }: Stage, details: Partial<NewEvent> = {}): Promise<Grounds> {
    const festival = await setUpFestival(server, { practice: true, ...details });
    return new Grounds(festival, await Handset.desk(server, festival), await Handset.till(server, festival));
  }

  /** Asks the server about this event, as its admin. */
  ask(name, request = {}) {
    return this.festival.admin.call(name, { event_id: this.festival.event.id, ...request });
  }

  /** A linked card, also in the browser's tray under its holder's label. */
  async issue(label: string, amount_minor: number): Promise<EmulatedTag> {
    const card = await this.desk.issue(amount_minor, label);
    await this.desk.phone.sync.now();
    await this.putInTray(card, label);
    return card;
  }

  async putInTray(card: EmulatedTag, label: string): Promise<void> {
    await this.ask("saveWristband", {
      uid: card.uid,
      label,
      image: card.save(),
      version: (this.version += 1000),
    });
  }

  /** The wristband as a browser last left it, once it holds this balance. */
  async takeFromTray(label: string, balance_minor: number): Promise<EmulatedTag> {
    let card: EmulatedTag;
    await expect
      .poll(async () => {
        const { wristbands } = await this.ask("listWristbands");
        card = EmulatedTag.load(wristbands.find((band) => band.label === label).image, Math.random);
        return this.desk.read(card)?.balance_minor;
      })
      .toBe(balance_minor);
    return card;
  }

  async sell(card: EmulatedTag, amount_minor: number, till = this.till) {
    const verdict = await till.sell(card, amount_minor);
    await till.phone.sync.now();
    return verdict;
  }

  async log(filters = {}) {
    return (await this.ask("listTransactions", filters)).transactions;
  }
}

/** Presses the list row that starts with, or holds, this text. */
export function openRow(phone: BrowserPhone, text: string | RegExp): Promise<void> {
  return phone
    .button(/./)
    .filter({ has: phone.page.getByText(text, { exact: true }) })
    .first()
    .click();
}

/** From any tab, opens a row of the Event tab. */
export async function openFromEventTab(phone: BrowserPhone, row: string): Promise<void> {
  await phone.press(/^Event(, \d+)?$/);
  await openRow(phone, row);
}

export async function openCard(phone: BrowserPhone, holder_label: string): Promise<void> {
  await phone.press("Cards");
  await openRow(phone, holder_label);
  await phone.see("History");
}

/** Waits for a label and its value, on one line of a receipt. */
export function seeFact(phone: BrowserPhone, label: string, value: string): Promise<void> {
  return phone.text(label).locator("..").getByText(value, { exact: true }).first().waitFor();
}

export function seeFigure(phone: BrowserPhone, words: string): Promise<void> {
  return phone.page.getByRole("group", { name: words }).waitFor();
}
