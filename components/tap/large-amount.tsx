import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Text } from "../ui/text";
import type { Ink } from "../ui/tones";

const largest_dp = 72;
/** A bold digit's width over its height, in the widest of the system fonts. */
const digit_aspect = 0.68;

/** As large as fits on one line, for the guest across the counter. */
export function LargeAmount({ amount, tone }: { amount: string; tone?: Ink }): ReactNode {
  const room_dp = Math.min(useWindowDimensions().width, 560) - 32;
  const fontSize = Math.min(largest_dp, Math.floor(room_dp / (amount.length * digit_aspect)));
  return (
    <Text
      variant="display"
      tone={tone}
      allowFontScaling={false}
      className="text-center tabular-nums"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
    >
      {amount}
    </Text>
  );
}
