import type { Clock, Unsubscribe } from "@/lib/ports";

interface Timer {
  due_ms: number;
  task: () => void;
}

/** Time passes only when told to. As on a phone, setting the clock doesn't move its timers. */
export class ManualClock implements Clock {
  private elapsed_ms = 0;
  private readonly timers = new Set<Timer>();

  constructor(private start_ms: number = Date.now()) {}

  now_ms(): number {
    return this.start_ms + this.elapsed_ms;
  }

  after(delay_ms: number, task: () => void): Unsubscribe {
    const timer = { due_ms: this.elapsed_ms + delay_ms, task };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order, without waiting for what they start. */
  advance(duration_ms: number): void {
    const end_ms = this.elapsed_ms + duration_ms;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.due_ms - b.due_ms);
      if (!next || next.due_ms > end_ms) break;
      this.timers.delete(next);
      this.elapsed_ms = Math.max(this.elapsed_ms, next.due_ms);
      next.task();
    }
    this.elapsed_ms = Math.max(this.elapsed_ms, end_ms);
  }

  /** Someone sets the phone's clock forward, or back. */
  shift(by_ms: number): void {
    this.start_ms += by_ms;
  }

  /** The app died, and its timers with it. */
  cancelTimers(): void {
    this.timers.clear();
  }
}
