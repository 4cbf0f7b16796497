import { z } from "zod";
import { pageOf, pageQuery } from "../core/paging";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";
import { meSchema } from "./profile";

/** The `<meta>` tag in which the server tells its browser app where crash reports go. */
export const SENTRY_DSN_META = "sentry-dsn";

const policiesSchema = z.object({
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  supportUrl: z.string().nullable(),
  minimumAge: z.int(),
});
export type Policies = z.output<typeof policiesSchema>;

const signedInDeviceSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  current: z.boolean().describe("Whether this is the sign-in that is asking."),
  createdAt: timestampSchema,
  refreshedAt: timestampSchema.describe("Within 15 minutes of its last request."),
});
export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

export const accountRoutes = {
  getPolicies: {
    method: "GET",
    path: "/policies",
    access: "public",
    summary: "Read the operator's links and minimum age",
    response: policiesSchema,
  },
  listSessions: {
    method: "GET",
    path: "/sessions",
    access: "account",
    summary: "List one's signed-in devices, newest first",
    query: pageQuery,
    response: pageOf(signedInDeviceSchema),
  },
  endSession: {
    method: "DELETE",
    path: "/sessions/:id",
    access: "account",
    summary: "Sign out one of one's devices",
    params: idParams,
  },
  endAllSessions: {
    method: "DELETE",
    path: "/sessions",
    access: "account",
    summary: "Sign out everywhere",
  },
  deleteMe: {
    method: "DELETE",
    path: "/me",
    access: "account",
    summary: "Delete one's account for good, and get it as it last stood",
    response: meSchema,
  },
} as const satisfies RouteTable;
