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
  /** Starts with the write's number on the card. */
  numbered?: boolean;
  onPress(): void;
}

export function TransactionRow({ record, about, numbered, onPress }: TransactionRowProps): ReactNode {
  const money = useMoney();
  const { status, conflict_reason, decline_reason, after_removal } = record;
  const amount_minor = amountOf(record);
  return (
    <ListRow
      {...tileOf(record)}
      title={
        numbered && record.card_seq !== null ? `#${record.card_seq} ${titleOf(record)}` : titleOf(record)
      }
      subtitle={dotted(
        timeOf(record.created_at_device),
        record.stall_name,
        about ?? record.holder_label ?? record.card_uid,
      )}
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
