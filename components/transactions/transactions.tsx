import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useCsvExport } from "@/hooks/use-csv-export";
import { useLivePages } from "@/hooks/use-live";
import { useOnline } from "@/hooks/use-phone";
import type { Transaction } from "@/shared/schemas/transactions";

import { LastUpdated } from "../organise/last-updated";
import { TabActions } from "../organise/tab-actions";
import { Button } from "../ui/button";
import { Chips } from "../ui/chips";
import { PagedList } from "../ui/list";
import { optionsOf } from "../ui/options";
import { Screen, type ScreenProps } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { recordsOf, statusNames } from "./describe";
import { FilterSheet } from "./filter-sheet";
import { type FilterForm, filtersOf, noFilters } from "./filters";
import { TransactionRow } from "./transaction-row";
import { TransactionSheet } from "./transaction-sheet";

export function Transactions(): ReactNode {
  return <Log start={noFilters} actions={<TabActions />} />;
}

/** The log as a stall or one of its shifts opens it. */
export function PushedTransactions(): ReactNode {
  const { stall_id = "", shift_id = "" } = useLocalSearchParams<{ stall_id?: string; shift_id?: string }>();
  return <Log start={{ ...noFilters, stall_id, shift_id }} leave="back" />;
}

const statuses = optionsOf({ "": "All", ...statusNames });

function Log({
  start,
  ...screen
}: { start: FilterForm } & Pick<ScreenProps, "actions" | "leave">): ReactNode {
  const [form, setForm] = useState(start);
  const [filtering, setFiltering] = useState(false);
  const [opened, setOpened] = useState<Transaction | null>(null);
  const filters = filtersOf(form);
  const query = useLivePages("listTransactions", filters);
  const exportCsv = useCsvExport();
  const online = useOnline();
  const filter_count = Object.keys(filters).length;

  const header = (
    <>
      <LastUpdated query={query} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant={filter_count > 0 ? "soft" : "secondary"}
          icon="filter-variant"
          label={filter_count > 0 ? `Filter (${filter_count})` : "Filter"}
          spokenLabel="Filter"
          onPress={() => setFiltering(true)}
        />
        <Button
          size="small"
          variant="secondary"
          icon="tray-arrow-down"
          label="Export CSV"
          needsConnection={!online}
          onPress={() => exportCsv(filters)}
        />
        {filter_count > 0 && (
          <Button
            size="small"
            variant="quiet"
            label="Clear"
            spokenLabel="Clear filters"
            onPress={() => setForm(noFilters)}
          />
        )}
      </View>
      <Chips
        wrap
        label="Status"
        options={statuses}
        value={form.status}
        onChange={(status) => setForm({ ...form, status })}
      />
    </>
  );

  return (
    <Screen title="Transactions" scroll={false} {...screen}>
      <PagedList
        query={query}
        itemsOf={recordsOf}
        keyOf={({ id }) => id}
        renderItem={(record) => <TransactionRow record={record} onPress={() => setOpened(record)} />}
        header={header}
        empty={
          filter_count > 0 ? (
            <EmptyState
              icon="filter-variant-remove"
              title="Nothing matches"
              message="Change or clear the filters."
            />
          ) : (
            <EmptyState
              icon="format-list-bulleted"
              title="No transactions yet"
              message="Top-ups and sales show here as phones sync."
            />
          )
        }
      />
      {filtering && <FilterSheet filters={form} onApply={setForm} onClose={() => setFiltering(false)} />}
      {opened && <TransactionSheet record={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
