import type { Handler } from "./handle";

export const importHandlers: Handler[] = [];
