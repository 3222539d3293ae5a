import type { Core } from "@/lib/core";
import { createEmulatedReader } from "@/lib/emulator/emulated-reader";
import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import type { ModelName } from "@/lib/emulator/models";
import { present, type Interruption } from "@/lib/emulator/present";
import { assemblePhone, type Phone } from "@/lib/phone";
import type { TapState } from "@/lib/tap/tap-state";
import type { EventKey, Slot } from "@/shared/card-format";
import type { Membership } from "@/shared/schemas/events";

import { fakePorts, type FakePorts } from "./fake-ports";
import type { Platform } from "./memory-storage";
import { tap, walkAway } from "./operator";
import { seededRandom } from "./seeded-random";
import type { Festival, Reachable } from "./server";
import { slotOn } from "./slot-on";
import { startCore } from "./start-core";

const random = seededRandom(1);
let handsets_made = 0;

/** The real phone logic on fake hardware, with a hand to tap cards on it. It syncs only when told to. */
export class Handset {
  phone!: Phone;
  reader = createEmulatedReader();
  readonly ports: FakePorts;

  private constructor(
    private readonly server: Reachable,
    platform?: Platform,
  ) {
    this.ports = fakePorts({ seed: 1000 + handsets_made++, platform });
  }

  /** Signed in and at work; a vendor has a shift open. */
  static async open(
    server: Reachable,
    email: string,
    { event_id, role, stall_id }: Pick<Membership, "event_id" | "role" | "stall_id">,
    platform?: Platform,
  ): Promise<Handset> {
    const handset = new Handset(server, platform);
    const phone = await handset.restart();
    await signInOn(phone, server, email);
    await phone.session.enter(event_id, role, stall_id);
    if (stall_id) await phone.shifts.open("");
    return handset;
  }

  static desk(server: Reachable, { admin, event }: Pick<Festival, "admin" | "event">): Promise<Handset> {
    return Handset.open(server, admin.user.email, { event_id: event.id, role: "admin", stall_id: null });
  }

  static till(
    server: Reachable,
    { vendor }: Pick<Festival, "vendor">,
    platform?: Platform,
  ): Promise<Handset> {
    return Handset.open(server, vendor.user.email, vendor.membership, platform);
  }

  async restart(): Promise<Phone> {
    const reader = (this.reader = createEmulatedReader());
    const core = await startCore(this.ports, {
      default_server_url: this.server.url,
      acknowledged_budget_bytes: 65_536,
    });
    return (this.phone = await assemblePhone(core, () => reader));
  }

  get screen(): TapState {
    return this.phone.tapper.state.getState();
  }

  tap(chip: EmulatedTag, interruption?: Interruption): Promise<TapState> {
    return tap(this.phone, this.reader, present(chip, interruption));
  }

  /** Taps the card for the job on screen, and clears the verdict. */
  async finish(chip: EmulatedTag): Promise<TapState> {
    const verdict = await this.tap(chip);
    await walkAway(this.phone);
    return verdict;
  }

  ringUp(amount_minor: number): void {
    this.phone.basket.clear();
    this.phone.basket.addAmount(amount_minor);
    this.phone.checkout.charge();
  }

  sell(chip: EmulatedTag, amount_minor: number): Promise<TapState> {
    this.ringUp(amount_minor);
    return this.finish(chip);
  }

  startLink(holder_label: string | null, amount_minor: number): void {
    this.phone.desk.link({ holder_label, opening: { amount_minor, method: "cash" } });
  }

  topUp(chip: EmulatedTag, amount_minor: number, how: { override?: boolean } = {}): Promise<TapState> {
    this.phone.desk.topUp({ amount_minor, method: "cash", ...how });
    return this.finish(chip);
  }

  refund(chip: EmulatedTag): Promise<TapState> {
    this.phone.desk.refund(chip.uid, { method: "cash" });
    return this.finish(chip);
  }

  /** A new card with this much on it. */
  async issue(
    amount_minor: number,
    holder_label: string = "Guest A",
    chip: EmulatedTag = blankTag(),
  ): Promise<EmulatedTag> {
    this.startLink(holder_label, amount_minor);
    const verdict = await this.finish(chip);
    if (verdict.stage !== "done") throw new Error(`The link ended as ${JSON.stringify(verdict)}`);
    return chip;
  }

  /** What the card itself holds. */
  read(chip: EmulatedTag, key: EventKey = this.phone.replica.key()): Slot | undefined {
    return slotOn(chip, key);
  }
}

export async function signInOn({ session }: Core, server: Reachable, email: string): Promise<void> {
  await session.requestCode(email);
  await session.verifyCode(email, await server.codeFor(email));
  await session.refreshEvents();
}

export function blankTag(model?: ModelName, auth0?: "at_once" | "next_power_up"): EmulatedTag {
  return EmulatedTag.blank({
    uid: `04${random.uuid().slice(-12)}`.toUpperCase(),
    random: random.fraction,
    model,
    auth0,
  });
}

/** The checksum page lands, but the phone never hears so. */
export const landsUnconfirmed: Interruption = {
  at: ([code, page]) => code === 0xa2 && (page === 11 || page === 15),
  fault: "ack_lost",
};
