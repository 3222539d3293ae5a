import type { ComponentProps, ReactNode } from "react";
import { ScrollView } from "react-native";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/states";

type StandstillProps = Omit<ComponentProps<typeof EmptyState>, "action"> & {
  onRetry?(): unknown;
  children?: ReactNode;
};

/** Fills the window when no screen can show. It needs neither a navigator nor an open phone. */
export function Standstill({ onRetry, children, ...message }: StandstillProps): ReactNode {
  return (
    <ScrollView role="main" className="flex-1 bg-background" contentContainerClassName="grow px-4 py-12">
      <EmptyState
        {...message}
        action={onRetry && <Button icon="refresh" label="Try again" onPress={onRetry} />}
      />
      {children}
    </ScrollView>
  );
}
