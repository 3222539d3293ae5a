import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, destination, type Logger, pino, stdTimeFunctions } from "pino";

/** Drizzle's message lists a query's values and PostgreSQL's details quote rows. Either may hold a key. */
function withoutValues(error: unknown): object {
  const { name, message, code, stack } = (
    error instanceof DrizzleQueryError ? error.cause : error
  ) as NodeJS.ErrnoException;
  return {
    type: name,
    message,
    code,
    stack,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
  };
}

/** One JSON object a line on stderr, which leaves stdout for the lines that people read. */
export function createLog(
  level: string,
  output: DestinationStream = destination({ fd: 2, sync: true }),
): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: withoutValues },
    },
    output,
  );
}
