import type { RouteTable } from "../core/route";

export const accountRoutes = {} as const satisfies RouteTable;
