import { setImmediate as letOthersRun } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { carState } from "@shelfpark/contract";
import PDFDocument from "pdfkit";
import { ApiError } from "../../../errors";
import type { CarRow } from "../../../models/cars/cars";
import { addToTotal, countOf, type TotalsByCurrency } from "../../cars/currencyTotals";
import type { Content, ExportSource } from "../source";
import { CAR_COLUMNS, printCar } from "./carRows";
import { countPages, startPages, type Pages } from "./pages";
import { printNoCars, printTitle, printTotals, TITLE } from "./summary";
import { loadThumbnail } from "./thumbnails";
import { formatDay, joinFacts } from "./wording";

const CARS_AT_A_TIME = 5;

/** With or without a photo, and whether or not others may see them. */
async function* carsInHand({ cars }: ExportSource): AsyncIterable<CarRow[]> {
  for await (const batch of cars()) {
    const owned = batch.filter((car) => carState(car) === "owned");
    while (owned.length > 0) yield owned.splice(0, CARS_AT_A_TIME);
  }
}

async function addUp(source: ExportSource): Promise<TotalsByCurrency> {
  const totals: TotalsByCurrency = new Map();
  for await (const cars of carsInHand(source)) for (const car of cars) addToTotal(totals, car);
  return totals;
}

/** pdfkit never waits for its reader, so nothing more is printed until this has been taken. */
function* writtenSoFar(pdf: PDFKit.PDFDocument): Iterable<Buffer> {
  for (let bytes = pdf.read(); bytes; bytes = pdf.read()) yield bytes as Buffer;
}

/** Yields the pages as they fill, and returns the totals of what it printed. */
async function* printCars(
  pages: Pages,
  source: ExportSource,
): AsyncGenerator<Buffer, TotalsByCurrency> {
  const totals: TotalsByCurrency = new Map();
  let number = 0;
  pages.startTable(CAR_COLUMNS);
  for await (const cars of carsInHand(source)) {
    const thumbnails = await Promise.all(
      cars.map(({ photoKeys }) => loadThumbnail(source.ctx.photos, photoKeys[0])),
    );
    for (const [index, car] of cars.entries()) {
      printCar(pages, { number: ++number, car, thumbnail: thumbnails[index] }, source.names);
      addToTotal(totals, car);
    }
    yield* writtenSoFar(pages.pdf);
    await letOthersRun();
  }
  return totals;
}

export async function* writeInventory(source: ExportSource): Content {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    fontLayoutCache: false,
    lang: "en-US",
    info: { Title: TITLE, Creator: "Shelfpark" },
  });
  // The file's first line answers the client while the totals are added up.
  yield* writtenSoFar(pdf);

  const totals = await addUp(source);
  const footer = joinFacts(TITLE, source.owner.handle, formatDay(source.madeAt));
  const pages = startPages(pdf, footer, countPages(totals.size, countOf(totals, "cars")));
  printTitle(pages, source);
  if (totals.size === 0) printNoCars(pages);
  else {
    printTotals(pages, totals);
    // An insurer must never get a list that disagrees with the totals above it.
    if (!isDeepStrictEqual(yield* printCars(pages, source), totals)) {
      throw new ApiError(
        409,
        "collection_changed",
        "Your collection changed meanwhile. Export again.",
      );
    }
  }
  pdf.end();
  yield* pdf;
}
