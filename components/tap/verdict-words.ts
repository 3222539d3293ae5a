import type { Money } from "@/hooks/use-money";
import type { Declined } from "@/lib/card/declined";
import type { Job, JobKind, TapResult, Verdict } from "@/lib/tap/tap-state";

import type { IconName } from "../ui/icon";

export type VerdictState = Verdict & { job: Job };

type Fact = [label: string, value: string];

export interface VerdictWords {
  /** Green is kept for a job that changed something, so a balance check can't be taken for a payment. */
  tone: "success" | "info" | "warning" | "error";
  symbol: IconName | "tick";
  title: string;
  /** The one amount that matters most. */
  figure?: Fact;
  facts?: Fact[];
  message?: string;
  /** Without it, the verdict stays until it is dismissed. */
  return_ms?: number;
}

const return_ms = 2000;
const quick_return_ms = 1000;

const payUnlessPaid = "Hand the money back, unless you already have.";

const afterRestart: Partial<Record<JobKind, string>> = {
  charge: "Hand over the goods, unless you already have.",
  refund: payUnlessPaid,
  reverse: payUnlessPaid,
};

export function verdictWords(state: VerdictState, money: Money): VerdictWords {
  if (state.stage === "declined") return declined(state.decline, money);
  if (state.stage === "abandoned") {
    const [title, message] = abandoned[state.kind] ?? abandonedRestore;
    return { tone: "warning", symbol: "alert", title, message };
  }
  const words = withDeskFacts(done(state.job.kind, state.result, money), state.result, money);
  if (!state.recovered) return words;
  const advice = afterRestart[state.job.kind] ?? "Don't do it again.";
  const message = `The app closed just after this went through, and it is recorded. ${advice}`;
  return { ...words, message, return_ms: undefined };
}

function declined({ reason, advice, base, short_minor }: Declined, money: Money): VerdictWords {
  const facts: Fact[] = base ? [["On the card", money(base.balance_minor)]] : [];
  if (short_minor !== null) facts.push(["Short by", money(short_minor)]);
  return { tone: "error", symbol: "close-octagon", title: reason, message: advice, facts };
}

function done(kind: JobKind, { balance_minor, record, card_uid }: TapResult, money: Money): VerdictWords {
  const balance = money(balance_minor ?? 0);
  /** What changed hands between the guest and the operator, apart from what was owed. */
  const moved = money(record ? Math.abs(record.amount_minor - record.settles_minor) : 0);
  const paid_in = record !== null && record.amount_minor > record.settles_minor;
  const changed = {
    tone: "success",
    symbol: "tick",
    figure: ["New balance", balance] as Fact,
    return_ms,
  } as const;
  const read = { tone: "info", symbol: "wallet", figure: ["On the card", balance] as Fact } as const;

  switch (kind) {
    case "charge":
      return { ...changed, title: `Paid ${moved}` };
    case "undo":
      return { ...changed, symbol: "undo-variant", title: "Sale undone", facts: [["Given back", moved]] };
    case "topup":
      if (!record) return { ...read, title: "Nothing to add" };
      return { ...changed, title: paid_in ? `Topped up ${moved}` : "Card updated" };
    case "link":
      return { ...changed, title: "Card linked", return_ms: quick_return_ms };
    case "replace":
      return { ...changed, title: "Card replaced" };
    case "refund":
    case "reverse": {
      const how = record?.method === "external" ? "through the terminal" : "in cash";
      const message = kind === "refund" ? `Card refunded. Pay ${how}.` : `Top-up reversed. Pay ${how}.`;
      return {
        ...changed,
        title: `Hand back ${moved}`,
        message,
        figure: undefined,
        facts: [changed.figure],
        return_ms: undefined,
      };
    }
    case "balance":
      return { ...read, title: "Card balance" };
    case "restore":
      return { ...read, symbol: "backup-restore", title: "Cancelled", message: "No money moved." };
    case "scan":
      return {
        tone: "info",
        symbol: "magnify",
        title: "Card read",
        facts: [["UID", card_uid]],
        return_ms: quick_return_ms / 2,
      };
  }
}

/** Money that the guest didn't expect needs a word from the admin, so such a verdict waits for them. */
function withDeskFacts(words: VerdictWords, result: TapResult, money: Money): VerdictWords {
  const { holder_label, withheld_minor } = result;
  const settles_minor = result.record?.settles_minor ?? 0;
  const owed: Fact[] = [];
  if (settles_minor > 0) owed.push(["Credit due, included", money(settles_minor)]);
  if (settles_minor < 0) owed.push(["Guest's debt, taken off", money(-settles_minor)]);
  if (withheld_minor > 0) owed.push(["Owed, held until all phones sync", money(withheld_minor)]);
  const holder: Fact[] = holder_label ? [["Holder", holder_label]] : [];
  const facts = [...holder, ...(words.facts ?? []), ...owed];
  return { ...words, facts, return_ms: owed.length > 0 ? undefined : words.return_ms };
}

type Warning = [title: string, message: string];

const abandonedTopUp: Warning = [
  "Top-up not confirmed",
  "The money may be on the card, but no top-up is recorded. Put it back, then top up again or return the guest's payment. If they have gone, block the card and keep their payment aside.",
];

const owedIfTaken = "If it was, the desk pays the guest at their next top-up or refund.";

const abandoned: Partial<Record<JobKind, Warning>> = {
  charge: [
    "Not paid",
    "Keep the goods. No sale is recorded, but the money may have left the card. Put it back with one more tap. If the guest has gone, the desk repays them later.",
  ],
  undo: [
    "Undo not confirmed",
    "The sale still counts, but the money may be back on the card. Give nothing back by hand. Put it back, then undo again.",
  ],
  link: abandonedTopUp,
  topup: abandonedTopUp,
  reverse: [
    "Reversal not confirmed",
    `Hand back no money. The top-up still counts, but it may have been taken off the card. ${owedIfTaken}`,
  ],
  refund: [
    "Refund not confirmed",
    `Hand back no money. No refund is recorded, but the card may have been emptied. ${owedIfTaken}`,
  ],
  replace: [
    "Balance not confirmed",
    "The old card is blocked, but its money may not be on the new one. Keep the new card, put it back, then pay it what it is owed.",
  ],
};

const abandonedRestore: Warning = [
  "Card not confirmed",
  "A cancelled change may still be on the card. Nothing is recorded, so no goods or cash should change hands. The desk settles any difference.",
];
