import type { Api } from "@/lib/api/api";
import { callerAt } from "@/scripts/rig/http";
import { signIn, startTestServer, type TestServer } from "@/scripts/rig/server";
import type { Storage } from "@/server/db/store";

import type { Databases } from "./databases";

export const opening_ms = Date.parse("2027-07-02T14:00:00Z");

/** The true time, and the real server on loopback. */
export class Site {
  now_ms = opening_ms;
  server!: TestServer;
  /** While it is set, no phone gets through. */
  down = false;
  private storage!: Storage;

  constructor(private readonly databases: Databases) {}

  async open(): Promise<void> {
    await this.startOn(await this.databases.empty());
  }

  /** Gives a backup, taken while the server was stopped. */
  async restart(): Promise<Storage> {
    const { left, copy } = await this.databases.stop(this.server, this.storage);
    await this.startOn(left);
    return copy;
  }

  async restore(backup: Storage): Promise<void> {
    await this.server.close();
    await this.startOn(backup);
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.databases.clear();
  }

  /** Someone at a laptop beside the server, whose requests meet no faults. */
  async signInAtLaptop(email: string): Promise<{ user_id: string; call: Api }> {
    const { user, token } = await signIn(this.server, email);
    return {
      user_id: user.id,
      call: (name, request) => callerAt(this.server.url, token).call(name, request),
    };
  }

  private async startOn(storage: Storage): Promise<void> {
    this.storage = storage;
    this.server = await startTestServer({ storage, clock: () => new Date(this.now_ms) });
  }
}
