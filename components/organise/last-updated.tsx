import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useOnline } from "@/hooks/use-phone";

import { Banner } from "../ui/banner";
import { errorMessage } from "../ui/error-message";
import { timeOf } from "./words";

/** Says how old a screen's figures are, while they can't be refreshed. */
export function LastUpdated({
  query,
}: {
  query: Pick<UseQueryResult, "dataUpdatedAt" | "error">;
}): ReactNode {
  const online = useOnline();
  if (query.dataUpdatedAt === 0 || (online && !query.error)) return null;
  return (
    <Banner
      tone="muted"
      icon="cloud-off-outline"
      title={`Last updated ${timeOf(query.dataUpdatedAt)}`}
      message={online ? errorMessage(query.error) : "This will catch up when the server answers again."}
    />
  );
}
