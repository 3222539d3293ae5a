import type { EmulatedReader } from "@/lib/emulator/emulated-reader";
import type { Phone } from "@/lib/phone";
import type { Tag } from "@/lib/tags/reader";
import type { TapState } from "@/lib/tap/tap-state";

/** What a person at a phone does, as calls that resolve with what the screen shows next. */

type Screen = Pick<Phone, "tapper">;

/** Holds a tag to the phone. Nothing happens unless the screen is asking for one. */
export function tap(phone: Screen, reader: EmulatedReader, tag: Tag): Promise<TapState> {
  const now = phone.tapper.state.getState();
  if (now.stage !== "listening") return Promise.resolve(now);
  return nextScreen(phone, () => reader.present(tag));
}

/** Presses Cancel, Skip or Done once. */
export function pressClose(phone: Screen): Promise<TapState> {
  const now = phone.tapper.state.getState();
  if (now.stage === "idle") return Promise.resolve(now);
  return nextScreen(phone, phone.tapper.close);
}

/** Closes everything, with no further tap: the guest has gone. */
export async function walkAway(phone: Screen): Promise<void> {
  while ((await pressClose(phone)).stage !== "idle");
}

function nextScreen({ tapper }: Screen, act: () => void): Promise<TapState> {
  return new Promise((resolve) => {
    const stop = tapper.state.subscribe((state) => {
      if (state.stage === "working") return;
      stop();
      resolve(state);
    });
    act();
  });
}
