import { openCore, type Core, type CoreOptions } from "@/lib/core";

import type { FakePorts } from "./fake-ports";

/** Starts the app on these ports. Whatever ran on them before has died, and its timers with it. */
export function startCore(
  ports: FakePorts,
  options: Omit<CoreOptions, "require_https"> & Partial<CoreOptions>,
): Promise<Core> {
  ports.storage.restart();
  ports.clock.cancelTimers();
  return openCore(ports, { require_https: false, ...options });
}
