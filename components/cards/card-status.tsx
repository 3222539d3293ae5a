import type { ReactNode } from "react";

import type { Tone } from "@/constants/theme";
import { useMoney } from "@/hooks/use-money";
import type { BlockReason, CardAccount } from "@/shared/schemas/cards";

import { Badge } from "../ui/badge";
import type { IconName } from "../ui/icon";

const standings: Record<BlockReason | "active" | "carried", { label: string; tone: Tone; icon: IconName }> = {
  active: { label: "Active", tone: "success", icon: "check-circle-outline" },
  carried: { label: "Carried over", tone: "info", icon: "calendar-arrow-right" },
  blocked: { label: "Blocked", tone: "error", icon: "cancel" },
  copied: { label: "Blocked: copied", tone: "error", icon: "content-copy" },
  refunded: { label: "Refunded", tone: "muted", icon: "cash-refund" },
  replaced: { label: "Replaced", tone: "muted", icon: "swap-horizontal" },
};

export function CardStatus({ card }: { card: CardAccount }): ReactNode {
  const money = useMoney();
  const { block_reason, carried_to_event_id, owed_minor } = card;
  return (
    <>
      <Badge {...standings[block_reason ?? (carried_to_event_id ? "carried" : "active")]} />
      {owed_minor !== 0 && (
        <Badge tone="warning" label={`${owed_minor > 0 ? "Owed" : "Owes"} ${money(Math.abs(owed_minor))}`} />
      )}
    </>
  );
}
