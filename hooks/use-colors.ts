import { type Palette, palettes } from "@/constants/theme";

import { useScheme } from "./use-appearance";

/** For what a class name can't reach: SVG, icons and other libraries' components. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
