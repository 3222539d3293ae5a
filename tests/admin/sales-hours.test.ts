import { expect, test } from "vitest";

import { currentStretch, salesStretches } from "@/components/dashboard/sales-hours";

const hour = (starts_at: string, sales_minor: number) => ({ starts_at, sales_minor, sales_count: 1 });
const amounts = (stretches) => stretches.map((hours) => hours.map(({ sales_minor }) => sales_minor));

const evening = [hour("2027-07-02T18:30:00Z", 500), hour("2027-07-02T20:30:00Z", 900)];

test("quiet hours are drawn, up to the present one while the event runs", () => {
  expect(amounts(salesStretches(evening, 6, Date.parse("2027-07-02T22:45:00Z")))).toEqual([
    [0, 500, 0, 900, 0, 0],
  ]);
});

test("a week later the graph ends at the last sale", () => {
  expect(amounts(salesStretches(evening, 6, Date.parse("2027-07-09T12:00:00Z")))).toEqual([
    [0, 0, 0, 500, 0, 900],
  ]);
});

test("tills whose clocks are years out get a stretch each, and the graph opens on today's", () => {
  const now_ms = Date.parse("2027-07-02T20:45:00Z");
  const hours = [hour("1970-01-01T00:30:00Z", 1), ...evening, hour("2040-01-01T00:30:00Z", 2)];
  const stretches = salesStretches(hours, 3, now_ms);
  expect(amounts(stretches)).toEqual([
    [0, 0, 2],
    [500, 0, 900],
    [0, 0, 1],
  ]);
  expect(currentStretch(stretches, now_ms)).toBe(1);
});

test("each hour's sales are drawn exactly once, however they fall", () => {
  const offsets = [0, 1, 5, 6, 7, 13, 14, 40, 42];
  const hours = offsets.map((offset) => hour(new Date(offset * 3_600_000).toISOString(), offset + 1));
  for (let now = 0; now < 50; now++) {
    const drawn = amounts(salesStretches(hours, 6, now * 3_600_000).reverse()).flat();
    expect(drawn.filter(Boolean)).toEqual(hours.map(({ sales_minor }) => sales_minor));
  }
});
