import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Tapline",
  slug: "tapline",
  scheme: "tapline",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.tapline", supportsTablet: true },
  android: { package: "app.tapline" },
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true },
};

export default config;
