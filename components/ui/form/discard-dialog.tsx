import type { ReactNode } from "react";

import { ConfirmDialog } from "../confirm-dialog";

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }): ReactNode {
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
