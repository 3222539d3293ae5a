import type { Api } from "@/lib/api/api";
import { Refused } from "@/lib/api/errors";
import { type RouteName, routes } from "@/shared/routes";

export interface Caller {
  /** Checks the reply against the route's schema. Rejects with `Refused`. */
  call: Api;
  /** Sends any fields at all, and gives the bare response. */
  send(
    name: RouteName,
    fields?: Record<string, unknown>,
    headers?: Record<string, string>,
  ): Promise<Response>;
}

export function callerAt(url: string, token?: string): Caller {
  const send: Caller["send"] = (name, fields = {}, headers = {}) => {
    const { method, path } = routes[name];
    const rest = { ...fields };
    const filled = path.replace(/:(\w+)/g, (_, param) => {
      delete rest[param];
      return encodeURIComponent(String(fields[param]).toWellFormed());
    });
    const inQuery = method === "get" || method === "delete";
    const given = Object.entries(rest).filter(([, value]) => value !== undefined);
    const query = inQuery ? `?${new URLSearchParams(given as [string, string][])}` : "";
    return fetch(url + filled + query, {
      method: method.toUpperCase(),
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: inQuery ? undefined : JSON.stringify(rest),
    });
  };

  const call = async (name: RouteName, request: Record<string, unknown>): Promise<unknown> => {
    const response = await send(name, request);
    const body = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new Refused(response.status, body.error.code, body.error.message);
    return routes[name].output.parse(body);
  };

  return { send, call: call as Api };
}
