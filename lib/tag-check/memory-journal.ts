import type { ApprovedRecord, CardWrite } from "@/shared/schemas/transactions";

import type { WriteJournal } from "../outbox/write-journal";

/** A journal for one card, which stores and uploads nothing. */
export function createMemoryJournal(): WriteJournal {
  let unconfirmed: CardWrite[] = [];
  let confirmed_seq = 0;
  return {
    async begin(write: CardWrite): Promise<void> {
      unconfirmed.push(write);
    },
    async confirm(): Promise<ApprovedRecord> {
      const note = unconfirmed[unconfirmed.length - 1];
      unconfirmed = [];
      confirmed_seq = note.card_seq;
      return { ...note, status: "approved", decline_reason: null };
    },
    async drop(): Promise<void> {
      unconfirmed.pop();
    },
    // The note is already among the unconfirmed writes.
    leaveUnconfirmed: async () => undefined,
    unconfirmedOn: () => unconfirmed,
    confirmedSeq: () => confirmed_seq,
  };
}
