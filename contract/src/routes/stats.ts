import { z } from "zod";
import { moneySchema } from "../core/money";
import type { RouteTable } from "../core/route";

export const STATS_RANGES = ["1M", "6M", "1Y", "All"] as const;
export type StatsRange = (typeof STATS_RANGES)[number];

const totals = z.object({ totalValue: moneySchema, carCount: z.int() });

const statsSchema = totals.extend({
  currency: z.string(),
  notConverted: z.array(totals.extend({ currency: z.string() })),
  history: z.array(totals.extend({ date: z.iso.date() })).describe("A snapshot a day, in UTC."),
});
export type Stats = z.output<typeof statsSchema>;

export const statsRoutes = {
  getStats: {
    method: "GET",
    path: "/stats",
    access: "collector",
    summary: "Read the value in one's default currency, the count of all cars, and their history",
    query: z.strictObject({ range: z.enum(STATS_RANGES).default("All") }),
    response: statsSchema,
  },
} as const satisfies RouteTable;
