import type { RouteName, RouteReply, RouteRequest } from "@/shared/routes";

/** Rejects with `Refused` or `Unreachable`. */
export type Api = <Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
) => Promise<RouteReply<Name>>;
