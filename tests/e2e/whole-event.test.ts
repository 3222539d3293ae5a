import { expect, it } from "vitest";

import { newEmail, signIn } from "@/scripts/rig/server";

import { openCard, openFromEventTab, openRow, seeFact } from "./support/organiser";
import { setUpStage } from "./support/stage";
import { dismissVerdict, tapBlankWristband, tapWristband } from "./support/wristbands";

const stage = setUpStage();

async function createEvent(admin, name) {
  await admin.press("New event");
  await admin.fill("Name", name);
  await admin.field("Currency").selectOption("EUR");
  await admin.press("Practice event");
  await admin.press("Create event");
  await admin.see("Next steps");
}

/** From Stalls and vendors. Resolves with the vendor's address. */
async function addStall(admin, name) {
  const email = newEmail("vendor");
  await admin.press("Add stall");
  await admin.fill("Stall name", name);
  await admin.press("Save");
  await openRow(admin, name);
  await admin.press("Invite vendor");
  await admin.fill("E-mail", ` ${email.toUpperCase()}`);
  await admin.press("Send invitation");
  await admin.see("Invited, not signed in yet");
  await admin.press("Back");
  return email;
}

async function openTill(email, event_name, stall_name) {
  const till = await stage.openPhone();
  await till.signIn(email);
  await till.enter(event_name, stall_name);
  await till.press("Open shift");
  return till;
}

async function charge(till, euros, wristband, verdict = `Paid €${euros}.00`) {
  await till.press("Other amount");
  for (const digit of String(euros)) await till.press(digit);
  await till.press(`Add €${euros}.00`);
  await till.press(`Charge €${euros}.00`);
  await tapWristband(till, wristband);
  await dismissVerdict(till, verdict);
}

async function link(admin, holder_label, quick_amount) {
  await admin.fill("Holder label", holder_label);
  await admin.press(quick_amount);
  await admin.press("Link card");
  await admin.press("Paid, tap card");
  const wristband = await tapBlankWristband(admin);
  await admin.see(`Paid ${quick_amount}.00 · Cash · Balance ${quick_amount}.00`);
  return wristband;
}

it("runs a whole event and carries a card into the next, with the books balancing at each step", async () => {
  const organiser = await signIn(stage.server);
  async function expectBooks(event_name, [paid_in, sales, paid_out, on_cards]) {
    const { events } = await organiser.call("listEvents", {});
    const event_id = events.find(({ name }) => name === event_name).id;
    expect(paid_in).toBe(sales + paid_out + on_cards);
    await expect
      .poll(() => organiser.call("books", { event_id }))
      .toMatchObject({
        paid_in_minor: paid_in * 100,
        sales_minor: sales * 100,
        paid_out_minor: paid_out * 100,
        on_cards_minor: on_cards * 100,
        owed_minor: 0,
        unexplained_minor: 0,
        open_findings: 0,
      });
  }

  const admin = await stage.openPhone();
  await admin.signIn(organiser.user.email);
  await createEvent(admin, "Summer Fest");
  expect(await admin.audit("dashboard-new")).toEqual([]);
  await openRow(admin, "Add a stall");
  const bar_email = await addStall(admin, "Beer Tent");
  const truck_email = await addStall(admin, "Food Truck");
  await admin.press("Back");
  await admin.press("Go live");
  await admin.see("Summer Fest · Live");
  await expectBooks("Summer Fest", [0, 0, 0, 0]);

  await openRow(admin, "Link the first card");
  const lost = await link(admin, "Guest A", "€50");
  const kept = await link(admin, "Guest B", "€20");
  await admin.press("Close");
  await expectBooks("Summer Fest", [70, 0, 0, 70]);

  const bar = await openTill(bar_email, "Summer Fest", "Beer Tent");
  const truck = await openTill(truck_email, "Summer Fest", "Food Truck");
  await charge(bar, 12, lost);
  await expectBooks("Summer Fest", [70, 12, 0, 58]);
  await charge(truck, 9, lost);
  await charge(truck, 4, kept);
  await expectBooks("Summer Fest", [70, 25, 0, 45]);

  await openCard(admin, "Guest A");
  await admin.press("Block");
  await admin.see("Blocked");
  await admin.press("Replace");
  await admin.see(/^€29.00 moves to a blank card/);
  await admin.press("Tap the new card");
  const replacement = await tapBlankWristband(admin);
  await dismissVerdict(admin, "Card replaced");
  await admin.see("Owed money put on the card");
  await admin.press("Back");
  await expectBooks("Summer Fest", [70, 25, 0, 45]);
  await charge(bar, 6, replacement);
  await expectBooks("Summer Fest", [70, 31, 0, 39]);
  await charge(bar, 6, lost, "Card replaced");

  await openFromEventTab(admin, "Close event");
  await seeFact(admin, "Left on cards", "€39.00");
  await admin.press("Close event");
  await admin.press("Close and refund");
  await admin.press("Reopen event");
  await admin.press("Carry over");
  expect(await admin.audit("close-event")).toEqual([]);
  await admin.press("Close event");
  await admin.press("Close and carry over");
  await admin.see("Closed · Carry over");
  await admin.press("Refund Guest A");
  await admin.press("Tap card to refund");
  await tapWristband(admin, replacement);
  await dismissVerdict(admin, "Hand back €23.00");
  await admin.seeNo("Guest A");
  await expectBooks("Summer Fest", [70, 31, 23, 16]);

  await admin.press("Back");
  await admin.press("Switch event or role");
  await openRow(admin, "All events");
  await createEvent(admin, "Autumn Market");
  await openRow(admin, "Add a stall");
  const market_email = await addStall(admin, "Soup Stand");
  await admin.press("Back");
  await openRow(admin, "Link the first card");
  await admin.press("Carry over a card");
  await tapWristband(admin, `${kept}, another event`);
  await dismissVerdict(admin, "Card linked");
  await admin.see("Balance €16.00");
  await admin.see("Guest B");
  await expectBooks("Summer Fest", [70, 31, 39, 0]);
  await expectBooks("Autumn Market", [16, 0, 0, 16]);

  await charge(await openTill(market_email, "Autumn Market", "Soup Stand"), 5, kept);
  await expectBooks("Autumn Market", [16, 5, 0, 11]);
}, 240_000);
