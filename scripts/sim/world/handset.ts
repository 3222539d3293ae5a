import type { InternalAxiosRequestConfig } from "axios";

import { openCore } from "@/lib/core";
import { createEmulatedReader, type EmulatedReader } from "@/lib/emulator/emulated-reader";
import { assemblePhone, type Phone } from "@/lib/phone";
import type { Unsubscribe } from "@/lib/ports";

import { type FakePorts, fakePorts } from "../../rig/fake-ports";
import { FaultyNetwork, type NetworkFault } from "../../rig/faulty-network";
import type { WriteFault } from "../../rig/memory-storage";
import type { Surroundings } from "./world";
import { Life } from "./life";
import { server_address } from "./wire";

export type Signal = "none" | "poor" | "good";

/** How a call on the app ended. */
export type Ending<Value> = { value: Value } | { failure: unknown } | { died: true };

const options = {
  default_server_url: server_address,
  require_https: false,
  acknowledged_budget_bytes: 8 << 20,
};

const networkFaults = {
  request_lost: "request_lost",
  request_late: "request_lost",
  request_repeated: "repeated",
  repeated_late: null,
  reply_lost: "reply_lost",
  captive_portal: "captive_portal",
  bad_gateway: { status: 502, data: "Bad Gateway" },
} satisfies Record<string, NetworkFault | null>;

/** One phone: hardware that lasts, and the real app on it, which dies and starts again. */
export class Handset {
  app!: Phone;
  reader!: EmulatedReader;
  life = new Life();
  signal: Signal = "good";
  /** Its storage may refuse writes, which makes it let go of records that the server has acknowledged. */
  may_refuse_writes = true;
  /** The app has told its user that a restored server lacks records that it no longer has. */
  warned_of_loss = false;
  readonly hardware: FakePorts;
  private clock_error_ms = 0;
  private stopSyncing: Unsubscribe | null = null;

  constructor(
    readonly name: string,
    private readonly around: Surroundings,
  ) {
    const { dice, site } = around;
    const platform = dice.pick(["android", "ios"] as const);
    this.hardware = fakePorts({ seed: dice.seed(), platform, start_ms: site.now_ms });
  }

  async boot(): Promise<void> {
    const { hardware, around } = this;
    do {
      this.life.over = true;
      const life = (this.life = new Life());
      hardware.storage.restart();
      hardware.clock.cancelTimers();
      const deliver = life.guard((request: InternalAxiosRequestConfig) =>
        around.wire.carry(request, () => this.keepTime()),
      );
      hardware.network = new FaultyNetwork(hardware.clock, deliver);
      hardware.network.chooseFault = (request) => this.networkFault(request);
      const reader = (this.reader = createEmulatedReader());
      const opening = openCore(life.portsOver(hardware), options).then(async (core) => {
        this.app = await assemblePhone(core, () => reader);
        core.sync.state.subscribe(({ problem }) => {
          this.warned_of_loss ||= problem?.includes("restored from a backup") ?? false;
        });
        this.stopSyncing = null;
        this.followSignal();
      });
      await around.wire.settle();
      if (!life.over) await opening;
    } while (this.life.over);
    hardware.storage.chooseFault = () => this.writeFault();
  }

  /** Lets the app finish what it is doing, and starts it again if it dies. Resolves true if it did. */
  async settle(): Promise<boolean> {
    await this.around.wire.settle();
    const died = this.life.over;
    if (died) await this.boot();
    this.keepTime();
    return died;
  }

  async run<Value>(call: (app: Phone) => Promise<Value>): Promise<Ending<Value>> {
    let ending: Ending<Value> = { died: true };
    await this.wake();
    call(this.app).then(
      (value) => (ending = { value }),
      (failure: unknown) => (ending = { failure }),
    );
    await this.settle();
    return ending;
  }

  /** A phone's clock moves only while someone uses it, so an idle phone costs nothing. Its timers run now. */
  async wake(): Promise<void> {
    this.keepTime();
    if (this.around.dice.chance(0.1)) await this.settle();
  }

  setSignal(signal: Signal): void {
    this.keepTime();
    this.signal = signal;
    this.followSignal();
    if (signal !== "none") this.hardware.network.announceChange();
  }

  setClockError(error_ms: number): void {
    this.hardware.clock.shift(error_ms - this.clock_error_ms);
    this.clock_error_ms = error_ms;
  }

  /** Syncs that fail at once would take most of a run, so in most spells with no signal the app makes none. */
  private followSignal(): void {
    if (this.signal !== "none" || this.around.dice.chance(0.1)) this.stopSyncing ??= this.app.sync.start();
    else {
      this.stopSyncing?.();
      this.stopSyncing = null;
    }
  }

  /** Whichever is behind, the phone or the site, catches up. A time-out puts the phone ahead. */
  private keepTime(): void {
    const { site } = this.around;
    const behind_ms = site.now_ms - (this.hardware.clock.now_ms() - this.clock_error_ms);
    if (behind_ms > 0) this.hardware.clock.advance(behind_ms);
    else site.now_ms -= behind_ms;
  }

  private networkFault(request: InternalAxiosRequestConfig): NetworkFault | null {
    const { dice, site, wire, trace, plan } = this.around;
    if (this.signal === "none" || site.down) return "cut";
    if (this.signal === "good" || !dice.chance(0.08 * plan.harshness)) return null;
    const kind = dice.pick(Object.keys(networkFaults) as (keyof typeof networkFaults)[]);
    trace.fault(kind, `${this.name} ${request.url}`);
    if (kind === "request_late" || kind === "repeated_late") wire.stragglers.push({ ...request });
    return networkFaults[kind];
  }

  private writeFault(): WriteFault | null {
    const { dice, trace, plan } = this.around;
    if (!dice.chance(0.002 * plan.harshness)) return null;
    const fault = dice.pick(["dies_before", "dies_after", "fails", "fails_but_lands"] as const);
    const dies = fault.startsWith("dies");
    if (!dies && !this.may_refuse_writes) return null;
    trace.fault(dies ? "app_death" : "storage_error", `${this.name} ${fault}`);
    return fault;
  }
}
