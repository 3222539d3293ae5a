import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

/** The one icon font, which Paper uses too. */
export const iconFont = MaterialCommunityIcons.font;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** In place of `tone`, where the colour is handed down by a library. */
  color?: string;
}

/** Decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = "foreground", color }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
