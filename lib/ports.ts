import type { AxiosAdapter } from "axios";

/** What the phone's logic needs from a device. The app passes real ones; tests and the simulator pass faulty ones. */

/** Only a write to one key is atomic on every platform, so there is no multi-key write here. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keys hold letters, digits, `.`, `-` and `_`; values stay under 2 KB. */
export type SecretStorage = Omit<KeyValueStorage, "getAllKeys">;

export type Unsubscribe = () => void;

export interface Clock {
  /** The phone's own time, which may be wrong. */
  now_ms(): number;
  after(delay_ms: number, task: () => void): Unsubscribe;
}

export interface Randomness {
  uuid(): string;
  /** From 0 up to 1, for jitter. */
  fraction(): number;
}

export interface Network {
  adapter: AxiosAdapter;
  /** Only a hint that syncing is worth a try. Online means that our server answers. */
  onChange(listener: () => void): Unsubscribe;
}

export interface Ports {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  clock: Clock;
  random: Randomness;
  network: Network;
}
