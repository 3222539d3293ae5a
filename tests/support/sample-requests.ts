import { randomUUID } from "node:crypto";

import { createEvent, newEmail, type TestServer } from "@/scripts/rig/server";
import type { Database } from "@/server/db/database";
import { markOf } from "@/shared/mark";
import type { RouteName } from "@/shared/routes";

import { writeAfter } from "./card-writes";
import { type Ledger, newUid } from "./ledger";

type Fields = Record<string, unknown>;

/** For each route, a request that the admin of this practice event would have granted. Each call makes a new one. */
export function sampleRequests(server: TestServer, ledger: Ledger): Record<RouteName, () => Promise<Fields>> {
  const { admin, event, event_id, stall, loadCard, after } = ledger;
  const inEvent =
    (fields: Fields = {}) =>
    async () => ({ event_id, ...fields });
  const onCard =
    (more: (card: Awaited<ReturnType<typeof loadCard>>) => Fields | Promise<Fields>) => async () => {
      const card = await loadCard();
      return { event_id, uid: card.uid, id: randomUUID(), device_id: "desk", ...(await more(card)) };
    };
  const withGap = (fields: Fields) =>
    onCard(async ({ topup }) => {
      await ledger.push(after(after(topup, "payment", -100), "payment", -100));
      return fields;
    });
  const invitation = () =>
    ({ event_id, invited_email: newEmail(), role: "vendor", stall_id: stall.id }) as const;
  const page = { limit: 10, cursor: undefined };

  return {
    health: async () => ({}),
    requestCode: async () => ({ email: newEmail() }),
    async verifyCode() {
      const email = newEmail();
      await server.call("requestCode", { email });
      return { email, code: server.codeFor(email) };
    },
    signOut: async () => ({ everywhere: false }),
    listEvents: async () => ({}),
    createEvent: async () => ({ ...event }),
    setEventStatus: inEvent({ status: "closed", close_policy: "refund" }),
    listStalls: inEvent(),
    createStall: inEvent({ name: "Crêpes" }),
    renameStall: inEvent({ stall_id: stall.id, name: "Bar" }),
    listMemberships: inEvent(),
    invite: async () => invitation(),
    removeMembership: async () => ({
      event_id,
      membership_id: (await admin.call("invite", invitation())).id,
    }),

    async push() {
      const { topup, link } = await loadCard();
      const shift = { ...ledger.newShift(), vendor_user_id: admin.user.id, closed_at: null, note: "" };
      const item = { ...ledger.newMenuItem(), category: "Beer" };
      const sale = { actor_user_id: admin.user.id, shift_id: shift.id };
      const items = [{ item_id: item.id, name: item.name, qty: 1, price_minor: 500 }];
      const payment = after(topup, "payment", -500, { ...sale, items });
      return {
        event_id,
        device_id: "till",
        actions: [link],
        shifts: [shift],
        menu_items: [item],
        transactions: [payment],
        unconfirmed: [after(payment, "payment", -500, { ...sale, items })],
        stream: { after: 0, through: 5 },
        till: { stall_id: stall.id, pending_count: 0 },
      };
    },
    pull: async () => ({ event_id, since: (await admin.call("pull", { event_id })).cursor }),
    listShifts: inEvent({ stall_id: stall.id, ...page }),

    listCards: inEvent({ q: "Guest", holding_money: "true", ...page }),
    linkCard: async () => ({
      event_id,
      id: randomUUID(),
      uid: newUid(),
      holder_label: "Guest B",
      unfinished: true,
    }),
    getCard: onCard(() => ({})),
    checkCard: onCard(({ topup }) => ({
      card_seq: 1,
      mark: markOf(topup.id),
      balance_minor: 5000,
      reverses_id: null,
    })),
    blockCard: onCard(() => ({})),
    unblockCard: onCard(async ({ uid }) => (await admin.call("blockCard", { event_id, uid }), {})),
    refundWithoutCard: onCard(() => ({ method: "cash" })),
    replaceCard: onCard(() => ({ new_uid: newUid() })),
    async carryIn() {
      const { id: from_event_id } = await createEvent(admin, { practice: true });
      const uid = newUid();
      const topup = { ...ledger.upload(uid, writeAfter(null, "topup", 5000)), event_id: from_event_id };
      await admin.call("linkCard", { event_id: from_event_id, uid, holder_label: "Guest C" });
      await admin.call("recordTopup", topup);
      await admin.call("setEventStatus", {
        event_id: from_event_id,
        status: "closed",
        close_policy: "carry_over",
      });
      return {
        event_id,
        uid,
        from_event_id,
        record: after(topup, "carry_over", -5000, { event_id: from_event_id }),
      };
    },
    recordTopup: async () => after((await loadCard()).topup, "topup", 1000, { method: "cash" }),
    recordRefund: async () => after((await loadCard()).topup, "refund", -5000, { method: "cash" }),

    dashboard: inEvent({ utc_offset_minutes: 120 }),
    listTransactions: onCard(({ uid }) => ({
      type: "topup",
      status: "approved",
      card_uid: uid,
      stall_id: undefined,
      shift_id: undefined,
      from: event.starts_at,
      to: event.ends_at,
      format: "json",
      ...page,
    })),
    books: inEvent(),
    listFindings: inEvent({ reviewed: "false", ...page }),
    getFinding: withGap({}),
    reviewFinding: withGap({ note: "Till 3 is still out" }),
    listTills: inEvent(),

    listWristbands: inEvent(),
    saveWristband: async () => ({ event_id, uid: newUid(), label: "Guest A", image: "00", version: 1 }),
  };
}

/** Changes whenever any row of any table does. */
export async function fingerprint(db: Database): Promise<unknown> {
  const tables = await db.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const sums = tables.map(({ name }) => `(select sum(hashtext(t::text)) from ${name} t) as ${name}`);
  return db.query(`select ${sums.join(", ")}`);
}
