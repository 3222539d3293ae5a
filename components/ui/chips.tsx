import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { cn } from "./cn";
import type { Option } from "./options";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, selected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="max-w-full justify-center"
    >
      <View
        className={cn(
          "min-h-9 items-center justify-center rounded-full border px-4 py-1",
          selected ? "border-primary bg-primary" : "border-border bg-surface",
        )}
      >
        <Text variant="label" tone={selected ? "on-fill" : "foreground"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value extends string> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Wrap onto further lines, rather than scroll sideways. */
  wrap?: boolean;
}

/** One choice out of a few. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipsProps<Value>): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} className={cn("flex-row gap-x-2", wrap && "flex-wrap")}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}
