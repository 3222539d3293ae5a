import type { AxiosAdapter } from "axios";

import type { Ports } from "@/lib/ports";

import { FaultyNetwork } from "./faulty-network";
import { ManualClock } from "./manual-clock";
import { MemorySecrets, MemoryStorage, type Platform } from "./memory-storage";
import { seededRandom } from "./seeded-random";

export interface FakePorts extends Ports {
  storage: MemoryStorage;
  secrets: MemorySecrets;
  clock: ManualClock;
  network: FaultyNetwork;
}

export interface FakePortsOptions {
  /** Each phone needs its own, since its ids come from it. */
  seed: number;
  platform?: Platform;
  start_ms?: number;
  /** Carries requests to the server; real HTTP unless given. */
  deliver?: AxiosAdapter;
}

/** One phone's hardware. Opening the app again on the same ports is a restart. */
export function fakePorts({ seed, platform, start_ms, deliver }: FakePortsOptions): FakePorts {
  const clock = new ManualClock(start_ms);
  return {
    storage: new MemoryStorage(platform),
    secrets: new MemorySecrets(),
    clock,
    random: seededRandom(seed),
    network: new FaultyNetwork(clock, deliver),
  };
}
