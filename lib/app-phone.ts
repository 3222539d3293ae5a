import type { Api } from "./api/api";
import { createClient } from "./api/client";
import { openCore, type CoreOptions } from "./core";
import { assemblePhone, type Phone } from "./phone";
import type { Network, Ports } from "./ports";
import { startPractice } from "./practice/starter-event";
import { createTray, type Tray } from "./practice/tray";
import type { TagReader } from "./tags/reader";

/** The phone as the app runs it: with practice events and their on-screen wristbands. */
export interface AppPhone extends Phone {
  tray: Tray;
  startPractice(): Promise<void>;
}

interface Hardware {
  ports: Ports;
  reader: TagReader;
  options: CoreOptions;
}

export async function openPhone({ ports, reader, options }: Hardware): Promise<AppPhone> {
  // Wristbands stand for physical things, so their requests go around the "no signal" switch.
  const client = createClient(ports, () => undefined);
  const wristbandApi: Api = (name, request) => {
    const { server_url } = core.session.state.getState();
    return client({ server_url, token: core.session.authorization()?.replace("Bearer ", "") }, name, request);
  };
  const tray = createTray({ ports, api: wristbandApi });
  const core = await openCore({ ...ports, network: switchable(ports.network, tray) }, options);

  const practiceEventId = (): string | null => {
    const event = core.session.state.getState().workplace?.event;
    return event?.practice ? event.id : null;
  };
  let tray_event_id: string | null = null;
  function followWorkplace(): void {
    const event_id = practiceEventId();
    if (event_id === tray_event_id) return;
    tray_event_id = event_id;
    if (event_id) void tray.open(event_id);
    else tray.setSwitch("no_signal", false);
  }
  followWorkplace();
  core.session.state.subscribe(followWorkplace);
  core.sync.state.subscribe(({ online }, before) => {
    if (online && !before.online && tray_event_id) void tray.refresh();
  });

  const phone = await assemblePhone(core, () => (practiceEventId() ? tray.reader : reader));
  return { ...phone, tray, startPractice: () => startPractice(phone, tray) };
}

/** The real network, cut while the tray's "no signal" switch is on. */
function switchable(network: Network, tray: Tray): Network {
  return {
    adapter: (request) =>
      tray.state.getState().no_signal ? Promise.reject(new Error("No signal")) : network.adapter(request),
    onChange(listener) {
      const stops = [
        network.onChange(listener),
        tray.state.subscribe(({ no_signal }, before) => no_signal !== before.no_signal && listener()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
