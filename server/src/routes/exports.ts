import type { Handler } from "./handle";

export const exportHandlers: Handler[] = [];
