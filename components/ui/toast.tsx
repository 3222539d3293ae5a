import { type ReactNode, useEffect, useId } from "react";
import { AccessibilityInfo, View } from "react-native";
import { create } from "zustand";

import { errorMessage } from "./error-message";
import { Icon } from "./icon";
import { Text } from "./text";

interface Toasts {
  shown: { message: string; failed: boolean } | null;
  /** Phones draw each modal in a window of its own, so the toast goes to the host that opened last. */
  hosts: string[];
}

const useToasts = create<Toasts>(() => ({ shown: null, hosts: [] }));

function show(message: string, failed: boolean): void {
  useToasts.setState({ shown: { message, failed } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function toast(message: string): void {
  show(message, false);
}

export function toastError(error: unknown): void {
  show(errorMessage(error), true);
}

/** Floats above the bottom of its parent, and lets touches through. */
export function ToastHost(): ReactNode {
  const id = useId();
  const shown = useToasts(({ shown, hosts }) => (hosts.at(-1) === id ? shown : null));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToasts.setState({ shown: null }), shown.failed ? 7000 : 3000);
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
