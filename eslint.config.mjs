import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

/** Imports run one way: app → components → hooks → lib → shared ← server. */
const mayImport = {
  app: ["components", "hooks", "lib", "shared", "constants"],
  components: ["hooks", "lib", "shared", "constants"],
  hooks: ["lib", "shared", "constants"],
  lib: ["shared"],
  constants: [],
  shared: [],
  server: ["shared", "drizzle"],
  drizzle: ["shared"],
};

const folders = [...Object.keys(mayImport), "scripts", "tests"];

const zones = Object.entries(mayImport).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: folders.filter((other) => other !== folder && !allowed.includes(other)).map((other) => `./${other}`),
  message: "Imports run one way: app → components → hooks → lib → shared ← server.",
}));

export default defineConfig([
  { ignores: ["dist/", "data/", ".expo/", "android/", "ios/", "expo-env.d.ts"] },
  expoConfig,
  {
    settings: {
      "import/resolver": {
        typescript: { extensions: [".ts", ".tsx", ".native.ts", ".native.tsx", ".js", ".mjs", ".d.ts"] },
      },
    },
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    // The simulator runs this code in Node, so only platform twins may reach for React or a device.
    files: ["lib/**", "shared/**"],
    ignores: ["**/*.native.ts", "**/*.web.ts", "lib/platform/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "@react-native*", "expo", "expo-*", "node:*"] },
      ],
    },
  },
]);
