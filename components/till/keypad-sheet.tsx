import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useIsShort } from "@/hooks/use-is-short";
import { usePhone, useWorkplace } from "@/hooks/use-phone";
import { vibrate } from "@/lib/platform/feedback";
import { decimalsOf } from "@/shared/currency";
import { limits } from "@/shared/limits";
import { currencySymbol, formatMoney } from "@/shared/money";

import { Button } from "../ui/button";
import { cardClass } from "../ui/card";
import { cn } from "../ui/cn";
import { amountText } from "../ui/form/amount-field";
import { Icon } from "../ui/icon";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { pressBasket } from "./press-basket";

const spokenKeys: Record<string, string> = { ".": "Decimal point", back: "Delete last digit" };

/** Adds an amount that isn't on the menu. It has keys of its own, which are larger than the phone's. */
export function KeypadSheet({ onClose }: { onClose(): void }): ReactNode {
  const { basket } = usePhone();
  const { currency } = useWorkplace().event;
  const decimals = decimalsOf(currency);
  const short = useIsShort();
  const [typed, setTyped] = useState("");
  const { data: amount_minor, error } = amountText(currency, {
    max_minor: limits.charge_max_minor,
    optional: true,
  }).safeParse(typed);
  const rows = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    [decimals > 0 ? "." : "00", "0", "back"],
  ];

  function press(key: string): void {
    vibrate("touch");
    setTyped((before) => afterKey(before, key, decimals));
  }

  function add(): void {
    pressBasket(() => basket.addAmount(amount_minor!));
    onClose();
  }

  const label = amount_minor ? `Add ${formatMoney(amount_minor, currency)}` : "Add";
  return (
    <Sheet
      title="Other amount"
      onClose={onClose}
      footer={<Button size="till" label={label} disabled={!amount_minor} onPress={add} />}
    >
      <View role="status" aria-live="polite" className="items-center">
        <Text variant="display" tone={typed ? "foreground" : "muted"} className="tabular-nums">
          {currencySymbol(currency)} {typed || "0"}
        </Text>
        <Text variant="label" tone="error" className="min-h-5 text-center">
          {error && `The amount ${error.issues[0].message}`}
        </Text>
      </View>
      <View className="gap-2">
        {rows.map((keys) => (
          <View key={keys[0]} className="flex-row gap-2">
            {keys.map((key) => (
              <Touchable
                key={key}
                aria-label={spokenKeys[key] ?? key}
                onPress={() => press(key)}
                className={cn(cardClass, "flex-1 items-center justify-center", !short && "min-h-[72px]")}
              >
                {key === "back" ? (
                  <Icon name="backspace-outline" size={28} />
                ) : (
                  <Text variant="figure" className="font-semibold">
                    {key}
                  </Text>
                )}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** A key that would spoil the number does nothing: a second point, or a digit finer than the currency. */
function afterKey(typed: string, key: string, decimals: number): string {
  if (key === "back") return typed.slice(0, -1);
  const next = `0${typed}${key}`.replace(/^0+(?=\d)/, "");
  // One digit more than the largest charge has, so that the limit is named and not just enforced.
  const whole_digits = String(limits.charge_max_minor).length - decimals + 1;
  return new RegExp(`^\\d{1,${whole_digits}}(\\.\\d{0,${decimals}})?$`).test(next) ? next : typed;
}
