import { expect, test } from "@jest/globals";
import { NativeModules } from "react-native";

import { openDevice } from "@/lib/platform/device";

test("a build without the NFC module starts, and says that NFC is missing", async () => {
  NativeModules.NfcManager = undefined;
  const { reader } = openDevice();
  expect(reader.state.getState()).toBe("missing");
  expect(await reader.scan().next("Tap card")).toBe("unavailable");
});
