import type { RouteTable } from "../core/route";

export const socialRoutes = {} as const satisfies RouteTable;
