import { randomUUID } from "node:crypto";

import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";

import { logAsCsv } from "@/server/reports/csv";

import { atMinute, writeAfter } from "../support/card-writes";
import { server } from "../support/file-server";
import { newLedger, type Upload } from "../support/ledger";

describe("the log", () => {
  it("filters, and pages through records of one instant without losing any", async () => {
    const fest = await newLedger(server);
    const { admin, event_id, stall } = fest;
    const shift_id = randomUUID();
    const { uid, topup } = await fest.loadCard();
    await fest.loadCard();
    const sales: Upload[] = [];
    while (sales.length < 7) {
      sales.push(
        fest.after(sales.at(-1) ?? topup, "payment", -10, { shift_id, created_at_device: atMinute(30) }),
      );
    }
    await fest.push(...sales);

    const paged: string[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await admin.call("listTransactions", { event_id, shift_id, limit: 3, cursor });
      paged.push(...page.transactions.map(({ id }) => id));
      cursor = page.next_cursor;
    }
    expect(paged).toEqual(
      sales
        .map(({ id }) => id)
        .sort()
        .reverse(),
    );
    const filters = [
      { card_uid: uid },
      { stall_id: stall.id },
      { type: "topup" },
      { from: atMinute(30) },
      { to: atMinute(30) },
    ];
    expect(await Promise.all(filters.map(async (filter) => (await fest.log(filter)).length))).toEqual([
      8, 7, 2, 7, 2,
    ]);
  });

  it("exports a CSV that keeps text as text and adds up to the dashboard", async () => {
    const fest = await newLedger(server);
    const { admin, event_id } = fest;
    const labels = ["=SUM(A1:A9)", "-1+2", 'Zoë "李", Мария'];
    const cards = await Promise.all(labels.map((label) => fest.loadCard(50_000, label)));
    for (const { topup } of cards) {
      const sales: Upload[] = [];
      while (sales.length < 400) sales.push(fest.after(sales.at(-1) ?? topup, "payment", -25));
      const undo = fest.after(sales[399], "adjustment", 25, { reverses_id: sales[399].id });
      const torn = fest.after(undo, "payment", -70, { unconfirmed: true });
      const declined = fest.after(undo, "payment", -90, { status: "declined" });
      await fest.push(
        ...sales.slice(1),
        undo,
        torn,
        declined,
        fest.after(torn, "topup", 170, { settles_minor: 70 }),
      );
    }
    await fest.push(fest.upload("04123456789012", writeAfter(null, "topup", 100)));

    const response = await admin.send("listTransactions", { event_id, format: "csv" });
    const file = Buffer.from(await response.arrayBuffer());
    const lines = parse<Record<string, string>>(file, { bom: true, columns: true });
    const sum = (column: string) => lines.reduce((total, line) => total + Number(line[column]), 0);

    expect(response.headers.get("content-type")).toContain("text/csv");
    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(new Set(lines.map(({ id }) => id)).size).toBe(3 * 404 + 1);
    expect(new Set(lines.map(({ holder_label }) => holder_label))).toEqual(
      new Set(["'=SUM(A1:A9)", "'-1+2", labels[2], ""]),
    );
    expect(lines).toContainEqual(
      expect.objectContaining({ amount_minor: "-25", amount: "-0.25", sales: "0.25", topups: "0.00" }),
    );
    expect(lines.map(({ card_uid }) => card_uid)).toContain("04:12:34:56:78:90:12");
    expect(await fest.dashboard()).toMatchObject({
      sales_minor: sum("sales_minor"),
      topups_minor: sum("topups_minor"),
    });
    expect(sum("sales_minor")).toBe(3 * 398 * 25);
  });

  it("takes uploads while an export is half read", async () => {
    const fest = await newLedger(server);
    const writes = [(await fest.loadCard()).topup];
    while (writes.length <= 500) writes.push(fest.after(writes.at(-1)!, "payment", -1));
    await fest.push(...writes.slice(1));

    const chunks: string[] = [];
    for await (const chunk of logAsCsv(server.db, { event_id: fest.event_id })) {
      chunks.push(chunk);
      if (chunks.length === 2) await fest.push(fest.after(writes[500], "payment", -1));
    }
    expect(chunks).toHaveLength(3);
    expect(parse(chunks.join(""), { bom: true, columns: true })).toHaveLength(501);
    expect((await fest.dashboard()).sales_count).toBe(501);
  });
});

describe("the admin's views", () => {
  it("starts each hour of the graph in the viewer's time zone", async () => {
    const fest = await newLedger(server);
    const beer = fest.after((await fest.loadCard()).topup, "payment", -100, {
      created_at_device: atMinute(10),
    });
    await fest.push(beer, fest.after(beer, "payment", -200, { created_at_device: atMinute(20) }));
    const hoursAt = async (utc_offset_minutes: number) =>
      (await fest.admin.call("dashboard", { event_id: fest.event_id, utc_offset_minutes })).sales_by_hour;

    expect(await hoursAt(-300)).toEqual([{ starts_at: atMinute(0), sales_minor: 300, sales_count: 2 }]);
    expect(await hoursAt(345)).toMatchObject([
      { starts_at: atMinute(-45), sales_minor: 100 },
      { starts_at: atMinute(15), sales_minor: 200 },
    ]);
  });

  it("keeps a review until the card's findings change", async () => {
    const fest = await newLedger(server);
    const { admin, event_id } = fest;
    const { uid, topup } = await fest.loadCard();
    const beer = fest.after(topup, "payment", -100, { created_at_device: atMinute(5) });
    const findings = async (reviewed: string) =>
      (await admin.call("listFindings", { event_id, reviewed })).findings;
    await expect(admin.call("reviewFinding", { event_id, uid, note: "Fine" })).rejects.toMatchObject({
      status: 404,
    });
    await fest.push(beer, fest.after(topup, "payment", -700));
    expect(await findings("false")).toMatchObject([{ kinds: [{ kind: "copied_card", amount_minor: -700 }] }]);

    await admin.call("reviewFinding", { event_id, uid, note: "Security told" });
    await fest.push(fest.after(beer, "payment", -100));
    expect(await findings("true")).toMatchObject([
      { review: { note: "Security told", reviewer_email: admin.user.email } },
    ]);
    expect((await fest.books()).open_findings).toBe(0);

    await fest.push(fest.after(topup, "payment", -50));
    expect(await findings("false")).toMatchObject([{ review: null, kinds: [{ amount_minor: -750 }] }]);
    expect((await fest.books()).open_findings).toBe(1);
  });

  it("shows which tills may still hold sales, and which vendors are active", async () => {
    const fest = await newLedger(server);
    const { admin, vendor, event_id, stall } = fest;
    const tills = async () => (await admin.call("listTills", { event_id })).tills;
    expect(await fest.dashboard()).toMatchObject({ active_vendors: 0, success_rate: null });
    await fest.push(fest.after((await fest.loadCard()).topup, "payment", -100));
    await fest.pushAs(vendor, { till: { stall_id: stall.id, pending_count: 3 } });
    expect(await tills()).toMatchObject([
      { device_id: "desk", stall_name: null, may_hold_sales: false },
      { device_id: "till", stall_name: "Beer Tent", pending_count: 3, may_hold_sales: true },
    ]);
    expect((await fest.dashboard()).active_vendors).toBe(1);

    server.advance(16 * 60_000);
    await fest.pushAs(vendor, { till: { stall_id: stall.id, pending_count: 0 } });
    expect((await tills()).map(({ may_hold_sales }) => may_hold_sales)).toEqual([true, false]);
    expect((await fest.dashboard()).active_vendors).toBe(0);
  });
});
