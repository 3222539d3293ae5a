import { webBuildDir } from "./config/paths";
import { readSettings, storageOf } from "./config/settings";
import { terminalMailer } from "./mail/terminal";
import { startServer } from "./start-server";

const settings = readSettings(process.env);
void startServer({
  storage: storageOf(settings),
  mailer: terminalMailer,
  host: settings.HOST,
  port: settings.PORT,
  web_dir: webBuildDir,
}).then(({ url }) => console.log(`Tapline is running at ${url}`));
