import type { RouteTable } from "../core/route";

export const subscriptionRoutes = {} as const satisfies RouteTable;
