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
