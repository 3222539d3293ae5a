import type { PushRequest } from "@/shared/schemas/sync";

import type { Client } from "../api/client";
import { isRefusal, Unreachable } from "../api/errors";
import type { Queued } from "../outbox/chunk";
import type { Stream } from "../outbox/streams";
import type { Uploads } from "../outbox/uploads";
import type { Clock } from "../ports";
import type { Account } from "../session/account";
import type { SessionStore } from "../session/session-store";
import { StreamSender } from "./stream-sender";

/** A long upload pauses this often for a pull, so that the block list doesn't wait for it. */
const turn_ms = 20_000;

/** How often a stream that is not in use asks whether the server still has it. */
const idle_heartbeat_ms = 10 * 60_000;

export interface PushOutcome {
  /** The turn ended with entries still to send. */
  unfinished: boolean;
  /** What stopped streams that have entries pending. */
  failures: unknown[];
}

interface Parts {
  client: Client;
  uploads: Uploads;
  account: Account;
  store: SessionStore;
  clock: Clock;
  device_id: string;
}

/** Takes each stream up in turn, under its own user's token. */
export class Pusher {
  private readonly heard_at_ms = new Map<Stream, number>();
  private readonly sender: StreamSender;

  constructor(private readonly parts: Parts) {
    const { client, uploads, clock, device_id } = parts;
    this.sender = new StreamSender(client, uploads, clock, device_id, (...args) => this.tillReport(...args));
  }

  /** Has every stream ask the server at the next push. */
  doubtAll(): void {
    this.heard_at_ms.clear();
  }

  async push(): Promise<PushOutcome> {
    const { uploads, clock } = this.parts;
    const current = this.currentStream();
    const others = uploads.streams.all().filter((stream) => stream !== current);
    const end_ms = clock.now_ms() + turn_ms;
    const outcome: PushOutcome = { unfinished: false, failures: [] };

    // The current one goes last, so that the admins' list of tills names whoever has the phone now.
    for (const stream of current ? [...others, current] : others) {
      if (stream !== current && !this.isDue(stream)) continue;
      try {
        await this.pushStream(stream, end_ms);
        outcome.unfinished ||= stream.pending.size > 0;
      } catch (failure) {
        if (failure instanceof Unreachable) return { unfinished: false, failures: [failure] };
        this.heard_at_ms.set(stream, clock.now_ms());
        if (stream.pending.size === 0) continue;
        outcome.failures.push(isRefusal(failure, 401) ? this.signInNeeded(stream) : failure);
      }
    }
    return outcome;
  }

  private async pushStream(stream: Stream, end_ms: number): Promise<void> {
    const { account, clock } = this.parts;
    const destination = await account.uploadDestination(stream.user_id);
    if (!destination) throw this.signInNeeded(stream);
    let restored = false;
    do {
      const sent = await this.sender.send(stream, destination);
      if (sent !== "answered") {
        if (restored) throw new Error("The server is not keeping what it is sent. Tell your organiser.");
        restored = true;
      }
      this.heard_at_ms.set(stream, clock.now_ms());
    } while (stream.pending.size > 0 && clock.now_ms() < end_ms);
  }

  private isDue(stream: Stream): boolean {
    const silent_ms = this.parts.clock.now_ms() - (this.heard_at_ms.get(stream) ?? -Infinity);
    return stream.pending.size > 0 || Math.abs(silent_ms) >= idle_heartbeat_ms;
  }

  private currentStream(): Stream | null {
    const { user, workplace } = this.parts.store.state.getState();
    return (
      user && workplace && this.parts.uploads.streams.of({ event_id: workplace.event.id, user_id: user.id })
    );
  }

  /** The server adds up a phone's streams. The one in use speaks for those that couldn't go before it. */
  private tillReport(stream: Stream, batch: readonly Queued[]): PushRequest["till"] {
    const { uploads, store } = this.parts;
    const in_use = stream === this.currentStream();
    const counted = in_use
      ? uploads.streams.all().filter(({ event_id }) => event_id === stream.event_id)
      : [stream];
    const pending = counted.reduce((sum, each) => sum + each.pending_transactions, 0);
    return {
      stall_id: in_use ? store.state.getState().workplace?.stall?.id : null,
      pending_count: pending - batch.filter(({ entry }) => entry.list === "transactions").length,
    };
  }

  private signInNeeded({ user_id }: Stream): Error {
    const { known_users, state } = this.parts.store;
    const user = known_users.get(user_id);
    const elsewhere = user && user.server_url !== state.getState().server_url ? ` at ${user.server_url}` : "";
    const who = user?.email ?? "an earlier user";
    return new Error(
      `Records made by ${who} are safe on this phone, and are sent when they sign in${elsewhere}.`,
    );
  }
}
