import type { ApprovedRecord, Transaction } from "@/shared/schemas/transactions";

import { conflict, HttpError } from "../http/errors";
import type { Context, Handlers, Services } from "../http/handler";
import { type Account, lockAccounts, readAccount } from "../ledger/accounts";
import type { Uploader } from "../ledger/authority";
import { bookRecords } from "../ledger/book-records";
import type { Refusal } from "../ledger/outcomes";
import { inPosting } from "../ledger/posting";
import { recordFault } from "../ledger/record-rules";
import { recordRow } from "../ledger/rows";
import { readTransaction } from "../reports/log";
import { linkedCard } from "./card-files";
import { requireNotBlocked } from "./desk";

const errorCodes = { 400: "bad_request", 403: "forbidden", 409: "conflict" };

function refusal({ code, message }: Refusal): HttpError {
  return new HttpError(code, errorCodes[code], message);
}

/** Books one write that was made at the desk. If it is new, `admit` may refuse it over the account as it was. */
export async function bookWrite(
  { db, clock }: Services,
  record: ApprovedRecord,
  uploader: Uploader,
  admit: (before: Account) => void,
): Promise<void> {
  const fault = recordFault(record, uploader);
  if (fault) throw refusal(fault);
  const place = { event_id: record.event_id, uid: record.card_uid };
  await inPosting(db, async (tx) => {
    await lockAccounts(tx, [place]);
    const before = await readAccount(tx, place);
    const [result] = await bookRecords(tx, record.event_id, [recordRow(record)], clock());
    if (result.outcome === "refused") throw refusal(result);
    if (result.outcome === "stored") admit(before);
  });
}

async function record(
  context: Context<"recordTopup" | "recordRefund">,
  admit: (before: Account) => void,
): Promise<Transaction> {
  const { db, caller, memberships, input } = context;
  await bookWrite(context, input, { event_id: input.event_id, user_id: caller.user_id, memberships }, admit);
  return readTransaction(db, input.event_id, input.id);
}

function requireRefundable(account: Account): void {
  requireNotBlocked(linkedCard(account));
  if (account.standing.closed_at) {
    throw conflict("This card's balance was already paid out without the card", "closed_without_card");
  }
}

export const writeHandlers: Handlers<"recordTopup" | "recordRefund"> = {
  recordTopup: (context) => record(context, linkedCard),
  recordRefund: (context) => record(context, requireRefundable),
};
