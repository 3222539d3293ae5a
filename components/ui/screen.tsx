import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { createContext, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnyLayerOpen } from "@/hooks/use-front-layer";

import { IconButton } from "./button";
import { cn } from "./cn";
import { Text } from "./text";
import { ToastHost } from "./toast";

/** Drawn along the top of every screen. The shell puts a practice event's label here. */
export const ScreenLabel = createContext<ReactNode>(null);

const widths = { form: "max-w-[560px]", list: "max-w-[760px]", wide: "max-w-[1200px]", full: "" };

export interface ScreenProps {
  /** Without one there is no header. */
  title?: string;
  subtitle?: string;
  /** Round `IconButton`s at the title's right. */
  actions?: ReactNode;
  /** An arrow for a pushed screen, a cross for a modal. */
  leave?: "back" | "close";
  /** How wide the content may grow on a tablet. */
  width?: keyof typeof widths;
  /** False when the content is a list, or lays itself out. */
  scroll?: boolean;
  /** Stays at the thumb, above the keyboard. */
  footer?: ReactNode;
  /** For the content, which has 16 dp at each side and 12 dp between children. */
  contentClassName?: string;
  children: ReactNode;
}

/** A screen opened by a link has nothing behind it, so it goes to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen(props: ScreenProps): ReactNode {
  const { width = "list", scroll = true, footer, children } = props;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const covered = useAnyLayerOpen();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const label = useContext(ScreenLabel);
  const column = cn("w-full self-center px-4", widths[width]);

  return (
    <View
      role="main"
      // A browser keeps covered tabs in the page, where a keyboard would still reach them.
      className={cn("flex-1 bg-background", !focused && "web:invisible")}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
      }}
    >
      {label}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {props.title !== undefined && <Header {...props} className={column} />}
        <View className="flex-1">
          {scroll ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
              <View className={cn(column, "grow gap-3 pb-6 pt-1", props.contentClassName)}>{children}</View>
            </ScrollView>
          ) : (
            <View className={cn(column, "flex-1 gap-3 pt-1", props.contentClassName)}>{children}</View>
          )}
          {focused && !covered && <ToastHost />}
        </View>
        {footer ? <View className={cn(column, "gap-2 py-3")}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function Header({
  title,
  subtitle,
  actions,
  leave,
  className,
}: ScreenProps & { className: string }): ReactNode {
  return (
    <View className={cn(className, "flex-row items-center gap-2 pb-2 pt-3 min-h-[68px]")}>
      {leave && (
        <IconButton
          icon={leave === "back" ? "arrow-left" : "close"}
          label={leave === "back" ? "Back" : "Close"}
          onPress={goBack}
          className="-ml-1"
        />
      )}
      <View className="flex-1">
        <Text variant="title" role="heading" aria-level={1} className={cn(title!.length > 24 && "text-lg")}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {actions ? <View className="-mr-1 flex-row items-center">{actions}</View> : null}
    </View>
  );
}
