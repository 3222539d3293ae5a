import { createStore } from "zustand/vanilla";

import { createClient } from "./api/client";
import type { Core, CoreOptions, Session, SyncState } from "./core-types";
import { openOutbox } from "./outbox/outbox";
import type { Ports } from "./ports";
import { EventCopies } from "./replica/event-copies";
import { createReplica } from "./replica/replica";
import { openAccount } from "./session/account";
import { openServerClock } from "./session/server-clock";
import { openSessionStore } from "./session/session-store";
import { openWorkplaces } from "./session/workplaces";
import { StorageUnwritable } from "./storage/errors";
import { openStoredValue } from "./storage/stored-value";
import { Pusher } from "./sync/pusher";
import { createSync } from "./sync/sync";

/** Needs no network. Rejects if the phone's storage can't be read, and can then be called again. */
export async function openCore(ports: Ports, options: CoreOptions): Promise<Core> {
  const device_id = await openDeviceId(ports);
  const outbox = await openOutbox(ports.storage, options);
  const store = await openSessionStore(ports.storage, options);
  const serverClock = await openServerClock(ports);

  const state = createStore<SyncState>(() => ({ online: false, running: false, problem: null }));
  const client = createClient(ports, (server_url, online) => {
    const ours = server_url === store.state.getState().server_url;
    if (ours && online !== state.getState().online) state.setState({ online });
  });

  const { secrets, clock } = ports;
  const copies = new EventCopies(ports);
  const account = await openAccount({ ...options, secrets, client, store, serverClock, copies });
  const workplaces = await openWorkplaces({ account, store, serverClock, copies });
  const replica = createReplica(store.state, copies, outbox);
  const pusher = new Pusher({ client, uploads: outbox.uploads, account, store, clock, device_id });
  const sync = createSync({ ports, state, outbox, pusher, account, store, workplaces, replica });

  const session: Session = {
    ...account,
    ...workplaces,
    state: store.state,
    async signOut(how) {
      // Signing out everywhere revokes the upload token too, so what is pending goes first.
      if (how?.everywhere) await sync.now();
      await account.signOut(how);
    },
  };
  return { ports, device_id, now: serverClock.now, api: account.api, session, replica, outbox, sync };
}

/** Not among the secrets, which on iOS outlive a reinstall: the id must go when the outbox's counter does. */
async function openDeviceId({ storage, random }: Ports): Promise<string> {
  const stored = await openStoredValue<string>(storage, "tapline.device");
  const device_id = stored.found ?? random.uuid();
  if (!(await stored.save(device_id))) throw new StorageUnwritable(null);
  return device_id;
}
