import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFrontLayer } from "@/hooks/use-front-layer";

import { cn } from "./cn";
import { DoublePressShield } from "./double-press-shield";
import { ThemeScope } from "./theme-provider";
import { ToastHost } from "./toast";

interface OverlayProps {
  label: string;
  /** Called for the back button, Escape and a touch outside. */
  onClose(): void;
  className: string;
  children: ReactNode;
}

/** What sheets and dialogs stand on. It is a system modal, so it also covers a full-screen form on iOS. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const inFront = useFrontLayer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser's modal takes its role and the focus only once its animation has ended.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      aria-hidden={Platform.OS === "web" && !inFront}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className={cn("flex-1 items-center bg-scrim", className)}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
            {inFront && <ToastHost />}
            <DoublePressShield />
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
