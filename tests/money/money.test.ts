import { codes } from "currency-codes";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { limits } from "@/shared/limits";
import { decimalText, formatMoney, parseMoney } from "@/shared/money";

const seeded = { seed: 7, numRuns: 2000 };
const anyCurrency = fc.constantFrom(...codes());
const anyAmount = fc.oneof(fc.nat(200_000), fc.nat(limits.balance_max_minor));

describe("showing an amount", () => {
  it.each([
    [1200, "EUR", "€12.00", "12.00"],
    [5, "EUR", "€0.05", "0.05"],
    [-230_000, "EUR", "−€2,300.00", "-2300.00"],
    [1200, "JPY", "¥1,200", "1200"],
    [1250, "KWD", "KWD\u00a01.250", "1.250"],
    [Number.MAX_SAFE_INTEGER, "USD", "$90,071,992,547,409.91", "90071992547409.91"],
  ])("%d %s is %s", (amount_minor, currency, shown, plain) => {
    expect(formatMoney(amount_minor, currency)).toBe(shown);
    expect(decimalText(amount_minor, currency)).toBe(plain);
  });

  it("refuses a fraction of a minor unit", () => {
    expect(() => formatMoney(4.5, "EUR")).toThrow("minor units");
  });
});

describe("reading a typed amount", () => {
  it.each([
    ["4,50", "EUR", 450],
    ["4.5", "EUR", 450],
    [" €4.50 ", "EUR", 450],
    ["4,50 eur", "EUR", 450],
    [",5", "EUR", 50],
    ["4.", "EUR", 400],
    ["0,500", "EUR", 50],
    ["19.99", "EUR", 1999],
    ["1.200,50", "EUR", 120_050],
    ["1,200.50", "EUR", 120_050],
    ["1 200", "EUR", 120_000],
    ["1’200.50", "CHF", 120_050],
    ["$5", "CAD", 500],
    ["1,200", "JPY", 1200],
    ["1.000", "JPY", 1000],
    ["￥１２００", "JPY", 1200],
    ["1.250", "KWD", 1250],
    ["١٫٢٥٠", "KWD", 1250],
  ])("%j in %s is %d", (text, currency, amount_minor) => {
    expect(parseMoney(text, currency)).toEqual({ kind: "amount", amount_minor });
  });

  it.each([
    ["1,200", "EUR", [120, 120_000], "Do you mean €1.20 or €1,200.00?"],
    ["1.200", "EUR", [120, 120_000], "Do you mean €1.20 or €1,200.00?"],
    ["4.505", "EUR", [450_500], "Do you mean €4,505.00?"],
    ["1,200", "KWD", [1200, 1_200_000], "Do you mean KWD\u00a01.200 or KWD\u00a01,200.000?"],
  ])("%j in %s is asked about", (text, currency, readings_minor, reason) => {
    expect(parseMoney(text, currency)).toEqual({ kind: "ambiguous", readings_minor, reason });
  });

  it.each([
    ["  ", "EUR", "Enter an amount"],
    ["-4", "EUR", "The amount can't be negative"],
    ["$4", "EUR", "Enter an amount in EUR, such as 4.50"],
    ["1e3", "EUR", "Enter an amount in EUR, such as 4.50"],
    ["4 50", "EUR", "Enter an amount in EUR, such as 4.50"],
    ["1,2,3", "EUR", "Enter an amount in EUR, such as 4.50"],
    ["4.5051", "EUR", "EUR has only 2 decimal places"],
    ["4.5", "JPY", "JPY has no decimal places"],
    ["10000000.01", "EUR", "The amount can be at most €10,000,000.00"],
    ["9".repeat(1000), "EUR", "That is too long to be an amount"],
  ])("%j in %s is refused with the cause", (text, currency, reason) => {
    expect(parseMoney(text, currency)).toEqual({ kind: "invalid", reason });
  });

  it("reads back whatever the app shows, in every currency", () => {
    fc.assert(
      fc.property(anyAmount, anyCurrency, (amount_minor, currency) => {
        for (const text of [formatMoney(amount_minor, currency), decimalText(amount_minor, currency)]) {
          expect(parseMoney(text, currency)).toEqual({ kind: "amount", amount_minor });
        }
      }),
      seeded,
    );
  });

  it("gives whole amounts within the limit, or a reason, for any keys pressed", () => {
    const keys = fc.string({ unit: fc.constantFrom(..."0019.,, '-€e"), maxLength: 14 });
    fc.assert(
      fc.property(keys, anyCurrency, (text, currency) => {
        const parsed = parseMoney(text, currency);
        if (parsed.kind === "invalid") return parsed.reason !== "";
        const amounts = parsed.kind === "amount" ? [parsed.amount_minor] : parsed.readings_minor;
        return (
          amounts.length > 0 &&
          amounts.every(
            (amount) => Number.isInteger(amount) && amount >= 0 && amount <= limits.balance_max_minor,
          )
        );
      }),
      seeded,
    );
  });
});
