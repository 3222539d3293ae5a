import type { ReactNode } from "react";

import { useTapGate } from "@/hooks/use-desk-taps";

import { Button, type ButtonProps } from "../ui/button";

/** A button that leads to a tap at the desk. */
export function TapButton({ disabled, ...button }: ButtonProps): ReactNode {
  const gate = useTapGate();
  return <Button {...button} {...gate} disabled={disabled || gate.disabled} />;
}
