import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useMoney } from "@/hooks/use-money";
import type { DeskTaps } from "@/hooks/use-desk-taps";

import { dotted } from "../organise/words";
import { methodNames } from "../transactions/describe";
import { Section } from "../ui/card";
import { ListRow } from "../ui/list-row";
import { ReverseDialog } from "./reverse-dialog";
import { TapButton } from "./tap-button";

/** The card that this screen served last, with the way to take back a mistaken top-up. */
export function LastCard({ title, taps: { last, start } }: { title: string; taps: DeskTaps }): ReactNode {
  const money = useMoney();
  const [reversing, setReversing] = useState(false);
  if (!last) return null;

  const { record } = last;
  const paid_minor = record ? record.amount_minor - record.settles_minor : 0;
  return (
    <Section title={title}>
      <ListRow
        initialsOf={last.holder_label ?? last.card_uid}
        title={last.holder_label ?? last.card_uid}
        subtitle={dotted(
          paid_minor > 0 && `Paid ${money(paid_minor)}`,
          paid_minor < 0 && `Reversed ${money(-paid_minor)}`,
          record?.method && methodNames[record.method],
          `Balance ${money(last.balance_minor ?? 0)}`,
        )}
        onPress={() => router.push(`/desk/card/${last.card_uid}`)}
      />
      {paid_minor > 0 && (
        <TapButton
          size="small"
          variant="danger-soft"
          icon="undo"
          label="Reverse top-up"
          onPress={() => setReversing(true)}
        />
      )}
      {reversing && record && (
        <ReverseDialog topup={record} start={start} onClose={() => setReversing(false)} />
      )}
    </Section>
  );
}
