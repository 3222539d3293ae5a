import type { Client } from "../api/client";

/** Finds the Tapline server at an address as people type it, and gives its URL with no final slash. */
export async function findServer(client: Client, address: string, require_https: boolean): Promise<string> {
  const candidates = candidateUrls(address.trim(), require_https);
  for (const server_url of candidates) {
    if (await client({ server_url }, "health", {}).catch(() => null)) return server_url;
  }
  throw new Error(`No Tapline server answers at ${candidates.join(" or ")}`);
}

export function isAllowed(server_url: string, require_https: boolean): boolean {
  return server_url.startsWith("https://") || (!require_https && server_url.startsWith("http://"));
}

function candidateUrls(address: string, require_https: boolean): string[] {
  const spellings = address.includes("://") ? [address] : [`https://${address}`, `http://${address}`];
  const allowed = spellings.map(baseUrl).filter((url) => isAllowed(url, require_https));
  if (allowed.length === 0) throw new Error("The address must start with https://");
  return allowed;
}

function baseUrl(spelling: string): string {
  let url: URL;
  try {
    url = new URL(spelling);
  } catch {
    throw new Error("Enter the server's address, such as tapline.example.org");
  }
  if (url.username || url.password) throw new Error("The address must not hold a user name or a password");
  return `${url.protocol}//${url.host}${url.pathname.replace(/\/+$/, "")}`;
}
