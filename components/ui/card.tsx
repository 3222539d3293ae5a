import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { cn } from "./cn";
import { Text } from "./text";

export const cardClass = "rounded-2xl border border-border bg-surface";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cn(cardClass, "gap-3 p-4", className)} {...props} />;
}

interface SectionProps {
  title: string;
  /** A small button or a badge at the heading's right. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="mt-2 gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

/** A line of a receipt or a detail sheet: what it is at the left, its value at the right. */
export function Fact({
  label,
  value,
  strong,
}: {
  label: string;
  value: string;
  strong?: boolean;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant={strong ? "heading" : "body"} tone={strong ? "foreground" : "muted"}>
        {label}
      </Text>
      <Text selectable variant={strong ? "heading" : "row"} className="grow text-right tabular-nums">
        {value}
      </Text>
    </View>
  );
}
