// Runs tests/server, or the test files given, on a throwaway PostgreSQL cluster.
import { spawnSync } from "node:child_process";

import { startPostgres } from "./postgres";

async function main(args: string[]): Promise<void> {
  const cluster = await startPostgres();
  // Ctrl-C reaches vitest too. Outliving it lets the cluster be removed.
  process.on("SIGINT", () => {});
  const { status } = spawnSync(
    "vitest",
    ["run", "--project", "node", ...(args.length ? args : ["tests/server"])],
    {
      stdio: "inherit",
      env: { ...process.env, TEST_DATABASE_URL: cluster.url },
    },
  );
  await cluster.remove();
  process.exitCode = status ?? 1;
}

void main(process.argv.slice(2));
