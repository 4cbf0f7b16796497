import {
  albumNameSchema,
  carFieldsSchema,
  idSchema,
  MAX_ALBUMS,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  saleSchema,
  textSchema,
  type CarFields,
  type SheetField,
} from "@shelfpark/contract";
import { z } from "zod";
import { readList } from "../../ownSheet";
import { ambiguousMarkOf, readRounded, readSign, signInTitle, splitAmount } from "./amounts";
import { isPartialDate, readDate } from "./dates";
import { takeLeading } from "./names";
import { isRoughYear, readWholeNumber, readYear } from "./numbers";
import { checked, type Facts, type Reader, type Reading } from "./reading";
import { readChase, readCondition, readPackaging, readState, yesNoReader } from "./wordReaders";
import { giftNamed } from "./words";

const rules = carFieldsSchema.shape;
const nameSchema = textSchema("A name", 1, 120);
const manufacturerSchema = textSchema("Manufacturer", 1, MAX_NAME_LENGTH);
const albumsSchema = z.array(albumNameSchema.shape.name).max(MAX_ALBUMS);
const salesSchema = z.array(saleSchema.omit({ id: true })).max(MAX_QUANTITY);
const CENTLESS = /^(?:[¥円₩₫]|JPY|KRW)$/;
const UNANSWERED: Reading = { problem: "It can be read more than one way. Say which is meant." };

function reader(field: keyof CarFields & keyof Facts): Reader {
  return (text) => checked(field, rules[field], text);
}

function yearReader(field: "year" | "releaseYear"): Reader {
  return (text) =>
    isRoughYear(text)
      ? { remark: "It names no single year." }
      : checked(field, rules[field], readYear(text));
}

function amountReader(field: "purchasePrice" | "currentValue" | "askingPrice"): Reader {
  return (text, { title, conventions }) => {
    if (field === "purchasePrice" && giftNamed(text)) return { remark: "It names no price." };
    const { number = "", sign = signInTitle(title) } = splitAmount(text) ?? {};
    const mark = ambiguousMarkOf(number);
    const meaning =
      mark && (CENTLESS.test(sign ?? "") ? "thousands" : conventions.markMeaning(number, mark));
    if (mark && !meaning) return UNANSWERED;

    const reading = readRounded(meaning === "thousands" ? number.replace(/\D/, "") : number);
    if ("problem" in reading) return { problem: reading.problem };
    const remark = reading.rounded ? `Rounded to ${reading.amount}.` : undefined;
    return { facts: { [field]: reading.amount }, sign, remark };
  };
}

const readPurchaseDate: Reader = (text, { conventions }) => {
  if (isPartialDate(text)) return { remark: "It names no day." };
  const readings = readDate(text);
  if (!readings[0]) return { problem: "Write a real day as year-month-day, such as 2026-03-31." };
  const day = conventions.dayOf(text, readings);
  return day ? checked("purchaseDate", rules.purchaseDate, day) : UNANSWERED;
};

const readManufacturer: Reader = (text, { catalog }) => {
  const listed = catalog.manufacturerNamed(text);
  if (listed) return { facts: { manufacturerId: listed.id } };
  // "Hot Wheels Premium" is a line of a manufacturer that we list.
  const [parent] = takeLeading(text, catalog.manufacturerNamed);
  return parent
    ? { facts: { manufacturerId: parent.id }, remark: `Filed under ${parent.name}.` }
    : checked("unlistedManufacturer", manufacturerSchema, text);
};

const readScale: Reader = (text, { catalog }) => {
  const scaleId = catalog.scaleIdOf(text);
  return scaleId ? { facts: { scaleId } } : { problem: "Use a listed scale, such as 1:64." };
};

const readQuantity: Reader = (text) => {
  const quantity = readWholeNumber(
    text.replace(/^x ?| ?(?:x|pcs?|st(?:k|ück|uks?)?|ex|un|uds?|pz)\.?$/i, ""),
  );
  // None left is right for a sold car, which only the whole row can tell.
  return quantity === 0 ? { facts: { quantity } } : checked("quantity", rules.quantity, quantity);
};

const readCurrency: Reader = (text) => {
  const sign = readSign(text);
  return sign ? { sign } : { problem: "Use a currency's code, such as USD." };
};

const readSales: Reader = (text) => {
  const sales = readList(text).map((sale) => {
    const [soldOn, price, currency] = sale.trim().split(" ");
    return { soldOn, price, currency };
  });
  return checked("sales", salesSchema, sales);
};

/** How a filled cell is read, by the field of its column. */
export const READERS: Record<Exclude<SheetField, "privateNote">, Reader> = {
  name: (text) => checked("name", nameSchema, text),
  manufacturer: readManufacturer,
  scale: readScale,
  make: reader("make"),
  // With no make beside it a model is a full name, so the whole row decides how long it may be.
  model: (text) => checked("model", nameSchema, text),
  year: yearReader("year"),
  series: reader("series"),
  castingName: reader("castingName"),
  color: reader("color"),
  condition: readCondition,
  packaging: readPackaging,
  state: readState,
  quantity: readQuantity,
  purchasePrice: amountReader("purchasePrice"),
  currentValue: amountReader("currentValue"),
  currency: readCurrency,
  purchaseDate: readPurchaseDate,
  itemNumber: reader("itemNumber"),
  releaseYear: yearReader("releaseYear"),
  chaseKind: readChase,
  variation: reader("variation"),
  storagePlace: reader("storagePlace"),
  albums: (text) => checked("albums", albumsSchema, readList(text).filter(Boolean)),
  forSale: yesNoReader("forSale"),
  askingPrice: amountReader("askingPrice"),
  openToTrades: yesNoReader("openToTrades"),
  private: yesNoReader("private"),
  notes: reader("notes"),
  sales: readSales,
  requestedManufacturer: reader("requestedManufacturer"),
  id: (text) => checked("exportedId", idSchema, text),
};
