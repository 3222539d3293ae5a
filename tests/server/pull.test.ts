import { describe, expect, it } from "vitest";

import { atMinute } from "../support/card-writes";
import { server } from "../support/file-server";
import { newLedger } from "../support/ledger";

describe("the pull", () => {
  it("carries blocks, unblocks and menu changes since its cursor, and nothing twice", async () => {
    const fest = await newLedger(server);
    const { admin, vendor, event_id } = fest;
    const [lost, found] = [await fest.loadCard(), await fest.loadCard()];
    const lager = fest.newMenuItem();
    const start = await vendor.call("pull", { event_id });
    await admin.call("blockCard", { event_id, uid: found.uid });
    await fest.pushAs(vendor, { menu_items: [lager] });
    const first = await vendor.call("pull", { event_id, since: start.cursor });
    expect(start).toMatchObject({ full: true, blocks: [], memberships: [{ role: "vendor" }] });
    expect(first).toMatchObject({ full: false, blocks: [{ card_uid: found.uid }], menu_items: [lager] });

    await admin.call("blockCard", { event_id, uid: lost.uid });
    await admin.call("unblockCard", { event_id, uid: found.uid });
    await fest.pushAs(vendor, { menu_items: [{ ...lager, deleted: true }] });
    const second = await vendor.call("pull", { event_id, since: first.cursor });
    expect(second).toMatchObject({
      blocks: [{ card_uid: lost.uid }],
      unblocks: [found.uid],
      menu_items: [{ deleted: true }],
    });

    const quiet = { full: false, cursor: second.cursor, blocks: [], unblocks: [], menu_items: [] };
    expect(await vendor.call("pull", { event_id, since: second.cursor })).toMatchObject(quiet);
    for (const since of ["", "yesterday", `${second.cursor}0`, `9${second.cursor}`]) {
      const whole = { full: true, blocks: [{ card_uid: lost.uid }], unblocks: [] };
      expect(await vendor.call("pull", { event_id, since })).toMatchObject(whole);
    }
  });

  it("tells the tills of a card that was caught as a copy", async () => {
    const fest = await newLedger(server);
    const { uid, topup } = await fest.loadCard();
    await fest.push(fest.after(topup, "payment", -100), fest.after(topup, "payment", -200));
    const { blocks } = await fest.vendor.call("pull", { event_id: fest.event_id, since: "0" });
    expect(blocks).toMatchObject([{ card_uid: uid, reason: "copied" }]);
  });

  it("skips no block while many commit at once", async () => {
    const { admin, vendor, event_id, loadCard } = await newLedger(server);
    const uids = (await Promise.all(Array.from({ length: 30 }, () => loadCard()))).map(({ uid }) => uid);
    let blocking = true;
    const blocked = Promise.all(uids.map((uid) => admin.call("blockCard", { event_id, uid }))).finally(() => {
      blocking = false;
    });

    const learnt = new Set<string>();
    for (let since = "0", last = false; !last;) {
      last = !blocking;
      const { cursor, blocks } = await vendor.call("pull", { event_id, since });
      for (const { card_uid } of blocks) learnt.add(card_uid);
      since = cursor;
    }
    await blocked;
    expect(learnt).toEqual(new Set(uids));
  });
});

describe("a stall's work", () => {
  it("keeps the later menu edit and the closed shift, whichever arrives first", async () => {
    const fest = await newLedger(server);
    const { vendor, event_id, stall } = fest;
    const lager = { ...fest.newMenuItem(500), updated_at: atMinute(1) };
    const shift = fest.newShift();
    const closed = { ...shift, closed_at: new Date().toISOString() };
    const dearer = { ...lager, price_minor: 900, updated_at: atMinute(2) };
    await fest.pushAs(vendor, { shifts: [closed], menu_items: [dearer] });
    const { results } = await fest.pushAs(vendor, { shifts: [shift], menu_items: [lager] });

    expect(results.map(({ outcome }) => outcome)).toEqual(["duplicate", "duplicate"]);
    expect(await vendor.call("pull", { event_id })).toMatchObject({
      event: { status: "live" },
      menu_items: [dearer],
    });
    expect((await vendor.call("listShifts", { event_id, stall_id: stall.id })).shifts).toMatchObject([
      closed,
    ]);
  });

  it("sums each shift without its declined, torn and undone sales", async () => {
    const fest = await newLedger(server);
    const { admin, vendor, event_id, stall } = fest;
    const [earlier, shift] = [{ ...fest.newShift(), opened_at: atMinute(0) }, fest.newShift()];
    const basket = { shift_id: shift.id, items: [{ name: "Lager", qty: 2, price_minor: 300 }] };
    const writes = [(await fest.loadCard()).topup];
    while (writes.length <= 4) writes.push(fest.after(writes.at(-1)!, "payment", -600, basket));
    const undo = fest.after(writes[4], "adjustment", 600, { ...basket, reverses_id: writes[4].id });
    const notSold = [{ unconfirmed: true }, { status: "declined" }];
    await fest.push(
      ...writes,
      undo,
      ...notSold.map((how) => fest.after(undo, "payment", -600, { ...basket, ...how })),
    );
    await fest.pushAs(vendor, { shifts: [earlier, shift] });

    const query = { event_id, stall_id: stall.id, limit: 1 };
    const { shifts, next_cursor } = await admin.call("listShifts", query);
    expect(shifts).toMatchObject([
      {
        sales_count: 3,
        sales_minor: 1800,
        vendor_email: vendor.user.email,
        top_items: [{ name: "Lager", qty: 6 }],
      },
    ]);
    expect(await admin.call("listShifts", { ...query, cursor: next_cursor! })).toMatchObject({
      shifts: [{ id: earlier.id, sales_count: 0 }],
      next_cursor: null,
    });
  });

  it("is closed to other stalls and other events", async () => {
    const [fest, rival] = [await newLedger(server), await newLedger(server)];
    const { admin, vendor, event_id } = fest;
    const pizza = await admin.call("createStall", { event_id, name: "Pizza" });
    const theirs = rival.newMenuItem();
    await rival.pushAs(rival.vendor, { menu_items: [theirs], shifts: [rival.newShift()] });

    const { results } = await fest.pushAs(vendor, {
      shifts: [
        { ...fest.newShift(), stall_id: pizza.id },
        { ...fest.newShift(), vendor_user_id: admin.user.id },
      ],
      menu_items: [
        { ...fest.newMenuItem(), stall_id: pizza.id },
        { ...fest.newMenuItem(), id: theirs.id },
      ],
    });
    expect(results).toMatchObject([{ code: 403 }, { code: 403 }, { code: 403 }, { code: 409 }]);
    expect((await fest.pushAs(admin, { menu_items: [{ ...theirs, name: "Water" }] })).results).toMatchObject([
      { code: 403 },
    ]);
    expect((await admin.call("listShifts", { event_id, stall_id: rival.stall.id })).shifts).toEqual([]);
    await expect(vendor.call("listShifts", { event_id, stall_id: pizza.id })).rejects.toMatchObject({
      status: 403,
    });
  });
});
