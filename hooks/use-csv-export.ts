import { saveCsv } from "@/lib/platform/save-csv";
import { routes } from "@/shared/routes";
import type { TransactionFilters } from "@/shared/schemas/transactions";

import { usePhone, useWorkplace } from "./use-phone";

/** Saves every transaction that passes the filters: shared on a phone, downloaded in a browser. */
export function useCsvExport(): (filters: Omit<TransactionFilters, "event_id">) => Promise<void> {
  const { session } = usePhone();
  const { event } = useWorkplace();
  return (filters) => {
    const query = new URLSearchParams({ ...filters, event_id: event.id, format: "csv" });
    return saveCsv({
      url: `${session.state.getState().server_url}${routes.listTransactions.path}?${query}`,
      authorization: session.authorization() ?? "",
      file_name: `${event.name} transactions.csv`,
    });
  };
}
