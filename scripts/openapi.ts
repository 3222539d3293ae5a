import { z } from "zod";

import { version } from "@/package.json";
import { type Access, type Route, routes } from "@/shared/routes";
import { deskAction } from "@/shared/schemas/cards";
import { errorReply } from "@/shared/schemas/fields";
import { menuItem, shift } from "@/shared/schemas/stall-work";
import type { PushList } from "@/shared/schemas/sync";
import { cardWrite, phoneRecord } from "@/shared/schemas/transactions";

type JsonSchema = z.core.JSONSchema.JSONSchema;

const accessNotes: Record<Access, string> = {
  public: "Needs no token.",
  user: "For anyone signed in.",
  member: "For an active member of the event.",
  admin: "For an active admin of the event.",
  uploader: "For anyone who is or was a member of the event, with either kind of token.",
};

/** The route's own schema leaves these open, because each record is checked, and refused, alone. */
const pushedRecords: Record<PushList, z.ZodType> = {
  actions: deskAction,
  shifts: shift,
  menu_items: menuItem,
  transactions: phoneRecord,
  unconfirmed: cardWrite,
};

function jsonSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
    override({ jsonSchema: field }) {
      // The format says as much, in a fraction of the space.
      if (field.format) delete field.pattern;
      // A later release may add fields to a reply.
      if (field.additionalProperties === false) delete field.additionalProperties;
    },
  });
  return described;
}

function inputSchema(route: Route): JsonSchema {
  if (route !== routes.push) return jsonSchema(route.input, "input");
  const lists = Object.entries(pushedRecords).map(([list, record]) => [list, z.array(record).optional()]);
  return jsonSchema(routes.push.input.extend(Object.fromEntries(lists)), "input");
}

/** Every field of an input, also where it is a union or an intersection. */
function fieldsOf(schema: JsonSchema): Record<string, unknown> {
  return Object.assign(
    {},
    schema.properties,
    ...[schema.allOf, schema.anyOf, schema.oneOf].flat().map((part) => part && fieldsOf(part)),
  );
}

function without(schema: JsonSchema, names: string[]): JsonSchema {
  const kept = (name: string): boolean => !names.includes(name);
  const strip = (parts?: JsonSchema[]): JsonSchema[] | undefined =>
    parts?.map((part) => without(part, names));
  return {
    ...schema,
    properties:
      schema.properties &&
      Object.fromEntries(Object.entries(schema.properties).filter(([name]) => kept(name))),
    required: schema.required?.filter(kept),
    allOf: strip(schema.allOf),
    anyOf: strip(schema.anyOf),
    oneOf: strip(schema.oneOf),
  };
}

const asJson = (schema: JsonSchema): object => ({ "application/json": { schema } });

function operation(operationId: string, route: Route): object {
  const input = inputSchema(route);
  const in_path = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const hasBody = route.method !== "get" && route.method !== "delete";
  const csv = route === routes.listTransactions && { "text/csv": { schema: { type: "string" } } };
  return {
    operationId,
    summary: route.summary,
    description: accessNotes[route.access],
    security: route.access === "public" ? [] : [{ token: [] }],
    parameters: Object.entries(fieldsOf(input))
      .filter(([name]) => !hasBody || in_path.includes(name))
      .map(([name, schema]) => ({
        name,
        in: in_path.includes(name) ? "path" : "query",
        required: in_path.includes(name) || !!input.required?.includes(name),
        schema,
      })),
    requestBody: hasBody ? { required: true, content: asJson(without(input, in_path)) } : undefined,
    responses: {
      ...(route.output instanceof z.ZodVoid
        ? { 204: { description: "Done" } }
        : {
            200: { description: "Done", content: { ...asJson(jsonSchema(route.output, "output")), ...csv } },
          }),
      default: { $ref: "#/components/responses/error" },
    },
  };
}

export function openApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method]: operation(name, route) };
  }
  const document = {
    openapi: "3.1.0",
    info: { title: "Tapline", version },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: {
        error: { description: "Refused or failed", content: asJson(jsonSchema(errorReply, "output")) },
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
