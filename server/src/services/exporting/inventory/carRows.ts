import {
  carTitle,
  CHASE_LABELS,
  CONDITION_LABELS,
  fromCents,
  PACKAGING_LABELS,
  pieceWorth,
  worthInCents,
} from "@shelfpark/contract";
import type { CarRow } from "../../../models/cars/cars";
import type { NamesById } from "../../ownSheet";
import { COLORS, figures, HEIGHTS, TEXT } from "./layout";
import type { Pages } from "./pages";
import { printLine } from "./printLine";
import { THUMBNAIL } from "./thumbnails";
import { formatAmount, formatCount, formatDay, joinFacts } from "./wording";

export const CAR_COLUMNS = {
  "No.": figures(40, 61),
  Photo: { left: 66, width: THUMBNAIL.width },
  Car: { left: 130, width: 206 },
  Qty: figures(338, 356),
  "Paid each": figures(362, 416),
  "Value each": figures(422, 478),
  "Total value": figures(484, 549),
};

/** The name has a line to itself, and runs on above the figures. */
const NAME = { left: 130, width: 419 };

function printPhoto({ pdf }: Pages, thumbnail: Buffer | undefined, top: number): void {
  const { left, width } = CAR_COLUMNS.Photo;
  if (thumbnail) {
    pdf.image(thumbnail, left, top, {
      fit: [width, THUMBNAIL.height],
      align: "center",
      valign: "center",
    });
  } else {
    pdf.rect(left, top, width, THUMBNAIL.height).stroke(COLORS.rule);
    printLine(pdf, "No photo", { left: left + 11, width }, top + 24, TEXT.note);
  }
}

function printDescription({ pdf }: Pages, car: CarRow, names: NamesById, top: number): void {
  const manufacturer =
    car.requestedManufacturer ?? names.get(car.manufacturerId) ?? "Manufacturer not recorded";
  const release = joinFacts(manufacturer, names.get(car.scaleId), car.itemNumber, car.color);
  const details = joinFacts(
    CONDITION_LABELS[car.condition],
    PACKAGING_LABELS[car.packaging],
    car.chaseKind && CHASE_LABELS[car.chaseKind],
    car.purchaseDate && `Bought ${formatDay(new Date(car.purchaseDate))}`,
    car.series,
    car.variation,
  );
  printLine(pdf, `${car.year ?? ""} ${carTitle(car)}`.trim(), NAME, top + 16, TEXT.strong);
  printLine(pdf, release, CAR_COLUMNS.Car, top + 29, TEXT.body);
  printLine(pdf, details, NAME, top + 41, TEXT.note);
}

function printFigures({ pdf }: Pages, car: CarRow, baseline: number): void {
  const worth = pieceWorth(car) && fromCents(worthInCents(car));
  const { currency } = car;
  printLine(pdf, formatCount(car.quantity), CAR_COLUMNS.Qty, baseline, TEXT.body);
  printLine(
    pdf,
    formatAmount(car.purchasePrice, currency),
    CAR_COLUMNS["Paid each"],
    baseline,
    TEXT.body,
  );
  printLine(
    pdf,
    formatAmount(car.currentValue, currency),
    CAR_COLUMNS["Value each"],
    baseline,
    TEXT.body,
  );
  printLine(pdf, formatAmount(worth, currency), CAR_COLUMNS["Total value"], baseline, TEXT.sum);
}

interface ListedCar {
  number: number;
  car: CarRow;
  thumbnail: Buffer | undefined;
}

export function printCar(
  pages: Pages,
  { number, car, thumbnail }: ListedCar,
  names: NamesById,
): void {
  const top = pages.addRow(HEIGHTS.car);
  printLine(pages.pdf, formatCount(number), CAR_COLUMNS["No."], top + 29, TEXT.note);
  printPhoto(pages, thumbnail, top + 4);
  printDescription(pages, car, names, top);
  printFigures(pages, car, top + 29);
}
