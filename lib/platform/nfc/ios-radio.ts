import { Linking } from "react-native";
import NfcManager, { NfcError, NfcEvents, NfcTech } from "react-native-nfc-manager";
import type { StoreApi } from "zustand/vanilla";

import type { ReaderState, ScanEnd } from "../../tags/reader";
import { pause } from "../clock";
import { connectedUid, type Radio, type RadioSession } from "./radio";

/** iOS is busy until the last sheet has slid away. */
const busy_retry_ms = 300;
/** Polling has no time-out of its own, and finds a tag that is still there well within this. */
const reselect_timeout_ms = 2000;

/** The library's errors have empty messages, so only their classes tell them apart. */
function endOf(error: unknown, state: StoreApi<ReaderState>): ScanEnd {
  if (error instanceof NfcError.Timeout) return "timeout";
  if (error instanceof NfcError.RadioDisabled) state.setState("off");
  // A security violation is a build without the NFC entitlement.
  if (error instanceof NfcError.UnsupportedFeature || error instanceof NfcError.SecurityViolation)
    state.setState("missing");
  return state.getState() === "ready" ? "cancelled" : "unavailable";
}

function openSheet(state: StoreApi<ReaderState>, end: (why: ScanEnd) => void): RadioSession {
  let finished = false;
  let showing = false;
  /** The library takes one request at a time, and a reselect that gave up leaves its request behind. */
  let polling: Promise<string | null> | null = null;

  async function show(prompt: string): Promise<void> {
    while (!finished) {
      try {
        await NfcManager.requestTechnology(NfcTech.NfcA, { alertMessage: prompt });
        showing = true;
        return;
      } catch (error) {
        if (!(error instanceof NfcError.SystemBusy)) throw error;
        await pause(busy_retry_ms);
      }
    }
  }

  async function uidAfter(request: Promise<unknown>): Promise<string | null> {
    try {
      await request;
      return finished ? null : await connectedUid();
    } catch (error) {
      if (!finished) end(endOf(error, state));
      return null;
    } finally {
      polling = null;
    }
  }

  function pollAgain(): Promise<string | null> {
    return (polling ??= uidAfter(NfcManager.restartTechnologyRequestIOS()));
  }

  // The only news of a sheet that closes while a tag is connected. It doesn't say which sheet it is about.
  NfcManager.setEventListener(NfcEvents.SessionClosed, async (error) => {
    const closed = showing && !(await NfcManager.isTagSessionAvailableIOS());
    if (closed && !finished) end(endOf(error, state));
  });

  return {
    async find(prompt) {
      let uid: string | null = null;
      if (showing) await NfcManager.setAlertMessageIOS(prompt).catch(() => {});
      else uid = await uidAfter(show(prompt));
      while (uid === null && !finished) uid = await pollAgain();
      return uid;
    },
    reselect: () => Promise.race([pollAgain(), pause(reselect_timeout_ms).then(() => null)]),
    async finish(verdict) {
      finished = true;
      try {
        if (verdict?.ok === false) return await NfcManager.invalidateSessionWithErrorIOS(verdict.message);
        if (verdict) await NfcManager.setAlertMessageIOS(verdict.message);
        await NfcManager.cancelTechnologyRequest();
      } catch {
        // The sheet has closed already.
      }
    },
  };
}

/** iOS reads tags only under its own sheet, so there is nothing to hold between scans, and no switch to watch. */
export function iosRadio(state: StoreApi<ReaderState>): Radio {
  return {
    hold: () => () => {},
    open: (end) => openSheet(state, end),
    refresh: async () => state.setState((await NfcManager.isSupported()) ? "ready" : "missing"),
    openSettings: () => Linking.openSettings(),
  };
}
