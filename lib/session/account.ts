import type { Api } from "../api/api";
import type { Client, Destination } from "../api/client";
import { isRefusal } from "../api/errors";
import type { SecretStorage } from "../ports";
import type { EventCopies } from "../replica/event-copies";
import { mustRead, succeeds } from "../storage/errors";
import { findServer } from "./server-address";
import type { ServerClock } from "./server-clock";
import { signedOut, type SessionStore } from "./session-store";
import { tokenKey } from "./token-key";

export interface Account {
  /** Takes an address as people type it, checks that a Tapline server answers there, and keeps it. */
  setServer(address: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** The outbox and the upload-only token stay. Works offline, except `everywhere`, which revokes that token too. */
  signOut(how?: { everywhere: boolean }): Promise<void>;
  /** For a download that goes around `Api`. */
  authorization(): string | null;
  api: Api;
  /** Null unless that user has signed in on this phone at the present address. */
  uploadDestination(user_id: string): Promise<Destination | null>;
}

interface Parts {
  secrets: SecretStorage;
  client: Client;
  store: SessionStore;
  serverClock: ServerClock;
  copies: EventCopies;
  require_https: boolean;
}

/** Who is signed in, and where. */
export async function openAccount(parts: Parts): Promise<Account> {
  const { secrets, client, store, serverClock, copies } = parts;
  const state = store.state.getState;
  let token: string | undefined;

  function signInKey(): string | null {
    const { server_url, user } = state();
    return user && tokenKey("sign-in", server_url, user.id);
  }

  /** The card keys go too: they are for active members, and the next user may not be one. */
  async function endSignIn(notice: string | null): Promise<void> {
    const key = signInKey();
    token = undefined;
    await Promise.all([
      store.change({ ...signedOut, notice }),
      key && succeeds(secrets.removeItem(key)),
      copies.forget(() => true),
    ]);
  }

  const api: Api = async (name, request) => {
    const used = token;
    try {
      return await client({ server_url: state().server_url, token: used }, name, request);
    } catch (failure) {
      if (isRefusal(failure, 401) && used && used === token) await endSignIn(failure.message);
      throw failure;
    }
  };

  async function signOut({ everywhere }: { everywhere: boolean } = { everywhere: false }): Promise<void> {
    if (everywhere) await api("signOut", { everywhere });
    const destination = { server_url: state().server_url, token };
    await endSignIn(null);
    if (destination.token && !everywhere) await succeeds(client(destination, "signOut", {}));
  }

  const key = signInKey();
  if (key) {
    token = (await mustRead(secrets.getItem(key))) ?? undefined;
    if (!token) await endSignIn(null);
  }

  return {
    api,
    signOut,
    authorization: () => (token ? `Bearer ${token}` : null),
    async setServer(address) {
      const server_url = await findServer(client, address, parts.require_https);
      if (server_url === state().server_url) return;
      await Promise.all([signOut(), store.change({ server_url })]);
    },
    requestCode: (email) => client({ server_url: state().server_url }, "requestCode", { email }),
    async verifyCode(email, code) {
      const { server_url } = state();
      const reply = await serverClock.learnFrom(() => client({ server_url }, "verifyCode", { email, code }));
      const { user } = reply;
      await endSignIn(null);
      await secrets.setItem(tokenKey("upload", server_url, user.id), reply.upload_token);
      await secrets.setItem(tokenKey("sign-in", server_url, user.id), reply.token);
      token = reply.token;
      store.known_users.set(user.id, { email: user.email, server_url });
      await store.change({ server_url, user });
    },
    async uploadDestination(user_id) {
      const { server_url } = state();
      const upload_token = await mustRead(secrets.getItem(tokenKey("upload", server_url, user_id)));
      return upload_token ? { server_url, token: upload_token } : null;
    },
  };
}
