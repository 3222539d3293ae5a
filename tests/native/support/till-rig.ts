import { fork } from "node:child_process";
import { once } from "node:events";

import { afterAll, beforeAll, jest } from "@jest/globals";
import { act, renderRouter, screen, userEvent } from "expo-router/testing-library";

import * as opening from "@/hooks/use-open-phone";
import { openPhone } from "@/lib/app-phone";
import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { type Interruption, present } from "@/lib/emulator/present";
import { openDevice } from "@/lib/platform/device";
import { slotOn } from "@/scripts/rig/slot-on";

import { nfc } from "./phone";

/** By its path, since this platform resolves the package to its browser build, and Jest has no XMLHttpRequest. */
const overHttp = jest.requireActual("../../../node_modules/axios/dist/node/axios.cjs").getAdapter("http");

let backstage;
beforeAll(() => void (backstage = fork(`${__dirname}/backstage.ts`, { execArgv: ["--import", "tsx"] })));
afterAll(async () => {
  backstage.disconnect();
  await once(backstage, "exit");
});

export const pass = (time_ms: number) => act(() => jest.advanceTimersByTimeAsync(time_ms));

export const press = (name: string | RegExp) => userEvent.press(screen.getByRole("button", { name }));

/** The whole app, started with no signal on a phone that worked this real event's stall before. */
export const startAtTill = (menu) => startAt("till", menu, "No sales yet");

/** The same, on an admin's phone. */
export const startAtDesk = () => startAt("desk", [], "Try again");

async function startAt(place: "till" | "desk", menu, first_words: string) {
  backstage.send(menu);
  const [{ cards, ...phones }] = await once(backstage, "message");
  const { stored, secrets } = phones[place];
  const device = openDevice();
  const { ports } = device;
  for (const [key, value] of stored) await ports.storage.setItem(key, value);
  for (const [key, value] of secrets) await ports.secrets.setItem(key, value);
  let signal = false;
  const requests: Promise<unknown>[] = [];
  ports.network.adapter = (request) => {
    if (!signal) return Promise.reject(new Error("No signal"));
    requests.push(overHttp(request));
    return requests.at(-1);
  };

  const phone = await openPhone(device);
  // The app opens its phone once a process, and each test has a new one.
  jest.spyOn(opening, "useOpenPhone").mockReturnValue({ stage: "open", phone });
  renderRouter("./app");
  await screen.findByText(first_words, {}, { timeout: 60_000 });
  await pass(1000);

  const [guest_a, guest_c] = cards.map((image) => EmulatedTag.load(image, () => 0.4));
  return {
    phone,
    guest_a,
    guest_c,
    balanceOn: (card) => slotOn(card, phone.replica.key()).balance_minor,
    /** The clock is fake and the server is real, so time passes only while no request is under way. */
    async awaitServer() {
      do {
        await act(() => Promise.allSettled(requests.splice(0)));
        await pass(20);
      } while (requests.length > 0);
    },
    async syncWithSignal() {
      signal = true;
      await act(() => phone.sync.now());
    },
  };
}

/** A guest lays a card on the phone and leaves it there. */
export async function layCard(card: EmulatedTag, interruption?: Interruption): Promise<void> {
  await pass(500);
  nfc.present(present(card, interruption));
  await pass(100);
}
