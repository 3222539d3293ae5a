import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { addMember, newEmail, setUpFestival, signIn } from "@/scripts/rig/server";

import { server } from "../support/file-server";

const ownMembership = async (person) => (await person.call("listEvents", {})).events[0].memberships[0];

describe("inviting", () => {
  test("a vendor invited in capitals, twice at once, has one membership and one mail", async () => {
    const { admin, event, stall } = await setUpFestival(server);
    const email = newEmail();
    const invitation = { event_id: event.id, role: "vendor", stall_id: stall.id } as const;
    const [first, second] = await Promise.all([
      admin.call("invite", { ...invitation, invited_email: ` ${email.toUpperCase()} ` }),
      admin.call("invite", { ...invitation, invited_email: email }),
    ]);
    expect(second).toEqual(first);
    expect(first).toMatchObject({ status: "invited", invited_email: email, stall_name: "Beer Tent" });
    expect(server.invitations.filter((mail) => mail.email === email)).toHaveLength(1);

    const vendor = await signIn(server, email);
    expect(vendor.user.id).toBe(first.user_id);
    const { memberships } = await admin.call("listMemberships", { event_id: event.id });
    expect(memberships.at(-1)).toEqual({ ...first, status: "active" });
  });

  test("someone already signed in joins by opening their events", async () => {
    const { admin, event } = await setUpFestival(server);
    const colleague = await signIn(server);
    await admin.call("invite", { event_id: event.id, invited_email: colleague.user.email, role: "admin" });
    await expect(colleague.call("listStalls", { event_id: event.id })).rejects.toMatchObject({ status: 403 });
    expect(await ownMembership(colleague)).toMatchObject({ role: "admin", status: "active" });
    expect((await colleague.call("listStalls", { event_id: event.id })).stalls).toHaveLength(1);
  });

  test("an admin who takes a stall has both roles at once", async () => {
    const { admin, event, stall } = await setUpFestival(server);
    const own = {
      event_id: event.id,
      invited_email: admin.user.email,
      role: "vendor",
      stall_id: stall.id,
    } as const;
    expect(await admin.call("invite", own)).toMatchObject({ status: "active" });
    const { events } = await admin.call("listEvents", {});
    expect(events[0].memberships.map(({ role }) => role)).toEqual(["admin", "vendor"]);
  });

  test("another event's stall and members are out of reach", async () => {
    const [ours, theirs] = [await setUpFestival(server), await setUpFestival(server)];
    const there = { event_id: ours.event.id, stall_id: theirs.stall.id };
    for (const attempt of [
      () => ours.admin.call("invite", { ...there, invited_email: newEmail(), role: "vendor" }),
      () => ours.admin.call("renameStall", { ...there, name: "Ours now" }),
      () => ours.admin.call("removeMembership", { ...there, membership_id: theirs.vendor.membership.id }),
      () => ours.admin.call("removeMembership", { ...there, membership_id: randomUUID() }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
    expect(await ownMembership(theirs.vendor)).toMatchObject({ status: "active", stall_name: "Beer Tent" });
  });
});

describe("removing", () => {
  test("a removed vendor loses the event, and invited again keeps the removal on record", async () => {
    const { admin, event, stall, vendor } = await setUpFestival(server);
    const removal = { event_id: event.id, membership_id: vendor.membership.id };
    const history = () =>
      server.db.query("select status, removed_at from memberships where user_id = $1 order by position", [
        vendor.user.id,
      ]);
    await admin.call("removeMembership", removal);
    const [removed] = await history();
    server.advance(60_000);
    await admin.call("removeMembership", removal);
    expect(await vendor.call("listEvents", {})).toEqual({ events: [] });

    await admin.call("invite", {
      ...removal,
      invited_email: vendor.user.email,
      role: "vendor",
      stall_id: stall.id,
    });
    expect(await ownMembership(vendor)).toMatchObject({ status: "active" });
    expect(await history()).toEqual([removed, { status: "active", removed_at: null }]);
  });

  test("the last admin stays, even with another invited who never signed in", async () => {
    const { admin, event } = await setUpFestival(server);
    await admin.call("invite", { event_id: event.id, invited_email: newEmail(), role: "admin" });
    const leaving = { event_id: event.id, membership_id: (await ownMembership(admin)).id };
    await expect(admin.call("removeMembership", leaving)).rejects.toMatchObject({
      status: 409,
      code: "last_admin",
    });
  });

  test("of six admins who all leave at once, one stays", async () => {
    const { admin, event } = await setUpFestival(server);
    const admins = [{ ...admin, membership: await ownMembership(admin) }];
    while (admins.length < 6) admins.push(await addMember(server, admin, event));
    const replies = await Promise.all(
      admins.map(({ send, membership }) =>
        send("removeMembership", { event_id: event.id, membership_id: membership.id }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 409]);
  });
});
