import { carTitle, foldText } from "@shelfpark/contract";
import { makeZip } from "client-zip";
import { ACCOUNT_RECORDS, streamOtherPhotos } from "../../models/accounts/accountRecords";
import type { CarRow } from "../../models/cars/cars";
import { toOwnCar } from "../cars/carViews";
import { toMe } from "../accounts/userViews";
import { writeCsv } from "./csv";
import type { Content, ExportSource } from "./source";

/** At four bytes each, a file's name stays within the 255 that file systems allow. */
const TITLE_LETTERS = 48;

interface Entry {
  name: string;
  input: string | Uint8Array | Content;
}

/** Only the letters and digits of what was typed reach a file's name. */
function photosOf(car: CarRow): { key: string; file: string }[] {
  if (car.photoKeys.length === 0) return [];
  const letters = [...foldText(carTitle(car))].slice(0, TITLE_LETTERS).join("");
  const stem = [...(letters.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), car.id].join("-");
  return car.photoKeys.map((key, index) => ({ key, file: `photos/car/${stem}-${index + 1}.jpg` }));
}

/** An array with one record on each line. */
async function* writeJson(batches: AsyncIterable<object[]>): Content {
  let separator = "";
  yield "[";
  for await (const batch of batches) {
    yield separator + batch.map((record) => `\n${JSON.stringify(record)}`).join(",");
    separator = ",";
  }
  yield "\n]\n";
}

async function* carRecords({ ctx, cars, names }: ExportSource): AsyncIterable<object[]> {
  for await (const batch of cars()) {
    yield batch.map((car) =>
      Object.assign(toOwnCar(ctx, car), {
        manufacturer: names.get(car.manufacturerId) ?? null,
        scale: names.get(car.scaleId) ?? null,
        photos: photosOf(car),
      }),
    );
  }
}

async function* allPhotos({
  ctx,
  owner,
  cars,
}: ExportSource): AsyncIterable<{ key: string; file: string }> {
  for await (const batch of cars({ onlyWithPhotos: true })) yield* batch.flatMap(photosOf);
  for await (const batch of streamOtherPhotos(ctx.db, owner.id)) {
    yield* batch.map(({ key, purpose }) => ({ key, file: `photos/${purpose}/${key}.jpg` }));
  }
}

async function* entriesOf(source: ExportSource): AsyncIterable<Entry> {
  const { ctx, owner } = source;
  yield { name: "account.json", input: JSON.stringify(toMe(ctx, owner), null, 2) };
  yield { name: "cars.csv", input: writeCsv(source) };
  yield { name: "cars.json", input: writeJson(carRecords(source)) };
  for (const [name, read] of Object.entries(ACCOUNT_RECORDS)) {
    yield { name: `${name}.json`, input: writeJson(read(ctx.db, owner.id)) };
  }
  for await (const { key, file } of allPhotos(source)) {
    // A photo may have been deleted since its batch was read.
    const input = await ctx.photos.get(key, "full.jpg");
    if (input) yield { name: file, input };
  }
}

/** Photos can pass the 4 GB and 65,535 files of a plain ZIP, so this one isn't fflate's. */
export function writeArchive(source: ExportSource): Content {
  // Cancelling makes client-zip throw where nobody can catch it. Left unread, it simply stops.
  return makeZip(entriesOf(source)).values({ preventCancel: true });
}
