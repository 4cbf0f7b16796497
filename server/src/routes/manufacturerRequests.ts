import type { Handler } from "./handle";

export const manufacturerRequestHandlers: Handler[] = [];
