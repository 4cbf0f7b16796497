import type { Handler } from "./handle";

export const notificationHandlers: Handler[] = [];
