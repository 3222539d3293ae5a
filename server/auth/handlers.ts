import { HttpError } from "../http/errors";
import type { Handlers } from "../http/handler";
import { acceptInvitations } from "../people/memberships";
import { issueCode, redeemCode } from "./codes";
import { issueTime, revokeAllTokens, revokeToken } from "./revocation";
import { ensureUser } from "./users";

export const authHandlers: Handlers<"requestCode" | "verifyCode" | "signOut"> = {
  async requestCode({ input: { email }, network_address, ...services }) {
    const code = await issueCode(services, email, network_address);
    await services.mailer.sendCode(email, code).catch((err: unknown) => {
      services.log.error({ err }, "A sign-in code could not be mailed");
      throw new HttpError(
        502,
        "mail_failed",
        "The code could not be mailed. Check the address, or tell your organiser",
      );
    });
  },

  async verifyCode({ input: { email, code }, ...services }) {
    const { db, clock, secret, tokens } = services;
    if (!(await redeemCode(services, email, code))) {
      throw new HttpError(
        401,
        "wrong_code",
        "That code is wrong or has expired. Check it, or ask for a new one",
      );
    }
    const user = await ensureUser(db, secret, email);
    await acceptInvitations(db, user.id);
    const issued_at_ms = await issueTime(db, user.id, clock());
    return {
      token: await tokens.issue(user, "sign_in", issued_at_ms),
      upload_token: await tokens.issue(user, "upload", issued_at_ms),
      user,
      server_time: clock().toISOString(),
    };
  },

  signOut: ({ db, clock, caller, input }) =>
    (input.everywhere ? revokeAllTokens : revokeToken)(db, caller, clock()),
};
