import { resolve } from "node:path";

import { z } from "zod";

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
    .default("127.0.0.1"),
  PORT: wholeNumber(65_535).default(3000),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional(),
});

export type Settings = z.infer<typeof settings>;

/** An empty variable counts as unset. No message repeats a value, since some hold passwords. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(describeIssues(parsed.error));
  return parsed.data;
}

export function storageOf({ DATABASE_URL, DATA_DIR }: Settings): Storage {
  return DATABASE_URL
    ? { kind: "postgres", database_url: DATABASE_URL }
    : { kind: "disk", data_dir: resolve(DATA_DIR) };
}
