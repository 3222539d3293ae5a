import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { decimalsOf } from "@/shared/currency";
import { limits } from "@/shared/limits";
import { decimalText, formatMoney, parseMoney } from "@/shared/money";

import { Chip } from "../chips";
import { TextField, type TextFieldProps, useBinding } from "./fields";

interface AmountRule {
  min_minor?: number;
  max_minor?: number;
  /** An empty field then reads as 0. */
  optional?: boolean;
}

/** The rule for an `AmountField`: its text goes in, and minor units come out. */
export function amountText(currency: string, rule: AmountRule = {}): z.ZodType<number, string> {
  const { optional = false, min_minor = optional ? 0 : 1, max_minor = limits.balance_max_minor } = rule;
  return z.string().transform((text, context) => {
    if (optional && text.trim() === "") return 0;
    const refuse = (message: string): never => {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    };
    const parsed = parseMoney(text, currency);
    if (parsed.kind !== "amount") return refuse(parsed.reason);
    if (parsed.amount_minor < min_minor)
      return refuse(`must be at least ${formatMoney(min_minor, currency)}`);
    if (parsed.amount_minor > max_minor) return refuse(`must be at most ${formatMoney(max_minor, currency)}`);
    return parsed.amount_minor;
  });
}

/** Holds text, so start it from "" or `decimalText`. An amount that reads two ways gets a chip for each. */
export function AmountField({ currency, ...field }: TextFieldProps & { currency: string }): ReactNode {
  const { value, error, onChange } = useBinding<string>(field);
  const parsed = parseMoney(value, currency);
  return (
    <View>
      <TextField
        inputMode={decimalsOf(currency) === 0 ? "numeric" : "decimal"}
        placeholder={formatMoney(0, currency)}
        autoComplete="off"
        className="text-xl font-semibold"
        {...field}
      />
      {error && parsed.kind === "ambiguous" && (
        <View className="flex-row flex-wrap gap-x-2">
          {parsed.readings_minor.map((reading_minor) => (
            <Chip
              key={reading_minor}
              label={formatMoney(reading_minor, currency)}
              onPress={() => onChange(decimalText(reading_minor, currency))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
