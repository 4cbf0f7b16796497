import type { RouteTable } from "../core/route";

export const exploreRoutes = {} as const satisfies RouteTable;
