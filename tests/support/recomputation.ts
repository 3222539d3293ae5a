import { expect } from "vitest";

import { flowsOf, noFlows } from "@/shared/reconcile/flows";
import { blockReasonOf, findingsOf, positionOf } from "@/shared/reconcile/position";
import { emptyTally, reconcileFromScratch } from "@/shared/reconcile/reconcile";
import { type Deed, standingOf } from "@/shared/reconcile/standing";
import { addInto } from "@/shared/reconcile/sums";

import type { Ledger, Upload } from "./ledger";

export interface CardHistory {
  uid: string;
  records: Upload[];
  deeds: Deed[];
}

/** Everything that the server reports must equal what the event's whole history gives when worked out afresh. */
export async function expectAsFromScratch(fest: Ledger, cards: CardHistory[]) {
  const sums = {
    ...noFlows,
    ...positionOf({ tally: emptyTally, standing: standingOf([]) }),
    conflict_minor: 0,
  };
  const hours = new Map<string, number>();
  const blocks: Record<string, string> = {};
  let open_findings = 0;

  for (const { uid, records, deeds } of cards) {
    const standing = standingOf(deeds);
    const { tally, verdicts } = reconcileFromScratch(records, standing.spans);
    const position = positionOf({ tally, standing });
    const block_reason = blockReasonOf({ tally, standing });
    addInto(sums, position);
    if (block_reason) blocks[uid] = block_reason;
    if (findingsOf({ tally, standing }).length > 0) open_findings += 1;

    for (const record of records) {
      const flows = flowsOf(record);
      const hour = `${record.created_at_device.slice(0, 13)}:00:00.000Z`;
      addInto(sums, flows);
      if (flows.sales_count !== 0) hours.set(hour, (hours.get(hour) ?? 0) + flows.sales_minor);
      if (flows.sales_count === 1 && verdicts.get(record) !== "approved")
        sums.conflict_minor += flows.sales_minor;
    }

    const logged = (await fest.log({ card_uid: uid })).map(
      (row) => `${row.id} ${row.conflict_reason ?? row.status}`,
    );
    const judged = [...verdicts].filter(([, verdict]) => verdict !== "unproven");
    expect(logged.sort()).toEqual(judged.map(([{ id }, verdict]) => `${id} ${verdict}`).sort());
    expect(await fest.card(uid)).toMatchObject({
      block_reason,
      card_seq: tally.last.card_seq,
      server_balance_minor: position.on_cards_minor,
      owed_minor: position.owed_minor,
    });
  }

  const { sales_minor, sales_count, conflict_minor, topups_minor, on_cards_minor } = sums;
  expect(await fest.dashboard()).toMatchObject({
    sales_minor,
    conflict_minor,
    topups_minor,
    outstanding_minor: on_cards_minor,
    sales_by_stall: [{ sales_minor, sales_count, conflict_minor }],
    sales_by_hour: [...hours].sort().map(([starts_at, sales_minor]) => ({ starts_at, sales_minor })),
  });
  expect(await fest.books()).toMatchObject({
    paid_in_minor: sums.paid_in_minor,
    paid_out_minor: sums.paid_out_minor,
    owed_minor: sums.owed_minor,
    open_findings,
    unexplained_by_cause: {
      waiting_for_till: sums.waiting_for_till_minor,
      copied_card: sums.copied_card_minor,
      paid_after_block: sums.paid_after_block_minor,
      mismatch: sums.mismatch_minor,
    },
  });
  const pulled = await fest.admin.call("pull", { event_id: fest.event_id });
  expect(Object.fromEntries(pulled.blocks.map(({ card_uid, reason }) => [card_uid, reason]))).toEqual(blocks);
}
