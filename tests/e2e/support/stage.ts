import { resolve } from "node:path";

import type { Browser } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { launchChromium } from "@/scripts/rig/launch-chromium";
import { type Festival, startTestServer, type TestServer } from "@/scripts/rig/server";

import { BrowserPhone, type PhoneOptions } from "./browser-phone";

export interface Stage {
  /** Set once the tests run. */
  server: TestServer;
  /** A new phone, on the Sign-in screen. It is closed after the test. */
  openPhone(options?: PhoneOptions): Promise<BrowserPhone>;
  /** A new phone, signed in and inside the event: on the admin's home screen, or at the vendor's till. */
  openAs(role: "admin" | "vendor", festival: Festival, options?: PhoneOptions): Promise<BrowserPhone>;
}

/** Call it at the top of a test file: one real server and one Chromium. A page's uncaught error fails its test. */
export function setUpStage(): Stage {
  let browser: Browser;
  const phones: BrowserPhone[] = [];

  const stage: Stage = {
    server: undefined,
    async openPhone(options) {
      const phone = await BrowserPhone.open(browser, stage.server, options);
      phones.push(phone);
      return phone;
    },
    async openAs(role, festival, options) {
      const phone = await stage.openPhone(options);
      await phone.signIn(festival[role].user.email);
      await phone.enter(festival.event.name, role === "admin" ? "Admin" : festival.stall.name);
      return phone;
    },
  };

  beforeAll(async () => {
    [stage.server, browser] = await Promise.all([
      startTestServer({ web_dir: resolve("dist/web") }),
      launchChromium(),
    ]);
  });

  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    for (const [index, phone] of used.entries()) {
      if (task.result?.state === "fail")
        await phone.screenshot(`failed-${task.name.replace(/\W+/g, "-")}-${index}`);
      await phone.context.close();
    }
    expect(used.flatMap((phone) => phone.errors)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await stage.server?.close();
  });

  return stage;
}
