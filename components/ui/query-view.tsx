import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Unreachable } from "@/lib/api/errors";

import { ErrorState, LoadingState } from "./states";

type Progress = Pick<UseQueryResult, "error" | "isPaused"> & { refetch(): unknown };

/** What stands in for a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: Progress }): ReactNode {
  const error = query.isPaused ? new Unreachable("network") : query.error;
  return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : <LoadingState />;
}

interface QueryViewProps<Data> {
  query: Progress & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** Data that has loaded once stays in view when a refresh fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
