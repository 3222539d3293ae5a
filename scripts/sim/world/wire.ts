import { once } from "node:events";
import { Agent, type IncomingMessage, request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";

import type { AxiosResponse, InternalAxiosRequestConfig } from "axios";

import type { Trace } from "../trace";
import type { Site } from "./site";

type Request = InternalAxiosRequestConfig;

/** The address that the phones are given. The wire takes each request to the server's present port instead. */
export const server_address = "http://127.0.0.1";

/**
 * Carries requests to the server over HTTP, one at a time and only when every phone has nothing left to do. So
 * a reply can land in the middle of a tap, and yet real time never decides an order.
 */
export class Wire {
  /** Requests that their phones have given up on, and that may yet arrive. */
  readonly stragglers: Request[] = [];
  readonly server_errors: string[] = [];
  private readonly turns: (() => void | Promise<void>)[] = [];
  private readonly agent = new Agent({ keepAlive: true });

  constructor(
    private readonly site: Site,
    private readonly trace: Trace,
  ) {}

  /** Resolves after the requests that are on their way now have been answered. */
  nextTurn(): Promise<void> {
    return new Promise((resolve) => this.turns.push(resolve));
  }

  carry(request: Request, beforeArrival?: () => void): Promise<AxiosResponse> {
    return new Promise((resolve) =>
      this.turns.push(async () => {
        beforeArrival?.();
        resolve(await this.send(request));
      }),
    );
  }

  /** Resolves when the phones and the wire have all come to rest. */
  async settle(): Promise<void> {
    for (;;) {
      await setImmediate();
      const turn = this.turns.shift();
      if (!turn) return;
      await turn();
    }
  }

  /** The server is going away, and its connections with it. */
  hangUp(): void {
    this.stragglers.length = 0;
    this.agent.destroy();
  }

  private async send(config: Request): Promise<AxiosResponse> {
    const { method, url, params, data } = config;
    const query = new URLSearchParams(
      Object.entries<string>(params ?? {}).filter(([, value]) => value != null),
    );
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const outgoing = httpRequest(`${this.site.server.url}${url}?${query}`, {
      method,
      headers,
      agent: this.agent,
    });
    const [response] = (await once(outgoing.end(data), "response")) as [IncomingMessage];
    const status = response.statusCode!;
    const body = await text(response);
    this.trace.note(`  ${method} ${url} ${status}`);
    if (status >= 500) this.server_errors.push(`${method} ${url} answered ${status}: ${body}`);
    return { status, statusText: "", headers: {}, config, data: body };
  }
}
