import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { Unreachable } from "@/lib/api/errors";

import { Button } from "./button";
import { errorMessage } from "./error-message";
import type { IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Tile } from "./tile";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** A button for that step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <Tile large icon={icon} tone={tone} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-[360px] text-center">
          {message}
        </Text>
      ) : null}
      {action ? <View className="mt-3 max-w-full gap-2">{action}</View> : null}
    </View>
  );
}

export function LoadingState({ label = "Loading" }: { label?: string }): ReactNode {
  return (
    <View role="progressbar" aria-label={label} className="grow items-center justify-center py-10">
      <Spinner size={32} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const action = <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />;
  if (error instanceof Unreachable) {
    const message = "Check the Wi-Fi or mobile signal, then try again.";
    return (
      <EmptyState icon="cloud-off-outline" tone="muted" title={error.message} {...{ message, action }} />
    );
  }
  const message = errorMessage(error);
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title="That didn't load" {...{ message, action }} />
  );
}
