import { existsSync } from "node:fs";

import { createLog } from "./config/log";
import { webBuildDir } from "./config/paths";
import { type Settings, storageOf } from "./config/settings";
import { smtpMailer } from "./mail/smtp";
import { terminalMailer } from "./mail/terminal";
import { startServer } from "./start-server";

function stopSignal(): Promise<string> {
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Runs the server until the process is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  const { HOST, PORT, SMTP_URL, MAIL_FROM, TRUST_PROXY, DEV_ORIGIN, LOG_LEVEL } = settings;
  const log = createLog(LOG_LEVEL);
  const storage = storageOf(settings);
  const server = await startServer({
    storage,
    mailer: SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer,
    host: HOST,
    port: PORT,
    web_dir: webBuildDir,
    proxy_hops: TRUST_PROXY,
    dev_origin: DEV_ORIGIN,
    log,
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== "listen" && error.syscall !== "getaddrinfo") throw error;
    const setting = error.code === "EADDRINUSE" || error.code === "EACCES" ? "PORT" : "HOST";
    throw new Error(`${setting}: can't listen on ${HOST}, port ${PORT} (${error.code})`);
  });
  const stopped = stopSignal();

  log.info({ url: server.url, database: storage.kind, web_app: existsSync(webBuildDir) }, "Started");
  console.log(`Tapline is running at ${server.url}`);
  if (!SMTP_URL) console.log("SMTP_URL is not set, so sign-in codes appear here.");

  log.info({ signal: await stopped }, "Stopping");
  await server.close();
  log.info("Stopped");
}
