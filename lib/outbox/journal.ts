import type { ApprovedRecord, CardWrite } from "@/shared/schemas/transactions";

import { succeeds } from "../storage/errors";
import type { CardMemory } from "./card-memory";
import { lengthOf, queue, type Queued } from "./chunk";
import { chunk_length, type ChunkLog } from "./chunk-log";
import type { NewEntry } from "./entries";
import type { Trimmer } from "./trimmer";

/** No tap lasts this many entries, so a note under them was left by a storage failure. */
const noted_chunk_max_length = 8 * chunk_length;

/** Writes notes and entries at the end of the log. Calls must not overlap. */
export class Journal {
  /** The note's attempt is over, though storage may not say so yet. True of a note found at start-up. */
  private abandoned = true;

  constructor(
    private readonly log: ChunkLog,
    private readonly cards: CardMemory,
    private readonly trimmer: Trimmer,
    private readonly onDurable: (queued: Queued) => void,
  ) {}

  async add(entry: NewEntry): Promise<void> {
    await this.endOverdueNote();
    await this.write(entry, this.log.tail.note);
  }

  async begin(write: CardWrite): Promise<void> {
    this.abandoned = true;
    await this.endOverdueNote();
    const { note } = this.log.tail;
    await this.write(note && unconfirmedEntry(note), write);
    this.abandoned = false;
  }

  async confirm(): Promise<ApprovedRecord> {
    const note = this.openNote();
    const body: ApprovedRecord = { ...note, status: "approved", decline_reason: null };
    await this.write(
      { event_id: note.event_id, user_id: note.actor_user_id, list: "transactions", body },
      null,
    );
    return body;
  }

  async drop(): Promise<void> {
    this.openNote();
    this.abandoned = true;
    await this.write(null, null);
  }

  async leaveUnconfirmed(): Promise<void> {
    const { note } = this.log.tail;
    this.abandoned = true;
    if (note) await this.write(unconfirmedEntry(note), null);
  }

  /** Queues a note that no attempt is using. If it can't, the note stays and still counts as unconfirmed. */
  async queueAbandonedNote(): Promise<void> {
    if (this.abandoned) await succeeds(this.leaveUnconfirmed());
  }

  unconfirmedOn(event_id: string, card_uid: string): CardWrite[] {
    const { note } = this.log.tail;
    const queued = this.cards.unconfirmedOn(event_id, card_uid);
    return note?.event_id === event_id && note.card_uid === card_uid ? [...queued, note] : queued;
  }

  private openNote(): CardWrite {
    const { note } = this.log.tail;
    if (!note || this.abandoned) throw new Error("No card write is under way");
    return note;
  }

  private async endOverdueNote(): Promise<void> {
    const { note, queued } = this.log.tail;
    if (note && lengthOf(queued) > noted_chunk_max_length) await this.leaveUnconfirmed();
  }

  private async write(entry: NewEntry | null, note: CardWrite | null): Promise<void> {
    const { tail } = this.log;
    const added = entry && queue({ ...entry, counter: this.log.takeCounter() });
    for (;;) {
      try {
        await this.log.change(tail, { note, queued: added ? [...tail.queued, added] : tail.queued });
        break;
      } catch (error) {
        if (await this.trimmer.makeRoom()) continue;
        await this.log.save();
        throw error;
      }
    }
    if (added) this.onDurable(added);
  }
}

function unconfirmedEntry(body: CardWrite): NewEntry {
  return { event_id: body.event_id, user_id: body.actor_user_id, list: "unconfirmed", body };
}
