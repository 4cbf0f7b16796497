import type { CarOrdering, CarSort, UserCarsQuery } from "@shelfpark/contract";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../../db/database";
import { decodeCursor, seqPosition } from "../../db/paging";
import { selectVisibleCars, type ViewedCarRow } from "./carReads";

// An empty value stands in as one that sorts last in the direction asked for.
const TEXT = { asc: "chr(1114111)", desc: "''", position: z.string().regex(/^[^\0]*$/) };
const NUMBER = { asc: "9999999", desc: "-1" };

const KEYS = {
  manufacturer: { ...TEXT, column: "manufacturerKey" },
  make: { ...TEXT, column: "makeKey" },
  model: { ...TEXT, column: "modelKey" },
  scale: { ...NUMBER, column: "scaleRatio", position: z.number() },
  year: { ...NUMBER, column: "year", position: z.int32() },
  value: { ...NUMBER, column: "currentValue", position: z.number() },
} satisfies Record<Exclude<CarSort, "createdAt">, unknown>;

interface Keyset {
  /** Compared as a row and sorted one way, so that one index of the migration serves a page. */
  terms: RawBuilder<unknown>[];
  position: z.ZodType<unknown[]>;
}

function keysetOf({ sort, order }: CarOrdering, isOwner: boolean): Keyset {
  if (sort === "createdAt") return { terms: [sql`cars.seq`], position: z.tuple([seqPosition]) };
  const key = KEYS[sort];
  // For anyone else, falling back to the purchase price would give it away.
  const columns = sort === "value" && isOwner ? [key.column, "purchasePrice"] : [key.column];
  const references = sql.join(columns.map((column) => sql.id("cars", column)));
  const newerFirst = order === "asc" ? sql`(-cars.seq)` : sql`cars.seq`;
  return {
    terms: [sql`coalesce(${references}, ${sql.raw(key[order])})`, newerFirst],
    position: z.tuple([key.position, z.int()]),
  };
}

type SortedCarRow = ViewedCarRow & { position: unknown[] };

export async function selectSortedCars(
  db: Database,
  viewerId: string,
  ownerId: string,
  query: UserCarsQuery,
): Promise<SortedCarRow[]> {
  const isOwner = viewerId === ownerId;
  const { terms, position } = keysetOf(query, isOwner);
  const after = decodeCursor(query.cursor, position);

  let select = selectVisibleCars(db, viewerId)
    .select(sql<unknown[]>`json_build_array(${sql.join(terms)})`.as("position"))
    .where("cars.ownerId", "=", ownerId)
    .where(isOwner ? sql<boolean>`cars.quantity > 0` : sql<boolean>`cars.listed`);
  if (after) {
    const beyond = sql.raw(query.order === "asc" ? ">" : "<");
    select = select.where(sql<boolean>`(${sql.join(terms)}) ${beyond} (${sql.join(after)})`);
  }
  for (const term of terms) select = select.orderBy(term, query.order);
  return select.limit(query.limit + 1).execute();
}
