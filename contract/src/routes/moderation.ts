import type { RouteTable } from "../core/route";

export const moderationRoutes = {} as const satisfies RouteTable;
