import type { ReactNode } from "react";

import { useChange } from "@/hooks/use-api";
import { useOnline, usePhone } from "@/hooks/use-phone";
import type { CardAccount } from "@/shared/schemas/cards";

import { Button, type ButtonProps } from "../ui/button";
import { toast } from "../ui/toast";
import { isBlocked } from "./card-status";

/** Blocks or unblocks in one press. Each undoes the other, so neither asks first. */
export function BlockButton({
  card,
  ...button
}: { card: CardAccount } & Pick<ButtonProps, "size" | "className">): ReactNode {
  const { desk } = usePhone();
  const blocked = isBlocked(card);
  const change = useChange(async () => {
    await (blocked ? desk.unblock : desk.block)(card.uid);
    toast(`${blocked ? "Unblocked" : "Blocked"}. Tills learn of it at their next sync.`);
  });
  return (
    <Button
      {...button}
      variant={blocked ? "secondary" : "danger-soft"}
      icon={blocked ? "lock-open-variant-outline" : "cancel"}
      label={blocked ? "Unblock" : "Block"}
      needsConnection={!useOnline()}
      onPress={() => change.mutateAsync()}
    />
  );
}
