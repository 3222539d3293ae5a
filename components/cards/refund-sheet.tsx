import { type ReactNode, useState } from "react";

import { useChange } from "@/hooks/use-api";
import type { DeskTaps } from "@/hooks/use-desk-taps";
import { useLive } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useOnline, usePhone } from "@/hooks/use-phone";
import { isBlocked } from "@/shared/block-reasons";
import type { CardAccount } from "@/shared/schemas/cards";
import type { Method } from "@/shared/schemas/transactions";

import { TapButton } from "../desk/tap-button";
import { SilentTills } from "../reconciliation/tills";
import { ReaderNotice } from "../desk/reader-notice";
import { methodNames } from "../transactions/describe";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, Fact } from "../ui/card";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { Select } from "../ui/form/select";
import { optionsOf } from "../ui/options";
import { Sheet } from "../ui/sheet";
import { EmptyState } from "../ui/states";
import { BlockButton } from "./block-button";

interface RefundSheetProps {
  card: CardAccount;
  taps: DeskTaps;
  onClose(): void;
}

export function RefundSheet({ card: listed, taps, onClose }: RefundSheetProps): ReactNode {
  const { desk } = usePhone();
  const money = useMoney();
  const online = useOnline();
  const card = useLive("getCard", { uid: listed.uid }).data ?? listed;
  const [method, setMethod] = useState<Method>("cash");
  const [asking, setAsking] = useState(false);
  const cardless = useChange(() => desk.refundWithoutCard(card.uid, method));
  const blocked = isBlocked(card);

  if (cardless.data) {
    return (
      <Sheet
        title="Refunded"
        subtitle={card.holder_label}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <EmptyState
          icon="cash-refund"
          tone="success"
          title={`Hand back ${money(cardless.data.action.amount_minor)}`}
          message={`${methodNames[method]}. Tills decline the card from their next sync.`}
        />
      </Sheet>
    );
  }

  function refundInHand(): void {
    taps.start(() => desk.refund(card.uid, { method }));
    onClose();
  }

  return (
    <Sheet
      title="Refund"
      subtitle={card.holder_label}
      onClose={onClose}
      footer={
        <>
          {card.block_reason !== "replaced" && (
            <TapButton
              icon="contactless-payment"
              label="Tap card to refund"
              disabled={blocked}
              onPress={refundInHand}
            />
          )}
          <Button
            variant="secondary"
            label="Refund without the card"
            disabled={blocked}
            needsConnection={!online}
            onPress={() => setAsking(true)}
          />
        </>
      }
    >
      {blocked && (
        <Banner
          tone="error"
          title="This card is blocked"
          message="Unblock it before refunding it."
          action={<BlockButton size="small" card={card} />}
        />
      )}
      <Card>
        <Fact label="Balance" value={money(card.server_balance_minor)} />
        {card.owed_minor !== 0 && (
          <Fact
            label={card.owed_minor > 0 ? "Owed to the guest" : "Owed by the guest"}
            value={money(card.owed_minor)}
          />
        )}
        <Fact strong label="To hand back" value={money(card.cardless_minor)} />
      </Card>
      <Select<Method>
        label="Method"
        hint="With the card in hand, its own balance counts, and the screen shows the amount after the tap."
        options={optionsOf(methodNames)}
        value={method}
        onChange={setMethod}
      />
      <ReaderNotice />
      <ConfirmDialog
        visible={asking}
        destructive
        title="Refund without the card?"
        message="The amount comes from the records that have arrived, and the card is blocked for good."
        confirmLabel={`Refund ${money(card.cardless_minor)}`}
        needsConnection={!online}
        onConfirm={() => cardless.mutateAsync()}
        onClose={() => setAsking(false)}
      >
        <SilentTills />
      </ConfirmDialog>
    </Sheet>
  );
}
