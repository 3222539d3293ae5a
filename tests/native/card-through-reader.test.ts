import { expect, test } from "@jest/globals";

import { openCard } from "@/lib/card/open-card";
import { writeCard } from "@/lib/card/write-card";
import { supportedModels } from "@/lib/emulator/models";
import { faults } from "@/lib/emulator/present";
import { inspectTag } from "@/lib/link/inspect";
import { linkTag } from "@/lib/link/link-tag";
import { openOutbox } from "@/lib/outbox/outbox";
import { TagFailure } from "@/lib/tags/commands";
import { slotOn } from "@/scripts/rig/slot-on";

import { nfc } from "./support/phone";
import { openTill, outcome, pass, scanned, tap, wristband } from "./support/reader-rig";

const key = { event_id: "11111111-1111-4111-8111-111111111111", card_key: "ab".repeat(32) };

const balanceOn = (chip) => slotOn(chip, key).balance_minor;

/** The real write path and outbox on the phone's own reader and storage, with a wristband that holds 1,500. */
async function tillWithGuest(model) {
  const { reader, ports, options } = await openTill();
  const outbox = await openOutbox(ports.storage, options);
  async function write(tag, change) {
    const attempt = {
      id: ports.random.uuid(),
      device_id: "till",
      actor_user_id: "vendor",
      stall_id: null,
      shift_id: null,
      created_at_device: new Date().toISOString(),
    };
    return writeCard(await openCard(tag, key, outbox), change, attempt, outbox);
  }

  const chip = wristband(1, model);
  const { scan, tag } = await scanned(reader, chip);
  await linkTag(tag, (await inspectTag(tag, key)).chip, key);
  await write(tag, { type: "topup", amount_minor: 1_500, method: "cash" });
  await scan.close();
  nfc.lift();
  return { reader, outbox, chip, pay: (paying) => write(paying, { type: "payment", amount_minor: -1_200 }) };
}

test.each(supportedModels)("%s is linked, topped up, and pays in seven commands", async (model) => {
  const { reader, chip, pay } = await tillWithGuest(model);
  const { tag } = await scanned(reader, chip);
  nfc.commands = [];
  expect(await pay(tag)).toMatchObject({ status: "approved", balance_after: 300, card_seq: 2 });
  expect(nfc.commands).toHaveLength(7);
  expect(balanceOn(chip)).toBe(300);
});

const interruptions = faults.flatMap((fault) => [1, 2, 3, 4, 5, 6, 7].map((at) => ({ at, fault })));

test.each(interruptions)(
  "pulled away at command $at ($fault), a guest pays once on the retry",
  async (pull) => {
    const { reader, outbox, chip, pay } = await tillWithGuest();
    const scan = reader.scan();
    const first = scan.next("Tap card");
    await pass();
    tap(chip, pull);
    await expect(pay(await outcome(first))).rejects.toThrow(TagFailure);

    const retry = scan.next("Hold card still and retry");
    expect(await outcome(retry)).toBe("waiting");
    tap(chip);
    await pay(await outcome(retry));
    expect(balanceOn(chip)).toBe(300);
    expect(outbox.state.getState().pending_transactions).toBe(2);
  },
);

test("a chip that gives no version is refused by name, not taken for a lost card", async () => {
  const { tag } = await scanned((await openTill()).reader, wristband(1, "ultralight_c"));
  expect(await outcome(inspectTag(tag, key))).toMatchObject({
    kind: "refused",
    message: expect.stringContaining("Ultralight C"),
  });
});
