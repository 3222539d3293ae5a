import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useLive, useLivePages } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import type { Finding, FindingPage } from "@/shared/schemas/reports";

import { LastUpdated } from "../organise/last-updated";
import { dotted } from "../organise/words";
import { Badge } from "../ui/badge";
import { Chips } from "../ui/chips";
import { List, PagedList } from "../ui/list";
import { ListRow } from "../ui/list-row";
import { optionsOf } from "../ui/options";
import { QueryPlaceholder, QueryView } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { BooksSum } from "./books-sum";
import { explain, findingLooks } from "./finding-words";
import { TillRow } from "./tills";

export function Reconciliation(): ReactNode {
  const { show = "open" } = useLocalSearchParams<{ show?: "open" | "reviewed" | "tills" }>();
  const books = useLive("books", {});
  const open_findings = books.data?.open_findings;
  const lists = optionsOf({
    open: open_findings ? `To review (${open_findings})` : "To review",
    reviewed: "Reviewed",
    tills: "Tills",
  });
  const header = (
    <>
      <LastUpdated query={books} />
      {books.data && <BooksSum books={books.data} />}
      <Chips
        wrap
        label="List"
        options={lists}
        value={show}
        onChange={(chosen) => router.setParams({ show: chosen })}
      />
    </>
  );
  return (
    <Screen title="Reconciliation" leave="back" scroll={false}>
      <QueryView query={books}>
        {() =>
          show === "tills" ? (
            <Tills header={header} />
          ) : (
            <Findings header={header} reviewed={show === "reviewed"} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const findingsOf = (page: FindingPage): Finding[] => page.findings;

function Findings({ header, reviewed }: { header: ReactNode; reviewed: boolean }): ReactNode {
  return (
    <PagedList
      query={useLivePages("listFindings", { reviewed: String(reviewed) })}
      itemsOf={findingsOf}
      keyOf={({ card_uid }) => card_uid}
      renderItem={(finding) => <FindingRow finding={finding} />}
      header={header}
      empty={
        reviewed ? (
          <EmptyState
            icon="clipboard-check-outline"
            tone="muted"
            title="Nothing reviewed yet"
            message="Cards that you mark reviewed are kept here, with your note."
          />
        ) : (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title="Nothing to review"
            message="A card shows here when its records don't add up, or its guest is owed money."
          />
        )
      }
    />
  );
}

function FindingRow({ finding: { card_uid, card, kinds, review } }: { finding: Finding }): ReactNode {
  const money = useMoney();
  const { icon, tone } = findingLooks[kinds[0].kind];
  return (
    <ListRow
      icon={icon}
      tone={review ? "muted" : tone}
      title={card?.holder_label ?? "Unknown card"}
      subtitle={review?.note ?? card_uid}
      onPress={() => router.push(`/desk/finding/${card_uid}`)}
    >
      {kinds.map((found) => (
        <Badge
          key={found.kind}
          tone={findingLooks[found.kind].tone}
          label={dotted(
            explain(found, money).name,
            // What a gap leaves unexplained is not the amount of its missing records.
            found.kind !== "waiting_for_till" &&
              found.amount_minor !== 0 &&
              money(Math.abs(found.amount_minor)),
          )}
        />
      ))}
    </ListRow>
  );
}

function Tills({ header }: { header: ReactNode }): ReactNode {
  const query = useLive("listTills", {});
  return (
    <List
      items={query.data?.tills ?? []}
      keyOf={({ device_id }) => device_id}
      renderItem={(till) => <TillRow till={till} />}
      header={header}
      empty={
        query.data ? (
          <EmptyState
            icon="cellphone"
            title="No tills yet"
            message="A phone shows here after its first sync."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
