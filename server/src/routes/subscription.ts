import type { Handler } from "./handle";

export const subscriptionHandlers: Handler[] = [];
