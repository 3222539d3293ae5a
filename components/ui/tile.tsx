import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { softClass } from "./tones";

export interface TileProps {
  icon?: IconName;
  /** A name whose initials stand in for an icon. */
  initialsOf?: string;
  tone?: Tone;
}

function initials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join("");
}

/** The tinted square that starts a row, or heads a message when `large`. */
export function Tile({
  icon,
  initialsOf,
  tone = "primary",
  large,
}: TileProps & { large?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={cn(
        "items-center justify-center",
        large ? "h-16 w-16 rounded-[20px]" : "h-11 w-11 rounded-xl",
        softClass[tone],
      )}
    >
      {icon ? (
        <Icon name={icon} tone={tone} size={large ? 32 : 22} />
      ) : (
        <Text
          tone={tone}
          allowFontScaling={false}
          className={cn("font-bold", large ? "text-[22px]" : "text-[14px]")}
        >
          {initials(initialsOf ?? "")}
        </Text>
      )}
    </View>
  );
}
