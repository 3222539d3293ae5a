import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";
import { formatMoney } from "@/shared/money";

import { dayAndTimeOf, dotted } from "../organise/words";
import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { ListRow } from "../ui/list-row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { describeEntry, type QueueLine } from "./queue-lines";

export function QueueLineRow({ line }: { line: QueueLine }): ReactNode {
  const events = useStore(usePhone().session.state, (session) => session.events);

  if (line.stage === "damaged") return <DamagedRow text={line.text} />;

  const { icon, title, about, at, amount_minor } = describeEntry(line.entry);
  // An entry made by another user of this phone may be for an event that this one can't see.
  const event = events?.find(({ id }) => id === line.entry.event_id);
  return (
    <ListRow
      icon={icon}
      tone={line.stage === "failed" ? "error" : "info"}
      title={title}
      subtitle={dotted(dayAndTimeOf(at), about)}
      value={event && amount_minor !== undefined ? formatMoney(amount_minor, event.currency) : undefined}
    >
      {line.stage === "failed" && (
        <>
          <Badge tone="error" icon="alert-circle" label="Failed" />
          <Text tone="error" className="text-sm">
            {line.reason}
          </Text>
        </>
      )}
    </ListRow>
  );
}

function DamagedRow({ text }: { text: string }): ReactNode {
  const { outbox } = usePhone();
  const [open, setOpen] = useState(false);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="file-alert-outline"
        tone="warning"
        title="Damaged entry"
        subtitle="It can't be sent. Show it to your organiser."
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Damaged entry"
        subtitle="As it is stored on this phone"
        onClose={() => setOpen(false)}
        footer={<Button variant="secondary" label="Dismiss" onPress={() => setAsking(true)} />}
      >
        <Text selectable className="text-sm">
          {text}
        </Text>
        <ConfirmDialog
          visible={asking}
          destructive
          title="Dismiss all damaged entries?"
          message="They are removed from this phone, so let your organiser see them first."
          confirmLabel="Dismiss them"
          onConfirm={outbox.dismissDamaged}
          onClose={() => setAsking(false)}
        />
      </Sheet>
    </>
  );
}
