import equal from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { User } from "@/shared/schemas/auth";
import type { Event, EventWithMemberships, Role } from "@/shared/schemas/events";

import type { KeyValueStorage } from "../ports";
import { openStoredValue } from "../storage/stored-value";
import { isAllowed } from "./server-address";

/** The event and role that the user chose on the Event picker. */
export interface Workplace {
  event: Event;
  role: Role;
  /** Null for an admin. */
  stall: { id: string; name: string } | null;
}

export interface SessionState {
  server_url: string;
  user: User | null;
  /** As last fetched, so that the Event picker works offline. Null until the first fetch. */
  events: EventWithMemberships[] | null;
  /** Kept up to date by each pull. Its identity changes only when its content does. */
  workplace: Workplace | null;
  /** Why the user was signed out, or taken out of their stall. */
  notice: string | null;
}

export interface SessionOptions {
  /** The page's own origin in a browser; empty on a phone until the user sets it. */
  default_server_url: string;
  /** Release builds on phones refuse `http:`, since the card key travels to the phone. */
  require_https: boolean;
}

/** Where a user last signed in, so that the phone can say whose sign-in their records wait for. */
interface KnownUser {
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
  options: SessionOptions,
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
