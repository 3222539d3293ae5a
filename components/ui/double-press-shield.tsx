import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

const double_press_ms = 300;

/** Covers a layer that has just opened, so that the second half of a double press neither closes nor confirms it. */
export function DoublePressShield(): ReactNode {
  const [over, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), double_press_ms);
    return () => clearTimeout(timer);
  }, []);
  return over ? null : <View collapsable={false} className="absolute inset-0" />;
}
