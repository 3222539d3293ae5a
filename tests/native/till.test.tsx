import { expect, it, jest } from "@jest/globals";
import * as Haptics from "expo-haptics";
import { act, screen } from "expo-router/testing-library";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import * as gridLayout from "@/components/till/grid-layout";
import * as text from "@/components/ui/text";

import { nfc, setAppState } from "./support/phone";
import { layCard, pass, press, startAtTill } from "./support/till-rig";

const menu = [{ name: "Spritz", price_minor: 1200, category: "" }];

const verdictVibrations = () => jest.mocked(Haptics.notificationAsync).mock.calls.flat();

async function chargeSpritz() {
  await press("Spritz, €12.00");
  await press("Charge €12.00");
}

it("takes a sale through the phone's own reader: tick, success vibration, and the till again after 2 s", async () => {
  const { guest_a, balanceOn } = await startAtTill(menu);
  await chargeSpritz();
  screen.getByText("Tap card");
  expect(screen.queryByText("Practice event")).toBeNull();
  screen.UNSAFE_getByType(Platform.OS === "ios" ? FullWindowOverlay : Modal);

  await layCard(guest_a);
  screen.getByTestId("tick");
  screen.getByText("€38.00");
  expect(verdictVibrations()).toEqual([Haptics.NotificationFeedbackType.Success]);
  await pass(1800);
  screen.getByText("Paid €12.00");
  await pass(300);
  expect(screen.queryByText("Paid €12.00")).toBeNull();
  screen.getByText("Offline, 1 pending");
  expect(balanceOn(guest_a)).toBe(3800);

  // The till keeps the reader between sales, or Android's own tag screen would take the card.
  if (Platform.OS === "android") expect(nfc.reader_flags).not.toBeNull();
});

it("declines with the error vibration, stays until dismissed, and keeps the basket", async () => {
  const { guest_c, balanceOn } = await startAtTill(menu);
  await chargeSpritz();
  await layCard(guest_c);
  await pass(20_000);
  screen.getByText("Insufficient balance");
  screen.getByText("€7.00");
  expect(verdictVibrations()).toEqual([Haptics.NotificationFeedbackType.Error]);

  // Android's back button. An iPhone has none.
  if (Platform.OS === "android") await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  else await press("Back");
  expect(screen.queryByText("Insufficient balance")).toBeNull();
  screen.getByRole("button", { name: "Charge €12.00" });
  expect(balanceOn(guest_c)).toBe(500);
});

it("stops listening after a minute or in the background, and listens again at a press", async () => {
  const { guest_a } = await startAtTill(menu);
  await chargeSpritz();
  await pass(61_000);
  screen.getByText("No card came for a minute.");
  await press("Listen again");
  await act(async () => setAppState("background"));
  await act(async () => setAppState("active"));
  screen.getByText("The app went into the background.");
  await press("Listen again");
  await layCard(guest_a);
  screen.getByText("Paid €12.00");
});

it("asks for NFC on a phone that has none, and records nothing", async () => {
  nfc.has_hardware = false;
  await startAtTill(menu);
  await chargeSpritz();
  screen.getByText("Turn on NFC in settings");
  screen.getByText(/reports no NFC reader/);
  await press("Cancel");
  screen.getByText("Offline");
});

// An iPhone has no switch for NFC.
if (Platform.OS === "android") {
  it("offers the settings while NFC is off, and carries on by itself once it is on", async () => {
    const { guest_a } = await startAtTill(menu);
    nfc.switchNfc(false);
    await chargeSpritz();
    screen.getByText("Turn on NFC in settings");
    await press("Open NFC settings");
    expect(nfc.settings_opened).toBe(1);
    nfc.switchNfc(true);
    await layCard(guest_a);
    screen.getByText("Paid €12.00");
  });
}

it("redraws only the touched tile and the basket of a 200-item menu, and no tile for a sync", async () => {
  const drawn = jest.spyOn(text, "Text");
  const gridDrawn = jest.spyOn(gridLayout, "columnsIn");
  const items = Array.from({ length: 200 }, (_, n) => ({
    name: `Item ${n}`,
    price_minor: 100 + n,
    category: "Beer",
  }));
  const { guest_a, syncWithSignal } = await startAtTill(items);
  await pass(5000);

  /** The words of every `Text` that rendered during `change`. */
  async function redrawnBy(change) {
    drawn.mockClear();
    gridDrawn.mockClear();
    await change();
    expect(gridDrawn).not.toHaveBeenCalled();
    return drawn.mock.calls.map(([{ children }]) => [children].flat().join(""));
  }

  await press("Item 0, €1.00");
  expect((await redrawnBy(() => press("Item 3, €1.03"))).sort()).toEqual(
    ["Beer", "Item 3", "€1.03", "×1", "2 items", "Charge €2.03"].sort(),
  );

  await press("Charge €2.03");
  await layCard(guest_a);
  await pass(2100);
  screen.getByText("Offline, 1 pending");
  const bySync = await redrawnBy(syncWithSignal);
  expect(bySync.at(-1)).toBe("Online");
  expect(bySync.filter((words) => !words.startsWith("Online"))).toEqual([]);
});
