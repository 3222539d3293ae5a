import { type ReactNode, useMemo, useState } from "react";
import { Animated, PanResponder, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

export interface SheetProps {
  /** True by default, for a sheet that is mounted only while it is open. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const close_drag_dp = 80;

export function Sheet({ visible = true, ...props }: SheetProps): ReactNode {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [drag] = useState(() => new Animated.Value(0));
  const handle = useMemo(() => {
    const settle = Animated.spring(drag, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: Platform.OS !== "web",
    });
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => dy > 6,
      onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
      onPanResponderTerminate: () => settle.start(),
      onPanResponderRelease: (_, { dy }) => {
        settle.start();
        if (dy > close_drag_dp) onClose();
      },
    });
  }, [drag, onClose]);

  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <Animated.View
        style={{ width: "100%", maxWidth: 640, flexShrink: 1, transform: [{ translateY: drag }] }}
      >
        <View className="shrink rounded-t-3xl bg-background" style={{ paddingBottom: insets.bottom }}>
          <View {...handle.panHandlers} className="pb-1 pl-4 pr-3 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            <View className="mt-1 flex-row items-center gap-2">
              <View className="flex-1">
                <Text role="heading" aria-level={2} className="text-xl font-bold">
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-3 px-4 pb-4 pt-2"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}
