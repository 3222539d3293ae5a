import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { shift as shiftRules, type Shift, type ShiftTotals } from "@/shared/schemas/stall-work";
import type { ApprovedRecord } from "@/shared/schemas/transactions";
import { totalsOf } from "@/shared/shift-totals";

import type { Core } from "../core";
import { approvedIn, type Entry } from "../outbox/entries";
import { addAsVendor, onSeatChange, vendorSeat } from "./seat";

interface ShiftState {
  open: Shift | null;
  /** The open shift's latest sale. */
  last_sale: { record: ApprovedRecord; undone: boolean } | null;
}

export type LocalShift = Shift & ShiftTotals;

/** Shifts are read from the outbox, so they can't disagree with the sales after a crash. */
export interface Shifts {
  state: StoreApi<ShiftState>;
  /** Does nothing when one is open. */
  open(note: string): Promise<void>;
  /** Resolves with the closed shift's summary, or null when none was open. */
  close(): Promise<LocalShift | null>;
  /** This stall's shifts that are still whole on this phone, newest first. */
  onPhone(): LocalShift[];
}

const noShift: ShiftState = { open: null, last_sale: null };

export function createShifts(core: Core): Shifts {
  const state = createStore<ShiftState>(() => noShift);
  /** One change at a time, so that a double press opens or closes once. */
  const inTurn = pLimit(1);

  function after(current: ShiftState, entry: Entry): ShiftState {
    if (entry.list === "shifts") {
      const seat = vendorSeat(core);
      if (entry.user_id !== seat?.user_id || entry.body.stall_id !== seat.stall_id) return current;
      return entry.body.closed_at ? noShift : { open: entry.body, last_sale: null };
    }
    const record = approvedIn(entry);
    if (!record || record.shift_id !== current.open?.id) return current;
    if (record.type === "payment") return { ...current, last_sale: { record, undone: false } };
    const sale = current.last_sale?.record;
    return sale?.id === record.reverses_id
      ? { ...current, last_sale: { record: sale, undone: true } }
      : current;
  }

  function onPhone(): LocalShift[] {
    const stall_id = vendorSeat(core)?.stall_id;
    const found = new Map<string | null, { shift: Shift; records: ApprovedRecord[] }>();
    for (const entry of core.outbox.entries()) {
      const record = approvedIn(entry);
      if (record) found.get(record.shift_id)?.records.push(record);
      if (entry.list !== "shifts" || entry.body.stall_id !== stall_id) continue;
      // The outbox trims oldest first, so a shift whose opening is gone may have lost sales too.
      const records = entry.body.closed_at ? found.get(entry.body.id)?.records : [];
      if (records) found.set(entry.body.id, { shift: entry.body, records });
    }
    return [...found.values()].reverse().map(({ shift, records }) => ({ ...shift, ...totalsOf(records) }));
  }

  onSeatChange(core, () => state.setState([...core.outbox.entries()].reduce(after, noShift), true));
  core.outbox.onEntry((entry) => state.setState(after(state.getState(), entry), true));

  return {
    state,
    onPhone,
    open: (note) =>
      inTurn(async () => {
        if (state.getState().open) return;
        await addAsVendor(core, ({ stall_id, user_id }) => ({
          list: "shifts",
          body: shiftRules.parse({
            id: core.ports.random.uuid(),
            stall_id,
            vendor_user_id: user_id,
            device_id: core.device_id,
            opened_at: core.now(),
            note,
          }),
        }));
      }),
    close: () =>
      inTurn(async () => {
        const { open } = state.getState();
        if (!open) return null;
        const summary = onPhone().find(({ id }) => id === open.id);
        // The clock's correction may have changed since the shift opened.
        const closed_at = [core.now(), open.opened_at].sort()[1];
        await addAsVendor(core, () => ({ list: "shifts", body: { ...open, closed_at } }));
        return summary ? { ...summary, closed_at } : null;
      }),
  };
}
