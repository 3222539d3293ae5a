import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { supportedModels } from "@/lib/emulator/models";
import { faults, type Interruption, present } from "@/lib/emulator/present";
import type { Tag } from "@/lib/tags/reader";

import type { Dice } from "../dice";
import type { Handset } from "./handset";
import type { Surroundings } from "./world";

/** A payment is read, authenticate, four writes and a read-back; a link has several times as many commands. */
const commands_in = { write: 7, link: 36 };

/** A wristband on someone's arm. */
export class Band {
  /** Its half-written bits mostly read as written, so a torn slot can pass its check on one tap and fail the next. */
  deceptive = false;
  readonly chip: EmulatedTag;

  constructor(dice: Dice, original?: Band) {
    const random = (): number => (this.deceptive && dice.chance(0.85) ? 0 : dice.fraction());
    this.chip =
      original?.chip.clone(random) ??
      EmulatedTag.blank({
        uid: `04${dice.hex(12)}`,
        random,
        model: dice.pick(supportedModels),
        auth0: dice.pick(["at_once", "next_power_up"] as const),
      });
  }

  get uid(): string {
    return this.chip.uid;
  }

  /** One tap, in which the guest may pull away, the app may die, or a reply may arrive from the server. */
  hold(around: Surroundings, handset: Handset, job: keyof typeof commands_in, risk: number): Tag {
    const { dice, trace, wire } = around;
    const { life } = handset;
    const someCommand = (): number =>
      job === "write" && dice.chance(0.5) ? dice.between(6, 7) : dice.between(1, commands_in[job]);
    const tear: Interruption | undefined = dice.chance(risk)
      ? { at: someCommand(), fault: dice.pick(faults) }
      : undefined;
    const dies_after = dice.chance(risk / 10) ? someCommand() : 0;
    const stalls_at = dice.chance(0.1) ? someCommand() : 0;
    const tag = present(this.chip, tear, dice.pick(["error", "reply"] as const));

    return {
      uid: tag.uid,
      reselect: life.guard(tag.reselect),
      transceive: life.guard(async (command) => {
        const number = tag.commands.length + 1;
        if (number === stalls_at) await life.guard(() => wire.nextTurn())();
        if (number === tear?.at) trace.fault("tear", `${handset.name} ${tear.fault} at ${number}`);
        if (number === dies_after) {
          trace.fault("app_death", `${handset.name} after command ${number}`);
          life.over = true;
        }
        return tag.transceive(command);
      }),
    };
  }
}
