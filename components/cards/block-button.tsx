import { type ReactNode, useState } from "react";

import { useChange } from "@/hooks/use-api";
import { useOnline, usePhone } from "@/hooks/use-phone";
import { isBlocked } from "@/shared/block-reasons";
import type { CardAccount } from "@/shared/schemas/cards";

import { Button, type ButtonProps } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { toast } from "../ui/toast";

type BlockButtonProps = { card: CardAccount } & Pick<ButtonProps, "size" | "className">;

/** Blocks in one press. Unblocking asks first, since its button takes the place of the one just pressed. */
export function BlockButton({ card, ...button }: BlockButtonProps): ReactNode {
  const { desk } = usePhone();
  const needsConnection = !useOnline();
  const [asking, setAsking] = useState(false);
  const change = useChange(async (action: "block" | "unblock") => {
    await desk[action](card.uid);
    toast(`Tills learn of the ${action} at their next sync`);
  });
  const look = isBlocked(card)
    ? ({ variant: "secondary", label: "Unblock", onPress: () => setAsking(true) } as const)
    : ({
        variant: "danger-soft",
        icon: "cancel",
        label: "Block",
        onPress: () => change.mutateAsync("block"),
      } as const);
  return (
    <>
      <Button {...button} {...look} needsConnection={needsConnection} />
      <ConfirmDialog
        visible={asking}
        title="Unblock this card?"
        message={`Whoever has ${card.block_reason === "copied" ? "the card or its copy" : "it"} can pay with it again.`}
        confirmLabel="Unblock card"
        needsConnection={needsConnection}
        onConfirm={() => change.mutateAsync("unblock")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
