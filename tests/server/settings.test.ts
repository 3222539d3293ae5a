import { expect, test } from "vitest";

import { readSettings } from "@/server/config/settings";

test("with nothing set, the server is on loopback and trusts no proxy", () => {
  expect(readSettings({ PORT: "", SMTP_URL: " " })).toEqual({
    HOST: "127.0.0.1",
    PORT: 3000,
    DATA_DIR: "data",
    MAIL_FROM: "tapline@localhost",
    TRUST_PROXY: 0,
    LOG_LEVEL: "info",
  });
});

test.each([
  ["HOST", "http://hunter2"],
  ["PORT", "65536"],
  ["PORT", "80.5"],
  ["DATABASE_URL", "mysql://me:hunter2@db/tapline"],
  ["SMTP_URL", "https://me:hunter2@mail.example.org"],
  ["SMTP_URL", "mail.example.org:587"],
  ["MAIL_FROM", "hunter2"],
  ["TRUST_PROXY", "true"],
  ["LOG_LEVEL", "loud"],
  ["DEV_ORIGIN", "*"],
])("%s=%s is refused by name, without showing the value", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*hunter2)`));
});

test("no other origin is let in in production", () => {
  expect(() => readSettings({ NODE_ENV: "production", DEV_ORIGIN: "http://localhost:8081" })).toThrow(
    "DEV_ORIGIN",
  );
});
