import type { ReactNode } from "react";
import { View } from "react-native";

import { useAction } from "@/hooks/use-action";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { toastError } from "./toast";
import type { Ink } from "./tones";
import { Touchable } from "./touchable";

const variants = {
  primary: { box: "bg-primary", ink: "on-fill" },
  secondary: { box: "border border-border bg-surface", ink: "foreground" },
  soft: { box: "bg-primary-soft", ink: "primary" },
  quiet: { box: "", ink: "primary" },
  danger: { box: "bg-error", ink: "on-fill" },
  "danger-soft": { box: "bg-error-soft", ink: "error" },
} satisfies Record<string, { box: string; ink: Ink }>;

const sizes = {
  small: { box: "px-3", text: "text-sm", icon: 18 },
  regular: { box: "min-h-[52px] px-4", text: "text-base", icon: 20 },
  till: { box: "min-h-[72px] rounded-2xl px-5", text: "", icon: 28 },
};

const switchedOff = { box: "bg-muted-soft", ink: "muted" } as const;

interface PressProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles, and a rejection is shown as a toast. */
  onPress(): unknown;
  variant?: keyof typeof variants;
  disabled?: boolean;
  busy?: boolean;
  /** True while the action can't reach the server: pass `!online`. */
  needsConnection?: boolean;
  className?: string;
}

export interface ButtonProps extends PressProps {
  size?: keyof typeof sizes;
  icon?: IconName;
  /** For screen readers, where the label alone doesn't say which row it acts on. */
  spokenLabel?: string;
}

export function Button({ size = "regular", icon, spokenLabel, className, ...props }: ButtonProps): ReactNode {
  const { control, look, busy } = usePress({
    variant: "primary",
    ...props,
    label: spokenLabel ?? props.label,
  });
  const { box, text, icon: icon_size } = sizes[size];
  const shownIcon = props.needsConnection ? "cloud-off-outline" : icon;
  return (
    <Touchable
      {...control}
      className={cn("flex-row items-center justify-center gap-2 rounded-xl py-1.5", box, look.box, className)}
    >
      {busy && <Spinner size={icon_size} tone={look.ink} />}
      {!busy && shownIcon && <Icon name={shownIcon} size={icon_size} tone={look.ink} />}
      <View className="shrink items-center">
        <Text variant={size === "till" ? "title" : "row"} tone={look.ink} className={cn("text-center", text)}>
          {props.label}
        </Text>
        {props.needsConnection && <Text variant="caption">Needs connection</Text>}
      </View>
    </Touchable>
  );
}

/** The round button beside a title: 40 dp to the eye, 48 to the thumb. */
export function IconButton({ icon, className, ...props }: PressProps & { icon: IconName }): ReactNode {
  const { control, look, busy } = usePress({ variant: "secondary", ...props });
  return (
    <Touchable {...control} className={cn("items-center justify-center", className)}>
      <View className={cn("h-10 w-10 items-center justify-center rounded-full", look.box)}>
        {busy ? <Spinner tone={look.ink} /> : <Icon name={icon} tone={look.ink} />}
      </View>
    </Touchable>
  );
}

interface Press {
  control: { "aria-label": string; "aria-busy": boolean; disabled: boolean; onPress(): void };
  look: { box: string; ink: Ink };
  busy: boolean;
}

function usePress(props: PressProps & Required<Pick<PressProps, "variant">>): Press {
  const action = useAction(props.onPress, toastError);
  const busy = Boolean(props.busy) || action.busy;
  const off = Boolean(props.disabled || props.needsConnection);
  return {
    control: {
      "aria-label": props.needsConnection ? `${props.label}, Needs connection` : props.label,
      "aria-busy": busy,
      disabled: off || busy,
      onPress: () => action.run(),
    },
    look: off ? switchedOff : variants[props.variant],
    busy,
  };
}
