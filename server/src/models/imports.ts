import { sql, type Expression, type Insertable, type Selectable } from "kysely";
import type { Database, Transaction } from "../db/database";
import { isAmong } from "../db/expressions";
import type { Tables } from "../db/tables";
import type { RowIdentity } from "../db/tables/imports";

type ImportRow = Selectable<Tables["imports"]>;
export type EarlierRow = RowIdentity & { deleted: boolean };

export function insertImport(
  tx: Transaction,
  row: Insertable<Tables["imports"]>,
): Promise<ImportRow> {
  return tx.insertInto("imports").values(row).returningAll().executeTakeFirstOrThrow();
}

export async function insertImportedRows(
  tx: Transaction,
  rows: Tables["importedRows"][],
): Promise<void> {
  await sql`
    insert into "importedRows"
    select * from json_populate_recordset(null::"importedRows", ${JSON.stringify(rows)})
  `.execute(tx);
}

export function findOwnImport(
  db: Database,
  ownerId: string,
  id: string,
): Promise<ImportRow | undefined> {
  return db
    .selectFrom("imports")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .executeTakeFirst();
}

export function selectUndoableImports(
  db: Database,
  ownerId: string,
  limit: number,
): Promise<ImportRow[]> {
  return db
    .selectFrom("imports")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("created", ">", 0)
    .where("undone", "=", false)
    .orderBy("revision", "desc")
    .limit(limit)
    .execute();
}

export function selectEarlierRows(db: Database, keys: string[]): Promise<EarlierRow[]> {
  return db
    .selectFrom("importedRows")
    .select(["key", "manufacturer", "scaleId", "fingerprint"])
    .select(sql<boolean>`(select id from cars where id = "carId") is null`.as("deleted"))
    .where(isAmong("key", keys))
    .execute();
}

export async function selectOwnCarIds(
  db: Database,
  ownerId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom("cars")
    .select("id")
    .where(isAmong("id", ids))
    .where("ownerId", "=", ownerId)
    .execute();
  return rows.map(({ id }) => id);
}

/** For a row of `importedRows`: the revision that its car has until it is edited. */
const untouchedRevision = sql`coalesce(
  "importedRows".revision, (select revision from imports where id = "importId")
)`;

/** Call before some cars get `revision` by no edit of their owner's, so that Undo still takes them. */
export async function keepUndoable(
  tx: Transaction,
  ownerId: string,
  isAffected: Expression<boolean>,
  revision: number,
): Promise<void> {
  // The `case` keeps this a look-up by key, also while a new import has no statistics.
  await sql`
    update "importedRows" set revision = ${revision}
    where "importId" = any(array(select id from imports where "ownerId" = ${ownerId} and not undone))
      and ${untouchedRevision} =
        (select case when ${isAffected} then revision end from cars where id = "carId")
  `.execute(tx);
}

/** The cars of an import that still exist. */
export function selectImportedCars(
  db: Database,
  importId: string,
): Promise<{ id: string; untouched: boolean }[]> {
  return db
    .selectFrom("importedRows")
    .innerJoin("cars", "cars.id", "importedRows.carId")
    .select(["cars.id", sql<boolean>`cars.revision = ${untouchedRevision}`.as("untouched")])
    .where("importId", "=", importId)
    .execute();
}

/** Forgets every row but those of the cars that are kept, so that the others can come in again. */
export async function markUndone(tx: Transaction, id: string, keptIds: string[]): Promise<void> {
  await tx.updateTable("imports").set({ undone: true }).where("id", "=", id).execute();
  await tx
    .deleteFrom("importedRows")
    .where("importId", "=", id)
    .where(({ not }) => not(isAmong("carId", keptIds)))
    .execute();
}

/** Gives how many there were. */
export async function deleteEmptyAlbums(
  tx: Transaction,
  { ownerId, albumIds }: ImportRow,
): Promise<number> {
  const inUse = sql<string>`(select distinct unnest("albumIds") from cars where "ownerId" = ${ownerId})`;
  const { numDeletedRows } = await tx
    .deleteFrom("albums")
    .where(isAmong("id", albumIds))
    .where("id", "not in", inUse)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
