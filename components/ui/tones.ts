import type { Tone } from "@/constants/theme";

/** Tailwind finds class names by reading the source, so each is written out. */

export type Ink = Tone | "foreground" | "on-fill";

export const inkClass: Record<Ink, string> = {
  foreground: "text-foreground",
  "on-fill": "text-on-fill",
  muted: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  error: "text-error",
  info: "text-info",
};

export const softClass: Record<Tone, string> = {
  muted: "bg-muted-soft",
  primary: "bg-primary-soft",
  success: "bg-success-soft",
  warning: "bg-warning-soft",
  error: "bg-error-soft",
  info: "bg-info-soft",
};

/** A ground for `on-fill` text. */
export const fillClass: Record<Tone, string> = {
  muted: "bg-muted",
  primary: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  error: "bg-error",
  info: "bg-info",
};
