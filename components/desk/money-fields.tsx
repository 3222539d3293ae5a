import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/hooks/use-money";
import { useWorkplace } from "@/hooks/use-phone";
import { decimalText } from "@/shared/money";

import { methodNames } from "../transactions/describe";
import { Button } from "../ui/button";
import { AmountField } from "../ui/form/amount-field";
import { PickerField } from "../ui/form/fields";
import { optionsOf } from "../ui/options";

/** Banknotes in euros and in yen alike. */
const quick_amounts_minor = [1000, 2000, 5000, 10_000];

/** A form's `amount_minor` and `method`. */
export function MoneyFields({
  label,
  hint,
  disabled,
}: {
  label: string;
  hint?: string;
  disabled: boolean;
}): ReactNode {
  const { currency } = useWorkplace().event;
  const money = useMoney();
  const { values, setFieldValue } = useFormikContext<{ amount_minor: string }>();
  return (
    <>
      <View className="gap-2">
        <AmountField name="amount_minor" {...{ label, hint, currency }} editable={!disabled} />
        <View className="flex-row flex-wrap gap-2">
          {quick_amounts_minor.map((amount_minor) => {
            const text = decimalText(amount_minor, currency);
            return (
              <Button
                key={amount_minor}
                size="small"
                variant={values.amount_minor === text ? "soft" : "secondary"}
                label={money(amount_minor).replace(/\.0+$/, "")}
                disabled={disabled}
                onPress={() => void setFieldValue("amount_minor", text)}
                className="grow"
              />
            );
          })}
        </View>
      </View>
      <PickerField name="method" label="Method" options={optionsOf(methodNames)} disabled={disabled} />
    </>
  );
}
