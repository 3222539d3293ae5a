import { expect, it, onTestFinished } from "vitest";

import { migratedSnapshot } from "@/scripts/rig/empty-database";
import { callerAt } from "@/scripts/rig/http";
import { createEvent, type Person, startTestServer } from "@/scripts/rig/server";

import { writeAfter } from "../support/card-writes";
import { type Ledger, ledgerAt, newLedger, newUid } from "../support/ledger";

async function startFrom(snapshot: Blob) {
  const server = await startTestServer({ storage: { kind: "memory", snapshot } });
  onTestFinished(() => server.close());
  return server;
}

function movedTo(url: string, fest: Ledger) {
  const reconnected = <Who extends Person>(person: Who) => ({ ...person, ...callerAt(url, person.token) });
  return ledgerAt({ ...fest, admin: reconnected(fest.admin), vendor: reconnected(fest.vendor) });
}

async function everything({ admin, event_id, log, books }: Ledger) {
  const { blocks } = await admin.call("pull", { event_id });
  return {
    books: await books(),
    cards: await admin.call("listCards", { event_id }),
    log: (await log()).map((row) => ({ ...row, synced_at: null })),
    blocks: blocks.sort((a, b) => a.card_uid.localeCompare(b.card_uid)),
  };
}

it("comes back to the same books when the phones send a restored database what it lacks, in reverse", async () => {
  const server = await startFrom(await migratedSnapshot());
  const fest = await newLedger(server);
  const { admin, vendor, event_id } = fest;
  const lastYear = ledgerAt({ ...fest, event: await createEvent(admin) });
  const kept = await lastYear.loadCard(700);
  await admin.call("setEventStatus", {
    event_id: lastYear.event_id,
    status: "closed",
    close_policy: "carry_over",
  });
  await fest.pushAs(vendor, { stream: { after: 0, through: 1 }, menu_items: [fest.newMenuItem()] });
  const early = await vendor.call("pull", { event_id });
  const backup = await server.snapshot!();

  const [lost, absent, found] = [await fest.loadCard(), await fest.loadCard(), await fest.loadCard()];
  const new_uid = newUid();
  const emptied = lastYear.after(kept.topup, "carry_over", -700);
  const block = await admin.call("blockCard", { event_id, uid: found.uid });
  const whileBlocked = new Date(Date.parse(block.action.at) + 1).toISOString();
  server.advance(60_000);
  const replies = [
    block,
    await admin.call("unblockCard", { event_id, uid: found.uid }),
    await admin.call("replaceCard", { event_id, uid: lost.uid, new_uid }),
    await admin.call("refundWithoutCard", { event_id, uid: absent.uid }),
    await admin.call("carryIn", {
      event_id,
      uid: kept.uid,
      from_event_id: lastYear.event_id,
      record: emptied,
    }),
  ];
  const receipts = [lost.link, absent.link, found.link, ...replies.map(({ action }) => action)];
  const records = [
    ...[lost, absent, found].map(({ topup }) => topup),
    fest.after(found.topup, "payment", -300, { created_at_device: whileBlocked }),
    fest.after(absent.topup, "payment", -400),
    fest.upload(new_uid, writeAfter(null, "topup", 5000, { settles_minor: 5000 })),
  ];
  await fest.push(...records);
  const echoed = await fest.pushAs(admin, { actions: receipts });
  expect(echoed.results).toMatchObject(receipts.map(() => ({ outcome: "duplicate" })));
  await fest.pushAs(vendor, { stream: { after: 1, through: 3 } });
  const late = await vendor.call("pull", { event_id });

  const { url } = await startFrom(backup);
  const [restored, restoredLastYear] = [movedTo(url, fest), movedTo(url, lastYear)];
  expect((await restored.pushAs(restored.vendor, { stream: { after: 3, through: 3 } })).held_through).toBe(1);
  const replayed = await restored.pushAs(restored.admin, { actions: [...receipts].reverse() });
  expect(replayed.results).toMatchObject(receipts.map(() => ({ outcome: "stored" })));
  await restored.push(...records.reverse());
  await restoredLastYear.push(emptied);

  expect(await everything(restored)).toEqual(await everything(fest));
  expect(await everything(restoredLastYear)).toEqual(await everything(lastYear));
  expect(await restored.log({ status: "conflict" })).toMatchObject([{ amount_minor: -300 }]);

  // The restored database now passes the lost one's number of changes, and still tells the cursors apart.
  for (let edits = 0; edits < 5; edits += 1)
    await restored.pushAs(restored.vendor, { menu_items: [fest.newMenuItem()] });
  expect((await restored.vendor.call("pull", { event_id, since: late.cursor })).full).toBe(true);
  expect((await restored.vendor.call("pull", { event_id, since: early.cursor })).full).toBe(false);
});

it("refuses a receipt that was altered, or is another event's", async () => {
  const server = await startFrom(await migratedSnapshot());
  const [fest, other] = [await newLedger(server), await newLedger(server)];
  const { link } = await fest.loadCard();
  const actions = [
    { ...link, sealed: `A${link.sealed}` },
    { ...link, sealed: "" },
    { ...link, amount_minor: 900 },
    (await other.loadCard()).link,
  ];
  const { results } = await fest.pushAs(fest.admin, { actions });
  expect(results).toMatchObject(actions.map(() => ({ outcome: "refused", code: 403 })));
});
