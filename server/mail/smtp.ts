import { createTransport } from "nodemailer";

import { limits } from "@/shared/limits";

import type { Mailer } from "./mailer";

/** Short enough that a phone, which waits 10 s, hears why its code was not sent. */
const timeout_ms = 4000;

export function smtpMailer(smtp_url: string, from: string): Mailer {
  const transport = createTransport({
    url: smtp_url,
    dnsTimeout: timeout_ms,
    connectionTimeout: timeout_ms,
    greetingTimeout: timeout_ms,
    socketTimeout: 2 * timeout_ms,
  });
  async function send(address: string, subject: string, paragraphs: string[]): Promise<void> {
    await transport.sendMail({
      from: { name: "Tapline", address: from },
      to: { name: "", address },
      subject,
      text: `${paragraphs.join("\n\n")}\n`,
    });
  }
  return {
    sendCode: (email, code) =>
      send(email, `${code} is your Tapline code`, [
        `Your sign-in code is ${code}`,
        `It works once, for ${limits.code_lifetime_minutes} minutes. If you didn't ask for it, ignore this mail.`,
      ]),
    sendInvitation: ({ email, inviter_email, event_name, stall_name }) =>
      send(email, `You are invited to ${event_name}`, [
        `${inviter_email} has invited you to ${event_name} as ${stall_name ? `a vendor at ${stall_name}` : "an admin"}.`,
        `Open Tapline and sign in as ${email}. Your organiser has the app and the server's address.`,
      ]),
  };
}
