import { foldText } from "@shelfpark/contract";
import { fullYear, plainDigits } from "./numbers";

export type DateOrder = "dayFirst" | "monthFirst";

const LANGUAGES = ["en", "de", "fr", "es", "pt", "it", "nl"];
const MONTH_NAMES = Array.from({ length: 12 }, (_, month) => [
  ...LANGUAGES.map((language) =>
    foldText(new Date(2000, month, 15).toLocaleString(language, { month: "long" })),
  ),
  // The German and Dutch short forms are the only ones that aren't the start of the name.
  ...(month === 2 ? ["mrz", "mrt"] : []),
]);

const TIME = /(?:t|,? )\d\d?:\d\d.*$|(?<=\d{4}) \d\d?\.\d\d(?:\.\d\d)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const SERIAL = /^[1-5]\d{4}(?:\.\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function withoutTime(text: string): string {
  return foldText(plainDigits(text)).replace(TIME, "");
}

function isoDay(year = "", month: string | number = "", day = ""): string {
  const padded = [month, day].map((part) => String(part).padStart(2, "0"));
  return [year.length === 2 ? fullYear(Number(year)) : year, ...padded].join("-");
}

/** From 1 to 12, or 0 for none. The last name counts, as a weekday's may look like one. */
function monthIn(text: string): number {
  const months = (text.match(/\p{L}{3,}/gu) ?? []).map(
    (word) => 1 + MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))),
  );
  return months.findLast(Boolean) ?? 0;
}

/** The order that a date such as 25/03/2024 shows its column to have. */
export function orderShownBy(text: string): DateOrder | undefined {
  const [, first, , second] = YEAR_LAST.exec(withoutTime(text)) ?? [];
  if (Number(second) > 12) return "monthFirst";
  return Number(first) > 12 ? "dayFirst" : undefined;
}

/** Without a day or without a year: `2019`, `03/2019`, `March 2019`, `Mar-19`, `3 Mar`. */
export function isPartialDate(text: string): boolean {
  const date = foldText(text);
  const isOfMonth = monthIn(date) > 0 && /^\D*\d\d?\D*$/.test(date);
  return isOfMonth || /^(?:\d\d?[-/.]|\p{L}+\.?(?: de |[ /-]))?\d{4}(?:-\d\d)?$/u.test(date);
}

/** Gives year-month-day, not yet checked against the calendar. `orderOf` settles 03/04/2024. */
export function readDay(text: string, orderOf: () => DateOrder | undefined): string | undefined {
  const date = withoutTime(text);
  if (SERIAL.test(date)) {
    return new Date(SERIAL_EPOCH + Number(date) * DAY_MS).toISOString().slice(0, 10);
  }
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) return isoDay(...yearFirst.slice(1).filter(Boolean));

  const [yearLast, first, , second, year] = YEAR_LAST.exec(date) ?? [];
  if (yearLast) {
    const order = Number(first) === Number(second) ? "dayFirst" : (orderShownBy(date) ?? orderOf());
    if (!order) return undefined;
    return order === "dayFirst" ? isoDay(year, second, first) : isoDay(year, first, second);
  }

  const month = monthIn(date);
  const [one = "", other, third] = date.match(/\d+/g) ?? [];
  if (!month || !other || third) return undefined;
  return one.length === 4 ? isoDay(one, month, other) : isoDay(other, month, one);
}
