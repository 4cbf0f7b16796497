import type { Handler } from "./handle";

export const socialHandlers: Handler[] = [];
