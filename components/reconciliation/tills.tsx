import { type ReactNode, useState } from "react";

import { useLive } from "@/hooks/use-live";
import { usePhone } from "@/hooks/use-phone";
import type { Till } from "@/shared/schemas/reports";

import { counted, dotted, timeOf } from "../organise/words";
import { Badge } from "../ui/badge";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { QueryView } from "../ui/query-view";

export function TillRow({ till, compact }: { till: Till; compact?: boolean }): ReactNode {
  const own = usePhone().device_id === till.device_id;
  const tone = till.may_hold_sales ? "warning" : "success";
  const icon = till.stall_id ? "storefront-outline" : "shield-account-outline";
  return (
    <ListRow
      icon={compact ? undefined : icon}
      tone={tone}
      title={dotted(till.stall_name ?? "Desk", own && "this phone")}
      subtitle={till.user_email ?? undefined}
    >
      <Badge
        tone={tone}
        icon={till.may_hold_sales ? "clock-alert-outline" : "check"}
        label={`Last sync ${timeOf(till.last_sync_at)}`}
      />
      <Badge
        tone={till.pending_count > 0 ? "warning" : "muted"}
        label={`${till.pending_count.toLocaleString("en")} pending`}
      />
    </ListRow>
  );
}

const shown_at_first = 3;

/** Shown before money is paid out by the server's records alone. */
export function SilentTills(): ReactNode {
  const query = useLive("listTills", {});
  const [all, setAll] = useState(false);
  return (
    <QueryView query={query}>
      {({ tills }) => {
        const silent = tills.filter(({ may_hold_sales }) => may_hold_sales);
        if (silent.length === 0) return <Banner tone="success" title="Every till has synced lately" />;
        return (
          <>
            <Banner
              tone="warning"
              title={`${counted(silent.length, "till")} may still hold sales`}
              message="Until they sync, a card may hold less than the server thinks. Open the app on them where there is signal."
            />
            {silent.slice(0, all ? undefined : shown_at_first).map((till) => (
              <TillRow key={till.device_id} compact till={till} />
            ))}
            {!all && silent.length > shown_at_first && (
              <Button
                size="small"
                variant="quiet"
                label={`Show all ${silent.length}`}
                onPress={() => setAll(true)}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
