import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useDashboard, useLive } from "@/hooks/use-live";
import { useMoney } from "@/hooks/use-money";
import { useOnline } from "@/hooks/use-phone";

import { LastUpdated } from "../organise/last-updated";
import { counted, dotted, salesLine } from "../organise/words";
import { Button } from "../ui/button";
import { List } from "../ui/list";
import { ListRow } from "../ui/list-row";
import { QueryView } from "../ui/query-view";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { People } from "./people";
import { StallNameSheet } from "./stall-name-sheet";

export function Stalls(): ReactNode {
  const money = useMoney();
  const online = useOnline();
  const query = useDashboard();
  const memberships = useLive("listMemberships", {}).data?.memberships;
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Stalls and vendors"
      leave="back"
      scroll={false}
      footer={
        <Button icon="plus" label="Add stall" needsConnection={!online} onPress={() => setAdding(true)} />
      }
    >
      <QueryView query={query}>
        {({ sales_by_stall }) => (
          <List
            items={[...sales_by_stall].sort((a, b) =>
              a.name.localeCompare(b.name, undefined, { numeric: true }),
            )}
            keyOf={({ stall_id }) => stall_id}
            renderItem={(stall) => (
              <ListRow
                initialsOf={stall.name}
                title={stall.name}
                subtitle={dotted(
                  memberships &&
                    counted(
                      memberships.filter(({ stall_id }) => stall_id === stall.stall_id).length,
                      "vendor",
                    ),
                  salesLine(stall, money),
                )}
                value={money(stall.sales_minor)}
                onPress={() => router.push(`/desk/stall/${stall.stall_id}`)}
              />
            )}
            header={<LastUpdated query={query} />}
            empty={
              <EmptyState
                icon="storefront-outline"
                title="No stalls yet"
                message="Add a stall, then open it to invite its vendors."
              />
            }
            footer={<People stall_id={null} />}
          />
        )}
      </QueryView>
      {adding && <StallNameSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
