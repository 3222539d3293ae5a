import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, test } from "vitest";

import { createEvent, type Reachable, signIn, startTestServer, type TestServer } from "@/scripts/rig/server";
import { createLog } from "@/server/config/log";
import { smtpMailer } from "@/server/mail/smtp";

const inbox: { to: string[]; message: string }[] = [];
const logged: string[] = [];

const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    done(null, { user: password === "p@ss" ? username : undefined }),
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith("nobody") ? new Error("No such mailbox") : undefined),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
    done();
  },
});

const lastMailTo = (email) => inbox.findLast(({ to }) => to.includes(email));

let server: TestServer;
let byMail: Reachable;
beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  server = await startTestServer({
    mailer: smtpMailer(`smtp://fest:p%40ss@127.0.0.1:${smtp.server.address().port}`, "tapline@example.org"),
    log: createLog("debug", { write: (line) => logged.push(line) }),
  });
  byMail = { url: server.url, codeFor: (email) => lastMailTo(email).message.match(/code is (\d{6})/)[1] };
});
afterAll(async () => {
  await server.close();
  smtp.close();
});

test("a code and an invitation arrive, and an event's name can't add a header", async () => {
  const admin = await signIn(byMail, "admin@example.org");
  const event = await createEvent(admin, { name: "Fair\r\nBcc: other@example.org" });
  await admin.call("invite", { event_id: event.id, invited_email: "second@example.org", role: "admin" });
  await expect.poll(() => lastMailTo("second@example.org"), { timeout: 30_000 }).toBeDefined();
  const { to, message } = lastMailTo("second@example.org");
  expect(to).toEqual(["second@example.org"]);
  expect(message.split("\r\n\r\n")[0]).not.toMatch(/^Bcc/m);
  expect(message).toContain("admin@example.org has invited you");
});

test("a code that can't be delivered is reported to the user and in the log", async () => {
  const asking = server.call("requestCode", { email: "nobody@example.org" });
  await expect(asking).rejects.toMatchObject({ status: 502, code: "mail_failed" });
  expect(logged.join()).toContain("No such mailbox");
});

test("an invitation that can't be delivered still holds", async () => {
  const admin = await signIn(byMail);
  const { id: event_id } = await createEvent(admin);
  const { id } = await admin.call("invite", {
    event_id,
    invited_email: "nobody-else@example.org",
    role: "admin",
  });
  await expect
    .poll(() => logged.find((line) => line.includes(id)), { timeout: 30_000 })
    .toContain("not be mailed");
});

test("the log holds no code, token or key, even when a query with one fails", async () => {
  const admin = await signIn(byMail);
  await server.db.query("alter table events add check (name <> 'Doomed')");
  await expect(createEvent(admin, { name: "Doomed" })).rejects.toMatchObject({
    status: 500,
    code: "internal",
  });
  expect(logged.map((line) => JSON.parse(line).err?.code)).toContain("23514");
  expect(logged.join()).not.toMatch(/[0-9a-f]{64}|eyJ|p@ss/);
  expect(logged.join()).not.toContain(`"${await byMail.codeFor(admin.user.email)}"`);
});
