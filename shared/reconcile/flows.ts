import { isUndo } from "../shift-totals";
import type { Entry } from "./chain";

type Movement = Pick<
  Entry,
  "type" | "amount_minor" | "settles_minor" | "reverses_id" | "card_seq" | "unconfirmed"
>;

/** What one record adds to the event's figures, whether or not it is in conflict. */
export const noFlows = {
  sales_minor: 0,
  sales_count: 0,
  topups_minor: 0,
  paid_in_minor: 0,
  paid_out_minor: 0,
};
export type Flows = typeof noFlows;

export function flowsOf(record: Movement): Flows {
  // A proven write moves money between the card and what its guest is owed, and nowhere else.
  if (record.unconfirmed) return noFlows;

  const cash_minor = record.amount_minor - record.settles_minor;
  const cardless = record.card_seq === null;
  const paidIn = { ...noFlows, paid_in_minor: cash_minor };
  const paidOut = { ...noFlows, paid_out_minor: 0 - cash_minor };
  switch (record.type) {
    case "payment":
      return { ...noFlows, sales_minor: 0 - cash_minor, sales_count: 1 };
    case "topup":
      return { ...paidIn, topups_minor: cash_minor };
    case "refund":
      return paidOut;
    case "carry_over":
      return cardless ? paidIn : paidOut;
    case "adjustment":
      // The two halves of a replacement stay inside the event.
      if (cardless) return noFlows;
      if (isUndo(record)) return { ...noFlows, sales_minor: 0 - cash_minor, sales_count: -1 };
      if (record.reverses_id !== null) return { ...paidIn, topups_minor: cash_minor };
      return cash_minor > 0 ? paidIn : paidOut;
  }
}
