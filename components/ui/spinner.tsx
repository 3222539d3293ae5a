import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

/** Decoration: what holds it says that it is busy. */
export function Spinner({ size = 20, tone = "primary" }: { size?: number; tone?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[tone]} />
    </View>
  );
}
