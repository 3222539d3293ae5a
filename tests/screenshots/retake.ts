import { resolve } from "node:path";

import { launchChromium } from "@/scripts/rig/launch-chromium";
import { signIn, startTestServer, type TestServer } from "@/scripts/rig/server";

import { BrowserPhone } from "../e2e/support/browser-phone";
import { dismissVerdict, flipSwitch, tapWristband } from "../e2e/support/wristbands";
import { tradeForHours } from "./busy-afternoon";

/** Retakes the README's pictures from the web build, at a practice event on a summer Saturday. */

process.env.SCREENSHOT_DIR = "docs/images";

const email = "organiser@example.org";
let ahead_ms = Date.parse("2027-07-03T14:05:00Z") - Date.now();

async function retake(server: TestServer, phone: BrowserPhone): Promise<void> {
  const ringUp = async (...tiles: string[]) => {
    for (const tile of tiles) await phone.press(new RegExp(`^${tile}, `));
  };
  await phone.signIn(email);
  await phone.press("Try a practice event");
  await phone.button("Open shift").waitFor();
  await tradeForHours(server, await signIn(server, email), (ms) => (ahead_ms += ms));
  await phone.context.clock.setSystemTime(server.now());
  await phone.page.reload();
  await phone.see("Online");
  await phone.press("Open shift");

  await flipSwitch(phone, "No signal");
  await ringUp("Red wine", "White wine");
  await phone.press("Charge €12.00");
  await tapWristband(phone, "Guest A");
  // A finger on the tick holds it on screen.
  await phone.button("Done").hover();
  await phone.page.mouse.down();
  await phone.page.waitForTimeout(1000);
  await phone.screenshot("tick");
  await dismissVerdict(phone, "Paid €12.00");
  await phone.page.mouse.up();

  await ringUp("Lager", "Lager", "Spritz");
  await phone.page.waitForTimeout(300);
  await phone.screenshot("till");

  await flipSwitch(phone, "No signal");
  await phone.see("Online");
  await phone.press("Switch event or role");
  await phone.press(/Admin/);
  await phone.see("Total sales");
  await phone.page.waitForTimeout(1000);
  await phone.screenshot("dashboard");
}

async function main(): Promise<void> {
  const clock = () => new Date(Date.now() + ahead_ms);
  const server = await startTestServer({ web_dir: resolve("dist/web"), clock });
  const browser = await launchChromium();
  try {
    await retake(server, await BrowserPhone.open(browser, server));
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
