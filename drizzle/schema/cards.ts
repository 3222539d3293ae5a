import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { events } from "./events";
import { hex } from "./ledger-columns";

export const cardStatus = pgEnum("card_status", ["active", "blocked", "refunded"]);

export const blockReason = pgEnum("block_reason", ["blocked", "copied", "refunded", "replaced"]);

/**
 * One row for each card that an event has heard of, linked or not. It is the lock for the card's chain. A sale
 * changes no indexed column, so that its update touches no index.
 */
export const cardAccounts = pgTable(
  "card_accounts",
  {
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    uid: hex().notNull(),
    /** These four are null until the card is linked. */
    id: uuid(),
    holder_label: text(),
    search_text: text(),
    created_at: instant(),
    status: cardStatus().notNull().default("active"),
    server_balance_minor: integer().notNull().default(0),
    card_seq: integer().notNull().default(0),
    holding_money: boolean().notNull().default(false),
    /** The block list is the rows with a reason. */
    block_reason: blockReason(),
    blocked_at: instant(),
    /** The event's change that last put it on the block list or took it off. */
    change_number: bigint({ mode: "number" }),
    has_findings: boolean().notNull().default(false),
    reviewed_at: instant(),
    reviewer_email: text(),
    review_note: text(),
    /** What its desk actions, and what its records, add up to. The other columns follow from these two. */
    standing: json(),
    tally: json(),
  },
  (table) => [
    primaryKey({ columns: [table.uid, table.event_id] }),
    index("card_accounts_by_link_time")
      .on(table.event_id, table.created_at, table.uid)
      .where(sql`created_at is not null`),
    index("card_accounts_by_change")
      .on(table.event_id, table.change_number)
      .where(sql`change_number is not null`),
    index("card_accounts_with_findings")
      .on(table.event_id, sql`(reviewed_at is not null)`, table.uid)
      .where(sql`has_findings`),
  ],
);

/** What admins did to accounts. A replacement or a carry-over touches a second account. */
export const deskActions = pgTable(
  "desk_actions",
  {
    id: uuid().primaryKey(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    card_uid: hex().notNull(),
    other_event_id: uuid(),
    other_uid: hex(),
    action: json().notNull(),
  },
  (table) => [
    index("desk_actions_by_card").on(table.card_uid, table.event_id),
    index("desk_actions_by_other_card")
      .on(table.other_uid, table.other_event_id)
      .where(sql`other_uid is not null`),
  ],
);
