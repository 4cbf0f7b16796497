import { foldText } from "@shelfpark/contract";
import { isExists } from "date-fns/isExists";
import { fullYear, plainDigits } from "./numbers";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

/** One way to read a date. */
export interface DateReading {
  /** As year-month-day. */
  day: string;
  /** Given where the date's form leaves it open. */
  order?: DateOrder;
}

const LANGUAGES = ["en", "de", "fr", "es", "pt", "it", "nl"];
const MONTH_NAMES = Array.from({ length: 12 }, (_, month) => [
  ...LANGUAGES.map((language) =>
    foldText(new Date(2000, month, 15).toLocaleString(language, { month: "long" })),
  ),
  // The German and Dutch short forms are the only ones that aren't the start of the name.
  ...(month === 2 ? ["mrz", "mrt"] : []),
]);

const TIME = /(?:t|,? )\d\d?:\d\d.*$|(?<=\d{4}) \d\d?\.\d\d(?:\.\d\d)?$/;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$|^(\d{4})(\d\d)(\d\d)$/;
/** 03/04/2024, 24-03-25 and 24-Mar-25. */
const OPEN_ORDER = /^(\d\d?)([-/.]) ?(\d\d?|\p{L}{3,})\2 ?(\d{4}|\d\d?)$/u;
/** Nobody's list goes back to 1931, so a 29, 30 or 31 that would mean those years is a day. */
const EARLIEST_SHORT_YEAR = 1932;
const SERIAL = /^[1-5]\d{4}(?:\.\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function withoutTime(text: string): string {
  return foldText(plainDigits(text)).replace(TIME, "");
}

/** Nothing, if the calendar has no such day. */
function reading(
  year = "",
  month: string | number = "",
  day = "",
  order?: DateOrder,
): DateReading[] {
  const full = year.length === 2 ? fullYear(Number(year)) : Number(year);
  if (year.length < 4 && full < EARLIEST_SHORT_YEAR) return [];
  if (!isExists(full, Number(month) - 1, Number(day))) return [];
  const padded = [month, day].map((part) => String(part).padStart(2, "0"));
  return [{ day: [full, ...padded].join("-"), order }];
}

/** From 1 to 12, or 0 for none. The last name counts, as a weekday's may look like one. */
function monthIn(text: string): number {
  const months = (text.match(/\p{L}{3,}/gu) ?? []).map(
    (word) => 1 + MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))),
  );
  return months.findLast(Boolean) ?? 0;
}

/** Without a day or without a year: `2019`, `03/2019`, `March 2019`, `Mar-19`, `3 Mar`. */
export function isPartialDate(text: string): boolean {
  const date = foldText(text);
  const isOfMonth = monthIn(date) > 0 && /^\D*\d\d?\D*$/.test(date);
  return isOfMonth || /^(?:\d\d?[-/.]|\p{L}+\.?(?: de |[ /-]))?\d{4}(?:-\d\d)?$/u.test(date);
}

/** Every day that a date can stand for. */
export function readDate(text: string): DateReading[] {
  const date = withoutTime(text);
  if (SERIAL.test(date)) {
    return [{ day: new Date(SERIAL_EPOCH + Number(date) * DAY_MS).toISOString().slice(0, 10) }];
  }
  const [year, month, day] = YEAR_FIRST.exec(date)?.slice(1).filter(Boolean) ?? [];
  if (year) return reading(year, month, day);

  const named = monthIn(date);
  const [isOpen, first, , middle, last] = OPEN_ORDER.exec(date) ?? [];
  if (isOpen) {
    return [
      ...reading(last, named || middle, first, "dayFirst"),
      ...reading(last, first, middle, "monthFirst"),
      ...reading(first, named || middle, last, "yearFirst"),
    ];
  }

  const [one = "", other, third] = date.match(/\d+/g) ?? [];
  if (!other || third) return [];
  return one.length === 4 ? reading(one, named, other) : reading(other, named, one);
}
