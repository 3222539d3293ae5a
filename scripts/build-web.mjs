// Exports the web app to dist/web, unless that was built from these same sources.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const sourceFolders = ["app", "assets", "components", "constants", "hooks", "lib", "plugins", "shared"];
const stampFile = "dist/web/.sources";

const sources = [
  ...readdirSync(".").filter((name) => /\.(js|ts|json|css)$/.test(name)),
  ...sourceFolders.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
  ),
].filter((path) => statSync(path).isFile());

const hash = createHash("sha256");
for (const path of sources.sort()) hash.update(`${path}\0`).update(readFileSync(path));
const stamp = hash.digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  console.log("Building the web app…");
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "export", "-p", "web", "--output-dir", "dist/web"],
    {
      stdio: "inherit",
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    },
  );
  writeFileSync(stampFile, stamp);
}
