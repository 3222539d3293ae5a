import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { RouteName, RouteReply, RouteRequest } from "@/shared/routes";

import { usePhone } from "./use-phone";

export type PagedRoute = {
  [Name in RouteName]: RouteReply<Name> extends { next_cursor: unknown } ? Name : never;
}[RouteName];

export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options?: Pick<UseQueryOptions<RouteReply<Name>>, "enabled" | "refetchInterval">,
): UseQueryResult<RouteReply<Name>> {
  const { api } = usePhone();
  return useQuery({ queryKey: [name, request], queryFn: () => api(name, request), ...options });
}

export function useApiPages<Name extends PagedRoute>(
  name: Name,
  request: RouteRequest<Name>,
  options?: {
    enabled: boolean;
    refetchInterval(query: { state: { data?: { pages: unknown[] } } }): number | false;
  },
): UseInfiniteQueryResult<InfiniteData<RouteReply<Name>>> {
  const { api } = usePhone();
  return useInfiniteQuery({
    queryKey: [name, "pages", request],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => api(name, { ...request, cursor: pageParam }),
    getNextPageParam: (page) => page.next_cursor,
    ...options,
  });
}

/** For anything that changes the server. Every list and figure on screen is fetched again after it. */
export function useChange<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  // Also after a failure, since a request whose reply was lost may have been carried out.
  return useMutation({ mutationFn: change, onSettled: () => void client.invalidateQueries() });
}
