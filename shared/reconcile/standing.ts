import type { BlockSpan } from "./judge";

/** Something done to an account at the desk. */
export type Deed = { id: string; at: string } & (
  | { kind: "link"; account_id: string; holder_label: string }
  | { kind: "block" }
  | { kind: "unblock"; duplicate_count: number }
  /** The desk saw the card behind its chain, or level with it under another mark. */
  | { kind: "copy_seen"; card_seq: number; mark: string }
  | { kind: "refund" }
  | { kind: "replace"; new_uid: string }
  | { kind: "carry_out"; to_event_id: string }
);

/** What an account's deeds add up to. */
export interface Standing {
  link: { account_id: string; holder_label: string; at: string } | null;
  spans: BlockSpan[];
  /** Since when an admin has had it blocked, if it is blocked now. */
  blocked_at: string | null;
  copy_seen: boolean;
  forgiven_duplicate_count: number;
  /** When it was refunded or replaced without the card. */
  closed_at: string | null;
  replaced_by_uid: string | null;
  carried_to_event_id: string | null;
}

export function inOrder(deeds: readonly Deed[]): Deed[] {
  return [...deeds].sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
}

export function standingOf(deeds: readonly Deed[]): Standing {
  const standing: Standing = {
    link: null,
    spans: [],
    blocked_at: null,
    copy_seen: false,
    forgiven_duplicate_count: 0,
    closed_at: null,
    replaced_by_uid: null,
    carried_to_event_id: null,
  };
  for (const deed of inOrder(deeds)) {
    switch (deed.kind) {
      case "link":
        standing.link = {
          ...(standing.link ?? { account_id: deed.account_id, at: deed.at }),
          holder_label: deed.holder_label,
        };
        break;
      case "block":
        standing.blocked_at ??= deed.at;
        break;
      case "unblock":
        if (standing.blocked_at) standing.spans.push({ from: standing.blocked_at, until: deed.at });
        standing.blocked_at = null;
        standing.copy_seen = false;
        standing.forgiven_duplicate_count = Math.max(standing.forgiven_duplicate_count, deed.duplicate_count);
        break;
      case "copy_seen":
        standing.copy_seen = true;
        break;
      case "replace":
        standing.replaced_by_uid ??= deed.new_uid;
        standing.closed_at ??= deed.at;
        break;
      case "refund":
        standing.closed_at ??= deed.at;
        break;
      case "carry_out":
        standing.carried_to_event_id = deed.to_event_id;
        break;
    }
  }
  for (const from of [standing.blocked_at, standing.closed_at]) {
    if (from) standing.spans.push({ from, until: null });
  }
  return standing;
}
