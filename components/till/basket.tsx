import { memo, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";
import type { BasketLine } from "@/lib/screen-memory";

import { counted } from "../organise/words";
import { Button, IconButton } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { Sheet } from "../ui/sheet";
import { EmptyState } from "../ui/states";
import { Text } from "../ui/text";
import { pressBasket } from "./press-basket";

/** Beside the grid, on a tablet. */
export function BasketPanel(): ReactNode {
  return (
    <Card className="flex-1 gap-1">
      <Text variant="heading" role="heading" aria-level={2}>
        Basket
      </Text>
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-1">
        <Lines />
      </ScrollView>
      <Total />
    </Card>
  );
}

/** On a phone: the count, which opens the lines in a sheet. */
export function BasketButton(): ReactNode {
  const count = useStore(usePhone().basket.state, ({ lines }) =>
    lines.reduce((sum, { qty }) => sum + qty, 0),
  );
  const [open, setOpen] = useState(false);
  const items = counted(count, "item");
  return (
    <>
      {count > 0 && (
        <Button
          variant="soft"
          size="small"
          icon="basket-outline"
          label={items}
          spokenLabel={`Basket, ${items}`}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet visible={open} title="Basket" onClose={() => setOpen(false)} footer={<Total />}>
        <Lines />
      </Sheet>
    </>
  );
}

function Lines(): ReactNode {
  const lines = useStore(usePhone().basket.state, (basket) => basket.lines);
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="basket-outline"
        tone="muted"
        title="The basket is empty"
        message="Touch an item to add it."
      />
    );
  }
  return lines.map((line) => <Line key={line.key} line={line} />);
}

const Line = memo(function Line({ line }: { line: BasketLine }): ReactNode {
  const { basket } = usePhone();
  const money = useMoney();
  const { key, name, qty, price_minor } = line;
  const step = (by: 1 | -1): void => pressBasket(() => basket.step(key, by));
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        <Text tone="muted" className="text-sm tabular-nums">
          {qty > 1 ? `${money(qty * price_minor)} (${money(price_minor)} each)` : money(price_minor)}
        </Text>
      </View>
      <IconButton icon="minus" label={`Take off one ${name}`} onPress={() => step(-1)} />
      <Text variant="heading" className="min-w-6 text-center tabular-nums">
        {qty}
      </Text>
      <IconButton icon="plus" label={`Add one ${name}`} onPress={() => step(1)} />
    </View>
  );
});

function Total(): ReactNode {
  const total_minor = useStore(usePhone().basket.state, (basket) => basket.total_minor);
  return (
    <View className="border-t border-border pt-3">
      <Fact strong label="Total" value={useMoney()(total_minor)} />
    </View>
  );
}
