import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { Button } from "../ui/button";

const tool = {
  variant: "secondary",
  size: "small",
  className: "flex-auto flex-wrap content-center gap-x-1.5 gap-y-0 px-1.5",
} as const;

/** Above the grid, so that Clear is as far from Charge as the screen allows. */
export function TillTools({ onKeypad }: { onKeypad(): void }): ReactNode {
  const { basket, checkout } = usePhone();
  const empty = useStore(basket.state, ({ lines }) => lines.length === 0);

  return (
    <View className="flex-row gap-2 pb-2">
      <Button {...tool} icon="dialpad" label="Amount" spokenLabel="Other amount" onPress={onKeypad} />
      <Button
        {...tool}
        icon="wallet-outline"
        label="Balance"
        spokenLabel="Check balance"
        onPress={checkout.checkBalance}
      />
      <Button {...tool} icon="basket-remove-outline" label="Clear" disabled={empty} onPress={basket.clear} />
    </View>
  );
}
