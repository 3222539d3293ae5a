import { Linking } from "react-native";
import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from "react-native-nfc-manager";
import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../../ports";
import type { ReaderState } from "../../tags/reader";
import { clock } from "../clock";
import { connectedUid, type Radio, type RadioSession } from "./radio";

const reader_mode = {
  isReaderModeEnabled: true,
  // The system's beep would tell guests to pull away before the write.
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

/** Time to take the last card away before the system's own tag screen can see it. */
const linger_ms = 2000;

/** Closing a connection makes Android select the tag afresh, which is what wakes it after a refusal. */
async function connectToLastSeen(isFinished: () => boolean): Promise<string | null> {
  try {
    await NfcManager.cancelTechnologyRequest();
    if (isFinished()) return null;
    await NfcManager.connect([NfcTech.NfcA]);
    return isFinished() ? null : await connectedUid();
  } catch {
    return null;
  }
}

/**
 * Listens for discoveries and connects by itself. `requestTechnology` would miss a card that arrives just before
 * the request, and one that is still on the phone at a retry.
 */
export function androidRadio(state: StoreApi<ReaderState>): Radio {
  const holders = new Set<object>();
  let stopLingering: Unsubscribe | null = null;
  let seen_uid: string | null = null;
  let served_uid: string | null = null;
  let onDiscovery: (() => void) | null = null;

  /** The system forgets reader mode when NFC is switched off, and the library when the activity is destroyed. */
  function renewReaderMode(): void {
    if (holders.size > 0) void NfcManager.registerTagEvent(reader_mode);
  }

  function hold(): Unsubscribe {
    const holder = {};
    const in_reader_mode = holders.size > 0 || stopLingering !== null;
    stopLingering?.();
    stopLingering = null;
    holders.add(holder);
    if (!in_reader_mode) renewReaderMode();
    return () => {
      if (!holders.delete(holder) || holders.size > 0) return;
      stopLingering = clock.after(linger_ms, () => {
        stopLingering = null;
        void NfcManager.unregisterTagEvent();
      });
    };
  }

  function open(): RadioSession {
    const release = hold();
    let finished = false;
    let wake = (): void => {};
    // A guest may tap before the vendor presses Charge. But the last card served may be lying there, forgotten.
    let worth_trying = seen_uid !== served_uid;
    onDiscovery = () => {
      worth_trying = true;
      wake();
    };

    return {
      async find() {
        while (!finished) {
          if (!worth_trying) {
            await new Promise<void>((resolve) => (wake = resolve));
            continue;
          }
          worth_trying = false;
          const uid = await connectToLastSeen(() => finished);
          if (uid === null) continue;
          served_uid = uid;
          // A card that is held still is not discovered again, so a retry has to look for it.
          worth_trying = true;
          return uid;
        }
        return null;
      },
      reselect: () => connectToLastSeen(() => finished),
      async finish() {
        finished = true;
        onDiscovery = null;
        wake();
        release();
        await NfcManager.cancelTechnologyRequest();
      },
    };
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => {
    seen_uid = tag.id ?? null;
    onDiscovery?.();
  });
  NfcManager.setEventListener(NfcEvents.StateChanged, (adapter) => {
    if (adapter.state === "on") renewReaderMode();
    state.setState(adapter.state === "on" ? "ready" : "off");
  });

  return {
    hold,
    open,
    async refresh() {
      if (!(await NfcManager.isSupported())) return state.setState("missing");
      await NfcManager.start();
      renewReaderMode();
      state.setState((await NfcManager.isEnabled()) ? "ready" : "off");
    },
    async openSettings() {
      // False where the phone has no NFC page.
      if (!(await NfcManager.goToNfcSetting())) await Linking.sendIntent("android.settings.SETTINGS");
    },
  };
}
