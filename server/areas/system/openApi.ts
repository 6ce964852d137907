import { zodToJsonSchema } from "zod-to-json-schema";
import type { z } from "zod/v3";
import type { Route } from "@shared/routes/route";
import { routeTable } from "@shared/routes/table";
import { errorReply } from "@shared/schemas/common";
import manifest from "../../../package.json";

const UPLOAD = {
  type: "object",
  required: ["file"],
  properties: { file: { type: "string", format: "binary" } },
};

function jsonSchema(schema: z.ZodTypeAny): object {
  return zodToJsonSchema(schema, {
    target: "openApi3",
    $refStrategy: "none",
    pipeStrategy: "output",
    removeAdditionalStrategy: "strict",
  });
}

function json(schema: z.ZodTypeAny): object {
  return { "application/json": { schema: jsonSchema(schema) } };
}

function parameters(place: "path" | "query", fields: z.AnyZodObject | undefined): object[] {
  if (!fields) return [];
  const { properties, required = [] } = jsonSchema(fields) as { properties: object; required?: string[] };
  return Object.entries(properties).map(([name, schema]: [string, unknown]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation(route: Route): object {
  const request = route.upload
    ? { "multipart/form-data": { schema: UPLOAD } }
    : route.body && json(route.body);
  const reply = route.download
    ? { "text/csv": { schema: { type: "string" } } }
    : route.output && json(route.output);
  return {
    summary: route.summary,
    tags: [route.access],
    security: route.access === "anyone" ? [] : [{ bearer: [] }],
    parameters: [...parameters("path", route.params), ...parameters("query", route.query)],
    requestBody: request && { content: request },
    responses: {
      [reply ? (route.status ?? 200) : 204]: { description: "Done", content: reply },
      default: { description: "Refused or failed", content: json(errorReply) },
    },
  };
}

export function openApiDocument(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routeTable) {
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: "3.0.3",
    info: { title: "Youth Companion", version: manifest.version },
    servers: [{ url: "/api" }],
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  };
}
