import { type ReactNode, useState } from "react";

import { useLivePages } from "@/hooks/use-live";
import { useOnline } from "@/hooks/use-phone";
import { useDeskTaps } from "@/hooks/use-desk-taps";
import { useSettled } from "@/hooks/use-settled";
import type { CardAccount } from "@/shared/schemas/cards";

import { CardRow, cardsOf } from "../cards/card-row";
import { RefundSheet } from "../cards/refund-sheet";
import { WithheldNotice } from "../desk/withheld-notice";
import { LastUpdated } from "../organise/last-updated";
import { PracticeButton } from "../practice/practice-button";
import { SilentTills } from "../reconciliation/tills";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { PagedList } from "../ui/list";
import { Screen } from "../ui/screen";
import { SearchBar } from "../ui/search-bar";
import { EmptyState } from "../ui/states";
import { Closing } from "./closing";

export function CloseEvent(): ReactNode {
  const online = useOnline();
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const query = useLivePages("listCards", { holding_money: "true", q });
  const [refunding, setRefunding] = useState<CardAccount | null>(null);
  const taps = useDeskTaps();

  const header = (
    <>
      <LastUpdated query={query} />
      <SilentTills />
      <Closing />
      <Section title="Cards with money">
        <SearchBar label="Search by holder or UID" value={typed} onChangeText={setTyped} />
      </Section>
      <WithheldNotice taps={taps} />
    </>
  );
  return (
    <Screen title="Close event" leave="back" scroll={false} actions={<PracticeButton />}>
      <PagedList
        query={query}
        itemsOf={cardsOf}
        keyOf={({ uid }) => uid}
        renderItem={(card) => (
          <CardRow
            card={card}
            actions={
              <Button
                size="small"
                variant="soft"
                label="Refund"
                spokenLabel={`Refund ${card.holder_label}`}
                needsConnection={!online}
                onPress={() => setRefunding(card)}
              />
            }
          />
        )}
        header={header}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={q ? "No card with money matches" : "No card holds money"}
          />
        }
      />
      {refunding && <RefundSheet card={refunding} taps={taps} onClose={() => setRefunding(null)} />}
    </Screen>
  );
}
