import { once } from "node:events";
import type { Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";

import type { Logger } from "pino";

import { loadSecret } from "./auth/secret";
import { createTokens } from "./auth/tokens";
import { createLog } from "./config/log";
import { openStore, type Storage, type Store } from "./db/store";
import { handlers } from "./handlers";
import { type AppOptions, createApp } from "./http/app";
import type { Mailer } from "./mail/mailer";

export interface ServerOptions extends AppOptions {
  storage: Storage;
  mailer: Mailer;
  host?: string;
  /** A free one, unless set. */
  port?: number;
  clock?: () => Date;
  log?: Logger;
}

export interface RunningServer extends Store {
  url: string;
}

const drain_timeout_ms = 10_000;

/** Lets the requests under way finish, but waits for no phone's idle connection. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), drain_timeout_ms);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {
    mailer,
    host = "127.0.0.1",
    port = 0,
    clock = () => new Date(),
    log = createLog("error"),
  } = options;
  const store = await openStore(options.storage, log);
  try {
    const secret = await loadSecret(store.db);
    const tokens = await createTokens(secret, clock);
    const server = createApp(handlers, { db: store.db, clock, secret, tokens, mailer, log }, options).listen(
      port,
      host,
    );
    // Longer than the gap between a till's syncs, so that it keeps its connection.
    server.keepAliveTimeout = 65_000;
    await once(server, "listening");
    return {
      ...store,
      url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
      async close() {
        await drain(server);
        await store.close();
      },
    };
  } catch (error) {
    await store.close();
    throw error;
  }
}
