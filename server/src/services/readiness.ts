import type { Context } from "../context";
import { ApiError } from "../errors";
import { pingDatabase } from "../models/readiness";

export async function checkReadiness({ db }: Context): Promise<{ status: "ok" }> {
  await pingDatabase(db).catch(() => {
    throw new ApiError(503, "not_ready", "The database can't be reached.");
  });
  return { status: "ok" };
}
