import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";
import { useStallShifts } from "@/hooks/use-stall-shifts";
import type { LocalShift } from "@/lib/till/shifts";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { List, LoadMore } from "../ui/list";
import { Screen } from "../ui/screen";
import { LoadingState } from "../ui/states";
import { Text } from "../ui/text";
import { OpenShiftForm } from "./open-shift-form";
import { ShiftRow } from "./shift-row";
import { ShiftFigures, shiftHours } from "./shift-summary";

export function ShiftScreen(): ReactNode {
  const { shifts } = usePhone();
  const open = useStore(shifts.state, (state) => state.open);
  const [asking, setAsking] = useState(false);
  const [closed, setClosed] = useState<LocalShift | null>(null);
  // Summing shifts walks the whole outbox, which must not happen at every sale behind the till.
  const focused = useIsFocused();

  const close = <Button icon="clock-check-outline" label="Close shift" onPress={() => setAsking(true)} />;
  return (
    <Screen
      title="Shift"
      subtitle={open ? shiftHours(open) : "No shift is open"}
      scroll={false}
      footer={open ? close : <OpenShiftForm />}
    >
      {focused && <StallShifts closed={open ? null : closed} />}
      <ConfirmDialog
        visible={asking}
        title="Close this shift?"
        message="Its last sale can't be undone after that. You can open a new shift at any time."
        confirmLabel="Close shift"
        onConfirm={async () => setClosed(await shifts.close())}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

/** `closed` is the shift that was just closed here. Its summary stays until another opens. */
function StallShifts({ closed }: { closed: LocalShift | null }): ReactNode {
  const { event, stall } = useWorkplace();
  const { current, others, query } = useStallShifts(event.id, stall!.id);
  const shown = current ?? closed;
  const header = (
    <>
      {closed && <Banner tone="success" title="Shift closed" message={shiftHours(closed)} />}
      {shown && <ShiftFigures shift={shown} />}
      <Section title="Past shifts" />
      {query.isError && !query.data && (
        <Banner
          tone="muted"
          icon="cloud-off-outline"
          title="Only this phone's shifts"
          message="Other phones' shifts show when the server answers."
        />
      )}
    </>
  );
  const none = <Text tone="muted">A shift is listed here once it is closed.</Text>;
  return (
    <List
      items={others}
      keyOf={({ id }) => id}
      renderItem={(shift) => <ShiftRow shift={shift} />}
      header={header}
      empty={query.isPending ? <LoadingState /> : none}
      footer={<LoadMore query={query} />}
    />
  );
}
