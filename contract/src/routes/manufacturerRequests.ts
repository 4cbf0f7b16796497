import type { RouteTable } from "../core/route";

export const manufacturerRequestRoutes = {} as const satisfies RouteTable;
