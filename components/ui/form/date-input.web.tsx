import type { ReactNode } from "react";

import { useScheme } from "@/hooks/use-appearance";

import { cn } from "../cn";
import type { DateInputProps } from "./day";
import { FieldFrame, inputClass } from "./field-frame";

export function DateInput({ value, onChange, ...frame }: DateInputProps): ReactNode {
  const colorScheme = useScheme();
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        max="9998-12-30"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={cn(inputClass(frame.error), "w-full min-w-0 outline-primary")}
        style={{ colorScheme }}
      />
    </FieldFrame>
  );
}
