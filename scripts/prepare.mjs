// npm runs this before packing, before installing from a git URL, and after an install in the checkout.
// Only the first two need a build.
import { execSync } from "node:child_process";

const { npm_command, npm_config_local_prefix } = process.env;
const installingHere =
  npm_command !== "pack" && npm_command !== "publish" && npm_config_local_prefix === process.cwd();

// The build's output goes to stderr, since `npm pack` prints the file's name on stdout.
if (!installingHere) execSync("npm run build --global=false", { stdio: ["ignore", 2, 2] });
