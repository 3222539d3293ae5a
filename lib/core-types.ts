import type { StoreApi } from "zustand/vanilla";

import type { EventKey } from "@/shared/card-format";
import type { User } from "@/shared/schemas/auth";
import type { BlockReason, CardAccount } from "@/shared/schemas/cards";
import type { Event, EventWithMemberships, Role } from "@/shared/schemas/events";
import type { MenuItem } from "@/shared/schemas/stall-work";

import type { Api } from "./api/api";
import type { Outbox } from "./outbox/outbox";
import type { Ports, Unsubscribe } from "./ports";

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

export interface Session {
  state: StoreApi<SessionState>;
  /** Takes an address as people type it, checks that a Tapline server answers there, and keeps it. */
  setServer(address: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** The outbox and the upload-only token stay. Works offline, except `everywhere`, which revokes that token too. */
  signOut(options?: { everywhere: boolean }): Promise<void>;
  refreshEvents(): Promise<void>;
  /** Pulls first. Offline it succeeds only if this phone already has the event's key. */
  enter(event_id: string, role: Role, stall_id: string | null): Promise<void>;
  leave(): Promise<void>;
  /** For a download that goes around `Api`. */
  authorization(): string | null;
}

export interface ReplicaState {
  /** The workplace's stall's items in order: the server's with this phone's edits on top, deleted ones left out. */
  menu: readonly MenuItem[];
  /** The block list was last pulled more than 12 hours ago. */
  block_list_stale: boolean;
}

/** What the phone knows of the workplace's event. Fields and items keep their identity unless they change. */
export interface Replica {
  state: StoreApi<ReplicaState>;
  /** Throws when there is no workplace. */
  key(): EventKey;
  blockReason(card_uid: string): BlockReason | null;
  /** Applies the server's word on one card at once, ahead of the next pull. */
  learn(card: CardAccount): void;
}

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

export interface CoreOptions {
  /** The page's own origin in a browser; empty on a phone until the user sets it. */
  default_server_url: string;
  /** Release builds on phones refuse `http:`, since the card key travels to the phone. */
  require_https: boolean;
  /** How much storage acknowledged entries may keep. */
  acknowledged_budget_bytes: number;
}
