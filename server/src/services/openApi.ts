import { errorReplySchema, routes, type Route } from "@shelfpark/contract";
import { z } from "zod";

type Json = Record<string, unknown>;

function jsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.BaseSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  return described;
}

function parameters(place: "path" | "query", schema: z.ZodType | undefined): Json[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, "input");
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload }: Route): Json | undefined {
  if (!body) return undefined;
  const schema = jsonSchema(body, "input");
  if (upload) {
    schema.properties = { ...schema.properties, file: { type: "string", format: "binary" } };
    schema.required = [...(schema.required ?? []), "file"];
  }
  return {
    required: true,
    content: { [upload ? "multipart/form-data" : "application/json"]: { schema } },
  };
}

function success({ response, download, status }: Route): Json {
  if (download) return { 200: { description: "The file" } };
  if (!response) return { 204: { description: "Done" } };
  const content = { "application/json": { schema: jsonSchema(response, "output") } };
  return { [status ?? 200]: { description: "Done", content } };
}

function buildDocument(): Json {
  const paths: Record<string, Json> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      "x-access": route.access,
      security: route.access === "public" ? [] : [{ bearer: [] }],
      parameters: [...parameters("path", route.params), ...parameters("query", route.query)],
      requestBody: requestBody(route),
      responses: { ...success(route), default: { $ref: "#/components/responses/Refusal" } },
    };
  }
  const refusal = { "application/json": { schema: jsonSchema(errorReplySchema, "output") } };
  return {
    openapi: "3.1.0",
    info: { title: "Shelfpark", version: "1" },
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: { Refusal: { description: "Why the request was refused", content: refusal } },
    },
  };
}

let document: Json | undefined;

export function describeApi(): Json {
  return (document ??= buildDocument());
}
