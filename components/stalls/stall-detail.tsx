import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { useDashboard, useLivePages } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useOnline } from "@/hooks/use-phone";
import type { ShiftPage, ShiftSummary } from "@/shared/schemas/stall-work";

import { LastUpdated } from "../organise/last-updated";
import { salesLine } from "../organise/words";
import { ShiftRow } from "../shifts/shift-row";
import { IconButton } from "../ui/button";
import { Section } from "../ui/card";
import { PagedList } from "../ui/list";
import { ListRow } from "../ui/list-row";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { People } from "./people";
import { StallNameSheet } from "./stall-name-sheet";

const shiftsOf = (page: ShiftPage): ShiftSummary[] => page.shifts;

export function StallDetail(): ReactNode {
  const { stall_id } = useLocalSearchParams<{ stall_id: string }>();
  const money = useMoney();
  const online = useOnline();
  const figures = useDashboard();
  const stall = figures.data?.sales_by_stall.find((each) => each.stall_id === stall_id);
  const shifts = useLivePages("listShifts", { stall_id });
  const [renaming, setRenaming] = useState(false);
  const openLog = (shift_id?: string): void =>
    router.push({ pathname: "/desk/transactions", params: { stall_id, shift_id } });

  const header = (
    <>
      <LastUpdated query={figures} />
      {stall && (
        <ListRow
          icon="chart-line"
          title="Sales"
          subtitle={salesLine(stall, money)}
          value={money(stall.sales_minor)}
          onPress={() => openLog()}
        />
      )}
      <People stall_id={stall_id} />
      <Section title="Shifts" />
    </>
  );
  return (
    <Screen
      title={stall?.name ?? "Stall"}
      leave="back"
      scroll={false}
      actions={
        stall && (
          <IconButton
            icon="pencil-outline"
            label="Rename stall"
            needsConnection={!online}
            onPress={() => setRenaming(true)}
          />
        )
      }
    >
      <PagedList
        query={shifts}
        itemsOf={shiftsOf}
        keyOf={({ id }) => id}
        renderItem={(shift) => <ShiftRow shift={shift} onOpenLog={() => openLog(shift.id)} />}
        header={header}
        empty={<Text tone="muted">A shift shows here once a vendor has opened it and synced.</Text>}
      />
      {renaming && stall && <StallNameSheet stall={stall} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
