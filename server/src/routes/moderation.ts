import type { Handler } from "./handle";

export const moderationHandlers: Handler[] = [];
