import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useChange } from "@/hooks/use-api";
import { useOnline, usePhone } from "@/hooks/use-phone";

import { Button } from "../ui/button";
import { toast } from "../ui/toast";
import type { VerdictState } from "./verdict-words";

/** The ways on from a verdict that waits to be dismissed. The likeliest is the largest. */
export function VerdictButtons({ state }: { state: VerdictState }): ReactNode {
  const { tapper } = usePhone();
  if (state.stage === "abandoned") {
    return (
      <>
        <Button variant="secondary" size="till" label="Put it back" onPress={tapper.resume} />
        {(state.kind === "topup" || state.kind === "link") && <BlockButton card_uid={state.card_uid} />}
        <Button variant="secondary" label="Leave it" onPress={tapper.close} />
      </>
    );
  }
  return (
    <>
      {state.stage === "done" && state.recovered && <UndoButton sale_id={state.result.record?.id} />}
      <Button
        variant="secondary"
        size="till"
        label={state.stage === "done" ? "Done" : "Back"}
        onPress={tapper.close}
      />
    </>
  );
}

function UndoButton({ sale_id }: { sale_id: string | undefined }): ReactNode {
  const { tapper, shifts, checkout } = usePhone();
  const last_sale = useStore(shifts.state, (shift) => shift.last_sale);
  if (!last_sale || last_sale.record.id !== sale_id) return null;

  function undo(): void {
    tapper.close();
    checkout.undo();
  }

  return <Button variant="secondary" icon="undo-variant" label="Undo" onPress={undo} />;
}

function BlockButton({ card_uid }: { card_uid: string }): ReactNode {
  const { tapper, desk } = usePhone();
  const online = useOnline();
  const block = useChange(desk.block);

  async function blockAndClose(): Promise<void> {
    await block.mutateAsync(card_uid);
    tapper.close();
    toast("Card blocked");
  }

  return (
    <Button
      variant="secondary"
      icon="cancel"
      label="Block the card"
      needsConnection={!online}
      onPress={blockAndClose}
    />
  );
}
