import type { ReactNode } from "react";
import { z } from "zod";

import { useDeskTaps } from "@/hooks/use-desk-taps";
import { usePhone, useWorkplace } from "@/hooks/use-phone";
import { method } from "@/shared/schemas/transactions";

import { TabActions } from "../organise/tab-actions";
import { amountText } from "../ui/form/amount-field";
import { GuestForm } from "./guest-form";
import { MoneyFields } from "./money-fields";

export function TopUp(): ReactNode {
  const { desk } = usePhone();
  const { currency } = useWorkplace().event;
  return (
    <GuestForm
      title="Top-up"
      actions={<TabActions />}
      schema={z.object({ amount_minor: amountText(currency, { min_minor: 0 }), method })}
      blank={{ amount_minor: "" }}
      submitLabel="Top up"
      lastTitle="Last top-up"
      taps={useDeskTaps()}
      job={desk.topUp}
    >
      {(disabled) => (
        <MoneyFields
          label="Amount"
          hint="Anything that the card is owed goes on with it, even with 0."
          disabled={disabled}
        />
      )}
    </GuestForm>
  );
}
