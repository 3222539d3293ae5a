import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWorkplace } from "@/hooks/use-phone";
import { vibrate } from "@/lib/platform/feedback";
import type { TapState } from "@/lib/tap/tap-state";

import { PracticeLabel } from "../shell/practice-label";
import { cn } from "../ui/cn";
import { ToastHost } from "../ui/toast";

interface TapFrameProps {
  /** The class of the colour that fills the screen. */
  ground: string;
  /** Stays at the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function TapFrame({ ground, footer, children }: TapFrameProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { practice } = useWorkplace().event;
  const column = "w-full max-w-[560px] self-center px-4";
  return (
    <View
      className={cn("flex-1", ground)}
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {practice && <PracticeLabel />}
      <View className="flex-1">
        <ScrollView tabIndex={0} contentContainerClassName="grow">
          <View className={cn(column, "grow gap-4 pt-4")}>{children}</View>
        </ScrollView>
        <ToastHost />
      </View>
      <View className={cn(column, "gap-2 py-3")}>{footer}</View>
    </View>
  );
}

/** Says each new state aloud and by touch, for an operator who isn't looking at the screen. */
export function useSignal(state: TapState, spoken: string, vibration: "success" | "error" | null): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  useEffect(() => {
    if (vibration) vibrate(vibration);
  }, [state, vibration]);
}
