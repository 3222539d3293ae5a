import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer, type TestServer } from "@/scripts/rig/server";

import { scratchDir } from "../support/scratch-dir";

// A package is often installed below a hidden folder, such as ~/.nvm.
const web_dir = join(scratchDir(), ".hidden", "web");
const bundle = "/entry-0123456789abcdef0123456789abcdef.js";
const page = "<!doctype html><title>Tapline</title>";

let server: TestServer;
beforeAll(async () => {
  mkdirSync(web_dir, { recursive: true });
  writeFileSync(join(web_dir, "index.html"), page);
  writeFileSync(join(web_dir, bundle), "// app\n".repeat(1000));
  server = await startTestServer({ web_dir, dev_origin: "http://localhost:8081" });
});
afterAll(() => server.close());

const get = (path, headers = {}) => fetch(server.url + path, { headers });

test.each(["/", "/admin/cards/04A1B2C3"])(
  "a browser that opens %s gets the app, never from a stale cache",
  async (path) => {
    const reply = await get(path, { accept: "text/html,*/*" });
    expect([await reply.text(), reply.headers.get("cache-control")]).toEqual([page, "no-cache"]);
  },
);

test("a bundle is compressed and kept for good", async () => {
  const { headers } = await get(bundle, { "accept-encoding": "gzip" });
  expect(headers.get("content-encoding")).toBe("gzip");
  expect(headers.get("cache-control")).toContain("immutable");
});

test("a mistyped route or a missing file is an error, not the app", async () => {
  for (const reply of [await get("/sync/pul"), await get("/gone.js", { accept: "text/html" })]) {
    expect([reply.status, (await reply.json()).error.code]).toEqual([404, "not_found"]);
  }
});

test("security headers are set, and leave plain HTTP working", async () => {
  const { headers } = await get("/");
  expect(headers.get("content-security-policy")).toContain("script-src 'self'");
  expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  expect([headers.get("x-content-type-options"), headers.get("x-powered-by")]).toEqual(["nosniff", null]);
  expect((await get("/health")).headers.get("cache-control")).toBe("no-store");
});

test("only the development origin may call from elsewhere", async () => {
  const allowed = async (origin) =>
    (await get("/health", { origin })).headers.get("access-control-allow-origin");
  expect(await allowed("http://localhost:8081")).toBe("http://localhost:8081");
  expect(await allowed("https://example.org")).toBeNull();
});
