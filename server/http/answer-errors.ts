import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { HttpError } from "./errors";

function asHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // Express marks the faults that it finds in a request, such as a broken escape in the path.
  const { status = 500, message = "" } = error as { status?: number; message?: string };
  if (status >= 400 && status < 500) return new HttpError(status, "bad_request", message);
  return new HttpError(500, "internal", "The server failed. Its log has the cause");
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message, headers } = asHttpError(error);
    const callerLeft = error?.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (code === "internal" && !callerLeft) {
      log.error({ err: error, method: request.method, path: request.path }, "A request failed");
    }
    if (response.headersSent) response.destroy();
    else response.status(status).set(headers).json({ error: { code, message } });
  };
}
