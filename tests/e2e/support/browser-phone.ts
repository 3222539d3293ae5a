import { join } from "node:path";

import type { Browser, BrowserContext, Locator, Page } from "playwright-core";

import type { Reachable } from "@/scripts/rig/server";

import { axeFaults, cutOffText, smallTargets } from "./audit";

const screens = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  laptop: { width: 1366, height: 768 },
};

export interface Look {
  screen?: keyof typeof screens;
  scheme?: "light" | "dark";
  /** 1.5 is text half as large again, in a layout of the same size. */
  text_scale?: number;
}

export interface PhoneOptions extends Look {
  time_zone?: string;
}

type Name = string | RegExp;

/** One person's phone: a browser context with its own storage and its own network switch. */
export class BrowserPhone {
  /** Uncaught errors in any of its pages. */
  readonly errors: Error[] = [];

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    private readonly server: Reachable,
  ) {
    context.on("weberror", (fault) => this.errors.push(fault.error()));
  }

  static async open(browser: Browser, server: Reachable, options: PhoneOptions = {}): Promise<BrowserPhone> {
    const context = await browser.newContext({
      baseURL: server.url,
      hasTouch: true,
      locale: "en-GB",
      timezoneId: options.time_zone ?? "UTC",
      deviceScaleFactor: process.env.SCREENSHOT_DIR ? 2 : 1,
    });
    context.setDefaultTimeout(20_000);
    await context.addInitScript(() => {
      globalThis.vibrations = [];
      navigator.vibrate = (pattern) => Boolean(globalThis.vibrations.push([pattern].flat()));
    });
    const phone = new BrowserPhone(context, await context.newPage(), server);
    await phone.page.goto("/");
    await phone.look(options);
    return phone;
  }

  /** The open sheet or dialog, or else the whole page. */
  private get front(): Locator {
    return this.page.locator("body:not(:has([role=dialog])), [role=dialog]").last();
  }

  button(name: Name): Locator {
    return this.front.getByRole("button", { name, exact: true });
  }

  field(label: Name): Locator {
    return this.front
      .getByLabel(label, { exact: true })
      .and(this.page.locator(":is(input, select, textarea):visible"));
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the button, chip, switch or tab of that name. */
  async press(name: Name): Promise<void> {
    const others = (["radio", "switch", "tab", "link"] as const).map((role) =>
      this.front.getByRole(role, { name, exact: true }),
    );
    await others.reduce((any, control) => any.or(control), this.button(name)).click();
  }

  fill(label: Name, value: string): Promise<void> {
    return this.field(label).fill(value);
  }

  /** Waits until the text shows. A string has to be an element's whole text. */
  see(text: Name): Promise<void> {
    return this.text(text).first().waitFor();
  }

  seeNo(text: Name): Promise<void> {
    return this.text(text).first().waitFor({ state: "detached" });
  }

  /** Ends on the Event picker. */
  async signIn(email: string): Promise<void> {
    await this.fill("E-mail", email);
    await this.press("Send code");
    await this.field("Sign-in code").waitFor();
    await this.fill("Sign-in code", await this.server.codeFor(email));
    await this.see("Your events");
  }

  /** From the Event picker. `place` is "Admin", or the name of a vendor's stall. */
  async enter(event_name: string, place: string): Promise<void> {
    await this.button(/./).filter({ hasText: event_name }).filter({ hasText: place }).click();
    await this.page.waitForURL(place === "Admin" ? /\/admin/ : /\/vendor/);
  }

  setOffline(offline: boolean): Promise<void> {
    return this.context.setOffline(offline);
  }

  /** Starts the app again while it is offline. A phone has the app installed, so only its files are let through. */
  async restartOffline(): Promise<void> {
    const isAppFile = (type: string): boolean => type !== "xhr" && type !== "fetch";
    await this.page.route("**", (route) =>
      isAppFile(route.request().resourceType()) ? route.fallback() : route.abort(),
    );
    await this.setOffline(false);
    await this.page.goto("/");
    await this.page.getByRole("main").first().waitFor({ state: "attached" });
    await this.setOffline(true);
    await this.page.unroute("**");
  }

  /** Each pattern passed to `navigator.vibrate` since the page loaded. */
  vibrations(): Promise<number[][]> {
    return this.page.evaluate(() => globalThis.vibrations);
  }

  async look({ screen = "phone", scheme = "light", text_scale = 1 }: Look): Promise<void> {
    await this.page.setViewportSize(screens[screen]);
    await this.page.emulateMedia({ colorScheme: scheme });
    await this.page.evaluate(async (scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    }, text_scale);
  }

  /** Saves a picture if SCREENSHOT_DIR is set. */
  async screenshot(name: string): Promise<void> {
    const folder = process.env.SCREENSHOT_DIR;
    if (folder) await this.page.screenshot({ path: join(folder, `${name}.png`) });
  }

  /**
   * Lists what is wrong with the screen in view (axe, target sizes, cut-off text) in light and dark, on a tablet,
   * and on the smallest phone with large text. It takes a screenshot of each, and ends on a light phone.
   */
  async audit(name: string): Promise<string[]> {
    const faults: string[] = [];
    for (const [variant, { axe, ...look }] of Object.entries(auditedLooks)) {
      await this.look(look);
      await this.screenshot(`${name}-${variant}`);
      const checks = axe ? [smallTargets, cutOffText, axeFaults] : [smallTargets, cutOffText];
      for (const check of checks)
        faults.push(...(await check(this.page)).map((fault) => `${variant}: ${fault}`));
    }
    return faults;
  }
}

const auditedLooks: Record<string, Look & { axe?: boolean }> = {
  small: { screen: "small", text_scale: 1.5 },
  tablet: { screen: "tablet" },
  dark: { scheme: "dark", axe: true },
  light: { axe: true },
};
