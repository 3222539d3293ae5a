import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { routes } from "@/shared/routes";

import type { Network } from "../ports";

interface NetworkHints extends Pick<Network, "onChange"> {
  watchServer(server_url: string): void;
}

/** Hints that a sync is worth a try: the network changed, our server came back, or the app was reopened. */
export function watchNetwork(): NetworkHints {
  const listeners = new Set<() => void>();
  let watched_url: string | null = null;

  function hint(): void {
    listeners.forEach((listener) => listener());
  }

  function watchServer(server_url: string): void {
    if (server_url === watched_url) return;
    watched_url = server_url;
    NetInfo.configure({
      reachabilityUrl: server_url + routes.health.path,
      reachabilityTest: async (response) => response.ok,
      reachabilityShouldRun: () => server_url !== "" && server_url === watched_url,
      // The system's own verdict is about the internet, which a site network may lack.
      useNativeReachability: false,
    });
    // Configuring drops every listener.
    NetInfo.addEventListener(hint);
  }

  // Left unconfigured, NetInfo probes a Google host.
  watchServer("");
  AppState.addEventListener("change", (app_state) => {
    if (app_state === "active") hint();
  });

  return {
    watchServer,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
