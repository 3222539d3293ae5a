import { describe, expect, test } from "vitest";

import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { faults, present } from "@/lib/emulator/present";
import { blankTag, Handset, landsUnconfirmed } from "@/scripts/rig/handset";
import { tap, walkAway } from "@/scripts/rig/operator";
import { createEvent } from "@/scripts/rig/server";
import type { ClosePolicy, NewEvent } from "@/shared/schemas/events";

import { server } from "../support/file-server";
import { declined, desk, festival, till } from "./staff";

async function leaveWithUnconfirmedDebit(card: EmulatedTag, amount_minor: number) {
  till.ringUp(amount_minor);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);
  await till.phone.sync.now();
}

async function books(at = desk) {
  await at.phone.sync.now();
  return festival.admin.call("books", { event_id: at.phone.replica.key().event_id });
}

test("a linked card is never reset: linking it again names its holder", async () => {
  for (const card of [await desk.issue(5000), await desk.issue(0)]) {
    const before = card.save();
    desk.startLink("Guest B", 100);
    expect(await desk.finish(card)).toMatchObject({ decline: { advice: "This card belongs to Guest A." } });
    expect(card.save()).toBe(before);
  }
});

test("a tag from an abandoned link can go to another guest", async () => {
  const card = blankTag();
  desk.startLink("Guest A", 5000);
  await desk.tap(card, { at: ([code]) => code === 0xa2, fault: "torn_mix" });
  await walkAway(desk.phone);

  desk.startLink("Guest B", 700);
  expect(await desk.finish(card)).toMatchObject({ result: { holder_label: "Guest B", balance_minor: 700 } });
});

test("offline, the desk changes no card", async () => {
  const card = await desk.issue(5000);
  const blank = blankTag();
  const before = [card.save(), blank.save()];
  desk.ports.network.cut();

  expect(await desk.topUp(card, 100)).toMatchObject(declined("Needs connection"));
  desk.startLink("Guest B", 100);
  expect(await desk.finish(blank)).toMatchObject(declined("Needs connection"));
  expect([card.save(), blank.save()]).toEqual(before);
});

test("a top-up starts from the card's balance, not the server's", async () => {
  const card = await desk.issue(5000);
  await till.sell(card, 1200);
  expect(await desk.topUp(card, 1000)).toMatchObject({ result: { balance_minor: 4800 } });
});

test("a debt is paid once, though two desks try and the first has not synced", async () => {
  const second = await Handset.desk(server, festival);
  const card = await desk.issue(5000);
  await leaveWithUnconfirmedDebit(card, 1200);

  expect(await desk.topUp(card, 0)).toMatchObject({
    result: { balance_minor: 5000, record: { settles_minor: 1200 } },
  });
  expect(await second.topUp(card, 0)).toMatchObject({ result: { balance_minor: 5000, record: null } });
  expect(await books()).toMatchObject({ paid_in_minor: 5000, on_cards_minor: 5000, owed_minor: 0 });
});

test("a debt is withheld while a till's record is missing, unless the admin overrides", async () => {
  const [offline, synced] = [await Handset.till(server, festival), await Handset.till(server, festival)];
  const card = await desk.issue(5000);
  await leaveWithUnconfirmedDebit(card, 1200);
  await synced.sell(card, 100);
  await synced.phone.sync.now();
  await offline.sell(card, 100);

  expect(await desk.topUp(card, 0)).toMatchObject({ result: { balance_minor: 3600, withheld_minor: 1200 } });
  expect(await desk.topUp(card, 0, { override: true })).toMatchObject({
    result: { balance_minor: 4800, withheld_minor: 0 },
  });
});

test("a copy that is behind its chain is refused and blocked", async () => {
  const card = await desk.issue(5000);
  const copy = card.clone();
  await till.sell(card, 1200);
  await till.phone.sync.now();

  expect(await desk.refund(copy)).toMatchObject(declined("Card blocked"));
  await till.phone.sync.now();
  expect(await till.sell(card, 100)).toMatchObject(declined("Card blocked"));
});

test("a mistaken top-up is reversed once", async () => {
  const card = await desk.issue(5000);
  const mistake = await desk.topUp(card, 2000);
  if (mistake.stage !== "done") throw new Error("The top-up failed");

  for (const outcome of [{ result: { balance_minor: 5000 } }, declined("Refused")]) {
    desk.phone.desk.reverse(mistake.result.record!);
    expect(await desk.finish(card)).toMatchObject(outcome);
  }
  expect(await books()).toMatchObject({ paid_in_minor: 5000, on_cards_minor: 5000, unexplained_minor: 0 });
});

test("a refund pays the balance and what is owed, once, and waits for an unblock", async () => {
  const card = await desk.issue(2300);
  await leaveWithUnconfirmedDebit(card, 300);
  await desk.phone.desk.block(card.uid);
  expect(await desk.refund(card)).toMatchObject(declined("Card blocked"));
  await desk.phone.desk.unblock(card.uid);

  expect(await desk.refund(card)).toMatchObject({
    result: { record: { amount_minor: -2000, settles_minor: 300 } },
  });
  expect(await desk.refund(card)).toMatchObject(declined("Card refunded"));
  expect(await desk.topUp(card, 100)).toMatchObject(declined("Card refunded"));
  expect(await books()).toMatchObject({ paid_out_minor: 2300, on_cards_minor: 0, owed_minor: 0 });
});

test("a refund without the card whose reply was lost shows its amount when pressed again", async () => {
  const card = await desk.issue(2300);
  await desk.phone.sync.now();
  desk.ports.network.failNext(`/cards/${card.uid}/refund`, "reply_lost");
  await expect(desk.phone.desk.refundWithoutCard(card.uid, "cash")).rejects.toThrow("Needs connection");

  expect((await desk.phone.desk.refundWithoutCard(card.uid, "cash")).action.amount_minor).toBe(2300);
  expect(await desk.refund(card)).toMatchObject(declined("Card refunded"));
  expect(await books()).toMatchObject({ paid_out_minor: 2300, unexplained_minor: 0 });
});

test("a lost card's money moves to one replacement, even if the tap is interrupted", async () => {
  const lost = await desk.issue(2300);
  const replacement = blankTag();
  desk.phone.desk.replace(lost.uid);
  await desk.tap(replacement, landsUnconfirmed);
  expect(await desk.finish(replacement)).toMatchObject({
    result: { balance_minor: 2300, holder_label: "Guest A" },
  });

  desk.phone.desk.replace(lost.uid);
  expect(await desk.finish(blankTag())).toMatchObject(declined("Refused"));
  await till.phone.sync.now();
  expect(await till.sell(lost, 100)).toMatchObject(declined("Card replaced"));
  expect(await books()).toMatchObject({ paid_in_minor: 2300, on_cards_minor: 2300, owed_minor: 0 });
});

describe("at the next event", () => {
  async function nextDesk(close_policy: ClosePolicy | null, details: Partial<NewEvent> = {}) {
    await desk.phone.sync.now();
    const { admin, event } = festival;
    if (close_policy)
      await admin.call("setEventStatus", { event_id: event.id, status: "closed", close_policy });
    return Handset.desk(server, { admin, event: await createEvent(admin, details) });
  }

  test("a carried-over card keeps its holder and money, with a top-up in the same tap", async () => {
    const card = await desk.issue(2300);
    const next = await nextDesk("carry_over");
    next.startLink("Someone else", 700);

    expect(await next.finish(card)).toMatchObject({
      result: { balance_minor: 3000, holder_label: "Guest A" },
    });
    expect(await books(next)).toMatchObject({ paid_in_minor: 3000, on_cards_minor: 3000, owed_minor: 0 });
    expect(await books()).toMatchObject({ paid_out_minor: 2300, on_cards_minor: 0, unexplained_minor: 0 });
  });

  test.each([
    ["its event is still open", null, {}],
    ["its event refunds", "refund", {}],
    ["the currency differs", "carry_over", { currency: "JPY" }],
  ] as const)("a card that holds money is refused, unchanged, when %s", async (_, policy, details) => {
    const card = await desk.issue(2300);
    const before = card.save();
    const next = await nextDesk(policy, details);
    next.startLink("Guest B", 0);

    expect(await next.finish(card)).toMatchObject(declined("Card holds money"));
    expect(card.save()).toBe(before);
  });

  test("a refunded wristband serves a new guest", async () => {
    const card = await desk.issue(2300);
    await desk.refund(card);
    const next = await nextDesk("refund");
    await next.issue(500, "Guest B", card);
    expect(await books(next)).toMatchObject({ paid_in_minor: 500, on_cards_minor: 500 });
  });

  test("a carry-over cut short at any command, and finished after a restart, moves the money once", async () => {
    const sample = await desk.issue(2300);
    const cards = [];
    for (let made = 0; made < 110; made++) cards.push(await desk.issue(2300));
    const next = await nextDesk("carry_over");
    const whole = present(sample);
    next.startLink(null, 0);
    await tap(next.phone, next.reader, whole);
    await walkAway(next.phone);
    expect(whole.commands.length).toBeLessThanOrEqual(cards.length);

    for (const [index, card] of cards.slice(0, whole.commands.length).entries()) {
      next.startLink(null, 0);
      await next.tap(card, { at: index + 1, fault: faults[index % faults.length] });
      await next.restart();
      await walkAway(next.phone);
      next.startLink(null, 0);
      await next.finish(card);
      expect(next.read(card)?.balance_minor, `command ${index + 1}`).toBe(2300);
    }
    const moved_minor = 2300 * (whole.commands.length + 1);
    expect(await books(next)).toMatchObject({
      paid_in_minor: moved_minor,
      on_cards_minor: moved_minor,
      owed_minor: 0,
    });
    expect(await books()).toMatchObject({ paid_out_minor: moved_minor, owed_minor: 0, unexplained_minor: 0 });
  });
});

test("a card whose account a restore lost for good is linked again, and keeps its money", async () => {
  const card = await desk.issue(5000);
  for (const table of ["card_accounts", "desk_actions", "transactions"]) {
    await server.db.query(`delete from ${table} where event_id = $1`, [festival.event.id]);
  }
  const later = await Handset.desk(server, festival);
  expect(await later.refund(card)).toMatchObject(declined("Refused"));

  await later.issue(0, "Guest A", card);
  expect(await later.refund(card)).toMatchObject({ result: { record: { amount_minor: -5000 } } });
});
