import type { Phone } from "@/lib/phone";
import type { JobKind, TapResult } from "@/lib/tap/tap-state";
import type { ApprovedRecord } from "@/shared/schemas/transactions";

import type { Tick } from "../audit/diary";
import type { Band } from "../world/band";
import type { Handset } from "../world/handset";
import type { Guest, World } from "../world/world";

export interface Errand {
  guest: Guest;
  band: Band;
  kind: JobKind;
  /** Presses the buttons. */
  start(app: Phone): void;
  /** What the guest hands over, or gets, when the screen goes green. */
  exchange?(record: ApprovedRecord): Pick<Tick, "kind" | "given_minor">;
}

/** `done` is a green screen, and `declined` the reason on a red one. The guest may leave with neither. */
export interface Outcome {
  done?: TapResult;
  declined?: string;
}

/** How often a guest is willing to tap. */
const patience = [1, 1, 2, 3, 6];

function witness(world: World, errand: Errand, { record, balance_minor }: TapResult): void {
  if (balance_minor !== null) errand.guest.balance_minor = balance_minor;
  if (!record || !errand.exchange) return;
  const { id, stall_id, created_at_device } = record;
  const receipt = { id, stall_id, stamped_ms: Date.parse(created_at_device), balance_minor: balance_minor! };
  world.diary.green(errand.band.chip, { ...errand.exchange(record), ...receipt });
}

/** One guest at one phone, from the operator's first press until the screen is idle again. */
export async function visit(world: World, handset: Handset, errand: Errand): Promise<Outcome> {
  const { dice, diary, trace, site, plan } = world;
  const { guest, band, kind } = errand;
  const outcome: Outcome = {};
  const length = kind === "link" || kind === "replace" ? "link" : "write";
  const first_risk = (kind === "charge" ? 0.03 : 0.08) * plan.harshness;
  const most_taps = dice.pick(patience);
  let taps = 0;
  trace.note(`${handset.name} ${kind} ${guest.name} ${band.uid}`);
  errand.start(handset.app);

  for (;;) {
    const { tapper } = handset.app;
    const screen = tapper.state.getState();
    if (screen.stage === "idle") return outcome;
    if (screen.stage === "working") throw new Error(`${handset.name} hangs in the middle of a tap`);

    if (screen.stage === "done") {
      const { record } = screen.result;
      // Putting an earlier balance back ends in green too, but nothing changes hands.
      if (screen.job.kind !== "restore" && !(record && diary.hasSeen(record.id))) {
        outcome.done = screen.result;
        witness(world, errand, screen.result);
      }
      trace.note(`  green ${screen.job.kind} ${record?.id} ${screen.result.balance_minor}`);
    } else if (screen.stage === "declined") {
      const { reason, advice } = screen.decline;
      if (screen.job.kind === kind) outcome.declined = reason;
      trace.note(`  red ${reason}: ${advice}`);
      diary.red(band.chip, reason);
      diary.check(reason !== "Something went wrong", 1, () => `${handset.name} failed in a tap: ${advice}`);
    } else if (screen.stage === "abandoned") trace.fault("walked_off", handset.name);

    const tapping = screen.stage === "listening" && taps < most_taps;
    if (tapping) handset.reader.present(band.hold(world, handset, length, taps++ === 0 ? first_risk : 0.3));
    else if (screen.stage === "abandoned" && dice.chance(0.1)) tapper.resume();
    else tapper.close();
    await handset.settle();
    if (tapping) diary.tapped(band.chip, handset.name, site.now_ms);
  }
}
