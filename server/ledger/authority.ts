import type { CallerMembership } from "../http/handler";

export interface Uploader {
  event_id: string;
  user_id: string;
  /** Removed ones too. */
  memberships: CallerMembership[];
}

export type Term = Pick<CallerMembership, "invited_at_ms" | "removed_at_ms">;

/** Whether one of these terms had ended by then, with none running. */
export function wasRemovedAt(terms: readonly Term[], at: string): boolean {
  const at_ms = Date.parse(at);
  const ended = ({ removed_at_ms }: Term): boolean => removed_at_ms !== null && removed_at_ms < at_ms;
  return terms.some(ended) && !terms.some((term) => term.invited_at_ms <= at_ms && !ended(term));
}

/** The memberships that let someone work at a stall. */
export function termsAt<Member extends Pick<CallerMembership, "role" | "stall_id">>(
  memberships: readonly Member[],
  stall_id: string | null,
): Member[] {
  return memberships.filter((membership) => membership.role === "admin" || membership.stall_id === stall_id);
}
