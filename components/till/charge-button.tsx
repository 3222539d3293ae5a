import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

/** A basket that can't be charged gets the reason in the button's place. */
export function ChargeButton(): ReactNode {
  const { basket, checkout } = usePhone();
  // The event is the other thing that `problem` reads, and `useMoney` follows it.
  const money = useMoney();
  const { lines, total_minor } = useStore(basket.state);
  if (lines.length === 0) return <Button size="till" label="Charge" disabled onPress={checkout.charge} />;

  const total = money(total_minor);
  const problem = checkout.problem();
  if (!problem) return <Button size="till" label={`Charge ${total}`} onPress={checkout.charge} />;
  return (
    <Banner
      tone="error"
      title={problem}
      message={`The total is ${total}.`}
      className="min-h-[72px] items-center rounded-2xl"
    />
  );
}
