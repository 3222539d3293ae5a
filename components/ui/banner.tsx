import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { softClass } from "./tones";

const icons: Record<Tone, IconName> = {
  primary: "information-outline",
  info: "information-outline",
  muted: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** A small button, under the words. */
  action?: ReactNode;
  className?: string;
}

export function Banner({ title, message, tone = "info", icon, action, className }: BannerProps): ReactNode {
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      className={cn("flex-row gap-2.5 rounded-xl p-3", softClass[tone], className)}
    >
      <Icon name={icon ?? icons[tone]} tone={tone} size={20} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone}>
          {title}
        </Text>
        {message ? <Text className="text-sm">{message}</Text> : null}
        {action ? <View className="mt-1.5 flex-row flex-wrap gap-2">{action}</View> : null}
      </View>
    </View>
  );
}
