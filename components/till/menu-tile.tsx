import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { Tone } from "@/constants/theme";
import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";
import type { MenuItem } from "@/shared/schemas/stall-work";

import { cn } from "../ui/cn";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { softClass } from "../ui/tones";
import { Touchable } from "../ui/touchable";
import { pressBasket } from "./press-basket";

/** Its badge and its minus have their room before they show, so a touch never moves the grid. */
export const MenuTile = memo(function MenuTile({ item, tone }: { item: MenuItem; tone: Tone }): ReactNode {
  const { basket } = usePhone();
  const line = useStore(basket.state, ({ lines }) => lines.find(({ key }) => key === item.id));
  // A basket from before a restart keeps its prices, though the menu may have moved on.
  const price = useMoney()((line ?? item).price_minor);
  const ink = line ? "on-fill" : "foreground";
  return (
    <>
      <Touchable
        aria-label={line ? `${item.name}, ${price}, ${line.qty} in the basket` : `${item.name}, ${price}`}
        onPress={() => pressBasket(() => basket.add(item))}
        className={cn("min-h-[88px] grow rounded-2xl px-3 pt-2", line ? "bg-primary" : softClass[tone])}
      >
        <Text variant="label" tone={line ? ink : tone} className="mr-8 min-h-5 text-xs">
          {item.category}
        </Text>
        <Text variant="heading" tone={ink} className="grow">
          {item.name}
        </Text>
        <View className="mr-9 min-h-9 justify-center">
          <Text variant="row" tone={ink} className="tabular-nums">
            {price}
          </Text>
        </View>
        {line && (
          <View className="absolute right-1.5 top-1.5 h-6 min-w-9 items-center justify-center rounded-full bg-on-fill px-1.5">
            <Text tone="primary" allowFontScaling={false} className="text-[16px]/[20px] font-extrabold">
              ×{line.qty}
            </Text>
          </View>
        )}
      </Touchable>
      {line && (
        <Touchable
          aria-label={`One less ${item.name}`}
          onPress={() => pressBasket(() => basket.step(item.id, -1))}
          className="absolute bottom-0 right-0 items-end justify-end p-1.5"
        >
          <View className="h-[30px] w-9 items-center justify-center rounded-xl border-2 border-on-fill">
            <Icon name="minus-thick" size={18} tone="on-fill" />
          </View>
        </Touchable>
      )}
    </>
  );
});
