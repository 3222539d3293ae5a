import { z } from "zod";

import { limits } from "@/shared/limits";
import { deskAction } from "@/shared/schemas/cards";
import { menuItem, shift } from "@/shared/schemas/stall-work";
import { pushListOrder, type PushReply } from "@/shared/schemas/sync";
import { cardWrite, phoneRecord } from "@/shared/schemas/transactions";

import { receiptFault, replayReceipts } from "../cards/receipts";
import { badRequest } from "../http/errors";
import type { Context } from "../http/handler";
import { bookRecords } from "../ledger/book-records";
import type { Outcome } from "../ledger/outcomes";
import { inPosting } from "../ledger/posting";
import { recordFault } from "../ledger/record-rules";
import { recordRow, unconfirmedRow } from "../ledger/rows";
import { menuEditFault, storeMenuEdits } from "../stall-work/menu";
import { shiftFault, storeShifts } from "../stall-work/shifts";
import { screen } from "./screening";
import { reportTill } from "./tills";

/** The same rules as generated code, which checks a sale four times as fast. */
const compiledRecord = z.compile(phoneRecord);

/** Each list commits by itself and can be sent again. The stream moves on with the last, once all are stored. */
export async function push(context: Context<"push">): Promise<PushReply> {
  const { db, clock, secret, caller, memberships, input } = context;
  const { event_id } = input;
  const record_count = pushListOrder.reduce((count, list) => count + input[list].length, 0);
  if (record_count > limits.records_per_push) {
    throw badRequest(
      `A push takes up to ${limits.records_per_push} records, and this one has ${record_count}`,
    );
  }

  const uploader = { event_id, user_id: caller.user_id, memberships };
  const actions = screen(input.actions, deskAction, (receipt) => receiptFault(receipt, event_id, secret));
  const shifts = screen(input.shifts, shift, (one) => shiftFault(one, uploader));
  const menu = screen(input.menu_items, menuItem, (edit) => menuEditFault(edit, uploader));
  const records = screen(input.transactions, compiledRecord, (record) => recordFault(record, uploader));
  const unconfirmed = screen(input.unconfirmed, cardWrite, (write) => recordFault(write, uploader));

  const results = [
    ...actions.results(await replayReceipts(db, actions.passed, clock())),
    ...shifts.results(await storeShifts(db, event_id, shifts.passed)),
    ...menu.results(await storeMenuEdits(db, event_id, menu.passed)),
  ];

  const reply = (outcomes: Outcome[], held_through: number): PushReply => ({
    results: [
      ...results,
      ...records.results(outcomes),
      ...unconfirmed.results(outcomes.slice(records.passed.length)),
    ],
    held_through,
    server_time: clock().toISOString(),
  });

  const rows = [...records.passed.map(recordRow), ...unconfirmed.passed.map(unconfirmedRow)];
  if (rows.length === 0) {
    // A heartbeat is one statement, and needs no transaction around it.
    return reply([], await reportTill(db, input, caller.user_id, undefined, clock()));
  }
  const booked = await inPosting(db, async (tx) => {
    const outcomes = await bookRecords(tx, event_id, rows, clock());
    const sale = rows.find(({ type }, index) => type === "payment" && outcomes[index].outcome === "stored");
    const held_through = reportTill(tx, input, caller.user_id, sale, clock());
    tx.settleAtCommit(held_through);
    return { outcomes, held_through };
  });
  return reply(booked.outcomes, await booked.held_through);
}
