import type { ReactNode } from "react";
import { View } from "react-native";

import { useAction } from "@/hooks/use-action";

import { cardClass } from "./card";
import { cn } from "./cn";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Tile, type TileProps } from "./tile";
import { toastError } from "./toast";
import type { Ink } from "./tones";
import { Touchable } from "./touchable";

interface ListRowProps extends TileProps {
  title: string;
  subtitle?: string;
  /** Usually an amount. It moves under the title when the two don't fit side by side. */
  value?: string;
  valueTone?: Ink;
  /** Badges or a further line, under the subtitle. */
  children?: ReactNode;
  /** Buttons of the row's own, in place of the chevron. */
  actions?: ReactNode;
  /** As a button's: a promise keeps the row busy, and its rejection is shown. */
  onPress?(): unknown;
  className?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, valueTone, children, actions, onPress, icon, initialsOf, tone } = props;
  const { run, busy } = useAction(() => onPress?.(), toastError);
  const bodyClass = "min-h-[68px] flex-1 flex-row items-center gap-3 p-3";
  const body = (
    <>
      {(icon || initialsOf) && <Tile icon={icon} initialsOf={initialsOf} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full shrink grow basis-28 gap-0.5">
          <Text variant="row">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children ? <View className="mt-1 flex-row flex-wrap items-center gap-1.5">{children}</View> : null}
        </View>
        {value !== undefined && (
          <Text variant="row" tone={valueTone} className="font-bold tabular-nums">
            {value}
          </Text>
        )}
      </View>
      {onPress && !actions && (busy ? <Spinner /> : <Icon name="chevron-right" size={20} tone="muted" />)}
    </>
  );
  return (
    <View className={cn(cardClass, "flex-row items-center", props.className)}>
      {onPress ? (
        <Touchable onPress={() => run()} aria-busy={busy} className={bodyClass}>
          {body}
        </Touchable>
      ) : (
        <View className={bodyClass}>{body}</View>
      )}
      {actions ? <View className="flex-row items-center pr-2">{actions}</View> : null}
    </View>
  );
}
