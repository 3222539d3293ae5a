import type { ReactNode } from "react";

import { useChange } from "@/hooks/use-api";
import { useOnline, usePhone, useWorkplace } from "@/hooks/use-phone";
import { stallName } from "@/shared/schemas/events";

import { TextField } from "../ui/form/fields";
import { FormSheet } from "../ui/form/form-sheet";

/** Renames `stall`, or without one adds a stall. */
export function StallNameSheet({
  stall,
  onClose,
}: {
  stall?: { stall_id: string; name: string };
  onClose(): void;
}): ReactNode {
  const { api } = usePhone();
  const event_id = useWorkplace().event.id;
  const save = useChange(({ name }: { name: string }) =>
    stall
      ? api("renameStall", { event_id, stall_id: stall.stall_id, name })
      : api("createStall", { event_id, name }),
  );
  return (
    <FormSheet
      title={stall ? "Rename stall" : "Add stall"}
      schema={stallName}
      initialValues={{ name: stall?.name ?? "" }}
      submitLabel="Save"
      needsConnection={!useOnline()}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField autoFocus name="name" label="Stall name" autoComplete="off" />
    </FormSheet>
  );
}
