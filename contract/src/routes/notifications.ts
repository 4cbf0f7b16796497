import type { RouteTable } from "../core/route";

export const notificationRoutes = {} as const satisfies RouteTable;
