import { beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { keychain as mockKeychain, resetPhone } from "./phone";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ getRandomValues: jest.requireActual("node:crypto").randomFillSync }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    mockKeychain.set(key, { value, ...options });
  },
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  resetPhone();
  await AsyncStorage.clear();
});
