import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { writeAfter } from "../support/card-writes";
import { server } from "../support/file-server";
import { newLedger, newUid } from "../support/ledger";

const refusal = (status: number, code?: string) => ({ status, ...(code && { code }) });

describe("linking", () => {
  it("resumes for the same guest, and names the holder of a card that is taken", async () => {
    const { admin, event_id, loadCard } = await newLedger(server);
    const link = (uid: string, holder_label: string, unfinished = false) =>
      admin.call("linkCard", { event_id, uid, holder_label, unfinished });
    const first = await link("04:a1:b2:c3:d4:e5:f6", "Guest A");

    expect(await link("04A1B2C3D4E5F6", "Guest A")).toMatchObject({ id: first.id, uid: "04A1B2C3D4E5F6" });
    await expect(link(first.uid, "Guest B")).rejects.toThrow("Guest A");
    expect(await link(first.uid, "Guest B", true)).toMatchObject({ id: first.id, holder_label: "Guest B" });
    await expect(link((await loadCard()).uid, "Guest A", true)).rejects.toMatchObject(refusal(409));
  });

  it("finds cards by part of a label or UID, page by page", async () => {
    const { admin, event_id, loadCard } = await newLedger(server);
    const cards = [await loadCard(100, "Zoë"), await loadCard(0, "100% Zoe"), await loadCard(100, "Мария")];
    const labels = async (query: object) =>
      (await admin.call("listCards", { event_id, ...query })).cards.map(({ holder_label }) => holder_label);

    expect(await labels({ q: " ZOE " })).toEqual(["100% Zoe", "Zoë"]);
    expect(await labels({ q: "%" })).toEqual(["100% Zoe"]);
    expect(await labels({ q: "мар" })).toEqual(["Мария"]);
    expect(
      await labels({
        q: cards[0].uid
          .slice(2, 12)
          .toLowerCase()
          .replace(/..(?=.)/g, "$&:"),
      }),
    ).toEqual(["Zoë"]);
    expect(await labels({ holding_money: "true" })).toEqual(["Мария", "Zoë"]);
    const { next_cursor } = await admin.call("listCards", { event_id, limit: 2 });
    expect(await labels({ cursor: next_cursor })).toEqual(["Zoë"]);
    await expect(labels({ cursor: "nonsense" })).rejects.toMatchObject(refusal(400));
  });
});

describe("checking a card before a write", () => {
  it("lets only one of two desks pay a debt", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    const torn = fest.after(topup, "payment", -1200, { unconfirmed: true });
    await fest.push(torn);
    expect(await fest.check(torn)).toMatchObject({
      payable_minor: 1200,
      card: { server_balance_minor: 3800 },
    });

    const firstDesk = fest.after(torn, "topup", 1200, { settles_minor: 1200 });
    const beer = fest.after(firstDesk, "payment", -100);
    await fest.push(beer);
    expect((await fest.check(beer)).payable_minor).toBe(0);

    await fest.push(firstDesk);
    expect((await fest.check(beer)).payable_minor).toBe(0);
    expect(await fest.card(uid)).toMatchObject({ owed_minor: 0, server_balance_minor: 4900 });
    expect(await fest.books()).toMatchObject({ paid_in_minor: 5000, sales_minor: 100, unexplained_minor: 0 });
  });

  it("holds a debt back while a later write is missing, unless the admin overrides", async () => {
    const fest = await newLedger(server);
    const torn = fest.after((await fest.loadCard()).topup, "payment", -1200, { unconfirmed: true });
    const beer = fest.after(torn, "payment", -100);
    await fest.push(torn, beer);
    const notSynced = fest.after(beer, "topup", 1200, { settles_minor: 1200 });

    expect(await fest.check(notSynced)).toMatchObject({ payable_minor: 0, card: { owed_minor: 1200 } });
    expect((await fest.check(notSynced, { override: true })).payable_minor).toBe(1200);
  });

  it("blocks a card that is behind its chain or level under another mark, until that is forgiven", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    const beer = fest.after(topup, "payment", -1200);
    await fest.push(beer);

    await expect(fest.check(topup)).rejects.toMatchObject(refusal(409, "copied"));
    expect(await fest.check(beer)).toMatchObject({ card: { status: "blocked", block_reason: "copied" } });
    await fest.admin.call("unblockCard", { event_id: fest.event_id, uid });
    expect(await fest.check(topup)).toMatchObject({ card: { status: "active" } });
    await expect(fest.check(fest.after(topup, "payment", -1200))).rejects.toMatchObject(
      refusal(409, "copied"),
    );
    await expect(fest.check({ ...beer, card_uid: newUid() })).rejects.toMatchObject(refusal(404));
  });

  it("lets a top-up be reversed once", async () => {
    const fest = await newLedger(server);
    const { topup } = await fest.loadCard();
    const reversal = fest.after(topup, "adjustment", -5000, { reverses_id: topup.id });
    const asking = { reverses_id: topup.id };
    await fest.check(topup, asking);
    await expect(fest.check(reversal, asking)).rejects.toMatchObject(refusal(409, "waiting_for_till"));

    await fest.push(reversal);
    await expect(fest.check(reversal, asking)).rejects.toMatchObject(refusal(409, "already_reversed"));
    expect(await fest.dashboard()).toMatchObject({ topups_minor: 0, outstanding_minor: 0 });
  });
});

describe("paying in and out", () => {
  it("never doubles a repeated top-up or refund, and makes a blocked card's refund wait", async () => {
    const fest = await newLedger(server);
    const { admin, event_id } = fest;
    const { uid, topup } = await fest.loadCard(300);
    const more = { ...fest.after(topup, "topup", 2000), type: "topup" as const };
    const replies = await Promise.all([1, 2, 3].map(() => admin.call("recordTopup", more)));
    expect(replies).toMatchObject(
      replies.map(() => ({ id: more.id, status: "approved", balance_after: 2300 })),
    );
    await expect(admin.call("recordTopup", { ...more, method: "cash" })).rejects.toMatchObject(refusal(409));

    const refund = { ...fest.after(more, "refund", -2300), type: "refund" as const };
    await admin.call("blockCard", { event_id, uid });
    await expect(admin.call("recordRefund", refund)).rejects.toMatchObject(refusal(409, "blocked"));
    await expect(admin.call("refundWithoutCard", { event_id, uid })).rejects.toMatchObject(
      refusal(409, "blocked"),
    );
    await admin.call("unblockCard", { event_id, uid });
    await Promise.all([1, 2, 3].map(() => admin.call("recordRefund", refund)));

    expect(await fest.card(uid)).toMatchObject({ status: "refunded", server_balance_minor: 0 });
    expect(await fest.books()).toMatchObject({ paid_in_minor: 2300, paid_out_minor: 2300 });
    expect((await admin.call("pull", { event_id })).blocks).toMatchObject([
      { card_uid: uid, reason: "refunded" },
    ]);
  });

  it("books a refund that was already written, even though the card has since been blocked", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    await fest.admin.call("blockCard", { event_id: fest.event_id, uid });
    await fest.push(fest.after(topup, "refund", -5000));
    expect(await fest.card(uid)).toMatchObject({ status: "refunded", server_balance_minor: 0 });
  });

  it("refunds without the card once, and shows what late records change", async () => {
    const fest = await newLedger(server);
    const { admin, event_id } = fest;
    const { uid, topup } = await fest.loadCard();
    const request = { event_id, uid, id: randomUUID(), method: "cash" as const };
    const replies = await Promise.all([1, 2].map(() => admin.call("refundWithoutCard", request)));
    expect(replies[0]).toEqual(replies[1]);
    expect(replies[0]).toMatchObject({ status: "refunded", action: { amount_minor: 5000 } });
    await expect(admin.call("refundWithoutCard", { event_id, uid })).rejects.toMatchObject(refusal(409));
    await expect(admin.call("blockCard", request)).rejects.toMatchObject(refusal(409));
    expect(await fest.log({ type: "refund" })).toMatchObject([{ amount_minor: -5000, card_seq: null }]);

    const beer = fest.after(topup, "payment", -1200);
    await fest.push(beer);
    expect(await fest.log({ status: "conflict" })).toMatchObject([{ conflict_reason: "blocked" }]);
    expect(await fest.books()).toMatchObject({
      on_cards_minor: 0,
      unexplained_by_cause: { closed_without_card: -1200 },
    });

    await fest.push(fest.after(beer, "topup", 2000));
    expect((await admin.call("refundWithoutCard", { event_id, uid })).action.amount_minor).toBe(800);
    expect(await fest.books()).toMatchObject({ paid_out_minor: 5800, unexplained_minor: 0 });
  });

  it("replaces a lost card once, and never unblocks it", async () => {
    const fest = await newLedger(server);
    const { admin, event_id } = fest;
    const { uid } = await fest.loadCard();
    const taken = await fest.loadCard(100, "Guest B");
    const replace = (new_uid: string) => admin.call("replaceCard", { event_id, uid, new_uid });
    await admin.call("blockCard", { event_id, uid });
    await expect(replace(taken.uid)).rejects.toThrow("Guest B");

    const new_uid = newUid();
    const replies = await Promise.all([1, 2, 3].map(() => replace(new_uid)));
    expect(new Set(replies.map(({ action }) => action.id)).size).toBe(1);
    expect(replies[2]).toMatchObject({ uid: new_uid, holder_label: "Guest A", owed_minor: 5000 });
    await expect(replace(newUid())).rejects.toMatchObject(refusal(409, "replaced"));
    await expect(admin.call("unblockCard", { event_id, uid })).rejects.toMatchObject(
      refusal(409, "replaced"),
    );

    await fest.push(fest.upload(new_uid, writeAfter(null, "topup", 5000, { settles_minor: 5000 })));
    expect(await fest.card(uid)).toMatchObject({ server_balance_minor: 0, replaced_by_uid: new_uid });
    expect(await fest.books()).toMatchObject({ paid_in_minor: 5100, on_cards_minor: 5100, open_findings: 0 });
  });

  it("keeps the desk to admins", async () => {
    const { vendor, event_id, loadCard } = await newLedger(server);
    const { uid } = await loadCard();
    await expect(vendor.call("refundWithoutCard", { event_id, uid })).rejects.toMatchObject(refusal(403));
  });
});
