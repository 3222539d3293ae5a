import { execSync } from "node:child_process";

/** Runs once before the browser tests. It returns at once when the build is up to date. */
export default function setup(): void {
  execSync("npm run -s build:web", { stdio: "inherit" });
}
