import type { RouteTable } from "../core/route";

export const importRoutes = {} as const satisfies RouteTable;
