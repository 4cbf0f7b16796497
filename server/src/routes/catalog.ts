import { routes } from "@shelfpark/contract";
import { listManufacturers, listScales } from "../services/catalog/catalog";
import { handle, type Handler } from "./handle";

export const catalogHandlers: Handler[] = [
  handle(routes.listManufacturers, listManufacturers),
  handle(routes.listScales, listScales),
];
