import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll } from "vitest";

/** A folder that is deleted after the file's tests. */
export function scratchDir(): string {
  const dir = mkdtempSync(join(tmpdir(), "tapline-"));
  afterAll(() => rmSync(dir, { recursive: true }));
  return dir;
}
