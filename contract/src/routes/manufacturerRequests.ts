import { z } from "zod";
import { MAX_NAME_LENGTH } from "../cars/fields";
import { pageOf, pageQuery } from "../core/paging";
import { countrySchema } from "../core/regions";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { nameKey, textSchema } from "../core/text";
import { manufacturerSchema, scaleSchema } from "./catalog";

export const MAX_PENDING_REQUESTS = 100;

export const manufacturerNameSchema = z.strictObject({
  name: textSchema("Name", 1, MAX_NAME_LENGTH).refine(
    (name) => name === "" || nameKey(name) !== "",
    "Name needs a letter or a digit.",
  ),
});

export const newManufacturerSchema = manufacturerNameSchema.extend({
  country: countrySchema.nullish(),
});
export type NewManufacturer = z.output<typeof newManufacturerSchema>;

const ratioRule = "Enter a number from 1 to 10000, with up to 2 decimals.";
export const newScaleSchema = z.strictObject({
  ratio: z.number(ratioRule).min(1, ratioRule).max(10_000, ratioRule).multipleOf(0.01, ratioRule),
});

const manufacturerRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  status: z.enum(["pending", "approved", "rejected"]),
  manufacturerId: idSchema.nullable().describe("What an approved request is listed as."),
  createdAt: timestampSchema,
});
export type ManufacturerRequest = z.output<typeof manufacturerRequestSchema>;

/** The oldest pending request for a name, which stands for all that are equal to it. */
const requestGroupSchema = manufacturerRequestSchema.extend({
  userHandle: z.string(),
  requestCount: z.int(),
});
export type RequestGroup = z.output<typeof requestGroupSchema>;

export const manufacturerRequestRoutes = {
  requestManufacturer: {
    method: "POST",
    path: "/manufacturer-requests",
    access: "collector",
    summary: "Ask for a manufacturer; a listed name comes back approved, pointing to it",
    body: manufacturerNameSchema.extend({ id: idSchema.optional() }),
    response: manufacturerRequestSchema,
    status: 201,
  },
  listManufacturerRequests: {
    method: "GET",
    path: "/manufacturer-requests",
    access: "collector",
    summary: "List one's own requests, newest first",
    query: pageQuery,
    response: pageOf(manufacturerRequestSchema),
  },
  listRequestQueue: {
    method: "GET",
    path: "/admin/manufacturer-requests",
    access: "admin",
    summary: "List pending requests, grouped by name, oldest first",
    query: pageQuery,
    response: pageOf(requestGroupSchema),
  },
  approveRequest: {
    method: "POST",
    path: "/admin/manufacturer-requests/:id/approve",
    access: "admin",
    summary: "Approve a request and its equals; `name` corrects it or names a listed manufacturer",
    params: idParams,
    body: newManufacturerSchema.partial(),
    response: manufacturerSchema,
  },
  rejectRequest: {
    method: "POST",
    path: "/admin/manufacturer-requests/:id/reject",
    access: "admin",
    summary: "Reject a request and its equals",
    params: idParams,
  },
  addManufacturer: {
    method: "POST",
    path: "/admin/manufacturers",
    access: "admin",
    summary: "Add a manufacturer",
    body: newManufacturerSchema,
    response: manufacturerSchema,
    status: 201,
  },
  setManufacturerActive: {
    method: "PATCH",
    path: "/admin/manufacturers/:id",
    access: "admin",
    summary: "Deactivate or reactivate a manufacturer",
    params: idParams,
    body: z.strictObject({ active: z.boolean() }),
    response: manufacturerSchema,
  },
  addScale: {
    method: "POST",
    path: "/admin/scales",
    access: "admin",
    summary: "Add a scale",
    body: newScaleSchema,
    response: scaleSchema,
    status: 201,
  },
} as const satisfies RouteTable;
