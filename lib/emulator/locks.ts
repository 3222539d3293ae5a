import type { Cells } from "./cells";
import type { Model } from "./models";

const static_lock_page = 2;
const otp_page = 3;
const first_dynamic_page = 16;

/** Each of the three lowest static bits freezes a group of the others. */
const frozen_by_block_bit = [0x0008, 0x03f0, 0xfc00];

function staticLocks(page_bytes: Uint8Array): number {
  return page_bytes[2] | (page_bytes[3] << 8);
}

export function isLocked(model: Model, cells: Cells, page: number): boolean {
  if (page < static_lock_page) return true;
  if (page === static_lock_page) return false;
  if (page < first_dynamic_page) return ((staticLocks(cells.read(static_lock_page)) >> page) & 1) === 1;

  const lock = model.dynamic_lock;
  if (!lock || page >= lock.page) return false;
  const [low, high] = cells.read(lock.page);
  const bit = Math.floor((page - first_dynamic_page) / lock.pages_per_bit);
  return (((low | (high << 8)) >> bit) & 1) === 1;
}

/** What a one-way page holds after `data` is written to it, or null for an ordinary page. */
export function oneWayResult(model: Model, cells: Cells, page: number, data: Uint8Array): Uint8Array | null {
  if (page !== static_lock_page && page !== otp_page && page !== model.dynamic_lock?.page) return null;
  const last = cells.read(page);
  if (page === otp_page) return last.map((byte, index) => byte | data[index]);
  if (page !== static_lock_page) return last.map((byte, index) => (index < 3 ? byte | data[index] : byte));

  const set = staticLocks(last);
  const frozen = frozen_by_block_bit.reduce((all, group, bit) => ((set >> bit) & 1 ? all | group : all), 0);
  const next = set | (staticLocks(data) & ~frozen);
  return Uint8Array.of(last[0], last[1], next & 0xff, next >> 8);
}
