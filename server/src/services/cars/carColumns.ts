import { CAR_FIELD_NAMES, foldText, isListed } from "@shelfpark/contract";
import type { CarRecord } from "../../db/tables/collections";
import { InputError } from "../../errors";
import type { CarColumns, CarRow } from "../../models/cars/cars";
import { findManufacturers, findScales } from "../../models/catalog/catalog";
import { awaitedKey } from "../catalog/awaitedManufacturers";
import type { OpenCollection } from "./collection";

const RECORD_KEYS = [...CAR_FIELD_NAMES, "id", "sales", "removed", "createdAt"] as const;

/** Drops the other columns that a record copied from a row carries along. */
function recordOf(car: CarRecord): CarRecord {
  const record: Partial<Record<keyof CarRecord, unknown>> = {};
  for (const key of RECORD_KEYS) record[key] = car[key];
  return record as CarRecord;
}

function idsIn(cars: CarRecord[], field: "manufacturerId" | "scaleId"): string[] {
  return [...new Set(cars.flatMap((car) => car[field] ?? []))];
}

function byId<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

type ToColumns = (car: CarRecord, before: CarRow | undefined) => CarColumns;

/** Looks up what some cars refer to, and gives a function that checks one and derives its row. */
export async function prepareColumns(
  { tx, owner, albums, revision }: OpenCollection,
  cars: CarRecord[],
): Promise<ToColumns> {
  const manufacturers = byId(await findManufacturers(tx, idsIn(cars, "manufacturerId")));
  const scales = byId(await findScales(tx, idsIn(cars, "scaleId")));
  const ownAlbums = byId(albums);
  const updatedAt = new Date();

  return (car, before) => {
    const manufacturer = manufacturers.get(car.manufacturerId);
    const scale = scales.get(car.scaleId);
    const keepsManufacturer = car.manufacturerId === before?.manufacturerId;
    if (car.manufacturerId && !keepsManufacturer && !manufacturer?.active) {
      throw new InputError({ manufacturerId: "That manufacturer isn't listed. Choose another." });
    }
    if (car.scaleId && !scale) {
      throw new InputError({ scaleId: "That scale isn't listed. Choose another." });
    }
    if (!car.albumIds.every((id) => ownAlbums.has(id))) {
      throw new InputError({ albumIds: "One of these albums no longer exists." });
    }
    return Object.assign(recordOf(car), {
      ownerId: owner.id,
      listed: isListed(car),
      manufacturerKey: manufacturer?.sortKey ?? null,
      awaitedKey: awaitedKey(car),
      scaleRatio: scale?.ratio ?? null,
      makeKey: car.make && foldText(car.make),
      modelKey: foldText(car.model),
      revision,
      updatedAt,
    });
  };
}
