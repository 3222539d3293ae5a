import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useOnline, usePhone, useWorkplace } from "@/hooks/use-phone";

import { PracticeButton } from "../practice/practice-button";
import { WorkplaceButton } from "../shell/workplace-button";
import { Badge } from "../ui/badge";
import { cn } from "../ui/cn";
import { Text } from "../ui/text";

export function TillHeader(): ReactNode {
  const name = useWorkplace().stall?.name ?? "";
  return (
    <View className="flex-row items-center gap-2 py-2">
      {/* The pill has a line of its own, so that the grid stays put as its words change. */}
      <View className="flex-1 gap-0.5">
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          className={cn(name.length > 16 && "text-[16px]/[20px]")}
        >
          {name}
        </Text>
        <StatusPill />
      </View>
      <View className="-mr-1 flex-row">
        <PracticeButton />
        <WorkplaceButton />
      </View>
    </View>
  );
}

/** Offline is an ordinary way to work, so it is grey and not a warning. */
function StatusPill(): ReactNode {
  const online = useOnline();
  const pending = useStore(usePhone().outbox.state, (outbox) => outbox.pending_transactions);
  const connection = online ? "Online" : "Offline";
  return (
    <Badge
      large
      label={pending > 0 ? `${connection}, ${pending} pending` : connection}
      tone={online ? "success" : "muted"}
      icon={online ? "cloud-check-outline" : "cloud-off-outline"}
      className="px-2.5 py-0.5"
    />
  );
}
