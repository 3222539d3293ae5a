import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import type { Tone } from "@/constants/theme";
import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";
import type { MenuItem } from "@/shared/schemas/stall-work";

import { Badge } from "../ui/badge";
import { IconButton } from "../ui/button";
import { cardClass } from "../ui/card";
import { cn } from "../ui/cn";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

interface ItemRowProps {
  item: MenuItem;
  tone: Tone;
  onEdit(item: MenuItem): void;
}

export const ItemRow = memo(function ItemRow({ item, tone, onEdit }: ItemRowProps): ReactNode {
  const { menu } = usePhone();
  const drag = useReorderableDrag();
  const price = useMoney()(item.price_minor);
  const { id, name, category, hidden } = item;
  return (
    <View className={cn(cardClass, "mb-2 flex-row items-center pr-2")}>
      {/* Hidden from screen readers and the keyboard, which have Move up and Move down in the item's sheet. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`Drag ${name}`}
        onPressIn={drag}
        className="w-12 items-center justify-center self-stretch web:cursor-grab web:touch-none web:select-none"
      >
        <Icon name="drag-vertical" size={26} tone="muted" />
      </Pressable>
      <Touchable
        aria-label={`Edit ${name}, ${price}`}
        onPress={() => onEdit(item)}
        className="min-h-[68px] flex-1 flex-row flex-wrap content-center items-center gap-x-3 py-2.5 pr-2"
      >
        <View className="grow basis-28 gap-1">
          <Text variant="row" tone={hidden ? "muted" : "foreground"}>
            {name}
          </Text>
          {(category !== "" || hidden) && (
            <View className="flex-row flex-wrap gap-1.5">
              {category !== "" && <Badge label={category} tone={tone} />}
              {hidden && <Badge label="Hidden" icon="eye-off-outline" />}
            </View>
          )}
        </View>
        <Text variant="row" tone={hidden ? "muted" : "foreground"} className="font-bold tabular-nums">
          {price}
        </Text>
      </Touchable>
      <IconButton
        icon={hidden ? "eye-off-outline" : "eye-outline"}
        label={`${hidden ? "Show" : "Hide"} ${name}`}
        onPress={() => menu.change(id, { hidden: !hidden })}
      />
    </View>
  );
});
