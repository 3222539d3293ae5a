import { useIsFocused } from "@react-navigation/native";
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { Dashboard } from "@/shared/schemas/reports";
import type { RouteName, RouteReply, RouteRequest } from "@/shared/routes";

import { type PagedRoute, useApiPages, useApiQuery } from "./use-api";
import { useWorkplace } from "./use-phone";

/** Queries about the workplace's event that keep themselves fresh, and rest while their screen is covered. */

const refresh_ms = 3000;

type InEvent<Name extends RouteName> = Omit<RouteRequest<Name>, "event_id">;

function useScoped<Name extends RouteName>(request: InEvent<Name>): RouteRequest<Name> {
  return { ...request, event_id: useWorkplace().event.id } as RouteRequest<Name>;
}

export function useLive<Name extends RouteName>(
  name: Name,
  request: InEvent<Name>,
): UseQueryResult<RouteReply<Name>> {
  return useApiQuery(name, useScoped(request), { enabled: useIsFocused(), refetchInterval: refresh_ms });
}

/** A refresh fetches every page again, so it stops once the reader has scrolled past the first. */
export function useLivePages<Name extends PagedRoute>(
  name: Name,
  request: InEvent<Name>,
): UseInfiniteQueryResult<InfiniteData<RouteReply<Name>>> {
  return useApiPages(name, useScoped(request), {
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= 1 && refresh_ms,
  });
}

export function useDashboard(): UseQueryResult<Dashboard> {
  return useLive("dashboard", { utc_offset_minutes: 0 - new Date().getTimezoneOffset() });
}
