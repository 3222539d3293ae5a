import equal from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import { limits } from "@/shared/limits";
import { type Wristband, wristband } from "@/shared/schemas/practice";

import type { Api } from "../api/api";
import { createEmulatedReader } from "../emulator/emulated-reader";
import { EmulatedTag } from "../emulator/emulated-tag";
import type { Ports, Unsubscribe } from "../ports";
import type { Scan, Tag, TagReader } from "../tags/reader";
import { createWristbandCache } from "./wristband-cache";
import { wristbandTap } from "./wristband-tap";

export type TraySwitch = "no_signal" | "nfc_off" | "pull_early";

export interface TrayState extends Record<TraySwitch, boolean> {
  /** The open event's first, then those of the user's other practice events, each by label. */
  wristbands: readonly Pick<Wristband, "uid" | "label" | "event_id">[];
  /** A scan is waiting for a wristband. */
  listening: boolean;
}

/** A practice event's on-screen wristbands. They stand for physical things, so every phone sees the same ones. */
export interface Tray {
  reader: TagReader;
  state: StoreApi<TrayState>;
  /** Shows an event's wristbands, with every switch off if it is another event than before. */
  open(event_id: string): Promise<void>;
  /** Exchanges wristbands with the server if it answers. Never rejects. */
  refresh(): Promise<void>;
  /** Makes a blank wristband and gives its UID. */
  add(label: string): Promise<string>;
  /** Resolves once the wristband is held to the reader. If no scan listens within a second, nothing comes of it. */
  tap(uid: string): Promise<void>;
  setSwitch(name: TraySwitch, on: boolean): void;
}

const server_wait_ms = 1000;
const hover_ms = 1000;
const switchesOff = { no_signal: false, nfc_off: false, pull_early: false };

export function createTray({ ports, api }: { ports: Ports; api: Api }): Tray {
  const state = createStore<TrayState>(() => ({ wristbands: [], listening: false, ...switchesOff }));
  const cache = createWristbandCache(ports.storage);
  const field = createEmulatedReader();
  const random = (): number => ports.random.fraction();
  let open_event_id: string | null = null;
  let listed_uids = new Set<string>();
  let withdrawLastTap: Unsubscribe | undefined;

  field.listening.subscribe((listening) => state.setState({ listening }));
  field.state.subscribe((reader_state) => state.setState({ nfc_off: reader_state === "off" }));

  function openEventId(): string {
    if (!open_event_id) throw new Error("Open a practice event first");
    return open_event_id;
  }

  function find(uid: string): Wristband {
    const band = cache.get(uid);
    if (!band) throw new Error("That wristband is not in the tray");
    return band;
  }

  function show(): void {
    const isOwn = ({ event_id }: { event_id: string }): number => Number(event_id === open_event_id);
    const wristbands = cache
      .all()
      .filter((band) => isOwn(band) || listed_uids.has(band.uid))
      .map(({ uid, label, event_id }) => ({ uid, label, event_id }))
      .sort((a, b) => isOwn(b) - isOwn(a) || a.label.localeCompare(b.label, "en", { numeric: true }));
    if (!equal(wristbands, state.getState().wristbands)) state.setState({ wristbands });
  }

  async function download(): Promise<void> {
    const event_id = openEventId();
    const { wristbands } = await api("listWristbands", { event_id });
    await Promise.all(wristbands.map(cache.adopt));
    if (event_id === open_event_id) listed_uids = new Set(wristbands.map(({ uid }) => uid));
    show();
  }

  /** What fails stays waiting for the next try. */
  async function upload(): Promise<void> {
    const waiting = cache.all().filter(({ uploaded }) => !uploaded);
    await Promise.allSettled(
      waiting.map(async (band) => cache.adopt(await api("saveWristband", wristband.parse(band)))),
    );
  }

  async function refresh(): Promise<void> {
    await Promise.allSettled([upload(), download()]);
  }

  /** Waits for the server only briefly; the request itself carries on. */
  function briefly(request: Promise<void>): Promise<void> {
    return new Promise((resolve) => {
      const cancel = ports.clock.after(server_wait_ms, resolve);
      void Promise.allSettled([request]).then(() => {
        cancel();
        resolve();
      });
    });
  }

  function pullsAway(): boolean {
    const { pull_early } = state.getState();
    if (pull_early) state.setState({ pull_early: false });
    return pull_early;
  }

  function startTap(uid: string): Tag {
    const band = find(uid);
    const event_id = openEventId();
    async function keep(image: string): Promise<void> {
      await cache.change({ uid, label: band.label, event_id, image });
      show();
    }
    return wristbandTap(EmulatedTag.load(band.image, random), { keep, pullsAway });
  }

  /** The image is taken at the first command, since an earlier tap of the same wristband may still be writing. */
  function approach({ uid }: Wristband): Tag {
    let tap: Tag | undefined;
    const started = (): Tag => (tap ??= startTap(uid));
    return {
      uid,
      transceive: async (command) => started().transceive(command),
      reselect: async () => started().reselect(),
    };
  }

  /** A tap is over when its scan listens again or closes, and that is when other phones get to see it. */
  function scan(): Scan {
    const inner = field.scan();
    return {
      next(prompt) {
        void upload();
        return inner.next(prompt);
      },
      close(verdict) {
        void upload();
        return inner.close(verdict);
      },
    };
  }

  function setSwitch(name: TraySwitch, on: boolean): void {
    if (name === "nfc_off") field.state.setState(on ? "off" : "ready");
    else state.setState({ [name]: on });
  }

  return {
    reader: { state: field.state, hold: field.hold, openSettings: field.openSettings, scan },
    state,
    refresh,
    setSwitch,
    async open(event_id: string): Promise<void> {
      if (event_id !== open_event_id) {
        open_event_id = event_id;
        listed_uids = new Set();
        field.state.setState("ready");
        state.setState(switchesOff);
      }
      await cache.load();
      show();
      await briefly(refresh());
    },
    async add(label: string): Promise<string> {
      const event_id = openEventId();
      if (cache.all().filter((band) => band.event_id === event_id).length >= limits.wristbands_per_event)
        throw new Error(`The tray is full: it holds ${limits.wristbands_per_event} wristbands`);
      const uid = `04${ports.random.uuid().slice(-12)}`.toUpperCase();
      const image = EmulatedTag.blank({ uid, random }).save();
      await cache.change({ uid, event_id, label: wristband.shape.label.parse(label), image });
      show();
      await briefly(upload());
      return uid;
    },
    async tap(uid: string): Promise<void> {
      await briefly(download());
      withdrawLastTap?.();
      withdrawLastTap = field.present(approach(find(uid)));
      ports.clock.after(hover_ms, withdrawLastTap);
    },
  };
}
