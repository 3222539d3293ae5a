import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { openApiDocument } from "@/scripts/openapi";

test("docs/openapi.json is current", () => {
  expect(readFileSync("docs/openapi.json", "utf8") === openApiDocument(), "run `npm run openapi`").toBe(true);
});

test("every parameter of a path is declared", () => {
  const { paths } = JSON.parse(openApiDocument());
  for (const [path, operations] of Object.entries(paths)) {
    const names = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => name);
    for (const { parameters } of Object.values(operations)) {
      const declared = parameters.filter((parameter) => parameter.in === "path").map(({ name }) => name);
      expect(declared.sort(), path).toEqual(names.sort());
    }
  }
});
