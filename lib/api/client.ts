import { create } from "axios";

import { routes, type Route, type RouteName, type RouteReply, type RouteRequest } from "@/shared/routes";
import { errorReply } from "@/shared/schemas/fields";

import type { Ports } from "../ports";
import { Refused, Unreachable } from "./errors";

export const request_timeout_ms = 10_000;

/** A token travels with the address that it came from, so it can't reach another server. */
export interface Destination {
  server_url: string;
  token?: string;
}

/** Rejects with `Refused` or `Unreachable`. */
export type Client = <Name extends RouteName>(
  destination: Destination,
  name: Name,
  request: RouteRequest<Name>,
) => Promise<RouteReply<Name>>;

interface Answer {
  status: number;
  data: unknown;
}

/** `onOutcome` hears after each request whether a Tapline server answered it. */
export function createClient(
  { network, clock }: Ports,
  onOutcome: (server_url: string, answered: boolean) => void,
): Client {
  const http = create({ adapter: network.adapter, validateStatus: null, maxRedirects: 0 });

  async function send({ server_url, token }: Destination, route: Route, request: object): Promise<Answer> {
    if (server_url === "") throw new Unreachable("network");
    const { url, fields } = fillPath(route.path, request);
    const abort = new AbortController();
    const cancelTimeout = clock.after(request_timeout_ms, () => abort.abort());
    try {
      return await http.request({
        baseURL: server_url,
        url,
        method: route.method,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: abort.signal,
        ...(route.method === "get" || route.method === "delete" ? { params: fields } : { data: fields }),
      });
    } catch {
      throw new Unreachable(abort.signal.aborted ? "timeout" : "network");
    } finally {
      cancelTimeout();
    }
  }

  return async (destination, name, request) => {
    const route: Route = routes[name];
    try {
      const reply = readAnswer(route, await send(destination, route, request as object));
      onOutcome(destination.server_url, true);
      return reply as RouteReply<typeof name>;
    } catch (failure) {
      onOutcome(destination.server_url, failure instanceof Refused);
      throw failure;
    }
  };
}

function fillPath(path: string, request: object): { url: string; fields: object } {
  const fields: Record<string, unknown> = { ...request };
  const url = path.replace(/:(\w+)/g, (_, field: string) => {
    const value = encodeURIComponent(String(fields[field]));
    delete fields[field];
    return value;
  });
  return { url, fields };
}

/** A status alone proves nothing: portals and proxies answer 200, 401 and 403 too. */
function readAnswer(route: Route, { status, data }: Answer): unknown {
  if (status >= 400) {
    const { data: refusal } = errorReply.safeParse(data);
    if (refusal) throw new Refused(status, refusal.error.code, refusal.error.message);
  } else {
    const reply = route.output.safeParse(status === 204 ? undefined : data);
    if (reply.success) return reply.data;
  }
  throw new Unreachable("not_our_server");
}
