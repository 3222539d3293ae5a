import type { PushList, PushLists } from "@/shared/schemas/sync";
import type { ApprovedRecord } from "@/shared/schemas/transactions";

/** One thing to upload, under the authority of the user who made it. */
export type NewEntry = {
  [List in PushList]: { event_id: string; user_id: string; list: List; body: PushLists[List] };
}[PushList];

/** `counter` orders the outbox, since the clock can't be trusted to. */
export type Entry = NewEntry & { counter: number };

/** Null unless the entry is a confirmed write to a card. */
export function approvedIn(entry: Entry): ApprovedRecord | null {
  return entry.list === "transactions" && entry.body.status === "approved" ? entry.body : null;
}

export type WriteEntry = Extract<Entry, { list: "transactions" | "unconfirmed" }>;

/** It changed a card, or may have. A decline did not. */
export function isWrite(entry: Entry): entry is WriteEntry {
  return entry.list === "unconfirmed" || approvedIn(entry) !== null;
}
