import type { Handler } from "./handle";

export const accountHandlers: Handler[] = [];
