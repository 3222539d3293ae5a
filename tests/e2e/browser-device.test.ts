import { readFileSync } from "node:fs";

import { build } from "esbuild";
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from "vitest";

import { launchChromium } from "@/scripts/rig/launch-chromium";

/** lib/platform's web side, on a page that is served over plain HTTP as on a site network. Playwright answers every request. */
const origin = "http://tapline.test";

let browser;
let context;
let script;

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: process.cwd(),
      contents: ["device", "feedback", "save-csv"]
        .map((file) => `export * from "./lib/platform/${file}";`)
        .join(""),
    },
    bundle: true,
    write: false,
    globalName: "platform",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.ts", ".web.tsx", ".web.js", ".ts", ".tsx", ".js"],
    define: { __DEV__: "false", global: "window" },
    banner: { js: "var process = { env: { EXPO_OS: 'web' } };" },
    logLevel: "error",
  });
  script = outputFiles[0].text;
  browser = await launchChromium();
});
afterAll(() => browser.close());

beforeEach(async () => {
  context = await browser.newContext();
  await context.route("**", async (route) => {
    const request = route.request();
    if (!request.url().endsWith("/transactions"))
      return route.fulfill({ contentType: "text/html", body: "" });
    const allowed = request.headers().authorization === "Bearer admin";
    return route.fulfill(allowed ? { body: "id,amount\n1,450\n" } : { status: 403, body: "{}" });
  });
});
afterEach(() => context.close());

async function openTab() {
  const tab = await context.newPage();
  await tab.goto(origin);
  await tab.addScriptTag({ content: `${script}; var device = platform.openDevice(); var claimed = false;` });
  return tab;
}

const claim = (tab) => tab.evaluate("void device.claimStorage().then(() => (claimed = true))");

async function owners(tabs) {
  const claimed = await Promise.all(tabs.map((tab) => tab.evaluate("claimed")));
  return tabs.filter((_tab, index) => claimed[index]);
}

test("on plain HTTP it makes ids, knows its server, and says that cards need the phone app", async () => {
  const tab = await openTab();
  expect(await tab.evaluate("isSecureContext")).toBe(false);
  expect(await tab.evaluate("device.ports.random.uuid()")).toMatch(
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  );
  expect(await tab.evaluate("device.options.default_server_url")).toBe(origin);
  expect(await tab.evaluate("device.reader.state.getState()")).toBe("needs_phone");
});

test("of four tabs opened together one has the storage, and the next takes over as each closes", async () => {
  let tabs = await Promise.all([openTab(), openTab(), openTab(), openTab()]);
  await Promise.all(tabs.map(claim));
  while (tabs.length > 0) {
    await expect.poll(() => owners(tabs), { timeout: 20_000 }).not.toHaveLength(0);
    await tabs[0].waitForTimeout(300);
    const [owner, ...others] = await owners(tabs);
    expect(others).toHaveLength(0);
    await owner.close();
    tabs = tabs.filter((tab) => tab !== owner);
  }
});

test("a verdict ends in navigator.vibrate", async () => {
  const tab = await openTab();
  const patterns = await tab.evaluate(`
    var patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern);
    platform.vibrate("success");
    platform.vibrate("error");
    patterns`);
  expect(patterns.map((pattern) => pattern.length)).toEqual([3, 5]);
});

test("a refused export is an error, and an allowed one is a file", async () => {
  const tab = await openTab();
  const save = (authorization) =>
    tab.evaluate((csv) => window.platform.saveCsv(csv), {
      url: `${origin}/transactions`,
      authorization,
      file_name: "Rock/Pop.csv",
    });
  const first_download = tab.waitForEvent("download");
  await expect(save("Bearer vendor")).rejects.toThrow("the server answered with status 403");
  await save("Bearer admin");
  const download = await first_download;
  expect(download.suggestedFilename()).toBe("Rock-Pop.csv");
  expect(readFileSync(await download.path(), "utf8")).toBe("id,amount\n1,450\n");
});
