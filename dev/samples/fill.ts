import type { Context } from "@shelfpark/server/context";
import { recomputeRankings } from "@shelfpark/server/services/community/rankings";
import { seededRandom } from "./random";
import { addActivity } from "./activity";
import { addCollections } from "./collections";
import { addCollectors, COLLECTORS } from "./collectors";
import { addThreads } from "./threads";

/** Fills a database that has no account yet, through the same services as the API. */
export async function fillWithSamples(ctx: Context): Promise<void> {
  if (await ctx.db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;
  console.log("Drawing the sample cars. This happens once, and takes under a minute.");

  const random = seededRandom(1968);
  const collectors = await addCollectors(ctx);
  const userIds = collectors.map(({ id }) => id);
  await addActivity(ctx, random, userIds, await addCollections(ctx, random, collectors));
  await addThreads(ctx, random, userIds);
  await recomputeRankings(ctx);
}

export function describeSampleCollectors(): string {
  const lines = COLLECTORS.map(
    ({ email, cars, about = "" }) =>
      `  ${email.padEnd(28)}${String(cars).padStart(4)} posted  ${about}`,
  );
  return ["Sample collectors:", ...lines].join("\n");
}
