import { resolve } from "node:path";

import { z } from "zod";

import { email } from "@/shared/schemas/fields";

import type { Storage } from "../db/store";
import { describeIssues } from "../http/errors";

const wholeNumber = (max: number): z.ZodType<number, string> =>
  z
    .string()
    .refine(
      (digits) => /^\d+$/.test(digits) && Number(digits) <= max,
      `must be a whole number from 0 to ${max}`,
    )
    .transform(Number);

const settings = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], "must be an IP address or a host name")
    .default("127.0.0.1")
    .describe("address to listen on (127.0.0.1)"),
  PORT: wholeNumber(65_535).default(3000).describe("port to listen on (3000)"),
  DATA_DIR: z.string().default("data").describe("folder of the embedded database (./data)"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional()
    .describe("PostgreSQL, in place of the embedded database"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: "must look like smtps://user:password@host" })
    .optional()
    .describe("mail server; without it, sign-in codes are printed"),
  MAIL_FROM: email.default("tapline@localhost").describe("sender of that mail (tapline@localhost)"),
  TRUST_PROXY: wholeNumber(9).default(0).describe("number of proxies in front of the server (0)"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error")
    .default("info")
    .describe("debug, info, warn or error (info)"),
  DEV_ORIGIN: z
    .url({ protocol: /^https?$/, error: "must look like http://localhost:8081" })
    .transform((url) => new URL(url).origin)
    .optional()
    .describe("for development: another origin that may call the API"),
});

export function settingsHelp(): string {
  const lines = Object.entries(settings.shape).map(
    ([name, { description }]) => `  ${name.padEnd(15)} ${description}`,
  );
  return ["", "Settings, as environment variables:", ...lines].join("\n");
}

export type Settings = z.infer<typeof settings>;

/** An empty variable counts as unset. No message repeats a value, since some hold passwords. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(describeIssues(parsed.error));
  if (parsed.data.DEV_ORIGIN && env.NODE_ENV === "production") {
    throw new Error("DEV_ORIGIN: is for development, and NODE_ENV is production");
  }
  return parsed.data;
}

export function storageOf({ DATABASE_URL, DATA_DIR }: Settings): Storage {
  return DATABASE_URL
    ? { kind: "postgres", database_url: DATABASE_URL }
    : { kind: "disk", data_dir: resolve(DATA_DIR) };
}
