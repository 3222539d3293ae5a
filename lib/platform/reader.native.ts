import { TurboModuleRegistry } from "react-native";

import type { TagReader } from "../tags/reader";
import { absentReader } from "./absent-reader";

export function openReader(): TagReader {
  if (!TurboModuleRegistry.get("NfcManager")) return absentReader("missing");
  // Loaded late, because importing the library is fatal where its native module is absent, as in Expo Go.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { phoneReader } = require("./nfc/phone-reader") as typeof import("./nfc/phone-reader");
  return phoneReader();
}
