import { fileURLToPath } from "node:url";

/** This file and the bundle in dist/server both lie two folders below the package's root. */
const root = new URL("../../", import.meta.url);

export const migrationsDir = fileURLToPath(new URL("drizzle/migrations", root));

export const webBuildDir = fileURLToPath(new URL("dist/web", root));
