import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useMoney } from "@/hooks/use-money";
import { usePhone } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

export function ChargeButton(): ReactNode {
  const { basket, checkout } = usePhone();
  // The event is the other thing that `problem` reads, and `useMoney` follows it.
  const money = useMoney();
  const { lines, total_minor } = useStore(basket.state);
  const empty = lines.length === 0;
  const problem = empty ? null : checkout.problem();
  return (
    <>
      {problem && <Banner tone="error" title={problem} />}
      <Button
        size="till"
        label={empty ? "Charge" : `Charge ${money(total_minor)}`}
        disabled={empty || problem !== null}
        onPress={checkout.charge}
      />
    </>
  );
}
