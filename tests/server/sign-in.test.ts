import { describe, expect, test } from "vitest";

import { callerAt } from "@/scripts/rig/http";
import { newEmail, setUpFestival, signIn, startTestServer, type TestServer } from "@/scripts/rig/server";
import { limits } from "@/shared/limits";

import { server } from "../support/file-server";

const minutes = 60_000;
const days = 24 * 60 * minutes;

async function askForCode(email = newEmail()) {
  await server.call("requestCode", { email });
  const code = await server.codeFor(email);
  return { email, code, wrong: String((Number(code) + 1) % 1e6).padStart(6, "0") };
}
const statusOf = async (...request: Parameters<TestServer["send"]>) => (await server.send(...request)).status;
const eventsStatus = async (token) => (await callerAt(server.url, token).send("listEvents")).status;

describe("a code", () => {
  test("works as people type it, and only once, even from two phones at once", async () => {
    const { email, code } = await askForCode();
    const typed = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };
    const statuses = await Promise.all([statusOf("verifyCode", typed), statusOf("verifyCode", typed)]);
    expect(statuses.sort()).toEqual([200, 401]);
  });

  test("is stored only as a hash, and opens no other address", async () => {
    const [mine, theirs] = [await askForCode(), await askForCode()];
    const [stored] = await server.db.query("select * from sign_in_codes where email = $1", [mine.email]);
    expect(Object.values(stored)).not.toContain(mine.code);
    expect(stored).toMatchObject({ code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) });
    expect(await statusOf("verifyCode", { email: theirs.email, code: mine.code })).toBe(401);
  });

  test("expires, and gives way to a newer one", async () => {
    const [late, first] = [await askForCode(), await askForCode()];
    const second = await askForCode(first.email);
    expect(await statusOf("verifyCode", first)).toBe(401);
    server.advance(9 * minutes);
    expect(await statusOf("verifyCode", second)).toBe(200);
    server.advance(1 * minutes);
    expect(await statusOf("verifyCode", late)).toBe(401);
  });

  test.each([
    [limits.attempts_per_code - 1, 200],
    [limits.attempts_per_code, 401],
  ])("after %i wrong tries at once, answers %i", async (tries, status) => {
    const { email, code, wrong } = await askForCode();
    await Promise.all(Array.from({ length: tries }, () => server.send("verifyCode", { email, code: wrong })));
    expect(await statusOf("verifyCode", { email, code })).toBe(status);
  });

  test("tells nobody whether an address is known", async () => {
    const answersFor = async (email) => {
      const unasked = await server.send("verifyCode", { email, code: "000000" });
      const asked = await server.send("requestCode", { email });
      const mistyped = await server.send("verifyCode", { email, code: (await askForCode(email)).wrong });
      return Promise.all([unasked, asked, mistyped].map(async (reply) => [reply.status, await reply.text()]));
    };
    expect(await answersFor((await signIn(server)).user.email)).toEqual(await answersFor(newEmail()));
  });
});

describe("asking for codes", () => {
  test("is limited for one address, by the ten minutes and by the day", async () => {
    const email = newEmail();
    const burst = () => Promise.all(Array.from({ length: 8 }, () => server.send("requestCode", { email })));
    const sent = [];
    for (let round = 0; round < 7; round++) {
      const replies = await burst();
      sent.push(replies.filter(({ ok }) => ok).length);
      const refused = replies.find(({ ok }) => !ok);
      expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);
      server.advance(10 * minutes);
    }
    expect(sent).toEqual([5, 5, 5, 5, 5, 5, 0]);
    server.advance(1 * days);
    await signIn(server, email);
  });

  test("lets one account sign in on a dozen tills, and 200 volunteers behind one address", async () => {
    const shared = newEmail();
    for (let till = 0; till < 12; till++) await signIn(server, shared);
    const volunteers = await Promise.all(Array.from({ length: 200 }, () => signIn(server)));
    expect(new Set(volunteers.map(({ user }) => user.id)).size).toBe(200);
  });

  test.each([
    [0, 429],
    [1, 204],
  ])(
    "from a network over its limit, with %i trusted proxies, gives another network %i",
    async (proxy_hops, status) => {
      const behind = await startTestServer({ proxy_hops });
      const ask = async (from) =>
        (await behind.send("requestCode", { email: newEmail() }, { "x-forwarded-for": from })).status;
      await ask("192.0.2.1");
      await behind.db.query("update quota_counts set used = $1", [
        limits.codes_per_network_address_per_10_minutes,
      ]);
      expect([await ask("192.0.2.1"), await ask("192.0.2.2, 192.0.2.1"), await ask("192.0.2.2")]).toEqual([
        429,
        429,
        status,
      ]);
      await behind.close();
    },
  );
});

describe("a token", () => {
  test("outlasts a week with no signal, but not for ever", async () => {
    const { token } = await signIn(server);
    server.advance(8 * days);
    expect(await eventsStatus(token)).toBe(200);
    server.advance(limits.token_lifetime_days * days);
    expect(await eventsStatus(token)).toBe(401);
  });

  test("that was altered, or is another server's, is refused", async () => {
    const { token, upload_token } = await signIn(server);
    const [header, claims] = token.split(".");
    const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${claims}.`;
    const other = await startTestServer();
    const foreign = (await signIn(other)).token;
    await other.close();
    for (const bad of [`${header}.${claims}.${upload_token.split(".")[2]}`, unsigned, foreign, "x"]) {
      expect(await eventsStatus(bad)).toBe(401);
    }
  });

  test("signing out ends it alone, and signing out everywhere ends all, until the next sign-in", async () => {
    const { vendor, event } = await setUpFestival(server);
    const [second, third] = [
      await signIn(server, vendor.user.email),
      await signIn(server, vendor.user.email),
    ];
    const uploadStatus = async ({ upload_token }) =>
      (await callerAt(server.url, upload_token).send("push", { event_id: event.id, device_id: "till" }))
        .status;

    await vendor.call("signOut", {});
    expect([await eventsStatus(vendor.token), await eventsStatus(second.token)]).toEqual([401, 200]);
    expect(await uploadStatus(vendor)).toBe(200);

    await second.call("signOut", { everywhere: true });
    expect([await eventsStatus(second.token), await eventsStatus(third.token)]).toEqual([401, 401]);
    expect(await uploadStatus(third)).toBe(401);

    server.advance(-5 * minutes);
    const again = await signIn(server, vendor.user.email);
    expect([await eventsStatus(again.token), await uploadStatus(again)]).toEqual([200, 200]);
  });
});
