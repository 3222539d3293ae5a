import { expect, it } from "vitest";

import { addMember, createEvent } from "@/scripts/rig/server";

import { server } from "../support/file-server";
import { ledgerAt, newLedger } from "../support/ledger";

async function twoSummers(details = {}) {
  const last = await newLedger(server);
  const next = ledgerAt({ ...last, event: await createEvent(last.admin, details) });
  const { uid, topup } = await last.loadCard();
  const close = () =>
    last.admin.call("setEventStatus", {
      event_id: last.event_id,
      status: "closed",
      close_policy: "carry_over",
    });
  return {
    last,
    next,
    topup,
    close,
    request: { event_id: next.event_id, from_event_id: last.event_id, uid },
  };
}

it("moves a card's balance and what it is owed into the next event, once", async () => {
  const { last, next, topup, close, request } = await twoSummers();
  const torn = last.after(topup, "payment", -1200, { unconfirmed: true });
  await last.push(torn);
  const record = last.after(torn, "carry_over", -3800, { settles_minor: 1200 });
  await expect(last.admin.call("carryIn", { ...request, record })).rejects.toThrow("Close Summer Fest");
  await close();
  await expect(last.admin.call("carryIn", request)).rejects.toMatchObject({ code: "not_emptied" });

  const replies = await Promise.all([1, 2].map(() => last.admin.call("carryIn", { ...request, record })));
  const resumed = await last.admin.call("carryIn", {
    ...request,
    record: last.after(record, "carry_over", 0),
  });

  expect(replies.map(({ action }) => action.amount_minor).sort()).toEqual([0, 5000]);
  expect(resumed).toMatchObject({ holder_label: "Guest A", owed_minor: 5000, action: { amount_minor: 0 } });
  expect(await last.card(request.uid)).toMatchObject({
    server_balance_minor: 0,
    carried_to_event_id: next.event_id,
  });
  expect(await last.books()).toMatchObject({ paid_in_minor: 5000, paid_out_minor: 5000, owed_minor: 0 });
  expect(await next.books()).toMatchObject({ paid_in_minor: 5000, owed_minor: 5000 });
});

it.each([
  [{ currency: "GBP" }, "GBP"],
  [{ practice: true }, "practice"],
])("refuses an event that differs by %o", async (details, cause) => {
  const { last, close, request } = await twoSummers(details);
  await close();
  await expect(last.admin.call("carryIn", request)).rejects.toThrow(cause);
});

it("needs an admin of both events", async () => {
  const { last, next, close, request } = await twoSummers();
  await close();
  const newcomer = await addMember(server, last.admin, next.event);
  await expect(newcomer.call("carryIn", request)).rejects.toMatchObject({ status: 403 });
});
