import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

import { Cells, type Random, type Tear } from "./cells";
import { isLocked, oneWayResult } from "./locks";
import { factoryMemory, type Model, type ModelName, models } from "./models";

/** Sources disagree on when a new AUTH0 takes effect, so the emulator does either. */
export const auth0Timings = ["at_once", "next_power_up"] as const;

const tagImage = z.object({
  model: z.enum(Object.keys(models) as ModelName[]),
  auth0: z.enum(auth0Timings),
  memory: z.hex(),
  weak_bits: z.array(z.tuple([z.int(), z.array(z.int())])),
  failed_passwords: z.int(),
});
type TagImage = z.infer<typeof tagImage>;

export type Answer = Uint8Array | "nak" | "silence";

const access = { prot: 0x80, cfglck: 0x40, authlim: 0x07 };

/** One chip, at the level of command bytes. `present` puts it in a phone's field. */
export class EmulatedTag {
  readonly uid: string;
  private readonly model: Model;
  private readonly cells: Cells;
  private failed_passwords: number;
  private session: "silent" | "selected" | "authenticated" = "selected";
  private at_power_up = { auth0: 0xff, config_locked: false };

  private constructor(
    private readonly image: TagImage,
    private readonly random: Random,
  ) {
    const memory = hexToBytes(image.memory);
    this.model = models[image.model];
    if (memory.length !== this.model.page_count * 4) throw new Error(`Not the memory of a ${image.model}`);
    this.uid = bytesToHex(concatBytes(memory.subarray(0, 3), memory.subarray(4, 8))).toUpperCase();
    this.cells = new Cells(memory, new Map(image.weak_bits), random);
    this.failed_passwords = image.failed_passwords;
    this.powerUp();
  }

  /** A tag from the factory. `random` decides what torn pages hold. */
  static blank(options: {
    uid: string;
    random: Random;
    model?: ModelName;
    auth0?: TagImage["auth0"];
  }): EmulatedTag {
    const { uid, random, model = "ntag213", auth0 = "at_once" } = options;
    const memory = bytesToHex(factoryMemory(models[model], uid));
    return new EmulatedTag({ model, auth0, memory, weak_bits: [], failed_passwords: 0 }, random);
  }

  static load(saved: string, random: Random): EmulatedTag {
    return new EmulatedTag(tagImage.parse(JSON.parse(saved)), random);
  }

  /** Everything that outlasts a loss of power. Two tags are alike exactly when these strings are. */
  save(): string {
    return JSON.stringify(this.snapshot());
  }

  clone(random: Random = this.random): EmulatedTag {
    return new EmulatedTag(this.snapshot(), random);
  }

  /** The cells themselves, past every rule of the chip. */
  peek(first: number, last: number = first): Uint8Array {
    return this.cells.bytes.slice(first * 4, (last + 1) * 4);
  }

  /** Sets whole pages past every rule of the chip. */
  poke(first: number, bytes: Uint8Array): void {
    for (let at = 0; at < bytes.length; at += 4) this.cells.write(first + at / 4, bytes.subarray(at, at + 4));
  }

  powerUp(): void {
    this.at_power_up = { auth0: this.storedAuth0(), config_locked: this.accessBits(access.cfglck) !== 0 };
    this.select();
  }

  select(): void {
    this.session = "selected";
  }

  /** With `tear`, power fails during the command, which matters only to a write. */
  execute(command: Uint8Array, tear?: Tear): Answer {
    if (this.session === "silent") return "silence";
    const answer = this.dispatch(command, tear);
    if (typeof answer === "string") this.session = "silent";
    return answer;
  }

  private dispatch(command: Uint8Array, tear?: Tear): Answer {
    const is = (code: number, length: number): boolean => command[0] === code && command.length === length;
    if (is(0x30, 2)) return this.read(command[1]);
    if (is(0xa2, 6)) return this.write(command[1], command.subarray(2), tear);
    if (this.model.version === null) return "silence";
    if (is(0x60, 1)) return hexToBytes(this.model.version);
    if (is(0x3a, 3)) return this.fastRead(command[1], command[2]);
    if (is(0x1b, 5)) return this.checkPassword(command.subarray(1));
    return "silence";
  }

  private read(first: number): Answer {
    const end = this.readableEnd();
    if (first >= end) return "nak";
    return concatBytes(...[0, 1, 2, 3].map((offset) => this.shown((first + offset) % end)));
  }

  private fastRead(first: number, last: number): Answer {
    if (first > last || last >= this.readableEnd()) return "nak";
    return concatBytes(...Array.from({ length: last - first + 1 }, (_, index) => this.shown(first + index)));
  }

  private write(page: number, data: Uint8Array, tear?: Tear): Answer {
    const { config_page } = this.model;
    const frozen = this.at_power_up.config_locked && (page === config_page || page - 1 === config_page);
    if (page >= this.writableEnd() || frozen || isLocked(this.model, this.cells, page)) return "nak";

    // One-way pages are the only ones that the chip guards against tearing.
    const one_way = oneWayResult(this.model, this.cells, page, data);
    if (!one_way) this.cells.write(page, data, tear);
    else if (!tear || tear === "torn_new") this.cells.write(page, one_way);
    return Uint8Array.of(0x0a);
  }

  private checkPassword(password: Uint8Array): Answer {
    const { config_page } = this.model;
    if (config_page === null) return "silence";
    const limit = this.accessBits(access.authlim);
    if (limit > 0 && this.failed_passwords >= limit) return "nak";
    if (bytesToHex(password) !== bytesToHex(this.cells.read(config_page + 2))) {
      if (limit > 0) this.failed_passwords++;
      return "nak";
    }
    this.failed_passwords = 0;
    this.session = "authenticated";
    return this.cells.read(config_page + 3).slice(0, 2);
  }

  private shown(page: number): Uint8Array {
    const { config_page, mirrors } = this.model;
    if (config_page === null) return this.cells.read(page);
    if (page >= config_page + 2) return new Uint8Array(4);

    const bytes = this.cells.read(page);
    const [mode, , mirror_page] = this.peek(config_page);
    if (!mirrors || (mode & 0x40) === 0 || mirror_page < 4) return bytes;
    const text = utf8ToBytes(this.uid);
    const start = mirror_page * 4 + ((mode >> 4) & 3);
    return bytes.map((byte, index) => text[page * 4 + index - start] ?? byte);
  }

  private writableEnd(): number {
    if (this.session === "authenticated") return this.model.page_count;
    const auth0 = this.image.auth0 === "at_once" ? this.storedAuth0() : this.at_power_up.auth0;
    return Math.min(auth0, this.model.page_count);
  }

  private readableEnd(): number {
    return this.accessBits(access.prot) ? this.writableEnd() : this.model.page_count;
  }

  private storedAuth0(): number {
    return this.model.config_page === null ? 0xff : this.cells.read(this.model.config_page)[3];
  }

  private accessBits(mask: number): number {
    return this.model.config_page === null ? 0 : this.cells.read(this.model.config_page + 1)[0] & mask;
  }

  private snapshot(): TagImage {
    const { cells, failed_passwords } = this;
    return {
      ...this.image,
      memory: bytesToHex(cells.bytes),
      weak_bits: [...cells.weak_bits],
      failed_passwords,
    };
  }
}
