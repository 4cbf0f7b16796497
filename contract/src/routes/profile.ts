import { z } from "zod";
import { countrySchema, currencySchema } from "../core/regions";
import { idSchema, timestampSchema, type RouteTable } from "../core/route";
import { mediaKeySchema } from "./media";

export const NOTIFICATION_TYPES = [
  "like",
  "comment",
  "follow",
  "message",
  "reply",
  "wishlist",
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const subscriptionStatusSchema = z.enum(["none", "active", "past_due", "canceled"]);
export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

const handleRule = "Use 3 to 20 letters, digits or underscores.";
export const handleSchema = z
  .string(handleRule)
  .trim()
  .regex(/^\w{3,20}$/, handleRule);

/** How a collector appears beside their cars, comments and messages. */
export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  country: z.string().nullable(),
});
export type UserSummary = z.output<typeof userSummarySchema>;

export const userSchema = userSummarySchema.extend({
  followerCount: z.int(),
  followingCount: z.int(),
  carCount: z.int(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const meSchema = userSchema.extend({
  handle: z.string().nullable().describe("Null until the profile is created."),
  email: z.string(),
  role: z.enum(["user", "admin"]),
  suspended: z.boolean(),
  postCount: z.int(),
  subscriptionStatus: subscriptionStatusSchema,
  subscriptionRenewsAt: timestampSchema.nullable(),
  defaultCurrency: z.string(),
  hideValues: z.boolean(),
  mutedNotifications: z.array(z.enum(NOTIFICATION_TYPES)),
});
export type Me = z.output<typeof meSchema>;

export const newProfileSchema = z.strictObject({
  handle: handleSchema,
  country: countrySchema.nullish(),
  avatarKey: mediaKeySchema.nullish(),
  defaultCurrency: currencySchema.optional(),
});
export type NewProfile = z.output<typeof newProfileSchema>;

const profilePatchSchema = newProfileSchema
  .extend({
    hideValues: z.boolean(),
    mutedNotifications: meSchema.shape.mutedNotifications.max(NOTIFICATION_TYPES.length),
  })
  .partial();
export type ProfilePatch = z.output<typeof profilePatchSchema>;

export const profileRoutes = {
  createProfile: {
    method: "POST",
    path: "/profile",
    access: "active",
    summary: "Choose a handle after the first sign-in",
    body: newProfileSchema,
    response: meSchema,
    status: 201,
  },
  getMe: {
    method: "GET",
    path: "/me",
    access: "account",
    summary: "Read one's own account",
    response: meSchema,
  },
  updateMe: {
    method: "PATCH",
    path: "/me",
    access: "collector",
    summary: "Change one's profile and settings",
    body: profilePatchSchema,
    response: meSchema,
  },
} as const satisfies RouteTable;
