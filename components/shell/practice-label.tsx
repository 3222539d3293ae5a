import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function PracticeLabel(): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-info-soft px-4 py-1">
      <Icon name="school-outline" size={15} tone="info" />
      <Text variant="label" tone="info" className="text-xs">
        Practice event
      </Text>
    </View>
  );
}
