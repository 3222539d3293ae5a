import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { useFrontLayer } from "@/hooks/use-front-layer";

import { ThemeScope } from "../ui/theme-provider";

interface TopLayerProps {
  label: string;
  /** Called for Android's back button and for Escape. */
  onClose(): void;
  children: ReactNode;
}

/** Covers every screen, sheet and dialog that is open when it mounts. */
export function TopLayer({ label, onClose, children }: TopLayerProps): ReactNode {
  useFrontLayer();
  const content = <ThemeScope>{children}</ThemeScope>;
  // iOS won't present a modal from the root while that presents another, so this is added to the window itself.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
