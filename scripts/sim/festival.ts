import { audit } from "./audit/audit";
import { readReports } from "./audit/reports";
import { Dice } from "./dice";
import { planFor } from "./plan";
import { payEveryoneOut, syncEveryone } from "./scenes/closing";
import { backUpThenRestore, declareLosses, losePhone, restartServer } from "./scenes/disasters";
import { planEvening, scatter, sellAllEvening } from "./scenes/evening";
import { openFestival } from "./scenes/opening";
import { Trace } from "./trace";
import { type Databases, inMemory } from "./world/databases";
import { Site } from "./world/site";
import { Wire } from "./world/wire";
import { later, type Post, type World } from "./world/world";

export interface Result {
  seed: number;
  /** Green ticks at a till. */
  sales: number;
  phones: number;
  faults: Record<string, number>;
  violations: string[];
  /** At the end. */
  conflicts: number;
  unexplained_minor: number;
  digest: string;
}

interface Setting {
  databases?: Databases;
  /** Gets each line of the trace. */
  print?(line: string): void;
}

async function play(world: World): Promise<Pick<Result, "conflicts" | "unexplained_minor">> {
  const { plan, dice, diary, trace, organiser, event_id } = world;
  let exposure = new Map<Post, number>();
  let lost: Post | null = null;
  planEvening(world);
  if (plan.restore) {
    later(
      world,
      dice.between(0, 0.7 * plan.sales),
      async () => void (exposure = await backUpThenRestore(world)),
    );
  } else scatter(world, 2, () => restartServer(world));
  if (plan.rough) scatter(world, 1, () => void (lost = losePhone(world)));

  await sellAllEvening(world);
  await syncEveryone(world);
  await declareLosses(world, lost, exposure);
  audit(diary, await readReports(organiser, event_id), { clean: !plan.rough, refunded: false });
  // The second audit would repeat the first one's complaints.
  if (diary.violations.length === 0) await payEveryoneOut(world);
  const reports = await readReports(organiser, event_id);
  if (diary.violations.length === 0) audit(diary, reports, { clean: !plan.rough, refunded: true });
  trace.note(JSON.stringify(reports.books));
  return {
    conflicts: reports.rows.filter(({ status }) => status === "conflict").length,
    unexplained_minor: reports.books.unexplained_minor,
  };
}

/** One whole festival, from an empty database to its audit. */
export async function runFestival(
  seed: number,
  sales: number,
  { databases = inMemory, print }: Setting = {},
): Promise<Result> {
  const dice = new Dice(seed);
  const plan = planFor(seed, sales, dice);
  const trace = new Trace(print);
  const site = new Site(databases);
  await site.open();
  const wire = new Wire(site, trace);
  try {
    const world = await openFestival({ plan, dice, trace, site, wire });
    const { violations } = world.diary;
    const ending = await play(world).catch((failure: Error) => {
      violations.push(`The festival could not go on: ${failure.stack}`);
      return { conflicts: NaN, unexplained_minor: NaN };
    });
    violations.push(...wire.server_errors);
    const phones = plan.tills + plan.desks;
    return {
      seed,
      sales: world.sales,
      phones,
      faults: trace.faults,
      violations,
      ...ending,
      digest: trace.digest(),
    };
  } finally {
    wire.hangUp();
    await site.close();
  }
}
