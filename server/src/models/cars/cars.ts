import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { isAmong } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export type CarRow = Selectable<Tables["cars"]>;

/** What a save writes. Likes and comments keep their own counters. */
export type CarColumns = Omit<
  CarRow,
  "seq" | "postSeq" | "offerSeq" | "likeCount" | "commentCount"
>;

export function findOwnCars(db: Database, ownerId: string, ids: string[]): Promise<CarRow[]> {
  return db
    .selectFrom("cars")
    .selectAll()
    .where(isAmong("id", ids))
    .where("ownerId", "=", ownerId)
    .execute();
}

export async function wasDeleted(db: Database, ownerId: string, id: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom("deletedCars")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/** The `postSeq` and `offerSeq` of the row `given`: those of the row named `kept`, or else new ones. */
function placesInFeeds(kept: string): RawBuilder<unknown> {
  return sql`
    coalesce(${sql.id(kept, "postSeq")},
      case when cardinality(given."photoKeys") > 0 then nextval('post_seq') end),
    case when given.listed and given."forSale"
      then coalesce(${sql.id(kept, "offerSeq")}, nextval('offer_seq')) end`;
}

// Rows travel as one JSON parameter, so that a statement takes one car or thousands alike.
export async function insertCars(tx: Transaction, cars: CarColumns[]): Promise<void> {
  if (!cars[0]) return;
  const columns = sql.join(Object.keys(cars[0]).map((name) => sql.id(name)));
  await sql`
    insert into cars (${columns}, "postSeq", "offerSeq")
    select ${columns}, ${placesInFeeds("given")}
    from json_populate_recordset(null::cars, ${JSON.stringify(cars)}) as given
  `.execute(tx);
}

export async function updateCars(tx: Transaction, cars: CarColumns[]): Promise<void> {
  if (!cars[0]) return;
  const assignments = Object.keys(cars[0]).map(
    (name) => sql`${sql.id(name)} = ${sql.id("given", name)}`,
  );
  await sql`
    update cars set ${sql.join(assignments)}, ("postSeq", "offerSeq") = (${placesInFeeds("cars")})
    from json_populate_recordset(null::cars, ${JSON.stringify(cars)}) as given
    where cars.id = given.id and ${isAmong(
      "cars.id",
      cars.map(({ id }) => id),
    )}
  `.execute(tx);
}

/** Leaves a tombstone for each, from which the owner's devices learn of it. */
export async function deleteCars(tx: Transaction, ids: string[], revision: number): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    with gone as (delete from cars where ${isAmong("id", ids)} returning "ownerId", id)
    insert into "deletedCars" ("ownerId", id, revision) select "ownerId", id, ${revision} from gone
  `.execute(tx);
}
