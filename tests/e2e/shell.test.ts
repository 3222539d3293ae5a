import { expect, it } from "vitest";

import { setUpFestival, signIn } from "@/scripts/rig/server";

import { setUpStage } from "./support/stage";
import { dismissVerdict, tapWristband } from "./support/wristbands";

const stage = setUpStage();

it("restarts with no signal at the same till, and keeps a vendor out of the admin's screens", async () => {
  const phone = await stage.openAs("vendor", await setUpFestival(stage.server));
  await phone.restartOffline();
  await phone.page.waitForURL(/\/vendor/);
  await phone.button("Switch event or role").waitFor();
  expect(await phone.text("Practice event").count()).toBe(0);

  await phone.setOffline(false);
  for (const path of ["/admin", "/sign-in", "/new-event", "/no-such-screen"]) {
    await phone.page.goto(path);
    await phone.page.waitForURL(/\/vendor/);
  }
});

it("labels a practice event on every screen, and switches between its roles", async () => {
  const { user } = await signIn(stage.server);
  const phone = await stage.openPhone();
  await phone.signIn(user.email);
  await phone.press("Try a practice event");
  await phone.page.waitForURL(/\/vendor/);
  await phone.see("Practice event");

  await phone.press("Switch event or role");
  await phone.see("Switch to this role");
  expect(await phone.audit("switch-role")).toEqual([]);
  await phone.press(/^Admin/);
  await phone.page.waitForURL(/\/admin/);
  await phone.see("Practice event");

  await phone.press("Switch event or role");
  await phone.press(/^Sync queue/);
  await phone.see("Everything is synced");
  await phone.see("Practice event");
  expect(await phone.audit("sync-queue-empty")).toEqual([]);
  await phone.press("Back");

  await phone.press("Switch event or role");
  await phone.press(/^All events/);
  await phone.see("Your events");
  await phone.seeNo("Practice event");
  await phone.enter("Practice festival", "Main bar");
});

it("takes a removed vendor back to the Event picker, and says why", async () => {
  const festival = await setUpFestival(stage.server);
  const phone = await stage.openAs("vendor", festival);
  const { admin, event, vendor } = festival;
  await admin.call("removeMembership", { event_id: event.id, membership_id: vendor.membership.id });
  await phone.page.reload();
  await phone.see(/^You were removed from Beer Tent at Summer Fest/);
  await phone.see("Ask your organiser for an invite");
});

it("shows a tap's verdict though its vendor was signed out while it waited", async () => {
  const vendor = await signIn(stage.server);
  const phone = await stage.openPhone();
  await phone.signIn(vendor.user.email);
  await phone.press("Try a practice event");
  await phone.press("Open shift");
  await phone.press(/^Lager, /);
  await phone.press(/^Charge ./);
  await phone.see("Tap card");

  await vendor.call("signOut", { everywhere: true });
  await phone.setOffline(true);
  await phone.setOffline(false);
  await phone.page.waitForURL(/sign-in/);
  await tapWristband(phone, "Guest A");
  await dismissVerdict(phone, "Signed out");
  await phone.see("Send code");
});

it("holds a second tab back until the first is closed", async () => {
  const phone = await stage.openPhone();
  await phone.see("Send code");
  const second = await phone.context.newPage();
  await second.goto("/");
  await second.getByText("Tapline is open in another tab").waitFor();
  await phone.page.close();
  await second.getByText("Send code").waitFor();
});

it("says so when storage can't be read, and opens as it was once it can", async () => {
  const { user } = await signIn(stage.server);
  const phone = await stage.openPhone();
  await phone.signIn(user.email);
  await phone.page.addInitScript(() => {
    Storage.prototype.readable = Storage.prototype.getItem;
    Storage.prototype.getItem = () => {
      throw new Error("disk I/O error");
    };
  });
  await phone.page.reload();
  await phone.see(/storage can't be read/);
  expect(await phone.audit("storage-unreadable")).toEqual([]);

  await phone.page.evaluate(() => void (Storage.prototype.getItem = Storage.prototype.readable));
  await phone.press("Try again");
  await phone.see(user.email);
});

it("opens without a value that stays unreadable, once the user gives it up", async () => {
  const { user } = await signIn(stage.server);
  const phone = await stage.openPhone();
  await phone.signIn(user.email);
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    localStorage.setItem("tapline.outbox.0", "bad sector");
    Storage.prototype.getItem = function (key) {
      const value = getItem.call(this, key);
      if (value === "bad sector") throw new Error("disk I/O error");
      return value;
    };
  });
  await phone.page.reload();
  await phone.press("Try again");
  await phone.see("Open without it");
  expect(await phone.audit("storage-stuck")).toEqual([]);
  await phone.press("Open without it");
  await phone.press("Give it up");
  await phone.see(user.email);
  await phone.see(/1 damaged/);
});
