import type { RouteTable } from "../core/route";

export const chatRoutes = {} as const satisfies RouteTable;
