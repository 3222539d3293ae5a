import { afterAll, beforeAll } from "vitest";

import { startTestServer, type TestServer } from "@/scripts/rig/server";

/** Importing this starts one real server for the file's tests. Festivals on it don't touch each other. */
export let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
