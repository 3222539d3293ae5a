import { format } from "date-fns/format";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useMoney } from "@/hooks/use-money";
import type { Transaction } from "@/shared/schemas/transactions";

import { ReaderNotice } from "../desk/reader-notice";
import { ReverseDialog } from "../desk/reverse-dialog";
import { TapButton } from "../desk/tap-button";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { amountOf, conflictWords, methodNames, statusNames, titleOf } from "./describe";

interface TransactionSheetProps {
  record: Transaction;
  /** False where the card is already open behind the sheet. */
  leadsToCard?: boolean;
  onClose(): void;
}

const exactly = (at: string): string => format(at, "d MMM yyyy, HH:mm:ss");

export function TransactionSheet({ record, leadsToCard = true, onClose }: TransactionSheetProps): ReactNode {
  const money = useMoney();
  const [reversing, setReversing] = useState(false);
  const { card_uid, conflict_reason, items, settles_minor, card_seq } = record;
  const written = record.status !== "declined" && card_seq !== null;
  const reversible = written && record.type === "topup" && record.amount_minor > settles_minor;
  const facts = {
    Status: statusNames[record.status],
    Reason: record.decline_reason,
    Holder: record.holder_label,
    Card: card_uid,
    "Balance before": card_seq !== null && money(record.balance_before),
    "Balance after": written && money(record.balance_after),
    "Owed money settled": written && settles_minor !== 0 && money(settles_minor),
    "Number on the card": written && `#${card_seq}`,
    Method: record.method && methodNames[record.method],
    Stall: record.stall_name,
    By: record.actor_email,
    Made: exactly(record.created_at_device),
    Synced: exactly(record.synced_at),
  };

  function closeAndStart(job: () => void): void {
    onClose();
    job();
  }

  function openCard(): void {
    onClose();
    router.push(conflict_reason ? `/desk/finding/${card_uid}` : `/desk/card/${card_uid}`);
  }

  return (
    <Sheet
      title={titleOf(record)}
      onClose={onClose}
      footer={
        <>
          {reversible && (
            <TapButton
              variant="danger-soft"
              icon="undo"
              label="Reverse top-up"
              onPress={() => setReversing(true)}
            />
          )}
          {leadsToCard && (conflict_reason || record.holder_label) && (
            <Button
              variant="secondary"
              label={conflict_reason ? "See what to do" : "Open card"}
              onPress={openCard}
            />
          )}
        </>
      }
    >
      <Text variant="figure" className="tabular-nums">
        {money(amountOf(record))}
      </Text>
      {conflict_reason && (
        <Banner
          tone="warning"
          title={conflictWords[conflict_reason].name}
          message={conflictWords[conflict_reason].meaning}
        />
      )}
      {reversible && <ReaderNotice />}
      {record.proven && (
        <Banner
          title="Not a sale"
          message="The card changed but the phone showed no green tick, so the difference is owed back."
        />
      )}
      {record.after_removal && <Banner tone="warning" title="Made after its vendor was removed" />}
      {items.length > 0 && (
        <Card>
          {items.map(({ name, qty, price_minor }, line) => (
            <Fact
              key={line}
              label={`${qty} × ${name} at ${money(price_minor)}`}
              value={money(qty * price_minor)}
            />
          ))}
        </Card>
      )}
      <Card>
        {Object.entries(facts).map(([label, value]) => value && <Fact key={label} {...{ label, value }} />)}
      </Card>
      <Text selectable variant="caption">
        {`Record ${record.id}, from phone ${record.device_id}`}
      </Text>
      {reversing && (
        <ReverseDialog topup={record} start={closeAndStart} onClose={() => setReversing(false)} />
      )}
    </Sheet>
  );
}
