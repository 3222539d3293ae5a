import type { CoreOptions } from "../core";

export function coreOptions(): CoreOptions {
  return {
    default_server_url: window.location.origin,
    require_https: false,
    // localStorage holds about 5 MiB, and most of that belongs to what is still pending.
    acknowledged_budget_bytes: 1024 * 1024,
  };
}
