import { Download } from "../http/download";
import type { Handlers } from "../http/handler";
import { tillsOf } from "../sync/tills";
import { logAsCsv } from "./csv";
import { booksOf, dashboardOf } from "./figures";
import { findingHandlers } from "./findings";
import { readLog } from "./log";

export const reportHandlers = {
  dashboard: ({ db, clock, input }) => dashboardOf(db, input.event_id, input.utc_offset_minutes, clock()),

  async listTransactions({ db, input: { format, limit, cursor, ...filters } }) {
    if (format === "csv") return new Download("transactions.csv", logAsCsv(db, filters));
    return readLog(db, filters, limit, cursor);
  },

  books: ({ db, input }) => booksOf(db, input.event_id),
  listTills: async ({ db, clock, input }) => ({ tills: await tillsOf(db, input.event_id, clock()) }),
  ...findingHandlers,
} satisfies Partial<Handlers>;
