import equal from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreOptions, SessionState } from "../core-types";
import type { KeyValueStorage } from "../ports";
import { openStoredValue } from "../storage/stored-value";
import { isAllowed } from "./server-address";

/** Where a user last signed in, so that the phone can say whose sign-in their records wait for. */
export interface KnownUser {
  email: string;
  server_url: string;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  known_users: Map<string, KnownUser>;
  /**
   * Changes the state at once, and resolves when it is stored or can't be: a full phone must still be able
   * to sign in and upload. Fields whose content is the same keep their identity.
   */
  change(changes: Partial<SessionState>): Promise<void>;
}

type Stored = SessionState & { known_users: [string, KnownUser][] };

const known_users_max = 500;

export const signedOut = { user: null, events: null, workplace: null } as const;

export async function openSessionStore(
  storage: KeyValueStorage,
  options: CoreOptions,
): Promise<SessionStore> {
  const stored = await openStoredValue<Stored>(storage, "tapline.session");
  const fresh: SessionState = { ...signedOut, server_url: options.default_server_url, notice: null };
  const { known_users: users, ...found } = stored.found ?? { ...fresh, known_users: [] };
  const state = createStore(() => (isAllowed(found.server_url, options.require_https) ? found : fresh));
  const known_users = new Map(users);

  return {
    state,
    known_users,
    async change(changes) {
      const before = state.getState();
      const changed = Object.entries(changes).filter(
        ([field, value]) => !equal(value, before[field as keyof SessionState]),
      );
      if (changed.length > 0) state.setState(Object.fromEntries(changed));
      await stored.save({ ...state.getState(), known_users: [...known_users].slice(-known_users_max) });
    },
  };
}
