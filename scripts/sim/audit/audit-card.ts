import type { CardAccount } from "@/shared/schemas/cards";
import type { Finding, FindingKind } from "@/shared/schemas/reports";
import type { ConflictReason, Transaction } from "@/shared/schemas/transactions";

import { placeOf, type Write } from "./chip-watch";
import type { CardStory, Diary, Tick } from "./diary";

/** What the books say of one card. */
export interface CardPages {
  /** Its rows that have a `card_seq`, declines aside. */
  rows: Transaction[];
  /** What a replacement moved to it. The guest's own sum shows whether that was right. */
  transferred_minor: number;
  account: CardAccount;
  kinds: Finding["kinds"];
}

export interface CardAudit {
  /** The green ticks that are in the books. */
  ticks: Tick[];
  /** No record is missing, and it was neither copied nor closed too soon. */
  whole: boolean;
  /** Its part of the books' `paid_after_block`. */
  after_block_minor: number;
  /** Money that reached it with no green tick. */
  windfall_minor: number;
}

const typeOfTick = {
  sale: "payment",
  undo: "adjustment",
  topup: "topup",
  reversal: "adjustment",
  refund: "refund",
};

export function sum<Item>(items: Iterable<Item>, figure: (item: Item) => number): number {
  return [...items].reduce((total, item) => total + figure(item), 0);
}

/** Pairs each row with the write that really happened. No row may be invented or doubled, and none may be lost. */
function match(diary: Diary, story: CardStory, rows: Transaction[]): Map<Write, Transaction> {
  const { uid, watches, ticks } = story;
  const writes = new Map(watches.flatMap(({ history }) => history).map((write) => [placeOf(write), write]));
  const booked = new Map<Write, Transaction>();
  for (const row of rows) {
    const write = writes.get(placeOf({ seq: row.card_seq!, mark: row.id.slice(-6) }));
    diary.check(write !== undefined, 3, () => `${row.id} is booked on ${uid}, but never changed it`);
    if (!write) continue;
    diary.check(!booked.has(write), 4, () => `${row.id} is booked twice`);
    booked.set(write, row);
    const tick = ticks.get(write);
    diary.same(4, `The amount of ${row.id}`, row.amount_minor, write.change_minor);
    diary.same(3, `The type of ${row.id} on ${uid}`, row.type, tick ? typeOfTick[tick.kind] : "adjustment");
    if (write.change_minor !== 0) diary.same(3, `"proven" of ${row.id} on ${uid}`, row.proven, !tick);
  }

  for (const [write, { id }] of ticks) {
    diary.check(writes.get(placeOf(write)) === write, 1, () => `${id} went green, then vanished from ${uid}`);
  }
  for (const { history } of watches) {
    history.forEach((write, index) => {
      const next = history[index + 1];
      const loss = diary.losses.get(write.phone);
      const lost = loss && write.at_ms >= loss.from_ms && write.at_ms <= loss.until_ms;
      // Nobody can know that a write with no tick landed until the next one is in the books.
      const due = !lost && (ticks.has(write) || booked.has(next));
      const what = (): string =>
        `${write.phone}'s write ${placeOf(write)} of ${write.change_minor} on ${uid}`;
      diary.check(!due || booked.has(write), ticks.has(write) ? 4 : 3, () => `${what()} is not in the books`);
      const stacked = !ticks.has(write) && write.change_minor !== 0 && next?.phone === write.phone;
      diary.check(
        !stacked || watches.length > 1,
        2,
        () => `${what()} had no tick, and its retry came on top`,
      );
    });
  }
  return booked;
}

/** Each row's status follows from which writes are in the books, and from nothing else. */
function checkStatuses(diary: Diary, story: CardStory, booked: Map<Write, Transaction>): void {
  const seqs = new Set([...booked.keys()].map(({ seq }) => seq));
  const refund_seq = Math.min(
    ...[...booked].map(([{ seq }, row]) => (row.type === "refund" ? seq : Infinity)),
  );
  const reached = new Set([...booked.keys()].map(({ seq, balance_minor }) => `${seq} ${balance_minor}`));
  const inTime = [...booked].sort(([, a], [, b]) =>
    a.created_at_device + a.id < b.created_at_device + b.id ? -1 : 1,
  );
  const taken = new Set<number>();
  for (const [write, row] of inTime) {
    const { seq, balance_minor, change_minor } = write;
    const tick = story.ticks.get(write);
    const banned = ({ stamped_ms }: Tick): boolean =>
      seq > refund_seq || story.bans.some((ban) => ban.from_ms < stamped_ms && stamped_ms < ban.until_ms);
    let expected: ConflictReason | null = null;
    if (taken.has(seq)) expected = "duplicate";
    else if (tick?.kind === "sale" && banned(tick)) expected = "blocked";
    else if (seq > 1 && !seqs.has(seq - 1)) expected = "gap";
    else if (seq > 1 && !reached.has(`${seq - 1} ${balance_minor - change_minor}`)) expected = "mismatch";
    // An undo must follow its own sale, and a copy's sale of the same price is not that.
    else if (tick?.kind === "undo" && ![...booked.values()].some(({ id }) => id === row.reverses_id))
      expected = "mismatch";
    taken.add(seq);
    diary.same(5, `The conflict of ${row.id} at ${seq} on ${story.uid}`, row.conflict_reason, expected);
  }
}

/** At no point has the desk given back more than was taken with no tick. */
function checkRepayments(diary: Diary, { uid, watches, ticks }: CardStory, transferred_minor: number): void {
  let due_minor = transferred_minor;
  for (const write of watches[0].history) {
    const tick = ticks.get(write);
    due_minor += tick ? Math.min(tick.given_minor - write.change_minor, 0) : Math.max(-write.change_minor, 0);
    if (due_minor < 0)
      return diary.check(false, 3, () => `${tick?.id} gave ${uid} ${-due_minor} that it wasn't owed`);
  }
}

export function auditCard(diary: Diary, story: CardStory, pages: CardPages): CardAudit {
  const { rows, account, kinds } = pages;
  const { uid, watches, ticks } = story;
  const booked = match(diary, story, rows);
  checkStatuses(diary, story, booked);

  const found = (kind: FindingKind): number | null =>
    kinds.find((each) => each.kind === kind)?.amount_minor ?? null;
  const seqs = new Set([...booked.keys()].map(({ seq }) => seq));
  const last_seq = Math.max(0, ...seqs);
  const approved = [...booked].filter(([, row]) => row.status === "approved").map(([write]) => write);
  const accepted_minor = approved.sort((a, b) => a.seq - b.seq).at(-1)?.balance_minor ?? 0;
  diary.same(5, `The balance of ${uid}`, account.server_balance_minor, story.closed ? 0 : accepted_minor);
  diary.same(5, `"Waiting for a till" on ${uid}`, found("waiting_for_till") !== null, seqs.size < last_seq);

  // A last write that is in conflict holds its change back from the balance, under the conflict's cause.
  const last = [...booked].find(([{ seq }, row]) => seq === last_seq && row.conflict_reason !== "duplicate");
  const heldBack = (reason: ConflictReason): number =>
    !story.closed && last?.[1].conflict_reason === reason ? last[0].balance_minor - accepted_minor : 0;

  const [{ history }] = watches;
  const missing = history.filter((write) => write.seq < last_seq && !booked.has(write));
  if (watches.length === 1) {
    checkRepayments(diary, story, pages.transferred_minor);
    diary.check(
      !found("mismatch") && found("copied_card") === null,
      6,
      () => `${uid} is wrongly called a copy`,
    );
    const expected = heldBack("gap") - sum(missing, (write) => write.change_minor);
    diary.same(4, `What ${uid} is waiting for`, found("waiting_for_till") ?? 0, expected);
  } else if (seqs.size < booked.size) {
    const caught = account.block_reason !== null && found("copied_card") !== null;
    diary.check(caught, 6, () => `${uid} was copied and both were used, but it isn't blocked and reported`);
  }

  const in_books = [...ticks].filter(([write]) => booked.has(write)).map(([, tick]) => tick);
  const complete = missing.length === 0 && in_books.length === ticks.size;
  return {
    ticks: in_books,
    whole: complete && watches.length === 1 && !story.closed_too_soon,
    after_block_minor: heldBack("blocked"),
    windfall_minor: sum(history, (write) => (ticks.has(write) ? 0 : Math.max(write.change_minor, 0))),
  };
}
