import { expect, it } from "vitest";

import { setUpFestival, signIn } from "@/scripts/rig/server";

import { setUpStage } from "./support/stage";

const stage = setUpStage();

async function newcomer(options) {
  const person = await signIn(stage.server);
  const phone = await stage.openPhone(options);
  await phone.signIn(person.user.email);
  return { person, phone };
}

it("acceptance check 1: new account", async () => {
  const { person, phone } = await newcomer({ time_zone: "Asia/Tokyo" });
  await phone.see("Ask your organiser for an invite");
  expect(await phone.audit("event-picker-empty")).toEqual([]);

  await phone.press("New event");
  await phone.fill("Name", "  Harbour Nights ");
  await phone.field("Currency").selectOption("JPY");
  await phone.fill("Start date", "2027-07-02");
  await phone.fill("End date", "2027-07-04");
  await phone.button("Create event").dblclick();

  await expect
    .poll(async () => (await person.call("listEvents", {})).events)
    .toMatchObject([
      {
        name: "Harbour Nights",
        currency: "JPY",
        practice: false,
        starts_at: "2027-07-01T15:00:00.000Z",
        ends_at: "2027-07-04T14:59:59.999Z",
        memberships: [{ role: "admin", status: "active" }],
      },
    ]);
  await phone.page.waitForURL(/\/admin/);
});

it("names each field at fault in a new event, and asks before what was typed is lost", async () => {
  const { phone } = await newcomer();
  await phone.press("New event");
  await phone.fill("Start date", "");
  await phone.press("Create event");
  await phone.see("Name must not be empty");
  await phone.see("Start date must be a whole date");
  await phone.field("Name").and(phone.page.locator(":focus")).waitFor();

  await phone.fill("Name", "Harbour Nights");
  await phone.fill("Start date", "2027-07-04");
  await phone.fill("End date", "2027-07-02");
  await phone.see("End date must not be before the start");
  expect(await phone.audit("new-event")).toEqual([]);

  await phone.press("Close");
  await phone.press("Keep editing");
  expect(await phone.field("Name").inputValue()).toBe("Harbour Nights");
  await phone.press("Close");
  await phone.press("Discard");
  await phone.see("Ask your organiser for an invite");
});

it("lists a row for each role, also offline, where a new event needs a connection", async () => {
  const name = "Midsummer Harbour Lights & Food Festival";
  const { admin, event, stall } = await setUpFestival(stage.server, { name });
  await admin.call("invite", {
    event_id: event.id,
    invited_email: admin.user.email,
    role: "vendor",
    stall_id: stall.id,
  });
  const phone = await stage.openPhone();
  await phone.signIn(admin.user.email);
  await phone.see("Vendor · Beer Tent");
  expect(await phone.text(name).count()).toBe(2);
  expect(await phone.audit("event-picker")).toEqual([]);

  await phone.restartOffline();
  await phone.see("Admin");
  await expect.poll(() => phone.button("New event, Needs connection").isDisabled()).toBe(true);
  await phone.setOffline(false);
  await phone.press("New event");
  await phone.see("Create event");
});

it("remembers a dark appearance over the system's, and signs out with no signal", async () => {
  const { phone } = await newcomer();
  const ground = () =>
    phone.page.getByRole("main").evaluate((main) => getComputedStyle(main).backgroundColor);
  await phone.press("Account");
  expect(await phone.audit("account")).toEqual([]);
  await phone.press("Dark");
  await phone.restartOffline();
  await expect.poll(ground).toBe("rgb(13, 27, 42)");

  await phone.press("Account");
  await phone.press("Sign out");
  await phone.see("Sign out?");
  expect(await phone.audit("sign-out")).toEqual([]);
  await phone.press("Sign out");
  await phone.see("Send code");
});
