import type { Api } from "@/lib/api/api";
import { migratedSnapshot } from "@/tests/support/empty-database";
import { callerAt } from "@/tests/support/http";
import { signIn, startTestServer, type TestServer } from "@/tests/support/server";

export const opening_ms = Date.parse("2027-07-02T14:00:00Z");

/** The true time, and the real server on loopback. */
export class Site {
  now_ms = opening_ms;
  server!: TestServer;
  /** While it is set, no phone gets through. */
  down = false;

  static async open(): Promise<Site> {
    const site = new Site();
    await site.startFrom(await migratedSnapshot());
    return site;
  }

  backUp(): Promise<Blob> {
    return this.server.snapshot!();
  }

  /** A new server, with nothing of the old one but this copy of its database. */
  async restartFrom(snapshot: Blob): Promise<void> {
    await this.server.close();
    await this.startFrom(snapshot);
  }

  /** Someone at a laptop beside the server, whose requests meet no faults. */
  async signInAtLaptop(email: string): Promise<{ user_id: string; call: Api }> {
    const { user, token } = await signIn(this.server, email);
    return {
      user_id: user.id,
      call: (name, request) => callerAt(this.server.url, token).call(name, request),
    };
  }

  private async startFrom(snapshot: Blob): Promise<void> {
    const clock = (): Date => new Date(this.now_ms);
    this.server = await startTestServer({ storage: { kind: "memory", snapshot }, clock });
  }
}
