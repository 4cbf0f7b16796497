import type { Handler } from "./handle";

export const boardHandlers: Handler[] = [];
