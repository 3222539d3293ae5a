import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMoney } from "@/hooks/use-money";
import type { CardAccount, CardPage } from "@/shared/schemas/cards";

import { ListRow } from "../ui/list-row";
import { CardStatus } from "./card-status";

export const cardsOf = (page: CardPage): CardAccount[] => page.cards;

export function CardRow({ card, actions }: { card: CardAccount; actions?: ReactNode }): ReactNode {
  const money = useMoney();
  const ordinary = !card.block_reason && !card.carried_to_event_id && card.owed_minor === 0;
  return (
    <ListRow
      initialsOf={actions ? undefined : card.holder_label}
      tone={card.block_reason ? "muted" : "primary"}
      title={card.holder_label}
      subtitle={card.uid}
      value={money(card.server_balance_minor)}
      actions={actions}
      onPress={() => router.push(`/desk/card/${card.uid}`)}
    >
      {!ordinary && <CardStatus card={card} />}
    </ListRow>
  );
}
