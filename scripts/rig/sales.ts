import { randomUUID } from "node:crypto";

import type { NewEntry } from "@/lib/outbox/entries";
import type { WriteJournal } from "@/lib/outbox/write-journal";
import { linkMark } from "@/shared/mark";
import type { ApprovedRecord, CardWrite } from "@/shared/schemas/transactions";

export function cardUid(number: number): string {
  return `04${number.toString(16).toUpperCase().padStart(12, "0")}`;
}

export const someTill = {
  event_id: randomUUID() as string,
  stall_id: randomUUID() as string,
  actor_user_id: "vendor-a",
  device_id: randomUUID() as string,
};

const items = [
  { item_id: randomUUID(), name: "Lager", qty: 2, price_minor: 450 },
  { item_id: randomUUID(), name: "Pretzel", qty: 1, price_minor: 300 },
];

/** A payment of 1,200 for two lines, as the write path would note it. */
export function sale(more: Partial<CardWrite> = {}): CardWrite {
  return {
    id: randomUUID(),
    ...someTill,
    card_uid: cardUid(1),
    type: "payment",
    amount_minor: -1200,
    balance_before: 5000,
    balance_after: 3800,
    card_seq: 2,
    prev_mark: linkMark,
    shift_id: null,
    items,
    method: null,
    reverses_id: null,
    settles_minor: 0,
    created_at_device: "2027-07-02T18:00:00.000Z",
    ...more,
  };
}

export async function pay(journal: WriteJournal, write: CardWrite = sale()): Promise<ApprovedRecord> {
  await journal.begin(write);
  return journal.confirm();
}

export function shiftEntry(id: string, closed_at: string | null, till: typeof someTill = someTill): NewEntry {
  const { event_id, actor_user_id: user_id, stall_id, device_id } = till;
  const opened_at = "2027-07-02T17:00:00.000Z";
  const body = { id, stall_id, vendor_user_id: user_id, device_id, opened_at, closed_at, note: "" };
  return { event_id, user_id, list: "shifts", body };
}
