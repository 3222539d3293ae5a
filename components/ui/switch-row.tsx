import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "./cn";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. Its track is drawn, since a real one would be a second control inside the first. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={cn("w-[52px] rounded-full p-1", value ? "items-end bg-primary" : "items-start bg-outline")}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Touchable>
  );
}
