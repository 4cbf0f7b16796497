import type { Handler } from "./handle";

export const exploreHandlers: Handler[] = [];
