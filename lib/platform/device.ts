import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAdapter } from "axios";
import { getRandomValues } from "expo-crypto";
import { v4 as uuidFrom } from "uuid";

import type { CoreOptions } from "../core";
import type { Ports, Randomness } from "../ports";
import type { TagReader } from "../tags/reader";
import { claimStorage } from "./claim-storage";
import { clock } from "./clock";
import { watchNetwork } from "./network-hints";
import { coreOptions } from "./options";
import { openReader } from "./reader";
import { secrets } from "./secrets";

export interface Device {
  ports: Ports;
  reader: TagReader;
  options: CoreOptions;
  /** Names the only host that is probed for signs of a network. None is until then, nor for an empty address. */
  watchServer(server_url: string): void;
  /** Await this before touching storage. In a browser it waits until no other tab has the app open. */
  claimStorage(): Promise<void>;
}

const random: Randomness = {
  // Not `randomUUID`, which browsers withhold from a page on plain HTTP.
  uuid: () => uuidFrom({ random: getRandomValues(new Uint8Array(16)) }),
  fraction: Math.random,
};

/** Call it once: the NFC and network libraries each have room for one owner. */
export function openDevice(): Device {
  const { onChange, watchServer } = watchNetwork();
  const network = { adapter: getAdapter(["xhr", "fetch"]), onChange };
  return {
    ports: { storage: AsyncStorage, secrets, clock, random, network },
    reader: openReader(),
    options: coreOptions(),
    watchServer,
    claimStorage,
  };
}
