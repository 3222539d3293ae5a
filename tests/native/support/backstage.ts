import { Handset } from "@/scripts/rig/handset";
import { setUpFestival, startTestServer } from "@/scripts/rig/server";

/**
 * Runs in a process of its own, since the real server can't run inside Jest's React Native. For each menu that it
 * is sent, it sets up a real event, and answers with what the desk's phone holds, and a vendor's once its shift is open.
 */

const starting = startTestServer();

process.on("message", async (menu: { name: string; price_minor: number; category: string }[]) => {
  const server = await starting;
  const festival = await setUpFestival(server);
  const [desk, till] = [await Handset.desk(server, festival), await Handset.till(server, festival)];
  const cards = [await desk.issue(5000), await desk.issue(500, "Guest C")].map((card) => card.save());
  for (const item of menu) await till.phone.menu.add(item);
  await desk.phone.sync.now();
  await till.phone.sync.now();
  const heldBy = ({ ports }: Handset) => ({
    stored: [...ports.storage.values],
    secrets: [...ports.secrets.values],
  });
  process.send({ cards, till: heldBy(till), desk: heldBy(desk) });
});

process.on("disconnect", async () => (await starting).close());
