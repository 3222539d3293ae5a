import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { openPhone } from "@/lib/app-phone";
import { createEmulatedReader } from "@/lib/emulator/emulated-reader";
import { present } from "@/lib/emulator/present";
import { createTagCheck } from "@/lib/tag-check/tag-check";
import { TagFailure, writePage } from "@/lib/tags/commands";
import { fakePorts } from "@/scripts/rig/fake-ports";
import { tap, walkAway } from "@/scripts/rig/operator";
import { createEvent, newEmail, startTestServer } from "@/scripts/rig/server";

import { blankTag } from "./bench";

const cash = { amount_minor: 5000, method: "cash" };
const reader = createEmulatedReader();
const ports = fakePorts({ seed: 1 });
let server, phone;

beforeAll(async () => {
  server = await startTestServer();
  const options = { default_server_url: server.url, require_https: false, acknowledged_budget_bytes: 1e6 };
  phone = await openPhone({ ports, reader, options });
  const email = newEmail("admin");
  await phone.session.requestCode(email);
  await phone.session.verifyCode(email, server.codeFor(email));
  const event = await createEvent({ call: phone.api });
  await phone.session.refreshEvents();
  await phone.session.enter(event.id, "admin", null);
});
afterAll(() => server.close());

it("protects a half-linked card when the guest comes back for a top-up", async () => {
  const chip = blankTag();
  const protecting = ([code, page]) => code === 0xa2 && page === 0x29;
  phone.desk.link({ holder_label: "Guest A", opening: cash });
  expect(await tap(phone, reader, present(chip, { at: protecting, fault: "before" }))).toMatchObject({
    prompt: "retry",
  });
  await walkAway(phone);

  phone.desk.topUp(cash);
  expect(await tap(phone, reader, present(chip))).toMatchObject({ result: { balance_minor: 5000 } });
  await walkAway(phone);
  await expect(writePage(present(chip), 12, new Uint8Array(4))).rejects.toThrow(TagFailure);
});

it("links a tag from an abandoned tag check, without its play money", async () => {
  const chip = blankTag({ uid: "04000000000002" });
  const check = createTagCheck({ reader, ...ports });
  void check.start();
  reader.present(present(chip));
  await vi.waitUntil(() => check.state.getState().stage === "pull_aways" && reader.listening.getState());
  await check.pause();

  phone.desk.link({ holder_label: "Guest B", opening: cash });
  expect(await tap(phone, reader, present(chip))).toMatchObject({ result: { balance_minor: 5000 } });
});
