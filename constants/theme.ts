import { colors, figures } from "@/theme.config";

export type Scheme = "light" | "dark";
export type ColorName = keyof typeof colors;
export type Palette = Record<ColorName, string>;

/** Each has a fill and text colour of its own name, and a `-soft` ground. */
export type Tone = "primary" | "success" | "warning" | "error" | "info" | "muted";

export type Gradient = keyof typeof figures.gradients;

function paletteOf(scheme: Scheme): Palette {
  return Object.fromEntries(Object.entries(colors).map(([name, pair]) => [name, pair[scheme]])) as Palette;
}

export const palettes: Record<Scheme, Palette> = { light: paletteOf("light"), dark: paletteOf("dark") };

export const figureInk = figures.ink;
export const gradients = figures.gradients as Record<Gradient, [string, string]>;

export const tablet_min_width_dp = 768;
