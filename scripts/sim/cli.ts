import { InvalidArgumentError, program } from "commander";

import { type Result, runFestival } from "./festival";
import { type Databases, onPostgres } from "./world/databases";

function wholeNumber(least: number, most: number): (typed: string) => number {
  return (typed) => {
    if (/^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most) return Number(typed);
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };
}

const options = program
  .name("npm run sim --")
  .description(
    "Plays a festival under seeded faults, and audits its books. Even seeds must end with clean books.",
  )
  .option("--seed <n>", "the festival to play", wholeNumber(0, 2 ** 31 - 1), 1)
  .option("--sales <n>", "sales in each festival", wholeNumber(1, 200_000), 1000)
  .option("--seeds <n>", "play this many seeds, counting up", wholeNumber(1, 100_000), 1)
  .option("--minutes <n>", "start no further seed after this long", wholeNumber(1, 100_000))
  .option("--postgres", "use a throwaway PostgreSQL cluster, which is quicker than the embedded database")
  .option("--trace", "print all that happens")
  .parse()
  .opts<{ seed: number; sales: number; seeds: number; minutes?: number; postgres?: true; trace?: true }>();

const violations_shown = 20;

function figuresOf(results: Result[]): { sales: number; faults: number; violations: number } {
  const total = (counts: number[]): number => counts.reduce((sum, count) => sum + count, 0);
  return {
    sales: total(results.map(({ sales }) => sales)),
    faults: total(results.flatMap(({ faults }) => Object.values(faults))),
    violations: total(results.map(({ violations }) => violations.length)),
  };
}

async function campaign(databases?: Databases): Promise<void> {
  const { seed, sales, seeds, minutes = Infinity, trace } = options;
  const results: Result[] = [];
  while (results.length < seeds && performance.now() < minutes * 60_000) {
    const result = await runFestival(seed + results.length, sales, {
      databases,
      print: trace && console.log,
    });
    results.push(result);
    for (const violation of result.violations.slice(0, violations_shown)) console.log(violation);
    console.log(JSON.stringify({ ...result, ...figuresOf([result]), faults_by_kind: result.faults }));
  }
  const figures = figuresOf(results);
  if (seeds > 1) console.log(JSON.stringify({ seed, seeds: results.length, ...figures }));
  if (figures.violations > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  // Every sale with no signal makes several errors, whose stacks would take a tenth of the run.
  if (!options.trace) Error.stackTraceLimit = 0;
  const cluster = options.postgres && (await onPostgres());
  let removal: Promise<void> | undefined;
  const cleanUp = async (): Promise<void> => (removal ??= cluster?.remove());
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void cleanUp().finally(() => process.kill(process.pid, signal)));
  }
  await campaign(cluster).finally(cleanUp);
}

void main();
