import { expect, it } from "vitest";

import { newEmail, setUpFestival } from "@/scripts/rig/server";

import { setUpStage } from "./support/stage";

const stage = setUpStage();

async function askForCode(phone, email) {
  await phone.fill("E-mail", email);
  await phone.press("Send code");
  await phone.see("Check your e-mail");
  return stage.server.codeFor(email);
}

it("names a mistyped address, and takes one in any case with spaces around it", async () => {
  const phone = await stage.openPhone();
  await phone.fill("E-mail", "vendor at example");
  await phone.press("Send code");
  await phone.see("E-mail must be an e-mail address");
  expect(await phone.audit("sign-in")).toEqual([]);

  const email = newEmail();
  await phone.signIn(` ${email.toUpperCase()} `);
  await phone.see(email);
});

it("refuses a wrong code, sends a new one, and takes it pasted with its sentence", async () => {
  const phone = await stage.openPhone();
  const email = newEmail();
  const first = await askForCode(phone, email);
  await phone.page.keyboard.type(first === "000000" ? "111111" : "000000");
  await phone.page.getByRole("alert").waitFor();
  expect(await phone.field("Sign-in code").inputValue()).toBe("");
  await phone.page.keyboard.type("42");
  expect(await phone.audit("sign-in-code")).toEqual([]);

  await phone.press("Send a new code");
  await phone.see("A new code is on its way");
  const code = await stage.server.codeFor(email);
  await phone.fill("Sign-in code", `Your code is ${code.slice(0, 3)} ${code.slice(3)}.`);
  await phone.see("Your events");
});

it("keeps the address and the code while there is no signal", async () => {
  const phone = await stage.openPhone();
  const email = newEmail();
  await phone.fill("E-mail", email);
  await phone.setOffline(true);
  await phone.press("Send code");
  await phone.see("Needs connection");
  await phone.setOffline(false);
  await phone.press("Send code");
  await phone.see("Check your e-mail");

  await phone.setOffline(true);
  await phone.fill("Sign-in code", await stage.server.codeFor(email));
  await phone.see("Needs connection");
  await phone.setOffline(false);
  await phone.press("Sign in");
  await phone.see("Your events");
});

it("sends a stranger with a link to an inner screen to Sign-in", async () => {
  const phone = await stage.openPhone();
  for (const path of ["/admin", "/vendor", "/sync-queue", "/no-such-screen"]) {
    await phone.page.goto(path);
    await phone.see("Send code");
  }
});

it("signs a lost phone out from another one, and tells its finder why", async () => {
  const { admin } = await setUpFestival(stage.server);
  const [lost, kept] = [await stage.openPhone(), await stage.openPhone()];
  await lost.signIn(admin.user.email);
  await kept.signIn(admin.user.email);

  await kept.press("Account");
  await kept.press("Sign out everywhere");
  await kept.see("Sign out everywhere?");
  await kept.press("Sign out everywhere");
  await kept.see("Send code");

  await lost.page.reload();
  await lost.see("Send code");
  expect(await lost.page.getByRole("status").textContent()).toMatch(/sign/i);
});
