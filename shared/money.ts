import { decimalsOf } from "./currency";
import { limits } from "./limits";

/** Amounts go between minor units and text digit by digit, so no float ever rounds one. */

export type ParsedMoney =
  | { kind: "amount"; amount_minor: number }
  /** What the text could mean, smallest first. Ask the person; never pick one. */
  | { kind: "ambiguous"; readings_minor: number[]; reason: string }
  | { kind: "invalid"; reason: string };

const symbols = new Map<string, string>();

/** "€", "¥", or the code where English has no sign for it. */
export function currencySymbol(currency: string): string {
  let symbol = symbols.get(currency);
  if (symbol === undefined) {
    // Hermes on iOS has no formatToParts, so the sign is what is left of a formatted zero.
    const zero = new Intl.NumberFormat("en", { style: "currency", currency }).format(0);
    symbol = zero.replace(/0[.0]*/, "").trim();
    symbols.set(currency, symbol);
  }
  return symbol;
}

/** "-1200.50": no currency sign and no grouping, for inputs and spreadsheets. */
export function decimalText(amount_minor: number, currency: string): string {
  if (!Number.isSafeInteger(amount_minor)) throw new Error(`${amount_minor} is not a count of minor units`);
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amount_minor)).padStart(decimals + 1, "0");
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return amount_minor < 0 ? `-${unsigned}` : unsigned;
}

/** "€12.00", "¥1,200", "KWD 1.250", "−€23.00". */
export function formatMoney(amount_minor: number, currency: string): string {
  const number = decimalText(Math.abs(amount_minor), currency).replace(/^\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ","),
  );
  const symbol = currencySymbol(currency).replace(/[A-Za-z.]$/, "$&\u00a0");
  return `${amount_minor < 0 ? "−" : ""}${symbol}${number}`;
}

const max_text_length = 40;

/** Reads an amount as people type it: a decimal point or comma, grouped thousands, the currency's sign or code. */
export function parseMoney(text: string, currency: string): ParsedMoney {
  const decimals = decimalsOf(currency);
  const invalid = (reason: string): ParsedMoney => ({ kind: "invalid", reason });
  if (text.trim().length > max_text_length) return invalid("That is too long to be an amount");
  const number = withoutCurrency(withPlainDigits(text), currency);
  if (number === "") return invalid("Enter an amount");
  if (/^[-−]/.test(number)) return invalid("The amount can't be negative");

  const [asDecimal, asGrouped] = [readAsDecimal(number), readAsGrouped(number)];
  const decimal_minor = asDecimal && toMinor(asDecimal, decimals);
  const grouped_minor = asGrouped && toMinor(asGrouped, decimals);

  // One separator before three digits. It is plain only where it is written as this app writes it.
  if (asDecimal && asGrouped && decimals > 0 && !(decimals >= 3 && number.includes("."))) {
    const readings_minor = [decimal_minor, grouped_minor].filter(
      (reading): reading is number => reading !== null && reading <= limits.balance_max_minor,
    );
    const choices = readings_minor.map((reading) => formatMoney(reading, currency)).join(" or ");
    return { kind: "ambiguous", readings_minor, reason: `Do you mean ${choices}?` };
  }

  if (!asDecimal && !asGrouped) {
    return invalid(`Enter an amount in ${currency}, such as ${decimalText(450, currency)}`);
  }
  const amount_minor = decimals === 0 ? (grouped_minor ?? decimal_minor) : (decimal_minor ?? grouped_minor);
  if (amount_minor === null) {
    return invalid(`${currency} has ${decimals === 0 ? "no" : `only ${decimals}`} decimal places`);
  }
  if (amount_minor > limits.balance_max_minor) {
    return invalid(`The amount can be at most ${formatMoney(limits.balance_max_minor, currency)}`);
  }
  return { kind: "amount", amount_minor };
}

interface Digits {
  whole: string;
  fraction: string;
}

/** Phones set to Japanese, Arabic or Persian type their own digits and separators. */
function withPlainDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .replace(/[٬’]/g, "'");
}

function withoutCurrency(text: string, currency: string): string {
  const symbol = currencySymbol(currency).normalize("NFKC").toUpperCase();
  // People leave the country out of a sign such as "CA$".
  const bareSymbol = symbol.replace(/^[A-Z]+/, "");
  return [currency, symbol, bareSymbol].reduce((left, sign) => {
    if (left.startsWith(sign)) return left.slice(sign.length).trim();
    return left.endsWith(sign) ? left.slice(0, -sign.length).trim() : left;
  }, text.trim().toUpperCase());
}

function readAsDecimal(number: string): Digits | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(number);
  return match && /\d/.test(number) ? { whole: match[1], fraction: match[2] ?? "" } : null;
}

function readAsGrouped(number: string): Digits | null {
  const match = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(number);
  return match && { whole: match[1].replace(/\D/g, ""), fraction: match[3] ?? "" };
}

/** Null when the fraction is finer than the currency. */
function toMinor({ whole, fraction }: Digits, decimals: number): number | null {
  if (/[1-9]/.test(fraction.slice(decimals))) return null;
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, "0"));
}
