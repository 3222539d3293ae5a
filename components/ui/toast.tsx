import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { create } from "zustand";

import { errorMessage } from "./error-message";
import { Icon } from "./icon";
import { Text } from "./text";

const useToast = create<{ message: string; failed: boolean } | null>(() => null);

function show(message: string, failed: boolean): void {
  useToast.setState({ message, failed }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function toast(message: string): void {
  show(message, false);
}

export function toastError(error: unknown): void {
  show(errorMessage(error), true);
}

/** Floats above the bottom of its parent, and lets touches through. Only what is in front mounts one. */
export function ToastHost(): ReactNode {
  const shown = useToast();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState(null, true), shown.failed ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View className="absolute inset-x-4 bottom-4 items-center" style={{ pointerEvents: "none" }}>
      <View
        role={shown.failed ? "alert" : "status"}
        className="max-w-full flex-row items-center gap-2 rounded-xl bg-foreground px-4 py-3"
      >
        <Icon name={shown.failed ? "alert-circle" : "check-circle"} size={20} tone="background" />
        <Text variant="row" className="text-background">
          {shown.message}
        </Text>
      </View>
    </View>
  );
}
