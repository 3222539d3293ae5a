import { hexToBytes } from "@noble/hashes/utils.js";

/**
 * The chips as their maker describes them. The driver in lib/tags keeps a table of its own on purpose: a
 * number that both took from one place could be wrong without any test noticing.
 */
export interface Model {
  /** Null for a chip that doesn't know GET_VERSION. */
  version: string | null;
  page_count: number;
  /** CFG0, followed by CFG1, PWD and PACK. Null for a chip that has keys in place of a password. */
  config_page: number | null;
  /** Each of its bits locks `pages_per_bit` pages, from page 16 up. */
  dynamic_lock: { page: number; pages_per_bit: number } | null;
  /** Factory content from page 3 on. */
  shipped: string;
  /** Can show its UID as text in place of user memory. */
  mirrors: boolean;
}

function ntag(size: string, page_count: number, pages_per_bit: number, shipped: string): Model {
  const dynamic_lock = { page: page_count - 5, pages_per_bit };
  const version = `000404020100${size}03`;
  return { version, page_count, config_page: page_count - 4, dynamic_lock, shipped, mirrors: true };
}

function ultralight(
  version: string | null,
  page_count: number,
  config_page: number | null,
  dynamic_lock: Model["dynamic_lock"],
): Model {
  return { version, page_count, config_page, dynamic_lock, shipped: "", mirrors: false };
}

export const models = {
  ntag213: ntag("0f", 45, 2, "e11012000103a00c340300fe"),
  ntag215: ntag("11", 135, 16, "e1103e000300fe00"),
  ntag216: ntag("13", 231, 16, "e1106d000300fe00"),
  mf0ul11: ultralight("0004030101000b03", 20, 16, null),
  mf0ul21: ultralight("0004030101000e03", 41, 37, { page: 36, pages_per_bit: 2 }),
  ultralight_c: ultralight(null, 48, null, { page: 40, pages_per_bit: 4 }),
  ultralight_aes: ultralight("0004030104000f03", 60, null, { page: 40, pages_per_bit: 2 }),
} satisfies Record<string, Model>;

export type ModelName = keyof typeof models;

export const supportedModels = ["ntag213", "ntag215", "ntag216", "mf0ul11", "mf0ul21"] as const;

export function factoryMemory(model: Model, uid: string): Uint8Array {
  const serial = hexToBytes(uid);
  if (serial.length !== 7) throw new Error(`These chips have a UID of 7 bytes, not ${uid}`);
  const [head, tail] = [serial.subarray(0, 3), serial.subarray(3)];
  const parity = (bytes: Uint8Array, start: number): number => bytes.reduce((sum, byte) => sum ^ byte, start);

  const memory = new Uint8Array(model.page_count * 4);
  memory.set([...head, parity(head, 0x88), ...tail, parity(tail, 0), 0x48]);
  memory.set(hexToBytes(model.shipped), 3 * 4);
  if (model.config_page !== null) {
    if (model.dynamic_lock) memory[model.dynamic_lock.page * 4 + 3] = 0xbd;
    memory.set([model.mirrors ? 0x04 : 0, 0, 0, 0xff], model.config_page * 4);
    memory.set(hexToBytes("00050000ffffffff"), (model.config_page + 1) * 4);
  }
  return memory;
}
