import type { ReactNode } from "react";

import { cn } from "../cn";
import { Icon, type IconName } from "../icon";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { type FrameProps, inputClass } from "./field-frame";

interface OpenerProps extends FrameProps {
  shown: string;
  icon: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens the system's picker. */
export function Opener({ label, error, shown, icon, disabled, onPress }: OpenerProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      disabled={disabled}
      onPress={onPress}
      className={cn(inputClass(error), "flex-row items-center justify-between gap-2")}
    >
      <Text>{shown}</Text>
      <Icon name={icon} size={20} tone="muted" />
    </Touchable>
  );
}
