import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { type TransactionFilters, transactionStatus, transactionType } from "@/shared/schemas/transactions";

const any = z.literal("");

/** The filters as their form holds them: "" for any, and days in the viewer's time zone. */
export const filterForm = z
  .object({
    type: transactionType.or(any),
    status: transactionStatus.or(any),
    stall_id: z.string(),
    shift_id: z.string(),
    from_day: z.string(),
    to_day: z.string(),
  })
  .superRefine((days, context) => {
    for (const field of ["from_day", "to_day"] as const) {
      if (days[field] && days[field] < "1970-01-02")
        context.addIssue({ code: "custom", path: [field], message: "must be after 1970" });
    }
    if (days.to_day && days.to_day < days.from_day) {
      context.addIssue({ code: "custom", path: ["to_day"], message: "must not be before the first day" });
    }
  });
export type FilterForm = z.infer<typeof filterForm>;

export const noFilters: FilterForm = {
  type: "",
  status: "",
  stall_id: "",
  shift_id: "",
  from_day: "",
  to_day: "",
};

export function filtersOf({ from_day, to_day, ...chosen }: FilterForm): Omit<TransactionFilters, "event_id"> {
  const from = from_day && parseISO(from_day).toISOString();
  const to = to_day && addDays(parseISO(to_day), 1).toISOString();
  return Object.fromEntries(Object.entries({ ...chosen, from, to }).filter(([, value]) => value !== ""));
}
