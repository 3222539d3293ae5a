import type { Tag } from "../tags/reader";
import { tears } from "./cells";
import type { EmulatedTag } from "./emulated-tag";

/** How the tag leaves at a command: before hearing it, half-way through it, or with its answer unheard. */
export const faults = ["before", ...tears, "ack_lost"] as const;
export type Fault = (typeof faults)[number];

export interface Interruption {
  /** The command's number, counting from 1, or a test of its bytes. */
  at: number | ((command: Uint8Array) => boolean);
  fault: Fault;
}

export interface PresentedTag extends Tag {
  /** Every command that the phone has sent during this tap. */
  readonly commands: readonly Uint8Array[];
  /** False once the tag has left the field. */
  inField(): boolean;
  pullAway(): void;
}

/**
 * One tap. The chip powers up at the first command, so several taps can be prepared ahead. Some phones pass a
 * refusal on as a one-byte reply, which `refusals: "reply"` imitates.
 */
export function present(
  chip: EmulatedTag,
  interruption?: Interruption,
  refusals: "error" | "reply" = "error",
): PresentedTag {
  const commands: Uint8Array[] = [];
  let in_field = true;

  function faultAt(command: Uint8Array): Fault | undefined {
    if (!interruption) return undefined;
    const { at, fault } = interruption;
    return (typeof at === "number" ? at === commands.length : at(command)) ? fault : undefined;
  }

  function requireField(): void {
    if (!in_field) throw new Error("The tag has left the field");
  }

  return {
    uid: chip.uid,
    commands,
    inField: () => in_field,
    pullAway(): void {
      in_field = false;
    },
    async transceive(command: Uint8Array): Promise<Uint8Array> {
      commands.push(command);
      requireField();
      if (commands.length === 1) chip.powerUp();

      const fault = faultAt(command);
      if (fault) {
        if (fault !== "before") chip.execute(command, fault === "ack_lost" ? undefined : fault);
        in_field = false;
      }
      requireField();

      const answer = chip.execute(command);
      if (answer === "nak" && refusals === "reply") return Uint8Array.of(0);
      if (typeof answer === "string") throw new Error("The tag gave no answer");
      return answer;
    },
    async reselect(): Promise<void> {
      requireField();
      chip.select();
    },
  };
}
