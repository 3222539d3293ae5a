// npm runs this before packing, before installing from a git URL, and after an install in the checkout.
// Only the first two need a build.
import { execFileSync } from "node:child_process";

const installingHere =
  process.env.npm_command !== "pack" && process.env.npm_config_local_prefix === process.cwd();

if (!installingHere) {
  for (const step of ["install", "build-web", "build-server"]) {
    // To stderr, since `npm pack` prints the file's name on stdout.
    execFileSync(process.execPath, [`scripts/${step}.mjs`], { stdio: ["ignore", 2, 2] });
  }
}
