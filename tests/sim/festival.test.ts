import { expect, test } from "vitest";

import { runFestival } from "@/scripts/sim/festival";

test("a festival that loses no phone and has no copied card ends with clean books", async () => {
  const result = await runFestival(2, 150);
  expect(result).toMatchObject({ violations: [], conflicts: 0, unexplained_minor: 0 });
  expect(result.sales).toBeGreaterThanOrEqual(150);
  expect(Object.keys(result.faults)).toEqual(
    expect.arrayContaining(["tear", "app_death", "reply_lost", "request_late", "server_restore"]),
  );
});

test("a festival with copied cards and a lost phone is accounted for, and replays exactly", async () => {
  const result = await runFestival(5, 100);
  expect(result).toMatchObject({
    violations: [],
    faults: { phone_lost: 1, copied_card: expect.any(Number) },
  });
  expect(await runFestival(5, 100)).toEqual(result);
});
