import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/hooks/use-colors";
import { vibrate } from "@/lib/platform/feedback";

import { Icon, type IconName } from "./icon";

interface TabBar {
  screenOptions: BottomTabNavigationOptions;
  screenListeners: { tabPress(): void };
}

const screenListeners = { tabPress: (): void => vibrate("touch") };

/** Spread it over `Tabs`. */
export function useTabBar(): TabBar {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return {
    screenListeners,
    screenOptions: {
      headerShown: false,
      tabBarActiveTintColor: colors.primary,
      tabBarInactiveTintColor: colors.muted,
      tabBarHideOnKeyboard: Platform.OS === "android",
      tabBarLabelPosition: "below-icon",
      tabBarAllowFontScaling: false,
      tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
      tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors["on-fill"], fontWeight: "700" },
      tabBarStyle: {
        height: 62 + bottom,
        paddingTop: 4,
        paddingBottom: 2 + bottom,
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
      },
    },
  };
}

/** One tab's options. A count of 0 shows no badge. */
export function tab(title: string, icon: IconName, count: number = 0): BottomTabNavigationOptions {
  return {
    title,
    // Five equal shares of a phone would cut the longer names short.
    tabBarItemStyle: { flexBasis: Math.max(title.length * 7, 40) },
    tabBarAccessibilityLabel: count > 0 ? `${title}, ${count}` : title,
    tabBarBadge: count > 99 ? "99+" : count || undefined,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  };
}
