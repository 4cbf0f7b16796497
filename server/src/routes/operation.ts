import { routes } from "@shelfpark/contract";
import { describeApi } from "../services/openApi";
import { checkReadiness } from "../services/readiness";
import { handle, type Handler } from "./handle";

export const operationHandlers: Handler[] = [
  handle(routes.health, () => ({ status: "ok" as const })),
  handle(routes.ready, checkReadiness),
  handle(routes.openApi, describeApi),
];
