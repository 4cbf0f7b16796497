import { z } from "zod";
import { carSchema } from "../cars/views";
import { pageOf } from "../core/paging";
import { idSchema, timestampSchema, type RouteTable } from "../core/route";
import { userSummarySchema } from "./profile";

export const RANKING_SIZE = 50;

const rankingQuery = z
  .strictObject({
    type: z
      .enum(["accounts", "liked_30_days", "liked_all_time", "manufacturer"])
      .default("accounts"),
    manufacturer: idSchema.optional(),
  })
  .refine(({ type, manufacturer }) => (type === "manufacturer") === (manufacturer !== undefined), {
    path: ["manufacturer"],
    error: "The ranking by manufacturer needs a manufacturer, and the others take none.",
  });
export type RankingQuery = z.output<typeof rankingQuery>;
export type RankingType = RankingQuery["type"];

export function ranksCars(type: RankingType): boolean {
  return type === "liked_30_days" || type === "liked_all_time";
}

const rankingEntrySchema = z.object({
  place: z.int(),
  score: z.int().describe("Followers or likes when the ranking was computed, or cars now."),
  user: userSummarySchema,
  car: carSchema.nullable().describe("Null in a ranking of collectors."),
});
export type RankingEntry = z.output<typeof rankingEntrySchema>;

const rankingSchema = pageOf(rankingEntrySchema).extend({
  computedAt: timestampSchema.nullable().describe("Null until the first run has finished."),
  own: rankingEntrySchema.nullable().describe("The caller's best entry, however far down."),
});
export type Ranking = z.output<typeof rankingSchema>;

export const rankingRoutes = {
  getRanking: {
    method: "GET",
    path: "/rankings",
    access: "collector",
    summary: `Read the top ${RANKING_SIZE} of a ranking, and one's own place in it`,
    query: rankingQuery,
    response: rankingSchema,
  },
} as const satisfies RouteTable;
