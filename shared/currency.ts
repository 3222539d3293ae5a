import { data as currencies } from "currency-codes";

const decimalsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return decimalsByCode.has(code);
}

/** ISO 4217's count, since Intl's differs between phones and would change what a minor unit is. */
export function decimalsOf(code: string): number {
  const decimals = decimalsByCode.get(code);
  if (decimals === undefined) throw new Error(`${code} is not an ISO 4217 currency`);
  return decimals;
}
