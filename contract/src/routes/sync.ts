import { z } from "zod";
import { ownCarSchema } from "../cars/views";
import { pageFields } from "../core/paging";
import { idSchema, type RouteTable } from "../core/route";
import { albumInfoSchema } from "./albums";

const syncPageSchema = z.object({
  reset: z.boolean().describe("The reply starts from nothing: drop the cars held so far."),
  cars: z.array(ownCarSchema),
  deletedCarIds: z.array(idSchema),
  albums: z.array(albumInfoSchema).nullable().describe("Every album, or null if none changed."),
  cursor: z.string().describe("Keep it, and send it with the next call."),
  hasMore: z.boolean(),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const syncRoutes = {
  sync: {
    method: "GET",
    path: "/sync",
    access: "collector",
    summary: "Fetch what changed in one's own collection after a cursor",
    query: z.strictObject({ cursor: pageFields.cursor }),
    response: syncPageSchema,
  },
} as const satisfies RouteTable;
