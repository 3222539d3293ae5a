import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import { request_timeout_ms } from "@/lib/api/client";
import type { Network, Unsubscribe } from "@/lib/ports";

import type { ManualClock } from "./manual-clock";

/**
 * - `cut`: fails at once, as in airplane mode.
 * - `request_lost`, `reply_lost`: silence until the caller's time-out, before or after the server acts.
 * - `repeated`: the server gets the request twice.
 * - `captive_portal`: a Wi-Fi sign-in page answers 200.
 * - `{ status, data }`: this answer comes, and the server hears nothing.
 */
export type NetworkFault =
  "cut" | "request_lost" | "reply_lost" | "repeated" | "captive_portal" | { status: number; data: unknown };

const portal_page = { status: 200, data: "<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms" };

/** Real requests, with faults on demand. A lost one moves the phone's clock on until the phone gives up. */
export class FaultyNetwork implements Network {
  /** Asked for each request. `request.url` is the route's path. */
  chooseFault: (request: InternalAxiosRequestConfig) => NetworkFault | null = () => null;
  /** Sees each request, faulty or not. */
  onRequest: (request: InternalAxiosRequestConfig) => void = () => {};
  private readonly planned: { path: string; fault: NetworkFault }[] = [];
  private readonly listeners = new Set<() => void>();
  private is_cut = false;

  constructor(
    private readonly clock: ManualClock,
    private readonly deliver: AxiosAdapter = getAdapter("http"),
  ) {}

  readonly adapter: AxiosAdapter = async (request) => {
    this.onRequest(request);
    const fault = this.faultFor(request);
    // Proxy settings in the environment must not draw requests away from the loopback server.
    const send = (): ReturnType<AxiosAdapter> => this.deliver({ ...request, proxy: false });
    if (fault === null) return send();
    if (fault === "repeated") return send().then(send);
    if (fault === "cut") throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    if (fault === "request_lost" || fault === "reply_lost") {
      if (fault === "reply_lost") await send();
      this.clock.advance(request_timeout_ms);
      throw new AxiosError("canceled", AxiosError.ERR_CANCELED, request);
    }
    const answer = fault === "captive_portal" ? portal_page : fault;
    return { ...answer, statusText: "", headers: {}, config: request };
  };

  onChange(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Plans a fault for the next request to `path`. */
  failNext(path: string, fault: NetworkFault): void {
    this.planned.push({ path, fault });
  }

  cut(): void {
    this.is_cut = true;
    this.announceChange();
  }

  reconnect(): void {
    this.is_cut = false;
    this.announceChange();
  }

  /** The system says that the network has changed, whether or not it has. */
  announceChange(): void {
    for (const listener of this.listeners) listener();
  }

  private faultFor(request: InternalAxiosRequestConfig): NetworkFault | null {
    if (this.is_cut) return "cut";
    const index = this.planned.findIndex(({ path }) => path === request.url);
    return index < 0 ? this.chooseFault(request) : this.planned.splice(index, 1)[0].fault;
  }
}
