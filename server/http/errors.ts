import type { z } from "zod";

/** Throw one from a handler, and it becomes `{ error: { code, message } }` with this status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function badRequest(message: string): HttpError {
  return new HttpError(400, "bad_request", message);
}

export function unauthorized(message: string): HttpError {
  return new HttpError(401, "unauthorized", message, { "WWW-Authenticate": "Bearer" });
}

export function forbidden(message: string, code: string = "forbidden"): HttpError {
  return new HttpError(403, code, message);
}

export function notFound(message: string): HttpError {
  return new HttpError(404, "not_found", message);
}

export function conflict(message: string, code: string = "conflict"): HttpError {
  return new HttpError(409, code, message);
}

export function tooManyRequests(what: string, wait_ms: number): HttpError {
  const minutes = Math.max(1, Math.ceil(wait_ms / 60_000));
  return new HttpError(429, "rate_limited", `Too many ${what}. Try again in ${minutes} min`, {
    "Retry-After": String(Math.max(1, Math.ceil(wait_ms / 1000))),
  });
}

/** The first few faults, each after the name of its field. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
}
