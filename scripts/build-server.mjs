// Bundles the server into the `tapline` command. Its libraries stay outside, as the package's dependencies.
import { build } from "esbuild";

await build({
  entryPoints: ["server/cli.ts"],
  outfile: "dist/server/tapline.mjs",
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20",
  banner: { js: "#!/usr/bin/env node" },
});
