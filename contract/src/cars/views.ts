import { z } from "zod";
import { idSchema, timestampSchema } from "../core/route";
import { photoSchema } from "../routes/media";
import { userSummarySchema } from "../routes/profile";
import { ownerCarFields, publicCarFields } from "./fields";
import { saleSchema } from "./sales";

const shared = z.object({
  id: idSchema,
  ownerId: idSchema,
  ...publicCarFields,
  quantity: z.int().describe("0 once the last piece is sold."),
  photos: z.array(photoSchema),
  likeCount: z.int(),
  commentCount: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const ownerOnly = z.object({
  ...ownerCarFields,
  sales: z.array(saleSchema),
  removed: z.boolean().describe("Removed by a moderator."),
});

/** A car as its owner's device keeps it. */
export const ownCarSchema = shared.extend(ownerOnly.shape);
export type OwnCar = z.output<typeof ownCarSchema>;

/** A car as a viewer gets it. The owner's fields are there only for the owner. */
export const carSchema = shared.extend({
  ...ownerOnly.partial().shape,
  owner: userSummarySchema,
  liked: z.boolean(),
});
export type Car = z.output<typeof carSchema>;
