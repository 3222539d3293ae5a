import type { Ports, Unsubscribe } from "../ports";
import { waitAfter, type Ending } from "./back-off";

/** Runs one sync at a time. Calls that come during one share the next. */
export class Scheduler {
  private running: Promise<void> | null = null;
  private next: Promise<void> | null = null;
  private ending: Ending = "settled";
  private failures_in_a_row = 0;
  private cancelTimer: Unsubscribe = () => {};
  private started = false;

  constructor(
    private readonly ports: Ports,
    private readonly syncOnce: () => Promise<Ending>,
  ) {}

  now(): Promise<void> {
    if (this.next) return this.next;
    if (!this.running) return (this.running = this.run());
    return (this.next = this.running.then(() => {
      this.next = null;
      return this.now();
    }));
  }

  /** Syncs now, unless the server has asked for a pause. */
  soon(): void {
    if (this.ending !== "busy") void this.now();
  }

  start(): Unsubscribe {
    this.started = true;
    void this.now();
    return () => {
      this.started = false;
      this.cancelTimer();
    };
  }

  private async run(): Promise<void> {
    this.cancelTimer();
    // Lets `running` be set before any listener of the sync's state can call `now`.
    await Promise.resolve();
    this.ending = await this.syncOnce();
    this.running = null;
    this.failures_in_a_row = this.ending === "settled" ? 0 : this.failures_in_a_row + 1;
    if (!this.started) return;
    const wait_ms = waitAfter(this.ending, this.failures_in_a_row, this.ports.random);
    this.cancelTimer = this.ports.clock.after(wait_ms, () => void this.now());
  }
}
