import { afterEach, beforeEach, expect, test } from "vitest";

import type { EmulatedTag } from "@/lib/emulator/emulated-tag";
import { migratedSnapshot } from "@/scripts/rig/empty-database";
import { Handset } from "@/scripts/rig/handset";
import { setUpFestival, startTestServer, type Festival, type TestServer } from "@/scripts/rig/server";

let server: TestServer;
let festival: Festival;
let desk: Handset;
let card: EmulatedTag;
let backup: Blob;

beforeEach(async () => {
  server = await startTestServer({ storage: { kind: "memory", snapshot: await migratedSnapshot() } });
  festival = await setUpFestival(server);
  desk = await Handset.desk(server, festival);
  card = await desk.issue(2300);
  await desk.phone.sync.now();
  backup = await server.snapshot!();
});
afterEach(() => server.close());

async function restoreBackup() {
  await desk.phone.sync.now();
  await server.close();
  const port = Number(new URL(server.url).port);
  server = await startTestServer({ port, storage: { kind: "memory", snapshot: backup } });
}

test("a refund without the card that a restore lost is not paid again in hand", async () => {
  await desk.phone.desk.refundWithoutCard(card.uid, "cash");
  await restoreBackup();
  expect(await desk.refund(card)).toMatchObject({ decline: { reason: "Card refunded" } });
});

test("a refund in hand that a restore lost is not paid again without the card", async () => {
  await desk.refund(card);
  await restoreBackup();
  await expect(desk.phone.desk.refundWithoutCard(card.uid, "cash")).rejects.toThrow("nothing is left on it");
});
