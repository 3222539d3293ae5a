import type { Mailer } from "./mailer";

/** For a server with no mail: whoever runs it reads the codes out. */
export const terminalMailer: Mailer = {
  async sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
  async sendInvitation() {},
};
