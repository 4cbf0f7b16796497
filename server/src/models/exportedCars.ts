import { sql } from "kysely";
import { inBatches } from "../db/batches";
import type { Database } from "../db/database";
import type { CarRow } from "./cars/cars";

export async function selectLastCarSeq(db: Database, ownerId: string): Promise<number> {
  const { seq } = await db
    .selectFrom("cars")
    .select(({ fn }) => fn.max<number | null>("seq").as("seq"))
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow();
  return seq ?? 0;
}

export interface CarChoice {
  onlyWithPhotos?: boolean;
}

/** An owner's cars of every state, oldest first. */
export function streamCars(
  db: Database,
  ownerId: string,
  lastSeq: number,
  { onlyWithPhotos = false }: CarChoice = {},
): AsyncIterable<CarRow[]> {
  const cars = db
    .selectFrom("cars")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("seq", "<=", lastSeq)
    .$if(onlyWithPhotos, (all) => all.where(sql<boolean>`cardinality("photoKeys") > 0`));
  return inBatches(cars, "seq");
}
