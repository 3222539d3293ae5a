import { type ReactNode, useState } from "react";

import { useMoney } from "@/hooks/use-money";
import { useOnline, usePhone } from "@/hooks/use-phone";
import type { DeskTaps } from "@/hooks/use-desk-taps";

import { Banner } from "../ui/banner";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { TapButton } from "./tap-button";

/** After a tap on this screen that held back owed money, offers the admin's override. */
export function WithheldNotice({ taps: { last, start } }: { taps: DeskTaps }): ReactNode {
  const { desk } = usePhone();
  const money = useMoney();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  if (!last?.withheld_minor) return null;

  const { card_uid, record } = last;
  const amount = money(last.withheld_minor);
  const how = { method: record?.method ?? "cash", override: true };
  return (
    <>
      <Banner
        tone="warning"
        title={`${amount} owed to ${last.holder_label} was withheld`}
        message="A phone that hasn't synced wrote to this card, and may have paid it already. Try again after that phone syncs."
        action={
          <TapButton size="small" variant="secondary" label="Pay anyway" onPress={() => setAsking(true)} />
        }
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title={`Pay ${amount} anyway?`}
        message="If the missing record paid it too, the guest gets it twice, and Reconciliation shows that they owe it back."
        confirmLabel="Tap card to pay"
        needsConnection={!online}
        onConfirm={() =>
          start(() =>
            record?.type === "refund"
              ? desk.refund(card_uid, how)
              : desk.topUp({ ...how, amount_minor: 0 }, card_uid),
          )
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
