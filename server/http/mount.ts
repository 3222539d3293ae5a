import { type RequestHandler, Router } from "express";

import { type Route, type RouteName, routes } from "@/shared/routes";

import type { Caller } from "../auth/tokens";
import { authorize, identify } from "./access";
import { Download } from "./download";
import type { Handlers, Services, SignedIn } from "./handler";
import { checkInput, fieldReader } from "./input";

type AnyHandler = (context: object) => Promise<unknown>;

function requireToken({ access }: Route, { tokens }: Services): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await identify(tokens, access, request.get("authorization"));
    next();
  };
}

function serve(route: Route, handler: AnyHandler, services: Services): RequestHandler {
  const readFields = fieldReader(route);
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const fields = await readFields(request, response);
    const caller: Caller | undefined = response.locals.caller;
    const signedIn: SignedIn | undefined = caller && {
      caller,
      memberships: await authorize(services.db, route.access, caller, fields),
    };
    const input = checkInput(route.input, fields);
    const reply = await handler({ ...services, ...signedIn, input, network_address: request.ip ?? "" });

    if (reply instanceof Download) await reply.sendTo(response);
    else if (reply === undefined) response.status(204).end();
    else response.json(reply);
  };
}

/** The only way into a handler, so no route can skip its access rule or its schema. */
export function mountRoutes(handlers: Handlers, services: Services, limitRate: RequestHandler): Router {
  const router = Router();
  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const gate = route.access === "public" ? [] : [requireToken(route, services), limitRate];
    router[route.method](route.path, ...gate, serve(route, handlers[name] as AnyHandler, services));
  }
  return router;
}
