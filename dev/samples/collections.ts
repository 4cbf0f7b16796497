import type { Car } from "@shelfpark/contract";
import type { Context } from "@shelfpark/server/context";
import { listAlbums } from "@shelfpark/server/services/cars/albums";
import { createCar } from "@shelfpark/server/services/cars/cars";
import { listManufacturers, listScales } from "@shelfpark/server/services/catalog/catalog";
import { sql } from "kysely";
import pLimit from "p-limit";
import type { Random } from "./random";
import type { SampleCollector } from "./collectors";
import { sampleCar } from "./sampleCar";
import { uploadScene } from "./uploadScene";

/** Spreads the cars over the last year and a half, and writes the snapshots that they would have left. */
async function backdate({ db }: Context): Promise<void> {
  await sql`
    update cars set "createdAt" = now() - interval '540 days'
      * power(1 - seq::float / (select max(seq) from cars), 1.5);
    update users set "createdAt" = (select min("createdAt") from cars where "ownerId" = users.id);
    insert into "valueSnapshots" ("userId", date, currency, "totalValue", "carCount")
    select "ownerId", day, currency, sum("currentValue"), count(*)
    from cars, generate_series("createdAt"::date, current_date - 1, '1 day') as day
    where listed group by "ownerId", day, currency
    on conflict do nothing
  `.execute(db);
}

export async function addCollections(
  ctx: Context,
  random: Random,
  collectors: SampleCollector[],
): Promise<Car[]> {
  const manufacturers = (await listManufacturers(ctx)).items;
  const scales = (await listScales(ctx)).items;
  const drawn = collectors
    .flatMap(({ id, cars }) =>
      Array.from({ length: cars }, () => ({
        ownerId: id,
        turn: random.fraction(),
        ...sampleCar(random),
      })),
    )
    .sort((a, b) => a.turn - b.turn);
  const inTurn = pLimit(4);
  const photoKeys = await Promise.all(
    drawn.map(({ ownerId, scenes }) =>
      Promise.all(scenes.map((scene) => inTurn(uploadScene, ctx, ownerId, "car", scene))),
    ),
  );

  const cars: Car[] = [];
  for (const [index, { ownerId, range, fields }] of drawn.entries()) {
    const albums = (await listAlbums(ctx, ownerId)).items;
    cars.push(
      await createCar(ctx, ownerId, {
        ...fields,
        id: random.uuid(),
        photoKeys: photoKeys[index],
        manufacturerId: manufacturers.find(({ name }) => name === range.manufacturer)?.id,
        scaleId: scales.find(({ label }) => label === range.scale)?.id,
        albumIds: albums
          .filter(({ kind }) => kind !== "wishlist" && random.chance(0.2))
          .map(({ id }) => id),
      }),
    );
  }
  await backdate(ctx);
  return cars;
}
