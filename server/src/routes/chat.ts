import type { Handler } from "./handle";

export const chatHandlers: Handler[] = [];
