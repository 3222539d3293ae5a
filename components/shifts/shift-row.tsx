import { type ReactNode, useState } from "react";

import { useMoney } from "@/hooks/use-money";

import { counted, dotted } from "../organise/words";
import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { Sheet } from "../ui/sheet";
import { ShiftFigures, shiftHours, type SummedShift } from "./shift-summary";

interface ShiftRowProps {
  shift: SummedShift;
  /** An admin's way on from the summary to the shift's transactions. */
  onOpenLog?(): void;
}

/** A shift in a list. A press opens its summary. */
export function ShiftRow({ shift, onOpenLog }: ShiftRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const money = useMoney();

  function openLog(): void {
    setOpen(false);
    onOpenLog?.();
  }

  const log = onOpenLog && <Button variant="secondary" label="See its transactions" onPress={openLog} />;
  return (
    <>
      <ListRow
        icon="clock-outline"
        tone={shift.closed_at ? "muted" : "success"}
        title={shiftHours(shift)}
        subtitle={dotted(counted(shift.sales_count, "sale"), shift.vendor_email)}
        value={money(shift.sales_minor)}
        onPress={() => setOpen(true)}
      >
        {!shift.closed_at && <Badge label="Open" tone="success" />}
      </ListRow>
      <Sheet
        visible={open}
        title="Shift summary"
        subtitle={dotted(shiftHours(shift), shift.vendor_email)}
        footer={log}
        onClose={() => setOpen(false)}
      >
        <ShiftFigures shift={shift} />
      </Sheet>
    </>
  );
}
