import type { ReactNode } from "react";
import { z } from "zod";

import { useDeskTaps } from "@/hooks/use-desk-taps";
import { usePhone, useWorkplace } from "@/hooks/use-phone";
import { linkRequest } from "@/shared/schemas/cards";
import { method } from "@/shared/schemas/transactions";

import { PracticeButton } from "../practice/practice-button";
import { amountText } from "../ui/form/amount-field";
import { TextField } from "../ui/form/fields";
import { LeaveGuard } from "../ui/form/form-screen";
import { GuestForm } from "./guest-form";
import { MoneyFields } from "./money-fields";
import { TapButton } from "./tap-button";

export function LinkCard(): ReactNode {
  const { desk } = usePhone();
  const { currency } = useWorkplace().event;
  const taps = useDeskTaps();
  const carryOver = (): void =>
    desk.link({ holder_label: null, opening: { amount_minor: 0, method: "cash" } });
  return (
    <GuestForm
      title="Link card"
      leave="close"
      actions={<PracticeButton />}
      schema={z.object({
        holder_label: linkRequest.shape.holder_label,
        amount_minor: amountText(currency, { optional: true }),
        method,
      })}
      blank={{ holder_label: "", amount_minor: "" }}
      submitLabel="Link card"
      lastTitle="Last card"
      taps={taps}
      job={({ holder_label, ...opening }) => desk.link({ holder_label, opening })}
    >
      {(disabled) => (
        <>
          <TextField
            name="holder_label"
            label="Holder label"
            hint="A name or a ticket number, to find the card by if it is lost."
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            editable={!disabled}
          />
          <MoneyFields
            label="Opening top-up"
            hint="Optional. It goes on in the same tap."
            disabled={disabled}
          />
          <TapButton
            variant="quiet"
            icon="calendar-arrow-right"
            label="Carry over a card"
            disabled={disabled}
            onPress={() => taps.start(carryOver)}
          />
          <LeaveGuard />
        </>
      )}
    </GuestForm>
  );
}
