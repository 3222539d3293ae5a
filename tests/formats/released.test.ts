import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { getAdapter } from "axios";
import { expect, onTestFinished, test } from "vitest";

import { createEmulatedReader } from "@/lib/emulator/emulated-reader";
import { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { present } from "@/lib/emulator/present";
import { assemblePhone } from "@/lib/phone";
import { fakePorts } from "@/scripts/rig/fake-ports";
import { tap } from "@/scripts/rig/operator";
import { signIn, startTestServer } from "@/scripts/rig/server";
import { startCore } from "@/scripts/rig/start-core";
import { restore } from "@/server/db/embedded/backup";

import { scratchDir } from "../support/scratch-dir";

const scratch = scratchDir();

test.each(readdirSync("tests/fixtures"))("the card, phone and database of %s open whole", async (release) => {
  const file = (name: string) => join("tests/fixtures", release, name);
  const stored = JSON.parse(readFileSync(file("phone.json"), "utf8"));
  const start_ms = Date.parse(stored.stored_at) + 60_000;

  const data_dir = join(scratch, release);
  await restore(data_dir, file("database.tar.gz"));
  const server = await startTestServer({
    storage: { kind: "disk", data_dir },
    clock: () => new Date(start_ms),
  });
  onTestFinished(() => server.close());

  const ports = fakePorts({
    seed: 1,
    start_ms,
    deliver: (request) => getAdapter("http")({ ...request, baseURL: server.url }),
  });
  for (const part of ["storage", "secrets"] as const) {
    for (const [key, value] of Object.entries<string>(stored[part])) await ports[part].setItem(key, value);
  }
  const reader = createEmulatedReader();
  const options = { default_server_url: "", acknowledged_budget_bytes: 65_536 };
  const phone = await assemblePhone(await startCore(ports, options), () => reader);

  expect(phone.outbox.state.getState()).toEqual({
    pending_transactions: 1,
    pending: 3,
    failed: 0,
    damaged: 0,
  });
  expect(phone.basket.state.getState()).toMatchObject({
    total_minor: 300,
    menu: [{ name: "Lager" }, { name: "Cider" }],
  });
  expect(phone.shifts.onPhone()).toMatchObject([{ closed_at: null, sales_count: 2, sales_minor: 1650 }]);

  const admin = await signIn(server, stored.admin_email);
  const { event_id } = phone.replica.key();
  const { cards } = await admin.call("listCards", { event_id });
  expect(cards).toMatchObject([
    { holder_label: "Guest B", status: "blocked", server_balance_minor: 2000 },
    { holder_label: "Zoë", status: "active", server_balance_minor: 3800 },
  ]);
  expect(phone.replica.blockReason(cards[0].uid)).toBe("blocked");

  // The card holds an unconfirmed 300 from this phone, so the retry must replace it.
  const card = EmulatedTag.load(readFileSync(file("card.json"), "utf8"), Math.random);
  phone.checkout.charge();
  expect(await tap(phone, reader, present(card))).toMatchObject({ result: { balance_minor: 3050 } });
  await phone.sync.now();
  expect(await admin.call("books", { event_id })).toMatchObject({
    paid_in_minor: 7000,
    sales_minor: 1950,
    on_cards_minor: 5050,
    owed_minor: 0,
    unexplained_minor: 0,
  });
});
