import { type Browser, chromium } from "playwright-core";

import { findChromium } from "@/scripts/chromium";

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // No name resolves, so the browser can reach nothing but a test's own server.
    args: ["--disable-background-networking", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
  });
}
