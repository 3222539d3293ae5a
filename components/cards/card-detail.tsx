import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useLive, useLivePages } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useDeskTaps } from "@/hooks/use-desk-taps";
import { isRefusal } from "@/lib/api/errors";
import type { CardAccount } from "@/shared/schemas/cards";
import type { Transaction } from "@/shared/schemas/transactions";

import { WithheldNotice } from "../desk/withheld-notice";
import { LastUpdated } from "../organise/last-updated";
import { dotted } from "../organise/words";
import { PracticeButton } from "../practice/practice-button";
import { methodNames, recordsOf } from "../transactions/describe";
import { TransactionRow } from "../transactions/transaction-row";
import { TransactionSheet } from "../transactions/transaction-sheet";
import { Button } from "../ui/button";
import { Card, Section } from "../ui/card";
import { PagedList } from "../ui/list";
import { QueryView } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { Text } from "../ui/text";
import { CardActions } from "./card-actions";
import { CardStatus } from "./card-status";

export function CardDetail(): ReactNode {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const account = useLive("getCard", { uid });
  return (
    <Screen
      title={account.data?.holder_label ?? "Card"}
      subtitle={uid}
      leave="back"
      scroll={false}
      actions={<PracticeButton />}
    >
      {isRefusal(account.error, 404) ? (
        <EmptyState
          icon="credit-card-off-outline"
          title="Not a card of this event"
          message="Link it to a guest, or carry it over from an earlier event."
          action={<Button label="Link card" onPress={() => router.replace("/desk/link")} />}
        />
      ) : (
        <QueryView query={account}>
          {(card) => <Account card={card} notice={<LastUpdated query={account} />} />}
        </QueryView>
      )}
    </Screen>
  );
}

function Account({ card, notice }: { card: CardAccount; notice: ReactNode }): ReactNode {
  const money = useMoney();
  const taps = useDeskTaps();
  const history = useLivePages("listTransactions", { card_uid: card.uid });
  const [opened, setOpened] = useState<Transaction | null>(null);
  const header = (
    <>
      {notice}
      <WithheldNotice taps={taps} />
      <Card className="gap-1">
        <Text variant="label" tone="muted">
          Balance
        </Text>
        <Text variant="figure" className="tabular-nums">
          {money(card.server_balance_minor)}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <CardStatus card={card} />
        </View>
      </Card>
      <CardActions card={card} taps={taps} />
      <Section title="History" />
    </>
  );
  return (
    <>
      <PagedList
        query={history}
        itemsOf={recordsOf}
        keyOf={({ id }) => id}
        renderItem={(record) => (
          <TransactionRow
            record={record}
            about={dotted(record.method && methodNames[record.method])}
            onPress={() => setOpened(record)}
          />
        )}
        header={header}
        empty={<Text tone="muted">Nothing has been put on this card yet.</Text>}
      />
      {opened && (
        <TransactionSheet
          record={opened}
          leadsToCard={opened.status === "conflict"}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
