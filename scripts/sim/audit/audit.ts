import type { Transaction } from "@/shared/schemas/transactions";

import { auditCard, type CardAudit, type CardPages, sum } from "./audit-card";
import type { CardStory, Diary, Tick } from "./diary";
import type { Reports } from "./reports";

export interface Expectations {
  /** Nothing was copied or lost, so no conflict may remain and nothing may be unexplained. */
  clean: boolean;
  /** Every guest has asked for their money back. */
  refunded: boolean;
}

type Card = CardPages & CardAudit & { story: CardStory };

function grouped<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item))!.push(item);
  return groups;
}

function given(ticks: Iterable<Tick>, ...kinds: Tick["kind"][]): number {
  return sum(ticks, (tick) => (kinds.length === 0 || kinds.includes(tick.kind) ? tick.given_minor : 0));
}

/** Everything that a guest has paid and not received must be somewhere in the books. */
function auditGuest(diary: Diary, guest: string, cards: Card[], { refunded }: Expectations): void {
  const cardless_minor = sum(cards, ({ story }) => story.refunded_minor);
  const booked_minor = sum(cards, ({ ticks }) => given(ticks)) - cardless_minor;
  const placed_minor = sum(cards, ({ account, kinds, after_block_minor }) => {
    // The finding `paid_after_block` gives the payments themselves, not their effect on the balance.
    const causes = kinds.filter(({ kind }) => kind !== "owed" && kind !== "paid_after_block");
    const unexplained_minor = after_block_minor + sum(causes, (cause) => cause.amount_minor);
    return account.server_balance_minor + account.owed_minor + unexplained_minor;
  });
  diary.same(3, `What the books hold for ${guest}`, placed_minor, booked_minor);

  const purse_minor = sum(cards, ({ story }) => given(story.ticks.values())) - cardless_minor;
  const whole = cards.every((card) => card.whole);
  // Without the card, the desk can't see a sale that is missing.
  if (whole || cards.every(({ story }) => story.watches.length === 1 && !story.closed)) {
    const windfall_minor = sum(cards, (card) => card.windfall_minor);
    diary.check(
      purse_minor + windfall_minor >= 0,
      3,
      () => `${guest} got ${-purse_minor} more than they paid`,
    );
  }
  if (whole) {
    const open = cards
      .flatMap(({ kinds }) => kinds)
      .filter(({ kind }) => kind !== "owed" && kind !== "paid_after_block");
    diary.check(open.length === 0, 5, () => `${guest} has findings with no cause: ${JSON.stringify(open)}`);
  }
  if (whole && refunded) diary.check(purse_minor <= 0, 3, () => `${guest} went home ${purse_minor} short`);
}

function auditTotals(diary: Diary, cards: Card[], { books, dashboard, rows }: Reports): void {
  const ticks = cards.flatMap((card) => card.ticks);
  const sold = (some: Tick[]): number => 0 - given(some, "sale", "undo");
  const paid_in_minor = given(ticks, "topup", "reversal");
  const paid_out_minor = sum(cards, ({ story }) => story.refunded_minor) - given(ticks, "refund");
  const on_cards_minor = sum(cards, ({ account }) => account.server_balance_minor);
  const owed_minor = sum(cards, ({ account }) => account.owed_minor);
  const unexplained_minor = paid_in_minor - sold(ticks) - paid_out_minor - on_cards_minor - owed_minor;
  const expected = {
    paid_in_minor,
    sales_minor: sold(ticks),
    paid_out_minor,
    on_cards_minor,
    owed_minor,
    unexplained_minor,
  };
  for (const [figure, amount_minor] of Object.entries(expected)) {
    diary.same(5, `The books' ${figure}`, books[figure as keyof typeof expected], amount_minor);
  }

  const kinds = cards.flatMap((card) => card.kinds);
  for (const [cause, amount_minor] of Object.entries(books.unexplained_by_cause)) {
    const listed_minor = sum(kinds, (kind) => (kind.kind === cause ? kind.amount_minor : 0));
    diary.same(
      5,
      `The books' ${cause}`,
      amount_minor,
      cause === "paid_after_block" ? sum(cards, (card) => card.after_block_minor) : listed_minor,
    );
  }

  const count = (kind: Tick["kind"]): number => ticks.filter((tick) => tick.kind === kind).length;
  const conflicts = new Set(rows.filter(({ status }) => status === "conflict").map(({ id }) => id));
  diary.same(5, "The dashboard's sales", dashboard.sales_minor, sold(ticks));
  diary.same(5, "The dashboard's count", dashboard.sales_count, count("sale") - count("undo"));
  diary.same(5, "The dashboard's top-ups", dashboard.topups_minor, paid_in_minor);
  diary.same(5, "The dashboard's balance", dashboard.outstanding_minor, on_cards_minor);
  diary.same(
    5,
    "The dashboard's hours",
    sum(dashboard.sales_by_hour, (hour) => hour.sales_minor),
    sold(ticks),
  );
  const in_conflict = ticks.filter(({ id }) => conflicts.has(id));
  diary.same(5, "The dashboard's conflicts", dashboard.conflict_minor, 0 - given(in_conflict, "sale"));
  for (const { stall_id, name, sales_minor } of dashboard.sales_by_stall) {
    diary.same(
      5,
      `The sales of ${name}`,
      sales_minor,
      sold(ticks.filter((tick) => tick.stall_id === stall_id)),
    );
  }
}

/** Holds the books against the diary, once every phone that can has synced. Violations go into the diary. */
export function audit(diary: Diary, reports: Reports, expectations: Expectations): void {
  const onCard = ({ status, card_seq }: Transaction): boolean => status !== "declined" && card_seq !== null;
  const rows = grouped(reports.rows.filter(onCard), ({ card_uid }) => card_uid);
  const transfers = reports.rows.filter(({ type, card_seq }) => type === "adjustment" && card_seq === null);
  const cards: Card[] = [];
  for (const story of diary.cards.values()) {
    const account = reports.accounts.find(({ uid }) => uid === story.uid);
    const used = story.watches.some(({ history }) => history.length > 0);
    diary.check(account !== undefined || !used, 4, () => `${story.uid} has been used, but has no account`);
    if (!account) continue;
    const kinds = reports.findings.find(({ card_uid }) => card_uid === story.uid)?.kinds ?? [];
    const transferred_minor = sum(transfers, (row) =>
      row.card_uid === story.uid ? Math.max(-row.settles_minor, 0) : 0,
    );
    const pages = { account, kinds, transferred_minor, rows: rows.get(story.uid) ?? [] };
    cards.push({ story, ...pages, ...auditCard(diary, story, pages) });
  }

  const guests = grouped(cards, ({ story }) => story.guest);
  for (const [guest, own] of guests) auditGuest(diary, guest, own, expectations);
  auditTotals(diary, cards, reports);

  if (!expectations.clean) return;
  diary.same(
    5,
    "The number of conflicts",
    reports.rows.filter(({ status }) => status === "conflict").length,
    0,
  );
  for (const [cause, amount_minor] of Object.entries(reports.books.unexplained_by_cause)) {
    diary.same(5, `In a festival that lost nothing, ${cause}`, amount_minor, 0);
  }
}
