import type { Tone } from "@/constants/theme";

const tones: Tone[] = ["warning", "error", "info", "primary"];

/** Neighbouring categories differ in colour. The till and the menu editor give a category the same one. */
export function categoryTone(category: string, categories: readonly string[]): Tone {
  return categories.length > 1 ? tones[categories.indexOf(category) % tones.length] : "primary";
}
