import { z } from "zod";
import type { RouteTable } from "../core/route";

export const EXPORT_FORMATS = ["xlsx", "csv", "pdf", "zip"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv",
  pdf: "application/pdf",
  zip: "application/zip",
};

/** Such as "shelfpark-ann-2026-03-31.csv". */
export function exportFileName(handle: string | null, format: ExportFormat, madeAt: Date): string {
  return `shelfpark-${handle ?? "account"}-${madeAt.toISOString().slice(0, 10)}.${format}`;
}

export const exportRoutes = {
  exportCollection: {
    method: "GET",
    path: "/export",
    access: "account",
    summary: "Download one's cars as a sheet or an inventory, or all of one's data as a ZIP",
    query: z.object({ format: z.enum(EXPORT_FORMATS, "Choose csv, xlsx, pdf or zip.") }),
    download: true,
  },
} as const satisfies RouteTable;
