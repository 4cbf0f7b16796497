import type { RouteTable } from "../core/route";

export const rankingRoutes = {} as const satisfies RouteTable;
