/** Our server answered, and said no. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No answer came that is known to be our server's. The request may still have been carried out. */
export class Unreachable extends Error {
  constructor(readonly why: "timeout" | "network" | "not_our_server") {
    super(why === "not_our_server" ? "Something other than the Tapline server answered" : "Needs connection");
  }
}

export function isRefusal(failure: unknown, ...statuses: number[]): failure is Refused {
  return failure instanceof Refused && statuses.includes(failure.status);
}

/** The server is overloaded or at fault, so the same request may succeed later. */
export function isBusy(failure: unknown): boolean {
  return failure instanceof Refused && (failure.status === 429 || failure.status >= 500);
}
