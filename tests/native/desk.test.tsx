import { expect, it } from "@jest/globals";
import { screen, userEvent } from "expo-router/testing-library";

import { EmulatedTag } from "@/lib/emulator/emulated-tag";

import { nfc } from "./support/phone";
import { layCard, pass, press, startAtDesk } from "./support/till-rig";

const openTab = (name: string) => userEvent.press(screen.getByLabelText(name));

it("links a real tag through the phone's own reader, and finds it in the books", async () => {
  const { syncWithSignal, awaitServer, balanceOn } = await startAtDesk();
  async function go(pressing: Promise<void>) {
    await pressing;
    await awaitServer();
  }
  await go(syncWithSignal());
  screen.getByLabelText(/^Top-ups: €55.00/);

  await go(openTab("Cards"));
  await go(press("Link card"));
  await userEvent.paste(screen.getByLabelText("Holder label"), "Guest B");
  await press("€20");
  await press("Link card");
  await press("Paid, tap card");
  const tag = EmulatedTag.blank({ uid: "04A1B2C3D4E5F6", random: () => 0.4 });
  await go(layCard(tag));
  screen.getByText("Card linked");
  expect(balanceOn(tag)).toBe(2000);
  await go(pass(1100));
  expect(nfc.system_screens ?? 0).toBe(0);

  await go(press(/Guest B/));
  await go(press("Refund"));
  screen.getByText("To hand back");
  await press("Tap card to refund");
  await go(layCard(tag));
  screen.getByText("Hand back €20.00");
  await go(press("Done"));
  await press("Back");
  await press("Close");

  await go(openTab("Event"));
  await go(press(/Reconciliation/));
  screen.getByText("€75.00");
  screen.getByText("Everything is explained");
}, 300_000);
