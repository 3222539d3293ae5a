import { z } from "zod";

import { findingsOf } from "@/shared/reconcile/position";
import { cardUid } from "@/shared/schemas/fields";
import type { Finding } from "@/shared/schemas/reports";

import { notFound } from "../http/errors";
import type { Handlers } from "../http/handler";
import { pageOf, readCursor } from "../http/paging";
import { accountOf, type AccountRow, shownAccount } from "../ledger/accounts";

const columns = "event_id, uid, tally, standing, reviewed_at, reviewer_email, review_note";

type FindingRow = AccountRow & { reviewed_at: string | null; reviewer_email: string; review_note: string };

function findingOf(row: FindingRow): Finding {
  const account = accountOf(row);
  const { reviewed_at, reviewer_email, review_note } = row;
  return {
    card_uid: account.uid,
    card: shownAccount(account),
    kinds: findingsOf(account),
    review: reviewed_at ? { note: review_note, reviewer_email, at: reviewed_at } : null,
  };
}

export const findingHandlers: Handlers<"listFindings" | "getFinding" | "reviewFinding"> = {
  async listFindings({ db, input: { event_id, reviewed, limit, cursor } }) {
    const [after_uid] = readCursor(cursor, z.tuple([cardUid])) ?? [""];
    const found = await db.query<FindingRow>(
      `select ${columns} from card_accounts
      where event_id = $1 and has_findings and (reviewed_at is not null) = $2 and uid > $3 order by uid limit $4`,
      [event_id, reviewed, after_uid, limit + 1],
    );
    const { rows, next_cursor } = pageOf(found, limit, ({ uid }) => [uid]);
    return { findings: rows.map(findingOf), next_cursor };
  },

  async getFinding({ db, input: { event_id, uid } }) {
    const [row] = await db.query<FindingRow>(
      `select ${columns} from card_accounts where event_id = $1 and uid = $2`,
      [event_id, uid],
    );
    if (!row) throw notFound(`This event knows nothing of card ${uid}`);
    return findingOf(row);
  },

  async reviewFinding({ db, clock, caller, input: { event_id, uid, note } }) {
    const [row] = await db.query<FindingRow>(
      `update card_accounts set reviewed_at = $3, reviewer_email = $4, review_note = $5
      where event_id = $1 and uid = $2 and has_findings returning ${columns}`,
      [event_id, uid, clock().toISOString(), caller.email, note],
    );
    if (!row) throw notFound(`Card ${uid} has nothing to review`);
    return findingOf(row);
  },
};
