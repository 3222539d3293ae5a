import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import * as Haptics from "expo-haptics";

import { openDevice } from "@/lib/platform/device";
import { vibrate } from "@/lib/platform/feedback";
import { id } from "@/shared/schemas/fields";

import { keychain, setAppState, setConnected } from "./support/phone";

describe("the network", () => {
  let probed;
  let server_up;

  beforeEach(() => {
    jest.useFakeTimers();
    probed = new Set();
    server_up = true;
    global.fetch = async (url) => {
      probed.add(url);
      return { ok: server_up };
    };
  });
  afterEach(() => void jest.useRealTimers());

  async function listeningDevice() {
    const device = openDevice();
    const hint = jest.fn();
    const stop = device.ports.network.onChange(hint);
    device.watchServer("https://fair.example.org");
    await jest.advanceTimersByTimeAsync(0);
    hint.mockClear();
    return { hint, stop };
  }

  test("no host is probed until the server is known, and then only that one", async () => {
    const device = openDevice();
    await jest.advanceTimersByTimeAsync(120_000);
    expect([...probed]).toEqual([]);

    device.watchServer("https://old.example.org");
    device.watchServer("https://fair.example.org");
    await jest.advanceTimersByTimeAsync(120_000);
    expect([...probed]).toEqual(["https://fair.example.org/health"]);
  });

  test("signal coming back is a hint to sync, also after the server's address was set", async () => {
    const { hint } = await listeningDevice();
    setConnected(false);
    hint.mockClear();
    setConnected(true);
    expect(hint).toHaveBeenCalled();
  });

  test("so is the server coming back on an unchanged network", async () => {
    server_up = false;
    const { hint } = await listeningDevice();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(hint).not.toHaveBeenCalled();
    server_up = true;
    await jest.advanceTimersByTimeAsync(5_000);
    expect(hint).toHaveBeenCalled();
  });

  test("so is coming to the foreground, until the listener leaves", async () => {
    const { hint, stop } = await listeningDevice();
    setAppState("background");
    setAppState("active");
    stop();
    setConnected(false);
    expect(hint).toHaveBeenCalledTimes(1);
  });
});

test("ids are UUIDs that the server accepts, and don't repeat", () => {
  const { random } = openDevice().ports;
  expect(new Set(Array.from({ length: 100 }, () => id.parse(random.uuid()))).size).toBe(100);
});

test("a secret goes to this device's keychain, not to plain storage", async () => {
  const { ports, claimStorage } = openDevice();
  await claimStorage();
  await ports.secrets.setItem("card-key", "00ff");
  expect(keychain.get("card-key")).toEqual({ value: "00ff", keychainAccessible: "this device only" });
  expect(await ports.storage.getAllKeys()).toEqual([]);
  await ports.secrets.removeItem("card-key");
  expect(await ports.secrets.getItem("card-key")).toBeNull();
});

test("a release build insists on HTTPS, and a development build doesn't", () => {
  expect(openDevice().options).toMatchObject({ default_server_url: "", require_https: false });
  const build = jest.replaceProperty(global, "__DEV__", false);
  expect(openDevice().options.require_https).toBe(true);
  build.restore();
});

test("each verdict has its own vibration, and a phone that can't vibrate carries on", async () => {
  Haptics.notificationAsync.mockRejectedValueOnce(new Error("No vibrator"));
  vibrate("success");
  vibrate("error");
  vibrate("touch");
  expect(Haptics.notificationAsync.mock.calls).toEqual([["success"], ["error"]]);
  expect(Haptics.impactAsync.mock.calls).toEqual([["light"]]);
});
