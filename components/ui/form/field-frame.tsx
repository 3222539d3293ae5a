import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../cn";
import { Icon } from "../icon";
import { Text } from "../text";

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export function inputClass(error: string | undefined): string {
  return cn(
    "min-h-[52px] rounded-xl border bg-surface px-3.5 text-[1rem] text-foreground web:placeholder:text-muted",
    error ? "border-error" : "border-outline",
  );
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-start gap-1">
          <Icon name="alert-circle" size={16} tone="error" />
          <Text variant="label" tone="error" className="font-medium">
            {error}
          </Text>
        </View>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
