import type { Context } from "../../context";
import { selectAlbums } from "../../models/cars/albums";
import type { CarRow } from "../../models/cars/cars";
import { selectManufacturers, selectScales } from "../../models/catalog/catalog";
import { selectLastCarSeq, streamCars, type CarChoice } from "../../models/exportedCars";
import type { UserRow } from "../../models/accounts/users";
import { toScale } from "../catalog/catalog";
import type { NamesById } from "../ownSheet";
import { requireAccount } from "../accounts/profile";

/** What every format is made from. */
export interface ExportSource {
  ctx: Context;
  owner: UserRow;
  names: NamesById;
  madeAt: Date;
  /** Reads the cars afresh, in batches, leaving out any that were added after `madeAt`. */
  cars(choice?: CarChoice): AsyncIterable<CarRow[]>;
}

/** A file in pieces, each of which is made only when it is asked for. */
export type Content = AsyncIterable<string | Uint8Array>;

export async function openSource(ctx: Context, ownerId: string): Promise<ExportSource> {
  const { db } = ctx;
  const [owner, lastSeq, manufacturers, albums, scales] = await Promise.all([
    requireAccount(db, ownerId),
    selectLastCarSeq(db, ownerId),
    selectManufacturers(db),
    selectAlbums(db, ownerId),
    selectScales(db),
  ]);
  const names = new Map([
    ...[...manufacturers, ...albums].map(({ id, name }) => [id, name] as const),
    ...scales.map((scale) => [scale.id, toScale(scale).label] as const),
  ]);
  return {
    ctx,
    owner,
    names,
    madeAt: new Date(),
    cars: (choice) => streamCars(db, ownerId, lastSeq, choice),
  };
}
