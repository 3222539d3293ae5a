import { format } from "date-fns/format";

import type { FrameProps } from "./field-frame";

export interface DateInputProps extends FrameProps {
  /** A day in the phone's time zone, such as "2027-06-18", or "" for none. date-fns' `parseISO` reads it. */
  value: string;
  onChange(day: string): void;
}

export function dayOf(date: Date): string {
  return format(date, "yyyy-MM-dd");
}
