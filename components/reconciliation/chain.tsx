import { type ReactNode, useMemo, useState } from "react";

import { useLivePages } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { limits } from "@/shared/limits";
import type { Transaction } from "@/shared/schemas/transactions";

import { counted } from "../organise/words";
import { recordsOf } from "../transactions/describe";
import { TransactionRow } from "../transactions/transaction-row";
import { TransactionSheet } from "../transactions/transaction-sheet";
import { Button } from "../ui/button";
import { List } from "../ui/list";
import { ListRow } from "../ui/list-row";
import { QueryPlaceholder } from "../ui/query-view";
import { Text } from "../ui/text";
import { chainLines, type Missing } from "./chain-lines";

/** Every write to one card by its number, with the holes where a record has yet to arrive. */
export function Chain({ card_uid, header }: { card_uid: string; header: ReactNode }): ReactNode {
  const money = useMoney();
  const query = useLivePages("listTransactions", { card_uid, limit: limits.page_size_max });
  const { data, hasNextPage } = query;
  const lines = useMemo(
    () => chainLines(data?.pages.flatMap(recordsOf) ?? [], !hasNextPage),
    [data, hasNextPage],
  );
  const [opened, setOpened] = useState<Transaction | null>(null);
  const step = ({
    balance_before,
    balance_after,
  }: Pick<Missing, "balance_before" | "balance_after">): string =>
    `${money(balance_before)} → ${money(balance_after)}`;

  function missingRow(missing: Missing): ReactNode {
    const { from_seq, to_seq } = missing;
    return (
      <ListRow
        icon="help"
        tone="muted"
        title={`#${from_seq}${to_seq > from_seq ? ` to #${to_seq}` : ""} Not here yet`}
        subtitle={`${counted(to_seq - from_seq + 1, "record")} still on a phone\n${step(missing)}`}
        value={money(missing.balance_after - missing.balance_before)}
        valueTone="muted"
        className="border-dashed border-outline bg-background"
      />
    );
  }

  return (
    <>
      <List
        items={lines}
        keyOf={({ key }) => key}
        renderItem={(line) =>
          "missing" in line ? (
            <>{missingRow(line.missing)}</>
          ) : (
            <TransactionRow
              record={line.record}
              about=""
              step={line.record.card_seq === null ? undefined : step(line.record)}
              onPress={() => setOpened(line.record)}
            />
          )
        }
        header={header}
        empty={
          data ? (
            <Text tone="muted">No record of this card has arrived.</Text>
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        footer={
          hasNextPage ? (
            <Button
              variant="secondary"
              label="Load earlier records"
              onPress={() => query.fetchNextPage({ throwOnError: true })}
            />
          ) : null
        }
      />
      {opened && <TransactionSheet record={opened} leadsToCard={false} onClose={() => setOpened(null)} />}
    </>
  );
}
