import type { ApprovedRecord, CardWrite } from "@/shared/schemas/transactions";

/**
 * The write path's view of the outbox. There is one note at most, and each call is one atomic storage write
 * that rejects if it can't be made. A note that is still there at start-up, or at the next `begin`, is unconfirmed.
 */
export interface WriteJournal {
  /** Stores the note. Rejects unless there is room for its record too. */
  begin(write: CardWrite): Promise<void>;
  /** Turns the note into its approved record. */
  confirm(): Promise<ApprovedRecord>;
  /** The note's write can't have landed. */
  drop(): Promise<void>;
  /** The note's write may have landed: remember it and queue it as unconfirmed. */
  leaveUnconfirmed(): Promise<void>;
  /** This phone's unconfirmed writes on a card, an open note included, since its last confirmed one. */
  unconfirmedOn(event_id: string, card_uid: string): readonly CardWrite[];
  /** The highest `card_seq` that this phone has confirmed on a card, or 0. */
  confirmedSeq(event_id: string, card_uid: string): number;
}
