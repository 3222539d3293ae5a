import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** This file and the bundle in dist/server both lie two folders below the package's root. */
const root = join(fileURLToPath(import.meta.url), "../../..");

export const migrationsDir = join(root, "drizzle/migrations");

export const webBuildDir = join(root, "dist/web");
