import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { softClass } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The size of a status pill. */
  large?: boolean;
  className?: string;
}

export function Badge({ label, tone = "muted", icon, large, className }: BadgeProps): ReactNode {
  return (
    <View
      className={cn(
        "max-w-full flex-row items-center self-start rounded-full",
        large ? "gap-1.5 px-3 py-1.5" : "gap-1 px-2 py-0.5",
        softClass[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={large ? 16 : 13} />}
      <Text variant="label" tone={tone} className={large ? undefined : "text-xs"}>
        {label}
      </Text>
    </View>
  );
}
