import { z } from "zod";

import { email, timestamp, userId } from "./fields";

export const codeRequest = z.object({ email });

export const verifyRequest = z.object({
  email,
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "must be six digits"),
});

const user = z.object({ id: userId, email });
export type User = z.infer<typeof user>;

export const verifyReply = z.object({
  token: z.string(),
  /** Good for POST /sync/push alone, so a phone can keep it after its user signs out. */
  upload_token: z.string(),
  user,
  server_time: timestamp,
});
export type VerifyReply = z.infer<typeof verifyReply>;
