import pLimit from "p-limit";

import type { Ports } from "../ports";
import { succeeds } from "../storage/errors";
import { cardKeyName, copy_key_prefix, openEventCopy, type EventCopy } from "./event-copy";

/** The phone's copies of events. Storage work takes turns, so a late save can't bring back a forgotten key. */
export class EventCopies {
  onPull: () => void = () => {};
  private readonly copies = new Map<string, EventCopy>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly ports: Ports) {}

  /** Only a copy that has been opened. */
  get(event_id: string): EventCopy | undefined {
    return this.copies.get(event_id);
  }

  open(event_id: string): Promise<EventCopy> {
    return this.inTurn(async () => {
      const copy = this.get(event_id) ?? (await openEventCopy(this.ports, event_id, () => this.onPull()));
      this.copies.set(event_id, copy);
      return copy;
    });
  }

  save(copy: EventCopy): Promise<void> {
    return this.inTurn(async () => {
      if (this.get(copy.event_id) === copy) await copy.save();
    });
  }

  /** Removes the card key and the lists of each event that `goes`. */
  forget(goes: (event_id: string) => boolean): Promise<void> {
    const { storage, secrets } = this.ports;
    return this.inTurn(async () => {
      // Sorted, a cursor comes before its lists, so none is left without them.
      const keys = (await storage.getAllKeys().catch(() => []))
        .filter((key) => key.startsWith(copy_key_prefix))
        .sort();
      const eventOf = (key: string): string => key.slice(copy_key_prefix.length).split(".")[0];
      for (const event_id of new Set([...this.copies.keys(), ...keys.map(eventOf)].filter(goes))) {
        this.copies.delete(event_id);
        await succeeds(secrets.removeItem(cardKeyName(event_id)));
        for (const key of keys.filter((each) => eventOf(each) === event_id)) {
          if (!(await succeeds(storage.removeItem(key)))) break;
        }
      }
    });
  }
}
