import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/hooks/use-money";
import { type Books, unexplainedCause } from "@/shared/schemas/reports";

import { Badge } from "../ui/badge";
import { Card, Fact } from "../ui/card";
import { Text } from "../ui/text";
import { findingLooks } from "./finding-words";

/** The event's money as one sum. */
export function BooksSum({ books }: { books: Books }): ReactNode {
  const money = useMoney();
  const causes = unexplainedCause.options.filter((cause) => books.unexplained_by_cause[cause] !== 0);
  return (
    <Card role="group" aria-label="The books" className="gap-2">
      <Fact strong label="Paid in" value={money(books.paid_in_minor)} />
      <View className="h-px bg-border" />
      <Fact label="= Sales" value={money(books.sales_minor)} />
      <Fact label="+ Paid out" value={money(books.paid_out_minor)} />
      <Fact label="+ On cards" value={money(books.on_cards_minor)} />
      <Fact label="+ Owed to guests" value={money(books.owed_minor)} />
      <Fact label="+ Not yet explained" value={money(books.unexplained_minor)} />
      {causes.length === 0 ? (
        <Badge
          large
          tone="success"
          icon="check-circle-outline"
          label="Everything is explained"
          className="mt-1"
        />
      ) : (
        <View className="gap-2 rounded-xl bg-warning-soft p-3">
          {causes.map((cause) => (
            <Fact
              key={cause}
              label={findingLooks[cause].name}
              value={money(books.unexplained_by_cause[cause])}
            />
          ))}
          {causes.some((cause) => books.unexplained_by_cause[cause] < 0) && (
            <Text variant="caption">With a minus, the lines above count more money than was paid in.</Text>
          )}
        </View>
      )}
    </Card>
  );
}
