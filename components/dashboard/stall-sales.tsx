import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/hooks/use-money";
import type { Dashboard } from "@/shared/schemas/reports";

import { salesLine } from "../organise/words";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { ListRow } from "../ui/list-row";

const shown_stalls = 8;

/** The best sellers, each with a bar against the best of all. */
export function StallSales({ stalls }: { stalls: Dashboard["sales_by_stall"] }): ReactNode {
  const money = useMoney();
  const top_minor = Math.max(stalls[0]?.sales_minor ?? 0, 1);
  return (
    <Section title="Sales by stall">
      {stalls.slice(0, shown_stalls).map(({ stall_id, name, sales_minor, ...sales }) => (
        <ListRow
          key={stall_id}
          initialsOf={name}
          title={name}
          subtitle={salesLine(sales, money)}
          value={money(sales_minor)}
          onPress={() => router.push(`/desk/stall/${stall_id}`)}
        >
          <View className="h-1.5 w-24 overflow-hidden rounded-full bg-muted-soft">
            <View
              className="h-full rounded-full bg-primary"
              style={{ width: `${(Math.max(sales_minor, 0) * 100) / top_minor}%` }}
            />
          </View>
        </ListRow>
      ))}
      {stalls.length > shown_stalls && (
        <Button
          variant="quiet"
          label={`All ${stalls.length} stalls`}
          onPress={() => router.push("/desk/stalls")}
        />
      )}
    </Section>
  );
}
