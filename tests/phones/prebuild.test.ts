import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";

import { AndroidConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const project = mkdtempSync(join(tmpdir(), "tapline-prebuild-"));
const generated = (path) => readFileSync(join(project, path), "utf8");
let manifest;

beforeAll(async () => {
  for (const path of ["package.json", "app.config.ts", "plugins", "assets"])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  await promisify(execFile)(
    process.execPath,
    [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        TAPLINE_APP_ID: "org.example.fair",
      },
    },
  );
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, "android/app/src/main/AndroidManifest.xml"),
  ));
});

afterAll(() => rmSync(project, { recursive: true }));

describe("the Android project", () => {
  test("asks for NFC, the network and vibration, and nothing else", () => {
    const asked = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(asked.sort()).toEqual(["INTERNET", "NFC", "VIBRATE"]);
  });

  test("has room for a weekend with no signal", () => {
    expect(generated("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test("keeps the queue out of backups and phone-to-phone transfers", async () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/no_transfer",
    });
    const rules = await XML.parseXMLAsync(generated("android/app/src/main/res/xml/no_transfer.xml"));
    for (const way of ["cloud-backup", "device-transfer"]) {
      const excluded = rules["data-extraction-rules"][way][0].exclude.map(({ $ }) => $.domain);
      expect(excluded).toEqual(expect.arrayContaining(["database", "sharedpref", "file"]));
    }
  });

  test("allows plain HTTP in debug builds only", () => {
    expect(manifest.application[0].$).not.toHaveProperty("android:usesCleartextTraffic");
    expect(generated("android/app/src/debug/AndroidManifest.xml")).toContain('usesCleartextTraffic="true"');
  });

  test("has the organiser's id, the New Architecture that the NFC library needs, and no update service", () => {
    expect(generated("android/app/build.gradle")).toContain("applicationId 'org.example.fair'");
    expect(generated("android/gradle.properties")).toMatch(/^newArchEnabled=true$/m);
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
  });

  test("has an adaptive icon that can be themed", () => {
    expect(generated("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
  });
});

describe("the iOS project", () => {
  const plist = (name) => generated(`ios/Tapline/${name}`).replace(/>\s+</g, "><");

  test("is entitled to tag commands, and not to NDEF", () => {
    expect(plist("Tapline.entitlements")).toContain(
      "<key>com.apple.developer.nfc.readersession.formats</key><array><string>TAG</string></array>",
    );
  });

  test("explains NFC and the local network in its own words, and asks for nothing else", () => {
    const reasons = [...plist("Info.plist").matchAll(/<key>(\w+)UsageDescription<\/key><string>(\w+)/g)];
    expect(Object.fromEntries(reasons.map(([, what, first_word]) => [what, first_word]))).toEqual({
      NFCReader: "Tapline",
      NSLocalNetwork: "Tapline",
    });
  });

  test("keeps the queue out of backups", () => {
    expect(plist("Info.plist")).toContain("<key>RCTAsyncStorageExcludeFromBackup</key><true/>");
  });

  test("refuses plain HTTP to the internet, and has no update service", () => {
    expect(plist("Info.plist")).toContain("<key>NSAllowsArbitraryLoads</key><false/>");
    expect(plist("Supporting/Expo.plist")).toContain("<key>EXUpdatesEnabled</key><false/>");
  });

  test("has the organiser's id, and runs on tablets", () => {
    const xcode = generated("ios/Tapline.xcodeproj/project.pbxproj");
    expect(xcode).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.fair/);
    expect(xcode).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});
