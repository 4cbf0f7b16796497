import { z } from "zod";
import { pageOf } from "../core/paging";
import { idSchema, type RouteTable } from "../core/route";

/** The manufacturer named "Other", for cars whose maker is not listed. */
export const OTHER_MANUFACTURER_ID = "00000000-0000-4000-8000-000000000001";

export const manufacturerSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string().nullable(),
  active: z.boolean().describe("An inactive one stays on its cars, but can't be chosen."),
});
export type Manufacturer = z.output<typeof manufacturerSchema>;

export const scaleSchema = z.object({
  id: idSchema,
  label: z.string(),
  ratio: z.number().describe("64 for 1:64."),
  sortOrder: z.int(),
  common: z.boolean().describe("Shown in the picker before any search."),
});
export type Scale = z.output<typeof scaleSchema>;

export const catalogRoutes = {
  listManufacturers: {
    method: "GET",
    path: "/manufacturers",
    access: "account",
    summary: "List every manufacturer",
    response: pageOf(manufacturerSchema),
  },
  listScales: {
    method: "GET",
    path: "/scales",
    access: "account",
    summary: "List every scale",
    response: pageOf(scaleSchema),
  },
} as const satisfies RouteTable;
