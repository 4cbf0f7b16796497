import { sql } from "kysely";
import type { Context } from "../context";
import { ApiError } from "../errors";

export async function checkReadiness({ db }: Context): Promise<{ status: "ok" }> {
  await sql`select 1`.execute(db).catch(() => {
    throw new ApiError(503, "not_ready", "The database can't be reached.");
  });
  return { status: "ok" };
}
