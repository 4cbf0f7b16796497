import type { RouteTable } from "../core/route";

export const boardRoutes = {} as const satisfies RouteTable;
