import type { BrowserPhone } from "./browser-phone";

/** Moves on a practice event's tap screen. */

type Switch = "No signal" | "NFC off" | "Pull away early";

/** Waits until the tap screen listens, and taps the wristband of that label. */
export function tapWristband(phone: BrowserPhone, label: string): Promise<void> {
  return phone.press(label);
}

/** Adds a blank wristband and taps it. Resolves with its label. */
export async function tapBlankWristband(phone: BrowserPhone): Promise<string> {
  const added = phone.button(/^Wristband \d+$/);
  await phone.button("Add a blank wristband").click({ trial: true });
  const count = await added.count();
  await phone.press("Add a blank wristband");
  await added.nth(count).waitFor();
  const label = await added.nth(count).getAttribute("aria-label");
  await tapWristband(phone, label);
  return label;
}

/** Waits for a verdict's headline, and then until the tap screen has gone. */
export async function dismissVerdict(phone: BrowserPhone, headline: string | RegExp): Promise<void> {
  const heading = phone.page.getByRole("alert").getByRole("heading", { name: headline, exact: true });
  await heading.waitFor();
  await phone.page.keyboard.press("Escape");
  await heading.waitFor({ state: "detached" });
}

/** Flips a switch: on the tap screen if that is open, or else through the header's button. */
export async function flipSwitch(phone: BrowserPhone, name: Switch): Promise<void> {
  const inTray = phone.page.getByRole("switch", { name });
  const inHeader = phone.button("Practice switches");
  await inTray.or(inHeader).waitFor();
  if (await inTray.isVisible()) return inTray.click();
  await inHeader.click();
  await phone.press(name);
  await phone.press("Close");
}
