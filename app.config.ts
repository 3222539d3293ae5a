import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

/** Apple gives an id to one team only, so an organiser who signs the app sets their own. */
const app_id = process.env.TAPLINE_APP_ID || "app.tapline";

const config: ExpoConfig = {
  name: "Tapline",
  slug: "tapline",
  scheme: "tapline",
  version,
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: app_id,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Tapline sends sales to your event's server, which may be on this network.",
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: app_id,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#4A7C59",
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
    },
    // Asked for by Expo's template and libraries. Exports go through the app's own cache.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-dev-client",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 128,
        backgroundColor: "#F8FAF7",
        dark: { image: "./assets/images/splash.png", backgroundColor: "#0D1B2A" },
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "react-native-nfc-manager",
      {
        nfcPermission: "Tapline reads and writes the balance on guests' wristbands and cards.",
        includeNdefEntitlement: false,
      },
    ],
    "./plugins/with-storage-cap",
    "./plugins/with-no-transfer",
  ],
  experiments: { typedRoutes: true },
};

export default config;
