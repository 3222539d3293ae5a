import { createStore, type StoreApi } from "zustand/vanilla";

import type { Api } from "./api/api";
import { createClient } from "./api/client";
import { openOutbox, type Outbox, type OutboxOptions } from "./outbox/outbox";
import type { Ports } from "./ports";
import { EventCopies } from "./replica/event-copies";
import { createReplica, type Replica } from "./replica/replica";
import { openAccount, type Account } from "./session/account";
import { openServerClock } from "./session/server-clock";
import { openSessionStore, type SessionOptions, type SessionState } from "./session/session-store";
import { openWorkplaces, type Workplaces } from "./session/workplaces";
import { StorageUnwritable } from "./storage/errors";
import { openStoredValue } from "./storage/stored-value";
import { Pusher } from "./sync/pusher";
import { createSync, type Sync, type SyncState } from "./sync/sync";

interface Session extends Omit<Account, "api" | "uploadDestination">, Omit<Workplaces, "pull"> {
  state: StoreApi<SessionState>;
}

/** Everything on the phone that has nothing to do with tags. */
export interface Core {
  ports: Ports;
  device_id: string;
  /** ISO 8601: the phone's clock corrected by its last known offset from the server's. */
  now(): string;
  /** Calls as the signed-in user. A 401 signs them out, and each outcome updates `sync.state.online`. */
  api: Api;
  session: Session;
  replica: Replica;
  outbox: Outbox;
  sync: Sync;
}

export type CoreOptions = SessionOptions & OutboxOptions;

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
