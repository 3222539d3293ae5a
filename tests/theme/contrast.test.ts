import { describe, expect, it } from "vitest";

import { figureInk, gradients, palettes } from "@/constants/theme";

/** WCAG 2.2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const tones = ["primary", "success", "warning", "error", "info", "muted"];

const textOnGround = tones.flatMap((tone) => [
  [tone, "background"],
  [tone, "surface"],
  [tone, `${tone}-soft`],
  ["foreground", `${tone}-soft`],
  ["muted", `${tone}-soft`],
  ["on-fill", tone],
]);

it("measures black on white as 21 to 1", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))("the %s palette", (_, palette) => {
  it("keeps all text at WCAG AA", () => {
    const pairs = [...textOnGround, ["foreground", "background"], ["foreground", "surface"]];
    expect(pairs.filter(([ink, ground]) => !(contrast(palette[ink], palette[ground]) >= 4.5))).toEqual([]);
  });

  it("shows the edge of a field at 3 to 1", () => {
    expect(contrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(palette.outline, palette.background)).toBeGreaterThanOrEqual(3);
  });
});

it("keeps a figure readable at both ends of every gradient", () => {
  const stops = Object.values(gradients).flat();
  expect(stops.filter((stop) => contrast(figureInk, stop) < 4.5)).toEqual([]);
});
