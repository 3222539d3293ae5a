import type { StoreApi } from "zustand/vanilla";

import { isBusy, Unreachable } from "../api/errors";
import { messageOf } from "../message-of";
import type { Outbox } from "../outbox/outbox";
import type { Ports, Unsubscribe } from "../ports";
import type { LiveReplica } from "../replica/replica";
import type { Account } from "../session/account";
import type { SessionStore } from "../session/session-store";
import type { Workplaces } from "../session/workplaces";
import type { Ending } from "./back-off";
import type { Pusher } from "./pusher";
import { Scheduler } from "./scheduler";

export interface SyncState {
  /** Our server answered the last request. */
  online: boolean;
  running: boolean;
  /** Why the last sync left entries pending, in words for the Sync queue screen. */
  problem: string | null;
}

export interface Sync {
  state: StoreApi<SyncState>;
  /** Resolves when a sync that began after this call has ended, well or not. Never rejects. */
  now(): Promise<void>;
  /** "Retry now": failed entries become pending again, and a sync runs. */
  retry(): Promise<void>;
  /** Starts syncing by itself: after each entry, on a network change and every 30 s. */
  start(): Unsubscribe;
}

interface Parts {
  ports: Ports;
  state: StoreApi<SyncState>;
  outbox: Outbox;
  pusher: Pusher;
  account: Account;
  store: SessionStore;
  workplaces: Workplaces;
  replica: LiveReplica;
}

const lost_records_problem =
  "The server was restored from a backup that is older than the records this phone keeps. Tell your organiser.";

export function createSync({
  ports,
  state,
  outbox,
  pusher,
  account,
  store,
  workplaces,
  replica,
}: Parts): Sync {
  const scheduler = new Scheduler(ports, syncOnce);

  /** With nothing to pull, the phone still has to know whether it is online. */
  async function pull(): Promise<boolean> {
    if (store.state.getState().workplace) return workplaces.pull();
    await account.api("health", {});
    return false;
  }

  async function exchange(): Promise<unknown[]> {
    let doubted = false;
    for (;;) {
      const { unfinished, failures } = await pusher.push();
      const pulled_whole = await pull().catch((failure: unknown) => void failures.push(failure));
      // A whole pull follows a restore, which may have hit the streams of users who have signed out too.
      if (pulled_whole && !doubted && failures.length === 0) {
        doubted = true;
        pusher.doubtAll();
      } else if (!unfinished) return failures;
    }
  }

  async function syncOnce(): Promise<Ending> {
    let failures: unknown[];
    try {
      state.setState({ running: true });
      await Promise.all([outbox.uploads.catchUp(), replica.checkAge(), store.change({})]);
      failures = await exchange();
    } catch (failure) {
      failures = [failure];
    }
    const problems = new Set(outbox.state.getState().pending > 0 ? failures.map(describe) : []);
    if (outbox.uploads.streams.all().some(({ lost }) => lost)) problems.add(lost_records_problem);
    state.setState({ running: false, problem: [...problems].join("\n") || null });
    if (failures.some(isBusy)) return "busy";
    return failures.some((failure) => failure instanceof Unreachable) ? "unreachable" : "settled";
  }

  return {
    state,
    now: () => scheduler.now(),
    async retry() {
      pusher.doubtAll();
      await outbox.uploads.retryFailed();
      await scheduler.now();
    },
    start() {
      const soon = (): void => scheduler.soon();
      const stops = [
        outbox.onEntry(soon),
        ports.network.onChange(soon),
        store.state.subscribe((now, before) => {
          // The admins' list of tills must have a phone from the moment it can sell.
          const entered = now.workplace !== null && now.workplace !== before.workplace;
          if (entered || now.user !== before.user || now.server_url !== before.server_url) soon();
        }),
        scheduler.start(),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

function describe(failure: unknown): string {
  if (failure instanceof Unreachable) return unreachableProblems[failure.why];
  const message = messageOf(failure);
  return isBusy(failure) ? `The server can't take records just now: ${message}` : message;
}

const unreachableProblems: Record<Unreachable["why"], string> = {
  network: "The server can't be reached. Records are safe on this phone, and are sent when it can.",
  timeout: "The server is slow to answer. Records are safe on this phone, and are sent in smaller batches.",
  not_our_server: "Something other than the Tapline server answered. This Wi-Fi may need a sign-in.",
};
