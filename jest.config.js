/** Packages that ship as ES modules or Flow. Each name is a prefix. */
const untranspiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@noble",
  "uuid",
  "p-limit",
  "yocto-queue",
];

/** jest-expo runs tests/native as each phone would. Everything else is Vitest's. */
function projectFor(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/tests/native"],
    testMatch: ["**/*.test.ts?(x)", `**/*.test.${platform}.ts?(x)`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/native/support/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/native/support/empty.css.ts",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
  };
}

module.exports = {
  projects: [projectFor("android"), projectFor("ios")],
  // Generous, because the first run compiles React Native inside a test.
  testTimeout: 120_000,
};
