import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useMoney } from "@/hooks/use-money";
import { useOnline, usePhone, useWorkplace } from "@/hooks/use-phone";
import type { DeskTaps } from "@/hooks/use-desk-taps";
import { isBlocked } from "@/shared/block-reasons";
import type { CardAccount } from "@/shared/schemas/cards";

import { TapButton } from "../desk/tap-button";
import { SilentTills } from "../reconciliation/tills";
import { ReaderNotice } from "../desk/reader-notice";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { BlockButton } from "./block-button";
import { RefundSheet } from "./refund-sheet";

const share = "grow basis-24";

export function CardActions({ card, taps }: { card: CardAccount; taps: DeskTaps }): ReactNode {
  const { desk } = usePhone();
  const money = useMoney();
  const online = useOnline();
  const closed = useWorkplace().event.status === "closed";
  const [asking, setAsking] = useState<"refund" | "replace" | null>(null);
  const stopAsking = (): void => setAsking(null);

  const { uid, owed_minor, replaced_by_uid, block_reason } = card;
  const in_use = (block_reason === null || isBlocked(card)) && !card.carried_to_event_id;
  return (
    <>
      {replaced_by_uid && (
        <Banner
          tone="muted"
          title="This card was replaced"
          message="Its money has moved, and it can't be unblocked."
          action={
            <Button
              size="small"
              variant="secondary"
              label="Open the new card"
              onPress={() => router.replace(`/desk/card/${replaced_by_uid}`)}
            />
          }
        />
      )}
      {block_reason === "copied" && (
        <Banner
          tone="error"
          title="This card was copied or rolled back"
          action={
            <Button
              size="small"
              variant="secondary"
              label="See what to do"
              onPress={() => router.push(`/desk/finding/${uid}`)}
            />
          }
        />
      )}
      {owed_minor > 0 && in_use && !block_reason && !closed && (
        <TapButton
          icon="cash-plus"
          label={`Pay the ${money(owed_minor)} owed`}
          onPress={() => taps.start(() => desk.topUp({ amount_minor: 0, method: "cash" }, uid))}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {in_use && <BlockButton card={card} className={share} />}
        {(in_use || card.cardless_minor > 0) && (
          <Button
            variant="secondary"
            label="Refund"
            needsConnection={!online}
            onPress={() => setAsking("refund")}
            className={share}
          />
        )}
        {in_use && (
          <TapButton
            variant="secondary"
            label="Replace"
            onPress={() => setAsking("replace")}
            className={share}
          />
        )}
      </View>
      {in_use && <ReaderNotice />}
      {asking === "refund" && <RefundSheet card={card} taps={taps} onClose={stopAsking} />}
      {asking === "replace" && (
        <ConfirmDialog
          title="Replace this card?"
          message={`${money(card.cardless_minor)} moves to a blank card for ${card.holder_label}. The old card is blocked for good.`}
          confirmLabel="Tap the new card"
          needsConnection={!online}
          onConfirm={() =>
            taps.start(
              () => desk.replace(uid),
              ({ card_uid }) => router.replace(`/desk/card/${card_uid}`),
            )
          }
          onClose={stopAsking}
        >
          <SilentTills />
        </ConfirmDialog>
      )}
    </>
  );
}
