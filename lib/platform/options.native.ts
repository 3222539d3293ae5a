import type { CoreOptions } from "../core";

export function coreOptions(): CoreOptions {
  return {
    default_server_url: "",
    require_https: !__DEV__,
    // Read at every start, so kept far below the cap in plugins/with-storage-cap.js.
    acknowledged_budget_bytes: 8 * 1024 * 1024,
  };
}
