import type { Api } from "@/lib/api/api";
import type { CardAccount } from "@/shared/schemas/cards";
import type { Books, Dashboard, Finding } from "@/shared/schemas/reports";
import type { Transaction } from "@/shared/schemas/transactions";

/** What an admin can read of the event. */
export interface Reports {
  rows: Transaction[];
  accounts: CardAccount[];
  findings: Finding[];
  books: Books;
  dashboard: Dashboard;
}

async function pages<Page extends { next_cursor: string | null }>(
  read: (paging: { limit: number; cursor?: string }) => Promise<Page>,
): Promise<Page[]> {
  const found: Page[] = [];
  do found.push(await read({ limit: 500, cursor: found.at(-1)?.next_cursor ?? undefined }));
  while (found.at(-1)!.next_cursor);
  return found;
}

export async function readReports(admin: Api, event_id: string): Promise<Reports> {
  const log = await pages((paging) => admin("listTransactions", { event_id, ...paging }));
  const cards = await pages((paging) => admin("listCards", { event_id, ...paging }));
  const findings = await pages((paging) => admin("listFindings", { event_id, ...paging }));
  return {
    rows: log.flatMap((page) => page.transactions),
    accounts: cards.flatMap((page) => page.cards),
    findings: findings.flatMap((page) => page.findings),
    books: await admin("books", { event_id }),
    dashboard: await admin("dashboard", { event_id }),
  };
}
