import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../ui/text";

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} className="text-xl font-bold">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
