import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { cn } from "./cn";

/** The base of every control: a button by default, 48 dp or more, dimmed while pressed. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={cn("min-h-12 min-w-12 active:opacity-60 web:select-none", className)}
      {...props}
    />
  );
}
