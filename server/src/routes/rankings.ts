import type { Handler } from "./handle";

export const rankingHandlers: Handler[] = [];
