import type { ReactNode } from "react";

import { useMoney } from "@/hooks/use-money";
import { useOnline, usePhone } from "@/hooks/use-phone";
import type { ReversibleTopUp } from "@/lib/desk/card-money";

import { ConfirmDialog } from "../ui/confirm-dialog";

interface ReverseDialogProps {
  topup: ReversibleTopUp;
  start(job: () => void): void;
  onClose(): void;
}

export function ReverseDialog({ topup, start, onClose }: ReverseDialogProps): ReactNode {
  const { desk } = usePhone();
  const amount = useMoney()(topup.amount_minor - topup.settles_minor);
  return (
    <ConfirmDialog
      destructive
      title={`Reverse this ${amount} top-up?`}
      message={`Tap the same card to take ${amount} off it. Give back the guest's payment after the green tick.`}
      confirmLabel="Tap card to reverse"
      needsConnection={!useOnline()}
      onConfirm={() => start(() => desk.reverse(topup))}
      onClose={onClose}
    />
  );
}
