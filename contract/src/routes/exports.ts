import type { RouteTable } from "../core/route";

export const exportRoutes = {} as const satisfies RouteTable;
