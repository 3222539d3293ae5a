import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";
import type { SoldItem } from "@/shared/schemas/transactions";

import { timeOf } from "../organise/words";
import { Button } from "../ui/button";
import { cn } from "../ui/cn";
import { Text } from "../ui/text";
import { pressBasket } from "./press-basket";

/** The line above Charge. `children` take the place of "Same again" once a new basket is begun. */
export function LastSale({ children }: { children: ReactNode }): ReactNode {
  const { shifts, checkout } = usePhone();
  const sale = useStore(shifts.state, ({ last_sale }) => last_sale);
  const money = useMoney();
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-1.5">
      <View className="grow basis-20">
        {sale ? (
          <>
            <Text variant="caption">
              {sale.undone ? "Undone" : `Last sale ${timeOf(sale.record.created_at_device)}`}
            </Text>
            <Text variant="heading" className={cn("tabular-nums", sale.undone && "line-through")}>
              {money(-sale.record.amount_minor)}
            </Text>
          </>
        ) : (
          <Text tone="muted">No sales yet</Text>
        )}
      </View>
      {sale && !sale.undone && (
        <Button
          variant="quiet"
          size="small"
          label="Undo"
          spokenLabel="Undo last sale"
          onPress={checkout.undo}
        />
      )}
      {sale && <SameAgain items={sale.record.items} />}
      {children}
    </View>
  );
}

function SameAgain({ items }: { items: readonly SoldItem[] }): ReactNode {
  const { basket } = usePhone();
  const empty = useStore(basket.state, ({ lines }) => lines.length === 0);

  function refill(): void {
    const missing = basket.refill(items);
    if (missing.length > 0) throw new Error(`No longer on the menu: ${missing.join(", ")}`);
  }

  return (
    empty && (
      <Button
        variant="soft"
        size="small"
        icon="repeat"
        label="Same again"
        onPress={() => pressBasket(refill)}
      />
    )
  );
}
