import { promisify } from "node:util";

import express, { type Request, type Response } from "express";
import type { z } from "zod";

import { limits } from "@/shared/limits";
import type { Route } from "@/shared/routes";

import { badRequest, describeIssues, HttpError } from "./errors";

/** Looks at the bytes, so that a deep body is refused before anything is built from it. */
function refuseDeepNesting(json: Buffer): void {
  const [quote, backslash, openArray, closeArray, openObject, closeObject] = Buffer.from('"\\[]{}');
  let depth = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === quote) {
      for (at++; at < json.length && json[at] !== quote; at++) if (json[at] === backslash) at++;
    } else if (byte === closeArray || byte === closeObject) {
      depth--;
    } else if ((byte === openArray || byte === openObject) && ++depth > limits.body_depth) {
      throw badRequest(`The body is nested more than ${limits.body_depth} levels deep`);
    }
  }
}

function parseBody(body: Buffer | undefined): object {
  if (!body?.length) return {};
  refuseDeepNesting(body);
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(body));
  } catch {
    throw badRequest("The body is not valid JSON in UTF-8");
  }
  if (typeof value !== "object" || value === null || Array.isArray(value)) {
    throw badRequest("The body must be a JSON object");
  }
  return value;
}

/** Gives a function that gathers a request's query, body and path parameters into one object. */
export function fieldReader({ access }: Route): (request: Request, response: Response) => Promise<object> {
  const limit = access === "public" ? limits.public_body_bytes : limits.body_bytes;
  const readBody = promisify(express.raw({ limit, type: () => true }));
  return async (request, response) => {
    await readBody(request, response).catch((error: { status?: number }) => {
      throw error.status === 413 ? new HttpError(413, "too_large", `The body is over ${limit} bytes`) : error;
    });
    return { ...request.query, ...parseBody(request.body), ...request.params };
  };
}

export function checkInput<Schema extends z.ZodType>(schema: Schema, fields: object): z.output<Schema> {
  const parsed = schema.safeParse(fields, {
    error: (issue) => (issue.code === "invalid_type" && issue.input === undefined ? "is missing" : undefined),
  });
  if (!parsed.success) throw badRequest(describeIssues(parsed.error));
  return parsed.data;
}
