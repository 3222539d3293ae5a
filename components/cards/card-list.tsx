import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useLivePages } from "@/hooks/use-live";
import { useOnline, usePhone } from "@/hooks/use-phone";
import { useDeskTaps } from "@/hooks/use-desk-taps";
import { useSettled } from "@/hooks/use-settled";

import { LastUpdated } from "../organise/last-updated";
import { TabActions } from "../organise/tab-actions";
import { Button } from "../ui/button";
import { PagedList } from "../ui/list";
import { Screen } from "../ui/screen";
import { SearchBar } from "../ui/search-bar";
import { EmptyState } from "../ui/states";
import { CardRow, cardsOf } from "./card-row";

export function CardList(): ReactNode {
  const { desk } = usePhone();
  const online = useOnline();
  const [typed, setTyped] = useState("");
  const q = useSettled(typed.trim());
  const query = useLivePages("listCards", { q });
  const taps = useDeskTaps();
  const scan = (): void => taps.start(desk.scan, ({ card_uid }) => router.push(`/desk/card/${card_uid}`));

  return (
    <Screen
      title="Cards"
      scroll={false}
      actions={<TabActions />}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Scan card"
            needsConnection={!online}
            onPress={scan}
            className="flex-1"
          />
          <Button
            label="Link card"
            needsConnection={!online}
            onPress={() => router.push("/desk/link")}
            className="flex-1"
          />
        </View>
      }
    >
      <SearchBar label="Search by holder or UID" value={typed} onChangeText={setTyped} />
      <PagedList
        query={query}
        itemsOf={cardsOf}
        keyOf={({ uid }) => uid}
        renderItem={(card) => <CardRow card={card} />}
        header={<LastUpdated query={query} />}
        empty={
          q ? (
            <EmptyState
              icon="magnify"
              title="No card matches"
              message="Try a part of the label or the UID, or scan the card."
            />
          ) : (
            <EmptyState
              icon="credit-card-wireless-outline"
              title="No cards yet"
              message="Link a card or wristband for your first guest."
            />
          )
        }
      />
    </Screen>
  );
}
