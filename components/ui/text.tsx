import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { cn } from "./cn";
import { type Ink, inkClass } from "./tones";

const variants = {
  /** An amount read at arm's length. */
  display: "text-[48px]/[56px] font-extrabold tracking-tight",
  figure: "text-[28px]/[34px] font-extrabold tracking-tight",
  title: "text-[24px]/[30px] font-bold",
  heading: "text-lg font-bold",
  row: "text-base font-semibold",
  body: "text-base",
  label: "text-sm font-semibold",
  caption: "text-xs",
};

/** Type that is large already grows less with the phone's text size, and not at all with a browser's. */
const maxGrowth: Partial<Record<keyof typeof variants, number>> = { display: 1.1, figure: 1.2, title: 1.2 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Muted for a caption, else the foreground. */
  tone?: Ink;
}

export function Text({ variant = "body", tone, className, ...props }: TextProps): ReactNode {
  const ink = tone ?? (variant === "caption" ? "muted" : "foreground");
  return (
    <NativeText
      maxFontSizeMultiplier={maxGrowth[variant] ?? 2}
      className={cn("min-w-0 max-w-full shrink", variants[variant], inkClass[ink], className)}
      {...props}
    />
  );
}
