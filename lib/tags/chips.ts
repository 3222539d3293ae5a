import { bytesToHex } from "@noble/hashes/utils.js";

export interface Chip {
  name: string;
  /** CFG0. CFG1, PWD and PACK follow it. */
  config_page: number;
  /** What the factory puts at the start of user memory, in hex. */
  factory_content: string;
}

/** Matched on the whole version reply: Ultralight AES has NTAG213's size byte, and keys where that has a password. */
const supported: [version: RegExp, chip: Chip][] = [
  [/^0004040201000f03$/, { name: "NTAG213", config_page: 0x29, factory_content: "0103a00c340300fe" }],
  [/^0004040201001103$/, { name: "NTAG215", config_page: 0x83, factory_content: "0300fe00" }],
  [/^0004040201001303$/, { name: "NTAG216", config_page: 0xe3, factory_content: "0300fe00" }],
  [/^0004030[12]01000b03$/, { name: "Ultralight EV1 (MF0UL11)", config_page: 0x10, factory_content: "" }],
  [/^0004030[12]01000e03$/, { name: "Ultralight EV1 (MF0UL21)", config_page: 0x25, factory_content: "" }],
];

const unsupported: [version: RegExp, name: string][] = [
  [/^0004030.04000f03$/, "Ultralight AES"],
  [/^0004040[12]01000b03$/, "NTAG210"],
  [/^0004040101000e03$/, "NTAG212"],
  [/^0004040401000f03$/, "NTAG213F"],
  [/^0004040401001303$/, "NTAG216F"],
  [/^0004040502/, "NTAG I2C"],
];

/** The chip that gave this GET_VERSION reply (null if it gave none), or the name to refuse it by. */
export function identifyChip(version: Uint8Array | null): Chip | { unsupported: string } {
  if (!version) return { unsupported: "Ultralight C, or another that gives no version" };
  const reply = bytesToHex(version);
  const chip = supported.find(([pattern]) => pattern.test(reply))?.[1];
  const name = unsupported.find(([pattern]) => pattern.test(reply))?.[1];
  return chip ?? { unsupported: name ?? `version ${reply.toUpperCase()}` };
}
