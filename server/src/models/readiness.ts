import { sql } from "kysely";
import type { Database } from "../db/database";

export async function pingDatabase(db: Database): Promise<void> {
  await sql`select`.execute(db);
}
