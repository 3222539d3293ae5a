// Makes android/ and ios/. Expo also lists itself and React Native under `dependencies`, which would make every
// installed server pull them in, so package.json is put back.
import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

const manifest = readFileSync("package.json");
const args = ["node_modules/expo/bin/cli", "prebuild", "--no-install", ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, args, { stdio: "inherit" }).status ?? 1;
writeFileSync("package.json", manifest);
