import equal from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { EventKey } from "@/shared/card-format";
import { laterEdit } from "@/shared/menu-edits";
import type { BlockReason, CardAccount } from "@/shared/schemas/cards";
import type { MenuItem } from "@/shared/schemas/stall-work";

import type { Entry } from "../outbox/entries";
import type { Outbox } from "../outbox/outbox";
import type { SessionState } from "../session/session-store";
import type { EventCopies } from "./event-copies";
import type { EventCopy } from "./event-copy";

interface ReplicaState {
  /** The workplace's stall's items in order: the server's with this phone's edits on top, deleted ones left out. */
  menu: readonly MenuItem[];
  /** The block list was last pulled more than 12 hours ago. */
  block_list_stale: boolean;
}

/** What the phone knows of the workplace's event. Fields and items keep their identity unless they change. */
export interface Replica {
  state: StoreApi<ReplicaState>;
  /** Throws when there is no workplace. */
  key(): EventKey;
  blockReason(card_uid: string): BlockReason | null;
  /** Applies the server's word on one card at once, ahead of the next pull. */
  learn(card: CardAccount): void;
}

type MenuEdit = Extract<Entry, { list: "menu_items" }>;

export interface LiveReplica extends Replica {
  /** Looks at the block list's age, and stores whatever is still only in memory. */
  checkAge(): Promise<void>;
}

/** Create it before anything else watches the session, so that their listeners find it up to date. */
export function createReplica(
  session: StoreApi<SessionState>,
  copies: EventCopies,
  outbox: Outbox,
): LiveReplica {
  const state = createStore<ReplicaState>(() => ({ menu: [], block_list_stale: false }));
  const edits = [...outbox.entries()].filter(isMenuEdit);

  function current(): EventCopy | undefined {
    const { workplace } = session.getState();
    return workplace ? copies.get(workplace.event.id) : undefined;
  }

  function menuNow(): readonly MenuItem[] {
    const stall_id = session.getState().workplace?.stall?.id;
    const standing = edits.filter((edit) => outbox.deliveryOf(edit).stage !== "failed");
    const versions = [...(current()?.items.values() ?? []), ...standing.map(({ body }) => body)];
    return menuOf(
      versions.filter((item) => item.stall_id === stall_id),
      state.getState().menu,
    );
  }

  function show(menu: readonly MenuItem[]): void {
    const next = { menu, block_list_stale: current()?.isStale() ?? false };
    if (!shallow(next, state.getState())) state.setState(next);
  }

  const refresh = (): void => show(menuNow());
  refresh();
  copies.onPull = refresh;
  session.subscribe((now, before) => now.workplace !== before.workplace && refresh());
  outbox.state.subscribe((now, before) => now.failed !== before.failed && refresh());
  outbox.onEntry((entry) => {
    if (!isMenuEdit(entry)) return;
    edits.push(entry);
    refresh();
  });
  // Trimming an edit that no pull has brought back would undo it at the next start.
  outbox.hold((entry) => {
    const copy = copies.get(entry.event_id);
    if (!copy || !isMenuEdit(entry)) return false;
    const pulled = copy.items.get(entry.body.id);
    return !pulled || laterEdit(pulled, entry.body) !== pulled;
  });

  return {
    state,
    key() {
      const key = current()?.key;
      if (!key) throw new Error("Choose an event first");
      return key;
    },
    blockReason: (card_uid) => current()?.blockReason(card_uid) ?? null,
    learn({ event_id, uid, block_reason }) {
      const copy = copies.get(event_id);
      if (!copy) return;
      copy.learn(uid, block_reason);
      void copies.save(copy);
    },
    async checkAge() {
      show(state.getState().menu);
      const copy = current();
      if (copy) await copies.save(copy);
    },
  };
}

function isMenuEdit(entry: Entry): entry is MenuEdit {
  return entry.list === "menu_items";
}

/** Whatever is the same as in `shown` keeps its identity, so that screens redraw only what changed. */
function menuOf(versions: readonly MenuItem[], shown: readonly MenuItem[]): readonly MenuItem[] {
  const latest = new Map<string, MenuItem>();
  for (const item of versions) latest.set(item.id, laterEdit(latest.get(item.id) ?? item, item));
  for (const item of shown) if (equal(item, latest.get(item.id))) latest.set(item.id, item);
  const menu = [...latest.values()]
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  return shallow<readonly MenuItem[]>(menu, shown) ? shown : menu;
}
