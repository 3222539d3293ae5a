// Stores what this release writes, for later releases to open: npx tsx tests/formats/keep-release.ts
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { version } from "@/package.json";
import { Handset, landsUnconfirmed } from "@/scripts/rig/handset";
import { walkAway } from "@/scripts/rig/operator";
import { setUpFestival, startTestServer } from "@/scripts/rig/server";
import { backUp } from "@/server/db/embedded/backup";

async function main() {
  const folder = join("tests/fixtures", version);
  mkdirSync(folder);
  const data_dir = mkdtempSync(join(tmpdir(), "tapline-"));
  const server = await startTestServer({ storage: { kind: "disk", data_dir } });
  const festival = await setUpFestival(server);
  const desk = await Handset.desk(server, festival);
  const [card, lost] = [await desk.issue(5000, "Zoë"), await desk.issue(2000, "Guest B")];
  await desk.phone.desk.block(lost.uid);
  await desk.phone.sync.now();

  const till = await Handset.till(server, festival);
  await till.phone.menu.add({ name: "Lager", price_minor: 450, category: "Beer" });
  await till.sell(card, 1200);
  await till.phone.sync.now();
  await backUp(data_dir, join(folder, "database.tar.gz"));

  await till.phone.menu.add({ name: "Cider", price_minor: 500, category: "Beer" });
  await till.sell(card, 450);
  till.ringUp(300);
  await till.tap(card, landsUnconfirmed);
  await walkAway(till.phone);
  await new Promise(setImmediate);

  const phone = {
    stored_at: server.now().toISOString(),
    admin_email: festival.admin.user.email,
    storage: Object.fromEntries(till.ports.storage.values),
    secrets: Object.fromEntries(till.ports.secrets.values),
  };
  writeFileSync(join(folder, "phone.json"), JSON.stringify(phone, null, 1));
  writeFileSync(join(folder, "card.json"), card.save());
  await server.close();
  rmSync(data_dir, { recursive: true });
}

void main();
