import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

import { limits } from "@/shared/limits";

import { tooManyRequests } from "./errors";

const window_ms = 60_000;

/** Counts by user, since a whole festival may share one network address. It stops a runaway program. */
export function limitEachUser(limit: number = limits.requests_per_user_per_minute): RequestHandler {
  return rateLimit({
    windowMs: window_ms,
    limit,
    legacyHeaders: false,
    keyGenerator: (_request, response) => response.locals.caller.user_id,
    // Sales must always get through, however many are waiting.
    skip: (request) => request.path.startsWith("/sync/"),
    handler: (_request, _response, next) => next(tooManyRequests("requests", window_ms)),
  });
}
