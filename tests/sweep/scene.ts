import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { present, type Fault, type PresentedTag } from "@/lib/emulator/present";
import type { TapState } from "@/lib/tap/tap-state";
import type { Handset } from "@/scripts/rig/handset";
import type { WriteFault } from "@/scripts/rig/memory-storage";
import { tap, walkAway } from "@/scripts/rig/operator";

export type Mishap = { command: number; fault: Fault | "app_dies" } | { write: number; fault: WriteFault };

/** One guest and their card. It keeps what they should have, from the green screens alone. */
export class Scene {
  due_minor = 0;
  green_ticks = 0;
  last_tag!: PresentedTag;

  constructor(readonly chip: EmulatedTag) {}

  /** Taps the card for the job on screen. If the app dies, it is started again. */
  async tap(at: Handset, mishap?: Mishap): Promise<TapState> {
    const { storage } = at.ports;
    const at_command = mishap && "command" in mishap ? mishap : undefined;
    const tear = at_command?.fault === "app_dies" ? undefined : at_command?.fault;
    const tag = (this.last_tag = present(this.chip, tear && { at: at_command!.command, fault: tear }));
    let writes = 0;
    storage.chooseFault = () =>
      mishap && "write" in mishap && ++writes === mishap.write ? mishap.fault : null;

    await tap(at.phone, at.reader, {
      ...tag,
      transceive(command) {
        if (at_command?.fault === "app_dies" && tag.commands.length + 1 === at_command.command)
          storage.dead = true;
        if (storage.dead) tag.pullAway();
        return tag.transceive(command);
      },
    });
    storage.chooseFault = () => null;
    if (storage.dead) await at.restart();

    const { screen } = at;
    if (screen.stage === "done") {
      this.count(screen);
      await walkAway(at.phone);
    }
    return screen;
  }

  private count({ job, result }: Extract<TapState, { stage: "done" }>) {
    if (job.kind === "restore") return;
    this.green_ticks++;
    if (job.kind === "refund") this.due_minor -= result.record!.settles_minor - result.record!.amount_minor;
    else this.due_minor += job.kind === "charge" ? -job.amount_minor! : job.amount_minor!;
  }
}
