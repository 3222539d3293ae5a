import type { ReactNode } from "react";

import { useMoney } from "@/hooks/use-money";
import type { Transaction } from "@/shared/schemas/transactions";

import { dotted, timeOf } from "../organise/words";
import { Badge } from "../ui/badge";
import { ListRow } from "../ui/list-row";
import { amountOf, conflictWords, tileOf, titleOf } from "./describe";

interface TransactionRowProps {
  record: Transaction;
  /** In place of the card's holder, where every row is of the same card. */
  about?: string;
  /** In a card's chain: the balances before and after. The row then starts with the write's number. */
  step?: string;
  onPress(): void;
}

export function TransactionRow({ record, about, step, onPress }: TransactionRowProps): ReactNode {
  const money = useMoney();
  const { status, conflict_reason, decline_reason, after_removal } = record;
  const amount_minor = amountOf(record);
  const where = dotted(
    timeOf(record.created_at_device),
    record.stall_name,
    about ?? record.holder_label ?? record.card_uid,
  );
  return (
    <ListRow
      {...tileOf(record)}
      title={step ? `#${record.card_seq} ${titleOf(record)}` : titleOf(record)}
      subtitle={step ? `${where}\n${step}` : where}
      value={`${amount_minor > 0 ? "+" : ""}${money(amount_minor)}`}
      valueTone={status === "declined" ? "muted" : amount_minor > 0 ? "success" : "foreground"}
      onPress={onPress}
    >
      {(decline_reason || conflict_reason || after_removal) && (
        <>
          {decline_reason && <Badge icon="close-circle-outline" label={decline_reason} />}
          {conflict_reason && (
            <Badge tone="warning" icon="alert-outline" label={conflictWords[conflict_reason].name} />
          )}
          {after_removal && (
            <Badge tone="warning" icon="account-remove-outline" label="After vendor's removal" />
          )}
        </>
      )}
    </ListRow>
  );
}
