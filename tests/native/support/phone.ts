import { AppState, DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { AndroidNfc } from "./android-nfc";
import { IosNfc } from "./ios-nfc";

/** The phone under the app. setup.ts makes it new before each test. */

/** Its antenna, behind the real JavaScript of react-native-nfc-manager. */
export let nfc;
export const keychain = new Map();

const app_state_listeners = new Set();
let connected = true;

export function setAppState(app_state) {
  if (app_state === AppState.currentState) return;
  AppState.currentState = app_state;
  app_state_listeners.forEach((listener) => listener(app_state));
}

/** What the system reports. Whether a server answers is up to the test. */
export function setConnected(is_connected) {
  connected = is_connected;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", networkState());
}

function coverApp(covered) {
  if (AppState.currentState !== "background") setAppState(covered ? "inactive" : "active");
}

function networkState() {
  return { type: connected ? "wifi" : "none", isConnected: connected, details: {} };
}

export function resetPhone() {
  nfc = Platform.OS === "ios" ? new IosNfc(coverApp) : new AndroidNfc();
  keychain.clear();
  app_state_listeners.clear();
  AppState.currentState = "active";
  connected = true;
}

AppState.addEventListener = (type, listener) => {
  if (type === "change") app_state_listeners.add(listener);
  return { remove: () => app_state_listeners.delete(listener) };
};

const emitter = { addListener() {}, removeListeners() {} };

Object.defineProperty(NativeModules, "RNCNetInfo", {
  value: { ...emitter, configure() {}, getCurrentState: async () => networkState() },
});

/** The library keeps the module that it first saw, so this one passes each call on to the current antenna. */
NativeModules.NfcManager = new Proxy(emitter, {
  get: (own, name) => own[name] ?? (nfc?.native[name] && ((...args) => nfc.call(name, args))),
});
