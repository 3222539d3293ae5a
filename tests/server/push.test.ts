import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { callerAt } from "@/scripts/rig/http";

import { atMinute, writeAfter } from "../support/card-writes";
import { server } from "../support/file-server";
import { newLedger, newUid, type Upload } from "../support/ledger";

describe("a till's upload", () => {
  it("books a sale once, however often it is sent, and refuses other content under its id", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    const items = [{ name: "Lager", qty: 2, price_minor: 600 }];
    const beer = fest.after(topup, "payment", -1200, { items });
    const first = await fest.pushAs(fest.vendor, { transactions: [beer, beer] });
    const lowerCase = { ...beer, card_uid: uid.toLowerCase() };
    const again = await fest.pushAs(fest.vendor, { transactions: [lowerCase, { ...beer, items: [] }] });

    expect(first.results.map(({ outcome }) => outcome)).toEqual(["stored", "duplicate"]);
    expect(again.results).toMatchObject([
      { outcome: "duplicate" },
      { id: beer.id, outcome: "refused", code: 409 },
    ]);
    expect(await fest.log({ type: "payment" })).toMatchObject([
      { id: beer.id, status: "approved", items, holder_label: "Guest A", stall_name: "Beer Tent" },
    ]);
    expect(await fest.card(uid)).toMatchObject({ server_balance_minor: 3800, card_seq: 2 });
    expect(await fest.dashboard()).toMatchObject({
      sales_minor: 1200,
      topups_minor: 5000,
      outstanding_minor: 3800,
    });
  });

  it("stores 199 records when one of 200 is refused, and names the field", async () => {
    const fest = await newLedger(server);
    const sales: Upload[] = [];
    const { topup } = await fest.loadCard();
    while (sales.length < 199) sales.push(fest.after(sales.at(-1) ?? topup, "payment", -10));
    const bad = { ...fest.after(topup, "payment", -10), amount_minor: -1.5 };
    const transactions = [...sales.slice(0, 100), bad, ...sales.slice(100)];
    const { results } = await fest.pushAs(fest.vendor, { transactions });

    expect(results.map(({ id }) => id)).toEqual(transactions.map(({ id }) => id));
    expect(results[100]).toMatchObject({ code: 400, message: expect.stringContaining("amount_minor") });
    expect(await fest.books()).toMatchObject({ sales_minor: 1990, unexplained_minor: 0, open_findings: 0 });
  });

  it("refuses what is malformed or not the vendor's to upload", async () => {
    const fest = await newLedger(server);
    const elsewhere = await fest.admin.call("createStall", { event_id: fest.event_id, name: "Pizza" });
    const { topup } = await fest.loadCard(500_000);
    const beer = fest.after(topup, "payment", -1200);
    await fest.push(beer);
    const asVendor = { actor_user_id: fest.vendor.user.id, stall_id: fest.stall.id };
    const sale = () => fest.after(beer, "payment", -100);
    const attempts: [unknown, number][] = [
      [null, 400],
      [{ ...sale(), balance_after: 1 }, 400],
      [fest.after(beer, "payment", 100), 400],
      [fest.after(beer, "payment", -100_001), 400],
      [{ ...sale(), settles_minor: -100 }, 400],
      [fest.after(beer, "adjustment", 1200, { reverses_id: randomUUID() }), 400],
      [fest.after(beer, "adjustment", 9000, { reverses_id: beer.id }), 403],
      [fest.after(beer, "adjustment", 9000), 403],
      [fest.after(beer, "topup", 9000, asVendor), 403],
      [{ ...sale(), stall_id: elsewhere.id }, 403],
      [{ ...sale(), actor_user_id: fest.admin.user.id }, 403],
      [{ ...sale(), event_id: randomUUID() }, 403],
    ];
    const { results } = await fest.pushAs(fest.vendor, { transactions: attempts.map(([record]) => record) });

    expect(results).toMatchObject(attempts.map(([, code]) => ({ outcome: "refused", code })));
    expect(await fest.log()).toHaveLength(2);
    await expect(fest.pushAs(fest.vendor, { transactions: Array(501).fill(beer) })).rejects.toThrow(
      "up to 500",
    );
  });

  it("takes an undone sale off the sales, and counts declines against the success rate", async () => {
    const fest = await newLedger(server);
    const { topup } = await fest.loadCard();
    const beer = fest.after(topup, "payment", -1200);
    const undo = fest.after(beer, "adjustment", 1200, { reverses_id: beer.id });
    const pizza = fest.after(undo, "payment", -800);
    const declined = fest.after(pizza, "payment", -9000, {
      status: "declined",
      balance_after: 4200,
      card_seq: null,
    });
    await fest.push(beer, undo, pizza, declined, fest.after(pizza, "adjustment", 0));

    expect(await fest.dashboard()).toMatchObject({
      sales_minor: 800,
      sales_count: 1,
      success_rate: 2 / 3,
      outstanding_minor: 4200,
      sales_by_stall: [{ name: "Beer Tent", sales_minor: 800, sales_count: 1 }],
    });
  });

  it("clears a conflict when the missing till syncs", async () => {
    const fest = await newLedger(server);
    const { topup } = await fest.loadCard();
    const beer = fest.after(topup, "payment", -1200);
    const pizza = fest.after(beer, "payment", -800);
    await fest.push(pizza);
    expect(await fest.log({ status: "conflict" })).toMatchObject([{ id: pizza.id, conflict_reason: "gap" }]);
    expect(await fest.dashboard()).toMatchObject({ sales_minor: 800, conflict_minor: 800 });

    await fest.push(beer);
    expect(await fest.log({ status: "conflict" })).toEqual([]);
    expect(await fest.books()).toMatchObject({
      on_cards_minor: 3000,
      unexplained_minor: 0,
      open_findings: 0,
    });
  });

  it("proves a long run of torn writes, and takes a proof back when the write turns up confirmed", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    const torn: Upload[] = [];
    while (torn.length < 30)
      torn.push(fest.after(torn.at(-1) ?? topup, "payment", -10, { unconfirmed: true }));
    await fest.push(...torn);
    expect(await fest.log()).toHaveLength(1);

    await fest.push(fest.after(torn[29], "payment", -100));
    expect(await fest.log({ type: "adjustment" })).toMatchObject(torn.map(() => ({ proven: true })));
    expect(await fest.card(uid)).toMatchObject({ server_balance_minor: 4600, owed_minor: 300 });

    await fest.push({ ...torn[4], unconfirmed: false });
    expect(await fest.books()).toMatchObject({ sales_minor: 110, owed_minor: 290, unexplained_minor: 0 });
  });

  it("keeps a payment whose card and shift it has never heard of", async () => {
    const fest = await newLedger(server);
    const card_uid = newUid();
    const unseen = fest.upload(card_uid, writeAfter(null, "topup", 5000));
    await fest.push(fest.after(unseen, "payment", -1200, { shift_id: randomUUID() }));

    const { findings } = await fest.admin.call("listFindings", { event_id: fest.event_id });
    expect(findings).toMatchObject([{ card_uid, card: null, kinds: [{ kind: "waiting_for_till" }] }]);
    await expect(fest.card(card_uid)).rejects.toMatchObject({ status: 404 });
  });

  it("takes a removed vendor's sales on the upload token, and marks those made after the removal", async () => {
    const fest = await newLedger(server);
    const { event_id, admin, vendor } = fest;
    const { topup } = await fest.loadCard();
    const early = fest.after(topup, "payment", -100, { created_at_device: atMinute(5) });
    await admin.call("removeMembership", { event_id, membership_id: vendor.membership.id });
    const late = fest.after(early, "payment", -200);
    const lateEdit = { ...fest.newMenuItem(), updated_at: late.created_at_device };
    const uploader = callerAt(server.url, vendor.upload_token);
    const { results } = await fest.pushAs(uploader, { transactions: [early, late], menu_items: [lateEdit] });

    expect(results.map(({ outcome }) => outcome)).toEqual(["refused", "stored", "stored"]);
    expect(await fest.log({ type: "payment" })).toMatchObject([
      { after_removal: true },
      { after_removal: false },
    ]);
    await expect(vendor.call("pull", { event_id })).rejects.toMatchObject({ status: 403, code: "removed" });
  });

  it("moves a stream on only from where the server has it", async () => {
    const fest = await newLedger(server);
    const heldAfter = async (stream?: { after: number; through: number }, device_id = "till") =>
      (await fest.pushAs(fest.vendor, { stream, device_id })).held_through;

    expect(await heldAfter({ after: 0, through: 7 })).toBe(7);
    expect(await heldAfter({ after: 9, through: 12 })).toBe(7);
    expect(await heldAfter({ after: 2, through: 5 })).toBe(7);
    expect(await heldAfter({ after: 7, through: 12 })).toBe(12);
    expect(await heldAfter()).toBe(12);
    expect(await heldAfter({ after: 3, through: 4 }, "another phone")).toBe(0);
  });
});
