import { Handset } from "@/scripts/rig/handset";
import { seededRandom } from "@/scripts/rig/seeded-random";
import { addMember, type Person, type TestServer } from "@/scripts/rig/server";

const round_minutes = 20;

/** Sales at each till in each round of a day that builds to an evening rush. */
const rounds = [2, 3, 3, 5, 6, 6, 8, 7, 9, 12, 13, 12, 11, 10, 13, 17, 19, 21, 24, 26, 25, 27, 28];

/** Sells from the organiser's only event for some hours, on real phone logic, and moves the server's clock along. */
export async function tradeForHours(server: TestServer, admin: Person, advance: (ms: number) => void) {
  const random = seededRandom(7);
  const pick = (choices) => choices[Math.floor(random.fraction() * choices.length)];
  const [event] = (await admin.call("listEvents", {})).events;
  const { stalls } = await admin.call("listStalls", { event_id: event.id });

  const desk = await Handset.desk(server, { admin, event });
  const cards = [];
  for (let guest = 1; guest <= 160; guest++) {
    cards.push(await desk.issue(pick([10_000, 15_000, 20_000]), `Ticket ${guest}`));
  }
  await desk.phone.sync.now();

  const bar = stalls.find(({ name }) => name === "Main bar");
  const tills = [];
  for (const stall of [bar, ...stalls]) {
    tills.push(await Handset.till(server, { vendor: await addMember(server, admin, event, stall) }));
  }

  for (const sales of rounds) {
    advance(round_minutes * 60_000);
    for (const till of tills) {
      const { basket, checkout, sync } = till.phone;
      // A phone learns the server's time when it syncs.
      await sync.now();
      for (let sale = 0; sale < sales; sale++) {
        basket.clear();
        for (let count = pick([1, 1, 2, 2, 3]); count > 0; count--)
          basket.add(pick(basket.state.getState().menu));
        checkout.charge();
        await till.finish(pick(cards));
      }
      await sync.now();
    }
  }
}
