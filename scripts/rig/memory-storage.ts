import type { KeyValueStorage, SecretStorage } from "@/lib/ports";

export type Platform = "android" | "ios" | "web";

/**
 * - `fails`: the write rejects and changes nothing.
 * - `fails_but_lands`: it rejects, but is stored.
 * - `dies_before`, `dies_after`: the app dies around it, and every call rejects until `restart`.
 */
export type WriteFault = "fails" | "fails_but_lands" | "dies_before" | "dies_after";

export class AppDied extends Error {}

const mebibyte = 1024 * 1024;
const default_capacity_bytes = { android: 256 * mebibyte, ios: Infinity, web: 5 * mebibyte };
const android_readable_bytes = 2 * mebibyte;
const ios_inline_length = 1024;

/** AsyncStorage in memory, with each platform's limits and costs, and faults on demand. */
export class MemoryStorage implements KeyValueStorage {
  /** The disk. Tests may read it, or damage a value in place. */
  readonly values = new Map<string, string>();
  capacity_bytes: number;
  used_bytes = 0;
  /** Attempted writes and removals. */
  writes = 0;
  /** What reached the disk, with iOS's manifest each time it is rewritten. */
  written_bytes = 0;
  dead = false;
  /** Keys whose reads reject. */
  readonly unreadable = new Set<string>();
  /** Asked at each write that has no planned fault. */
  chooseFault: (key: string) => WriteFault | null = () => null;
  private readonly planned = new Map<number, WriteFault>();
  private readonly sizes = new Map<string, number>();
  /** iOS answers reads from a cache, which it fills even when the write fails. */
  private readonly cached = new Map<string, string>();

  constructor(readonly platform: Platform = "android") {
    this.capacity_bytes = default_capacity_bytes[platform];
  }

  /** Plans a fault for the `nth` write from now; 1 is the next. */
  failWrite(nth: number, fault: WriteFault): void {
    this.planned.set(this.writes + nth, fault);
  }

  /** Leaves only `spare_bytes` free. */
  fill(spare_bytes: number = 0): void {
    this.capacity_bytes = this.used_bytes + spare_bytes;
  }

  /** The app starts again: the disk is as it was left, and planned faults are over. Let the old app's calls end first. */
  restart(): void {
    this.dead = false;
    this.planned.clear();
    this.cached.clear();
  }

  async getItem(key: string): Promise<string | null> {
    this.assertAlive();
    if (this.unreadable.has(key)) throw new Error("Failed to read storage file.");
    if (this.platform === "android" && (this.sizes.get(key) ?? 0) > android_readable_bytes) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return this.cached.get(key) ?? this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    this.assertAlive();
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAlive();
    if (this.platform === "ios") this.cached.set(key, value);
    this.write(key, value);
    this.cached.delete(key);
  }

  async removeItem(key: string): Promise<void> {
    this.assertAlive();
    this.write(key, null);
    this.cached.delete(key);
  }

  private write(key: string, value: string | null): void {
    const fault = this.planned.get(++this.writes) ?? this.chooseFault(key);
    if (fault !== "fails" && fault !== "dies_before") this.store(key, value);
    this.dead = fault === "dies_before" || fault === "dies_after";
    this.assertAlive();
    if (fault) throw new Error("disk I/O error");
  }

  private store(key: string, value: string | null): void {
    const size = value === null ? 0 : key.length + Buffer.byteLength(value);
    const growth = size - (this.sizes.get(key) ?? 0);
    if (growth > 0 && this.used_bytes + growth > this.capacity_bytes) {
      throw new Error("database or disk is full");
    }
    const stays_a_file = hasOwnFile(this.values.get(key)) && hasOwnFile(value);
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
    this.sizes.set(key, size);
    this.used_bytes += growth;
    this.written_bytes += size;
    if (this.platform === "ios" && !stays_a_file) this.written_bytes += this.manifestBytes();
  }

  private manifestBytes(): number {
    const entries = [...this.values].map(([key, value]) => [key, hasOwnFile(value) ? null : value]);
    return Buffer.byteLength(JSON.stringify(Object.fromEntries(entries)));
  }

  private assertAlive(): void {
    if (this.dead) throw new AppDied("The app died");
  }
}

function hasOwnFile(value: string | null | undefined): boolean {
  return (value?.length ?? 0) > ios_inline_length;
}

/** expo-secure-store in memory, with its rules for keys and sizes. */
export class MemorySecrets implements SecretStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(validKey(key)) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (Buffer.byteLength(value) > 2048) throw new Error("A secret must stay under 2 KB");
    this.values.set(validKey(key), value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(validKey(key));
  }
}

function validKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}
