import type { Manufacturer } from "@shelfpark/contract";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database";
import { isAmong } from "../../db/expressions";
import type { Tables } from "../../db/tables";

export type ManufacturerRow = Selectable<Tables["manufacturers"]>;
export type ScaleRow = Selectable<Tables["scales"]>;

export function selectManufacturers(db: Database): Promise<Manufacturer[]> {
  return db
    .selectFrom("manufacturers")
    .select(["id", "name", "country", "active"])
    .orderBy("sortKey")
    .execute();
}

export function selectScales(db: Database): Promise<ScaleRow[]> {
  return db.selectFrom("scales").selectAll().orderBy("ratio").execute();
}

export function findManufacturers(db: Database, ids: string[]): Promise<ManufacturerRow[]> {
  return db.selectFrom("manufacturers").selectAll().where(isAmong("id", ids)).execute();
}

export function findScales(db: Database, ids: string[]): Promise<ScaleRow[]> {
  return db.selectFrom("scales").selectAll().where(isAmong("id", ids)).execute();
}
