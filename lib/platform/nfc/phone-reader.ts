import { AppState, Platform } from "react-native";
import { createStore } from "zustand/vanilla";

import type { ReaderState, ScanEnd, TagReader } from "../../tags/reader";
import { androidRadio } from "./android-radio";
import { iosRadio } from "./ios-radio";
import { type PhoneScan, startScan } from "./scan";

export function phoneReader(): TagReader {
  // Hopeful until the phone has answered, so that "Turn on NFC" doesn't flash at every start.
  const state = createStore<ReaderState>(() => "ready");
  const radio = Platform.OS === "ios" ? iosRadio(state) : androidRadio(state);
  let owner: PhoneScan | null = null;
  let freed: Promise<unknown> = Promise.resolve();
  let refreshed = refresh();

  function refresh(): Promise<void> {
    // Android refuses while it has no activity. The activity's arrival brings another refresh.
    return radio.refresh().catch(() => {});
  }

  async function turn(): Promise<ScanEnd | null> {
    await freed;
    await refreshed;
    if (AppState.currentState === "background") return "background";
    return state.getState() === "ready" ? null : "unavailable";
  }

  state.subscribe((reader_state) => {
    if (reader_state !== "ready") void owner?.end("unavailable");
  });
  AppState.addEventListener("change", (app_state) => {
    // Not "inactive", which is what the iOS sheet itself makes the app.
    if (app_state === "background") void owner?.end("background");
    if (app_state === "active") refreshed = refresh();
  });

  return {
    state,
    hold: radio.hold,
    openSettings: radio.openSettings,
    scan() {
      freed = Promise.all([freed, owner?.end("cancelled")]).then(() => {});
      owner = startScan(radio, turn);
      return owner;
    },
  };
}
