import { z } from "zod";
import type { RouteTable } from "../core/route";

const statusSchema = z.object({ status: z.literal("ok") });

export const operationRoutes = {
  health: {
    method: "GET",
    path: "/health",
    access: "public",
    summary: "Answer while the process runs",
    response: statusSchema,
  },
  ready: {
    method: "GET",
    path: "/ready",
    access: "public",
    summary: "Answer while the process can reach its database",
    response: statusSchema,
  },
  openApi: {
    method: "GET",
    path: "/openapi.json",
    access: "public",
    summary: "Describe this API",
    response: z.record(z.string(), z.unknown()),
  },
} as const satisfies RouteTable;
