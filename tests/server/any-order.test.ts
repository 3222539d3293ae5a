import * as fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/scripts/rig/server";

import { atMinute, inAnyBatches, troubledWrites } from "../support/card-writes";
import { newLedger, newUid } from "../support/ledger";
import { type CardHistory, expectAsFromScratch } from "../support/recomputation";

let server: TestServer;
let minute = 0;
beforeAll(async () => void (server = await startTestServer({ clock: () => new Date(atMinute(minute)) })));
afterAll(() => server.close());

/** Three cards' records, some of them twice, in any order and batching. The admin blocks one somewhere in between. */
const evenings = fc
  .array(troubledWrites, { minLength: 3, maxLength: 3 })
  .map((cards) => cards.flatMap((writes, card) => writes.map((write) => ({ card, write }))))
  .chain((taps) => fc.subarray(taps).map((repeated) => [...taps, ...repeated, "block" as const]))
  .chain(inAnyBatches);

it("gives the same books as a recomputation, whatever the order, batching and repetition", async () => {
  let most_conflicts = 0;
  const check = fc.asyncProperty(
    evenings,
    fc.integer({ min: 1, max: 180 }),
    async (batches, block_minute) => {
      minute = 0;
      const fest = await newLedger(server);
      const { admin, event_id } = fest;
      const cards = [0, 1, 2].map((): CardHistory => ({ uid: newUid(), records: [], deeds: [] }));
      for (const { uid } of cards) await admin.call("linkCard", { event_id, uid, holder_label: "Guest A" });
      minute = block_minute;

      // Ids are unique across events, and a failing case is run again while it is shrunk.
      const ownId = (id: string) => event_id.slice(0, 8) + id.slice(8);
      for (const batch of batches) {
        if (batch.includes("block")) {
          const { action } = await admin.call("blockCard", { event_id, uid: cards[0].uid });
          cards[0].deeds.push({ id: action.id, at: action.at, kind: "block" });
        }
        const uploads = batch.flatMap((tap) => {
          if (tap === "block") return [];
          const { uid, records } = cards[tap.card];
          const { id, reverses_id } = tap.write;
          const upload = fest.upload(uid, {
            ...tap.write,
            id: ownId(id),
            reverses_id: reverses_id && ownId(reverses_id),
          });
          if (!records.some((record) => record.id === upload.id)) records.push(upload);
          return upload;
        });
        await fest.push(...uploads);
      }
      await expectAsFromScratch(fest, cards);
      most_conflicts = Math.max(most_conflicts, (await fest.log({ status: "conflict" })).length);
    },
  );
  await fc.assert(check, { seed: 4, numRuns: 20 });
  expect(most_conflicts).toBeGreaterThan(5);
});
