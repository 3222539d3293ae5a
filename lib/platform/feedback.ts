import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const vibrations = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  touch: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

/** In a browser this ends in `navigator.vibrate`. A device that can't vibrate must not spoil a sale. */
export function vibrate(kind: keyof typeof vibrations): void {
  // A browser has only the full vibration, which at a till means a verdict.
  if (kind === "touch" && Platform.OS === "web") return;
  vibrations[kind]().catch(() => {});
}
