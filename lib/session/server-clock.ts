import type { Ports } from "../ports";
import { openStoredValue } from "../storage/stored-value";

/** Smaller corrections are not worth a storage write. */
const stored_precision_ms = 1000;

export interface ServerClock {
  /** ISO 8601: the phone's clock corrected by its last known offset from the server's. */
  now(): string;
  /** Makes a request, and learns the offset from the time in its reply. */
  learnFrom<Reply extends { server_time: string }>(request: () => Promise<Reply>): Promise<Reply>;
}

export async function openServerClock({ storage, clock }: Ports): Promise<ServerClock> {
  const stored = await openStoredValue<number>(storage, "tapline.clock-offset");
  let stored_ms = stored.found ?? 0;
  let offset_ms = stored_ms;

  return {
    now: () => new Date(clock.now_ms() + offset_ms).toISOString(),
    async learnFrom(request) {
      const sent_ms = clock.now_ms();
      const reply = await request();
      const most_ms = Date.parse(reply.server_time) - sent_ms;
      const least_ms = Date.parse(reply.server_time) - clock.now_ms();
      // The server read its clock at some point in between, so a slow reply can't spoil a good offset.
      if (offset_ms < least_ms || offset_ms > most_ms) offset_ms = Math.round((least_ms + most_ms) / 2);
      if (Math.abs(offset_ms - stored_ms) > stored_precision_ms && (await stored.save(offset_ms))) {
        stored_ms = offset_ms;
      }
      return reply;
    },
  };
}
