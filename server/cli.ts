import { resolve } from "node:path";

import { program } from "commander";

import { description, version } from "../package.json";
import { serve } from "./serve";
import { readSettings, settingsHelp, storageOf } from "./config/settings";
import { backUp, restore } from "./db/embedded/backup";

function embeddedDataDir(postgres_tool: string): string {
  const storage = storageOf(readSettings(process.env));
  if (storage.kind !== "disk")
    throw new Error(`DATABASE_URL is set, so use PostgreSQL's ${postgres_tool} instead`);
  return storage.data_dir;
}

program.name("tapline").description(description).version(version).addHelpText("after", settingsHelp());

program
  .command("start", { isDefault: true })
  .description("run the server and the web app (the default)")
  .action(() => serve(readSettings(process.env)));

program
  .command("backup <file>")
  .description("save the embedded database to a .tar.gz file; the server may keep running")
  .action(async (file: string) => {
    await backUp(embeddedDataDir("pg_dump"), resolve(file));
    console.log(`Saved ${file}. It holds the card keys, so keep it private.`);
  });

program
  .command("restore <file>")
  .description("put a backup in place of the embedded database; stop the server first")
  .action(async (file: string) => {
    const kept_dir = await restore(embeddedDataDir("pg_restore"), resolve(file));
    console.log(`Restored ${file}.${kept_dir ? ` The database that it replaced is in ${kept_dir}.` : ""}`);
  });

program.parseAsync().catch((error: Error) => program.error(`tapline: ${error.message}`));
