import { pipeline } from "node:stream/promises";

import type { Response } from "express";

/** A handler's reply that is streamed as a file. The name's extension sets the content type. */
export class Download {
  constructor(
    private readonly filename: string,
    private readonly chunks: AsyncIterable<string | Uint8Array>,
  ) {}

  /** A failure midway cuts the connection, so a part is never taken for the whole. */
  sendTo(response: Response): Promise<void> {
    return pipeline(this.chunks, response.attachment(this.filename));
  }
}
