import { type Books, type Dashboard, unexplainedCause } from "@/shared/schemas/reports";

import { type Database, prepared } from "../db/database";
import { type EventTotals, noEventTotals } from "../ledger/totals";

function sumsOf(figures: string[]): string {
  return figures.map((figure) => `coalesce(sum(${figure}), 0) as ${figure}`).join(", ");
}

const eventSums = sumsOf(Object.keys(noEventTotals));

const active_window_ms = 15 * 60_000;

// Each report is one statement, so that its figures are all of one moment.
const dashboardSql = prepared(`
  select ${eventSums},
    (select count(distinct user_id) from tills where event_id = $1 and last_sale_at > $2) as active_vendors,
    (select json_agg(by_hour order by starts_at) from (
      select date_bin('1 hour', starts_at, $3) as starts_at, ${sumsOf(["sales_minor", "sales_count"])}
      from quarter_totals where event_id = $1 group by 1) as by_hour) as sales_by_hour,
    (select json_agg(by_stall order by sales_minor desc, name, stall_id) from (
      select stalls.id as stall_id, name, ${sumsOf(["sales_minor", "sales_count", "conflict_minor"])}
      from stalls left join stall_totals on stall_totals.event_id = $1 and stall_id = stalls.id
      where stalls.event_id = $1 group by stalls.id) as by_stall) as sales_by_stall
  from event_totals where event_id = $1`);

interface DashboardRow extends EventTotals {
  active_vendors: number;
  sales_by_hour: Dashboard["sales_by_hour"] | null;
  sales_by_stall: Dashboard["sales_by_stall"] | null;
}

export async function dashboardOf(
  db: Database,
  event_id: string,
  utc_offset_minutes: number,
  now: Date,
): Promise<Dashboard> {
  const active_since = new Date(now.getTime() - active_window_ms).toISOString();
  const local_midnight = new Date(-utc_offset_minutes * 60_000).toISOString();
  const [row] = await db.query<DashboardRow>(dashboardSql, [event_id, active_since, local_midnight]);
  const tried_count = row.taken_count + row.declined_count;
  return {
    sales_minor: row.sales_minor,
    conflict_minor: row.conflict_minor,
    sales_count: row.sales_count,
    topups_minor: row.topups_minor,
    outstanding_minor: row.on_cards_minor,
    active_vendors: row.active_vendors,
    success_rate: tried_count > 0 ? row.taken_count / tried_count : null,
    sales_by_hour: (row.sales_by_hour ?? []).map((hour) => ({
      ...hour,
      starts_at: new Date(hour.starts_at).toISOString(),
    })),
    sales_by_stall: row.sales_by_stall ?? [],
  };
}

const booksSql = prepared(`
  select ${eventSums},
    (select count(*) from card_accounts
      where event_id = $1 and has_findings and (reviewed_at is not null) = false) as open_findings
  from event_totals where event_id = $1`);

export async function booksOf(db: Database, event_id: string): Promise<Books> {
  const [row] = await db.query<EventTotals & { open_findings: number }>(booksSql, [event_id]);
  const { paid_in_minor, sales_minor, paid_out_minor, on_cards_minor, owed_minor, open_findings } = row;
  const causes = unexplainedCause.options.map((cause) => [cause, row[`${cause}_minor`]] as const);
  return {
    paid_in_minor,
    sales_minor,
    paid_out_minor,
    on_cards_minor,
    owed_minor,
    unexplained_minor: causes.reduce((sum, [, amount_minor]) => sum + amount_minor, 0),
    unexplained_by_cause: Object.fromEntries(causes) as Books["unexplained_by_cause"],
    open_findings,
  };
}
